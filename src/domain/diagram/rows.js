import { parseColors } from '../colors';
import { ATTACHMENT_LABELS, COMPONENT_TYPE_LABELS } from '../labels';
import { DIAGRAM_COLORS } from './palette';
import { getStrokeColor } from './shapes';

/**
 * @typedef {{ color: string, width: number, isDashed: boolean }} LineStyle
 * @typedef {object} DiagramRow
 * @property {object} component
 * @property {LineStyle} line The style of the main line in this row.
 * @property {LineStyle | null} branchLine The style of the branch, or null when the component is not a dropper.
 * @property {boolean} isFirst
 * @property {boolean} hasLineBelow Whether the main line continues to a later row.
 * @property {boolean} isBranchStart
 * @property {boolean} hasBranchBelow Whether the branch continues to the next row.
 */

const DEFAULT_LINE_STYLE = { color: DIAGRAM_COLORS.accent, width: 1.5, isDashed: false };

/** Returns whether a component is a length of line. */
export function isLineComponent({ type }) {
  return type === 'mainLine' || type === 'leader';
}

function isDropper(component) {
  return component?.attachmentType === 'dropper';
}

function getLineStyle(component, currentStyle) {
  if (!isLineComponent(component)) return currentStyle;
  const isLeader = component.type === 'leader';
  const [color = isLeader ? DIAGRAM_COLORS.steel : DIAGRAM_COLORS.accent] = parseColors(component.color);
  return { color: getStrokeColor(color), width: isLeader ? 1.6 : 2.2, isDashed: isLeader };
}

/**
 * Returns one row for each component. A main line or a leader sets the style of the line from its row on, and
 * consecutive droppers form one branch.
 * @param {object[]} components In order on the line.
 * @returns {DiagramRow[]}
 */
export function createDiagramRows(components) {
  const lastInlineIndex = components.map(isDropper).lastIndexOf(false);
  let line = DEFAULT_LINE_STYLE;
  let branchLine = null;

  return components.map((component, index) => {
    const isBranch = isDropper(component);
    const isBranchStart = isBranch && branchLine === null;
    if (!isBranch) line = getLineStyle(component, line);
    branchLine = isBranch ? getLineStyle(component, branchLine ?? line) : null;

    return {
      component,
      line,
      branchLine,
      isFirst: index === 0,
      hasLineBelow: index < components.length - 1 && (!isBranch || index < lastInlineIndex),
      isBranchStart,
      hasBranchBelow: isBranch && isDropper(components[index + 1]),
    };
  });
}

/** Returns a component's type, with its attachment unless that is fixed: "Weight · Sliding". */
export function formatComponentKind({ type, attachmentType }, separator = ' · ') {
  const isFixed = !attachmentType || attachmentType === 'fixed';
  return isFixed
    ? COMPONENT_TYPE_LABELS[type]
    : [COMPONENT_TYPE_LABELS[type], ATTACHMENT_LABELS[attachmentType]].join(separator);
}

/** Returns every field of a component as one phrase for screen readers. */
export function describeComponent(component) {
  const { description, size, color, material, lengthText } = component;
  return [formatComponentKind(component, ', '), description, size, color, material, lengthText]
    .filter(Boolean)
    .join(', ');
}
