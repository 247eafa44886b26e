import { calculateContrastRatio, lightenToContrast } from '../colors';
import { DIAGRAM_COLORS } from './palette';

/**
 * One SVG element. Attribute names are camel case, as react-native-svg takes them: `strokeWidth` is `stroke-width`.
 * @typedef {{ element: 'g' | 'path' | 'circle' | 'ellipse' | 'rect', attributes: object, children?: Shape[] }} Shape
 */

/** Against the gradient's dark end. A color that reaches it is also lighter than the gradient's start. */
const MIN_CONTRAST_RATIO = 5;

function isVisibleOnGradient(color) {
  return calculateContrastRatio(color, DIAGRAM_COLORS.gradientEnd) >= MIN_CONTRAST_RATIO;
}

/** Returns `color`, lightened if a thin stroke of it would not show on the diagram's gradient. */
export function getStrokeColor(color) {
  return lightenToContrast(color, DIAGRAM_COLORS.gradientEnd, MIN_CONTRAST_RATIO);
}

/** Returns the attributes of a filled shape, with an outline if `color` would not show on the gradient. */
export function createFill(color) {
  if (isVisibleOnGradient(color)) return { fill: color };
  return { fill: color, stroke: DIAGRAM_COLORS.steel, strokeWidth: 1, strokeLinejoin: 'round' };
}

/** Returns a path element. */
export function createPath(d, attributes) {
  return { element: 'path', attributes: { d, ...attributes } };
}

/** Returns an unfilled path with round ends. */
export function createStroke(d, stroke, strokeWidth, attributes) {
  return createPath(d, {
    fill: 'none',
    stroke,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    ...attributes,
  });
}

/** Returns the shapes of a thick stroke, with an outline if `color` would not show on the gradient. */
export function createOutlinedStrokes(d, color, strokeWidth) {
  const stroke = createStroke(d, color, strokeWidth);
  return isVisibleOnGradient(color) ? [stroke] : [createStroke(d, DIAGRAM_COLORS.steel, strokeWidth + 2), stroke];
}

/** Returns a circle element. */
export function createCircle(cx, cy, r, attributes) {
  return { element: 'circle', attributes: { cx, cy, r, ...attributes } };
}

/** Returns an ellipse element on the line, at x = 0. */
export function createEllipse(cy, rx, ry, attributes) {
  return { element: 'ellipse', attributes: { cx: 0, cy, rx, ry, ...attributes } };
}

/** Returns a rounded rectangle centered on the line, at x = 0. */
export function createRect(y, width, height, rx, attributes) {
  return { element: 'rect', attributes: { x: -width / 2, y, width, height, rx, ...attributes } };
}

/** Returns a group that moves `children` by (x, y). */
export function translateShapes(x, y, children) {
  return { element: 'g', attributes: { transform: `translate(${x} ${y})` }, children };
}
