import { formatConditions } from './conditions';
import {
  ATTACHMENT_LABELS,
  COMPONENT_FIELD_LABELS,
  COMPONENT_TYPE_LABELS,
  CONDITION_LABELS,
  STYLE_LABELS,
} from './labels';
import { normalizeText } from './text';

/**
 * @typedef {object} ComparisonRow
 * @property {string} key unique within one comparison
 * @property {string} label
 * @property {string} [field] the component field, in a component's row
 * @property {string | null} leftValue
 * @property {string | null} rightValue
 * @property {'same' | 'changed' | 'added' | 'removed'} status "added" is a value that only the right rig has
 */

const MAX_SUMMARY_CHANGE_COUNT = 2;

function getStatus(leftValue, rightValue) {
  if (normalizeText(leftValue) === normalizeText(rightValue)) return 'same';
  if (!leftValue) return 'added';
  return rightValue ? 'changed' : 'removed';
}

function createRow(key, label, leftValue, rightValue) {
  return {
    key,
    label,
    leftValue: leftValue || null,
    rightValue: rightValue || null,
    status: getStatus(leftValue, rightValue),
  };
}

const hasValue = (row) => row.leftValue !== null || row.rightValue !== null;

/** Returns whether a row is changed, added or removed. */
export const isDifferent = (row) => row.status !== 'same';

/** Returns a Map, in line order, whose keys are the type and the number within that type: "hook:2". */
function mapComponentsByKey(components) {
  const countsByType = {};
  return new Map(
    components.map((component) => {
      countsByType[component.type] = (countsByType[component.type] ?? 0) + 1;
      return [`${component.type}:${countsByType[component.type]}`, component];
    }),
  );
}

/** Returns leftKeys, with each key that only rightKeys has inserted after its predecessor there. */
function mergeKeys(leftKeys, rightKeys) {
  const keys = [...leftKeys];
  rightKeys.forEach((key, index) => {
    if (!keys.includes(key)) keys.splice(keys.indexOf(rightKeys[index - 1]) + 1, 0, key);
  });
  return keys;
}

function createComponentRows(key, label, left, right) {
  const hasDescription = Boolean(left?.description || right?.description);
  const isAnyMovable = [left, right].some((component) => component && component.attachmentType !== 'fixed');

  function formatValue(component, field) {
    if (!component) return null;
    if (field === 'description' && !hasDescription) return 'No description';
    if (field === 'attachmentType') return isAnyMovable ? ATTACHMENT_LABELS[component.attachmentType] : null;
    return component[field];
  }

  return Object.entries(COMPONENT_FIELD_LABELS)
    .map(([field, fieldLabel]) => {
      const rowLabel = field === 'description' ? label : `${label} ${fieldLabel.toLowerCase()}`;
      return { ...createRow(`${key}:${field}`, rowLabel, formatValue(left, field), formatValue(right, field)), field };
    })
    .filter(hasValue);
}

/**
 * Matches the components of two rigs by type and by index within that type.
 * @returns {{ label: string, left?: object, right?: object, rows: ComparisonRow[] }[]}
 */
export function matchComponents(leftRig, rightRig) {
  const leftByKey = mapComponentsByKey(leftRig.components);
  const rightByKey = mapComponentsByKey(rightRig.components);
  const keys = mergeKeys([...leftByKey.keys()], [...rightByKey.keys()]);

  return keys.map((key) => {
    const [type, number] = key.split(':');
    const label = keys.includes(`${type}:2`) ? `${COMPONENT_TYPE_LABELS[type]} ${number}` : COMPONENT_TYPE_LABELS[type];
    const left = leftByKey.get(key);
    const right = rightByKey.get(key);
    return { label, left, right, rows: createComponentRows(key, label, left, right) };
  });
}

/** Returns the row that shows both orders if the matched components are ordered differently, or null. */
export function createOrderRow(matches) {
  const sharedMatches = matches.filter(({ left, right }) => left && right);
  const formatOrder = (side) =>
    [...sharedMatches]
      .sort((first, second) => first[side].position - second[side].position)
      .map(({ label }) => label)
      .join(', ');
  const row = createRow('order', 'Order on the line', formatOrder('left'), formatOrder('right'));
  return isDifferent(row) ? row : null;
}

function createRigRows(leftRig, rightRig, depthUnit) {
  const leftConditions = formatConditions(leftRig.conditions, depthUnit);
  const rightConditions = formatConditions(rightRig.conditions, depthUnit);
  return [
    createRow('species', 'Species', leftRig.species, rightRig.species),
    createRow('style', 'Style', STYLE_LABELS[leftRig.style], STYLE_LABELS[rightRig.style]),
    ...Object.entries(CONDITION_LABELS).map(([key, label]) =>
      createRow(key, label, leftConditions[key], rightConditions[key]),
    ),
  ].filter(hasValue);
}

/** @returns {ComparisonRow[]} one row for each attribute that either rig has */
export function compareRigs(leftRig, rightRig, depthUnit) {
  const matches = matchComponents(leftRig, rightRig);
  const rows = [
    ...matches.flatMap((match) => match.rows),
    createOrderRow(matches),
    ...createRigRows(leftRig, rightRig, depthUnit),
  ];
  return rows.filter(Boolean);
}

const describeRow = ({ label, rightValue }) => (rightValue ? `${label}: ${rightValue}` : `${label} removed`);

function describeMatch({ label, left, right, rows }) {
  if (!left) return [`${right.description || label} added`];
  if (!right) return [`${left.description || label} removed`];
  return rows.filter(isDifferent).map(describeRow);
}

/** Returns what a variant changes, in one line: "Lure color: Chartreuse · Glass bead added · 2 more". */
export function summarizeChanges(parentRig, variantRig, depthUnit) {
  const matches = matchComponents(parentRig, variantRig);
  const changes = [
    ...matches.flatMap(describeMatch),
    ...(createOrderRow(matches) ? ['Different order on the line'] : []),
    ...createRigRows(parentRig, variantRig, depthUnit).filter(isDifferent).map(describeRow),
  ];
  if (changes.length === 0) return 'Same setup';
  const hiddenCount = changes.length - MAX_SUMMARY_CHANGE_COUNT;
  return [...changes.slice(0, MAX_SUMMARY_CHANGE_COUNT), ...(hiddenCount > 0 ? [`${hiddenCount} more`] : [])].join(
    ' · ',
  );
}
