import { createGlyph, GLYPH_SIZE } from './glyphs';
import { DIAGRAM_COLORS } from './palette';
import { isLineComponent } from './rows';
import { createCircle, createPath, createStroke, translateShapes } from './shapes';

const LINE_X = 30;
const BRANCH_X = 62;
const GLYPH_MARGIN = 4;
const RIGHT_MARGIN = 28;
const BRANCH_CURVE_HEIGHT = 22;
const JUNCTION_Y = 3;
const HOOK_BEND_Y = 36;

function createLine(d, { color, width, isDashed }) {
  return createPath(d, {
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    ...(isDashed && { strokeDasharray: '6 2' }),
  });
}

function createTravelArrow() {
  return createStroke('M-19 9 V39 m-3.5 -4 l3.5 4 l3.5 -4 M-22.5 13 l3.5 -4 l3.5 4', DIAGRAM_COLORS.label, 1.4);
}

/** Returns the path commands of a line that reaches a glyph, and continues below it when `hasLineBelow` is true. */
function createVerticalCommands(component, glyph, hasLineBelow, bottomY) {
  const anchorY = glyph.y + (isLineComponent(component) ? GLYPH_SIZE - 2 * GLYPH_MARGIN : glyph.anchorY);
  if (!hasLineBelow) return `V${anchorY}`;
  // A hook is as thin as the line, so the line stops at its eye and resumes at its bend.
  if (component.type === 'hook') return `V${anchorY} M${glyph.x} ${glyph.y + HOOK_BEND_Y} V${bottomY}`;
  return `V${bottomY}`;
}

function createInlineLines({ component, line, isFirst, hasLineBelow }, glyph, bottomY) {
  const startY = isFirst && component.type === 'rod' ? glyph.y + glyph.anchorY : 0;
  return [createLine(`M${LINE_X} ${startY} ${createVerticalCommands(component, glyph, hasLineBelow, bottomY)}`, line)];
}

function createBranchLines(
  { component, line, branchLine, hasLineBelow, isBranchStart, hasBranchBelow },
  glyph,
  bottomY,
) {
  const verticalCommands = createVerticalCommands(component, glyph, hasBranchBelow, bottomY);
  const mainLines = hasLineBelow ? [createLine(`M${LINE_X} 0 V${bottomY}`, line)] : [];
  if (!isBranchStart) return [...mainLines, createLine(`M${BRANCH_X} 0 ${verticalCommands}`, branchLine)];

  const curve = `M${LINE_X} ${JUNCTION_Y} Q${BRANCH_X} ${JUNCTION_Y + 2} ${BRANCH_X} ${BRANCH_CURVE_HEIGHT}`;
  return [
    ...mainLines,
    createLine(`${curve} ${verticalCommands}`, branchLine),
    createCircle(LINE_X, JUNCTION_Y, 3, { fill: line.color }),
  ];
}

/**
 * Returns the drawing beside the text of one row. The glyph is at the top, so the row can have any height from
 * `minHeight` on.
 * @param {import('./rows').DiagramRow} row
 * @param {number} bottomY Where continuing lines end: the row's height, or more if the viewport clips them.
 * @returns {{ width: number, minHeight: number, glyphY: number, shapes: import('./shapes').Shape[] }}
 */
export function createRowDrawing(row, bottomY) {
  const { component, branchLine, isBranchStart } = row;
  const glyph = {
    ...createGlyph(component),
    x: branchLine ? BRANCH_X : LINE_X,
    y: isBranchStart ? BRANCH_CURVE_HEIGHT - GLYPH_MARGIN : GLYPH_MARGIN,
  };
  const lines = branchLine ? createBranchLines(row, glyph, bottomY) : createInlineLines(row, glyph, bottomY);
  const arrows = component.attachmentType === 'sliding' ? [createTravelArrow()] : [];

  return {
    width: glyph.x + RIGHT_MARGIN,
    minHeight: glyph.y + GLYPH_SIZE + GLYPH_MARGIN,
    glyphY: glyph.y,
    shapes: [...lines, translateShapes(glyph.x, glyph.y, [...arrows, ...glyph.shapes])],
  };
}
