// Each page is one SVG of a fixed shape, so no text, font or renderer can push content onto a second page.
import { DIAGRAM_COLORS } from '../../../domain/diagram/palette';
import { PAGE } from './pageStyle';

/** The fill of the diagram panel. renderPage defines its gradient. */
export const DIAGRAM_FILL = 'url(#diagramGradient)';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const CAMEL_CASE_ATTRIBUTES = ['viewBox'];

const escapeHtml = (value) => String(value).replace(/[&<>"]/g, (character) => HTML_ENTITIES[character]);

const formatAttributeName = (name) =>
  CAMEL_CASE_ATTRIBUTES.includes(name) ? name : name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** Renders a Shape of domain/diagram/shapes.js, whose children may also be text. */
function renderShape(shape) {
  if (typeof shape === 'string') return escapeHtml(shape);
  const { element, attributes = {}, children = [] } = shape;
  const attributeTexts = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${formatAttributeName(name)}="${escapeHtml(value)}"`);
  return `<${element}${attributeTexts.join('')}>${children.map(renderShape).join('')}</${element}>`;
}

const DIAGRAM_GRADIENT = {
  element: 'linearGradient',
  attributes: { id: 'diagramGradient', x2: 0, y2: 1 },
  children: [DIAGRAM_COLORS.gradientStart, DIAGRAM_COLORS.gradientEnd].map((stopColor, offset) => ({
    element: 'stop',
    attributes: { offset, stopColor },
  })),
};

/** Returns the HTML of one page. */
export function renderPage(shapes) {
  const attributes = { viewBox: `0 0 ${PAGE.width} ${PAGE.height}` };
  return `<section>${renderShape({ element: 'svg', attributes, children: [DIAGRAM_GRADIENT, ...shapes] })}</section>`;
}

/** Returns the HTML document for results of renderPage. */
export function renderDocument(pages) {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Retie rigs</title>
<style>
@page { margin: 0; }
body { margin: 0; font-family: Arial, Helvetica, Roboto, sans-serif; }
section + section { page-break-before: always; }
svg { display: block; width: 100%; }
</style>
</head>
<body>${pages.join('\n')}</body>
</html>`;
}
