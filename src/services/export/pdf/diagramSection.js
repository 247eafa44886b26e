import { DIAGRAM_COLORS } from '../../../domain/diagram/palette';
import { createRowDrawing } from '../../../domain/diagram/rowDrawing';
import { createDiagramRows, formatComponentKind } from '../../../domain/diagram/rows';
import { formatCount } from '../../../domain/text';
import { DIAGRAM_FILL } from './markup';
import { drawPanel } from './pageStyle';
import { drawLines, sumHeights, takeFitting, wrapSpans, wrapText } from './textLayout';

const PADDING = 9;
const ROW_SPACING = { stacked: 7, inline: 3 };
const OVERFLOW_NOTE_HEIGHT = 14;
const LABEL_STYLE = { fontSize: 8, fontWeight: 700, fill: DIAGRAM_COLORS.label };

/** From the largest to the smallest. `isStacked` puts the type, the description and the other fields on separate lines. */
export const DENSITIES = {
  large: { glyphScale: 0.95, titleSize: 12, detailSize: 10, isStacked: true },
  regular: { glyphScale: 0.8, titleSize: 11, detailSize: 9, isStacked: true },
  medium: { glyphScale: 0.66, titleSize: 9.5, detailSize: 8, isStacked: true },
  small: { glyphScale: 0.42, titleSize: 8.5, detailSize: 8, isStacked: false },
  smallest: { glyphScale: 0.24, titleSize: 8, detailSize: 8, isStacked: false },
};

function wrapComponent(component, { titleSize, detailSize, isStacked }, maxWidth) {
  const { description, lengthText, size, color, material } = component;
  const spans = [
    { text: formatComponentKind(component).toUpperCase(), style: LABEL_STYLE },
    { text: description, style: { fontSize: titleSize, fontWeight: 700, fill: DIAGRAM_COLORS.text } },
    {
      text: [size, color, material, lengthText && `Length: ${lengthText}`].filter(Boolean).join(' · '),
      style: { fontSize: detailSize, fill: DIAGRAM_COLORS.textSecondary },
    },
  ];
  return isStacked ? spans.flatMap((span) => wrapSpans([span], maxWidth)) : wrapSpans(spans, maxWidth);
}

function measureRow(row, density, columnWidth) {
  const { width, minHeight, glyphY } = createRowDrawing(row, 0);
  const { glyphScale, isStacked } = density;
  const textX = width * glyphScale + PADDING;
  const lines = wrapComponent(row.component, density, columnWidth - textX - PADDING);
  const height = Math.max(minHeight * glyphScale, sumHeights(lines) + ROW_SPACING[isStacked ? 'stacked' : 'inline']);
  const glyphCenterY = ((glyphY + minHeight) * glyphScale) / 2;
  const textY = Math.min(Math.max(glyphCenterY - sumHeights(lines) / 2, 0), height - sumHeights(lines));
  return { row, lines, height, textX, textY, glyphScale };
}

function fillColumns(rows, columnCount, columnHeight) {
  let remainingRows = rows;
  return Array.from({ length: columnCount }, () => {
    const column = takeFitting(remainingRows, columnHeight);
    remainingRows = remainingRows.slice(column.length);
    return column;
  });
}

/**
 * Distributes components over columnCount columns of about equal height, within `{ width, height }` of box.
 * @returns {{ columns: object[][], columnWidth: number, height: number, hiddenCount: number }}
 */
export function layOutDiagram(components, box, columnCount, density) {
  const columnWidth = box.width / columnCount;
  const rows = createDiagramRows(components).map((row) => measureRow(row, density, columnWidth));
  const maxHeight = box.height - 2 * PADDING;
  const evenHeight = sumHeights(rows) / columnCount + Math.max(0, ...rows.map(({ height }) => height)) / 2;

  const evenColumns = fillColumns(rows, columnCount, Math.min(evenHeight, maxHeight));
  const isComplete = evenColumns.flat().length === rows.length;
  const columns = isComplete ? evenColumns : fillColumns(rows, columnCount, maxHeight - OVERFLOW_NOTE_HEIGHT);
  const height = Math.max(...columns.map(sumHeights)) + 2 * PADDING + (isComplete ? 0 : OVERFLOW_NOTE_HEIGHT);
  return { columns, columnWidth, height, hiddenCount: rows.length - columns.flat().length };
}

function drawRow({ row, lines, height, textX, textY, glyphScale }, x, y) {
  const drawing = {
    element: 'g',
    attributes: { transform: `translate(${x + PADDING / 2} ${y}) scale(${glyphScale})` },
    children: createRowDrawing(row, height / glyphScale).shapes,
  };
  return [drawing, ...drawLines(lines, x + textX, y + textY)];
}

/** Returns the shapes of a result of layOutDiagram, with its top left corner at `{ x, y }`. */
export function drawDiagram({ columns, columnWidth, height, hiddenCount }, { x, y }) {
  const width = columnWidth * columns.length;
  const rowShapes = columns.flatMap((rows, columnIndex) =>
    rows.flatMap((row, index) =>
      drawRow(row, x + columnIndex * columnWidth, y + PADDING + sumHeights(rows.slice(0, index))),
    ),
  );
  const noteText = hiddenCount > 0 ? `${formatCount(hiddenCount, 'more part')} in the app` : null;
  const noteLines = wrapText(noteText, LABEL_STYLE, columnWidth);
  return [
    drawPanel({ x, y, width, height }, DIAGRAM_FILL),
    ...rowShapes,
    ...drawLines(noteLines, x + width - PADDING, y + height - PADDING - sumHeights(noteLines), 'end'),
  ];
}
