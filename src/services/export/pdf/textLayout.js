// The page is laid out before it is rendered, because Android's print WebView runs no script that could measure text.

/**
 * @typedef {{ fontSize: number, fontWeight?: number, fill: string }} TextStyle
 * @typedef {{ text: string, style: TextStyle }} Span
 * @typedef {{ spans: Span[], height: number }} Line
 */

const LINE_HEIGHT_RATIO = 1.3;
const BASELINE_RATIO = 0.75;

/** Upper bounds of the advance widths in em, for Arial, Helvetica and Roboto, regular and bold. The first match applies. */
const WIDTH_CLASSES = [
  [/[ ijlI.,'‘’/\\|·]/, 0.29],
  [/[frt()[\]{}\-:;!`*]/, 0.39],
  [/[aceksvxyzJ\d_#$–"“”]/, 0.57],
  [/[bdghnopquFLTZ+<=>~^?]/, 0.62],
  [/[mMW%]/, 0.95],
  [/[wA-Z&]/, 0.78],
  [/[α-ωа-я]/, 0.88],
  [/[\u2190-\u2bff\ud800-\udbff]/, 1.4],
];
const DEFAULT_WIDTH = 1.1;

const widthsByCharacter = new Map();

function measureCharacter(character) {
  if (!widthsByCharacter.has(character)) {
    const [baseCharacter] = character.normalize('NFD');
    const widthClass = WIDTH_CLASSES.find(([pattern]) => pattern.test(baseCharacter));
    widthsByCharacter.set(character, widthClass?.[1] ?? DEFAULT_WIDTH);
  }
  return widthsByCharacter.get(character);
}

const measureText = (text, { fontSize }) =>
  Array.from(text).reduce((sum, character) => sum + measureCharacter(character), 0) * fontSize;

/** Returns the words of a span, each with the space before it. A word wider than maxWidth is split into characters. */
function splitSpan({ text, style }, maxWidth) {
  const words = text.split(/\s+/).filter(Boolean);
  return words
    .flatMap((word) => (measureText(` ${word}`, style) > maxWidth ? [' ', ...word] : [` ${word}`]))
    .map((piece) => ({ text: piece, style }));
}

/**
 * Breaks one paragraph into lines of at most maxWidth. A space separates its spans, and blank text gives no line.
 * @param {Span[]} spans
 * @returns {Line[]}
 */
export function wrapSpans(spans, maxWidth) {
  const lines = [];
  let lineWidth = Infinity;
  for (const { text, style } of spans.flatMap((span) => splitSpan(span, maxWidth))) {
    const width = measureText(text, style);
    if (lineWidth + width > maxWidth) {
      lines.push({ spans: [], height: 0 });
      lineWidth = 0;
    }
    const line = lines.at(-1);
    if (line.spans.at(-1)?.style === style) line.spans.at(-1).text += text;
    else line.spans.push({ text, style });
    line.height = Math.max(line.height, style.fontSize * LINE_HEIGHT_RATIO);
    lineWidth += width;
  }
  return lines;
}

/** Breaks text of one style into lines, keeping its own line breaks. */
export function wrapText(text, style, maxWidth) {
  return (text ?? '').split(/[\r\n]+/).flatMap((paragraph) => wrapSpans([{ text: paragraph, style }], maxWidth));
}

/** Returns the total height of lines, rows or other items that have a `height`. */
export const sumHeights = (items) => items.reduce((sum, { height }) => sum + height, 0);

/** Returns the first items whose total height is at most maxHeight. */
export function takeFitting(items, maxHeight) {
  let height = 0;
  const overflowIndex = items.findIndex((item) => (height += item.height) > maxHeight);
  return overflowIndex < 0 ? items : items.slice(0, overflowIndex);
}

/** Returns the shapes of lines, from topY down. textAnchor says which part of each line is at x. */
export function drawLines(lines, x, topY, textAnchor) {
  return lines.map(({ spans, height }, index) => ({
    element: 'text',
    attributes: { x, y: topY + sumHeights(lines.slice(0, index)) + height * BASELINE_RATIO, textAnchor },
    children: spans.map(({ text, style }) => ({ element: 'tspan', attributes: style, children: [text] })),
  }));
}
