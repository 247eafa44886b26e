import { formatFigures } from '../../../domain/figures';
import { formatRigName, formatSpeciesAndStyle } from '../../../domain/rigs';
import { formatInteger } from '../../../domain/text';
import { drawPanel, PAGE_COLORS, TEXT_STYLES } from './pageStyle';
import { drawLines, sumHeights, wrapSpans, wrapText } from './textLayout';

const TITLE_STYLE = { fontSize: 22, fontWeight: 700, fill: PAGE_COLORS.text };
const LONG_TITLE_STYLE = { ...TITLE_STYLE, fontSize: 14 };
const SUBTITLE_STYLE = { fontSize: 10.5, fill: PAGE_COLORS.textSecondary };
const FIGURE_STYLE = { fontSize: 13, fontWeight: 700, fill: PAGE_COLORS.primary };
const TOTALS_MARGIN = 9;
const TOTALS_PADDING = 6;
const TOTALS_HEIGHT = 40;

function drawTotals(totals, box) {
  const { catchesPerSession, catchesPerHour, hookRate, meanConfidence } = formatFigures(totals);
  const figures = Object.entries({
    Sessions: formatInteger(totals.sessionCount),
    Catches: formatInteger(totals.catchCount),
    Bites: formatInteger(totals.biteCount),
    Misses: formatInteger(totals.missCount),
    'Per session': catchesPerSession,
    'Per hour': catchesPerHour,
    'Hook rate': hookRate,
    Confidence: meanConfidence,
  });
  const figureShapes = figures.flatMap(([label, value], index) => {
    const lines = [...wrapText(value, FIGURE_STYLE, box.width), ...wrapText(label, TEXT_STYLES.caption, box.width)];
    return drawLines(lines, box.x + ((index + 0.5) * box.width) / figures.length, box.y + TOTALS_PADDING, 'middle');
  });
  return [drawPanel(box), ...figureShapes];
}

/** Returns `{ shapes, height }` for a rig's name, species, style, place and totals, at the top of box. */
export function drawHeader(rig, totals, { x, y, width }) {
  const wrapParagraph = (text, style) => wrapSpans([{ text, style }], width);
  const titleLines = wrapParagraph(formatRigName(rig), TITLE_STYLE);
  const lines = [
    ...(titleLines.length > 1 ? wrapParagraph(formatRigName(rig), LONG_TITLE_STYLE) : titleLines),
    ...wrapParagraph([formatSpeciesAndStyle(rig), rig.placeLabel].filter(Boolean).join(' · '), SUBTITLE_STYLE),
  ];
  const totalsOffset = sumHeights(lines) + TOTALS_MARGIN;
  return {
    shapes: [
      ...drawLines(lines, x, y),
      ...drawTotals(totals, { x, y: y + totalsOffset, width, height: TOTALS_HEIGHT }),
    ],
    height: totalsOffset + TOTALS_HEIGHT,
  };
}
