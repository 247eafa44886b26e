// Turns session totals into statements. Nothing here forecasts: each figure is a mean of the angler's own entries.
import { formatRatio } from './figures';
import { CLARITY_LABELS, CONDITION_LABELS, TIME_OF_DAY_LABELS, WIND_LABELS } from './labels';
import { formatCount } from './text';

/**
 * @typedef {object} Group the sessions of one species that share one value of one factor
 * @property {string | null} speciesKey
 * @property {keyof FACTOR_LABELS} factor
 * @property {string} value the stored value; for a depth, the label of its range; for a lure color, its normalized text
 * @property {string | null} label the spelling of a lure color
 * @property {number} sessionCount
 * @property {number} catchCount
 * @typedef {Group & { label: string, otherSessionCount: number, otherCatchCount: number }} Statement
 */

/** A group with fewer sessions gives no statement. */
export const MIN_GROUP_SESSION_COUNT = 3;
/** The heading of the sessions whose rig has no species. */
export const NO_SPECIES_LABEL = 'No species set';
/** The factors by which sessions are grouped. */
export const FACTOR_LABELS = { ...CONDITION_LABELS, lureColor: 'Lure color' };

const VALUE_LABELS = { clarity: CLARITY_LABELS, wind: WIND_LABELS, timeOfDay: TIME_OF_DAY_LABELS };

/** For each factor, the words before and the words that name a group, given its label in lower case. */
const PHRASE_BUILDERS = {
  clarity: (name) => ['With', `${name} water`],
  wind: (name) => ['With', `${name} wind`],
  depthM: (name) => ['At a depth of', name],
  timeOfDay: (name) => [['morning', 'afternoon'].includes(name) ? 'In the' : 'At', name],
  lureColor: (name) => ['With', `${name} lures`],
};

function compareValues(left, right) {
  if (left === right) return 0;
  return left > right ? 1 : -1;
}

/** One division of exact integers, so that equal differences are equal numbers. */
function calculateMeanDifference({ sessionCount, catchCount, otherSessionCount, otherCatchCount }) {
  if (otherSessionCount === 0) return -Infinity;
  return (catchCount * otherSessionCount - otherCatchCount * sessionCount) / (sessionCount * otherSessionCount);
}

const compareStatements = (left, right) =>
  compareValues(calculateMeanDifference(right), calculateMeanDifference(left)) ||
  right.sessionCount - left.sessionCount ||
  compareValues(left.factor, right.factor) ||
  compareValues(left.value, right.value);

const compareSections = (left, right) =>
  Number(left.speciesKey === null) - Number(right.speciesKey === null) ||
  right.sessionCount - left.sessionCount ||
  compareValues(left.speciesKey, right.speciesKey);

/**
 * Returns a section for each species that has a statement, with sections and statements in display order.
 * @param {{ speciesKey: string | null, species: string | null, sessionCount: number, catchCount: number }[]} speciesTotals
 * @param {Group[]} groups each of at least MIN_GROUP_SESSION_COUNT sessions
 * @returns {{ speciesKey: string | null, species: string | null, sessionCount: number, statements: Statement[] }[]}
 */
export function createPatternSections(speciesTotals, groups) {
  const sectionsByKey = new Map(speciesTotals.map((totals) => [totals.speciesKey, { ...totals, statements: [] }]));
  for (const group of groups) {
    const section = sectionsByKey.get(group.speciesKey);
    section.statements.push({
      ...group,
      label: group.label ?? VALUE_LABELS[group.factor]?.[group.value] ?? group.value,
      otherSessionCount: section.sessionCount - group.sessionCount,
      otherCatchCount: section.catchCount - group.catchCount,
    });
  }
  const sections = [...sectionsByKey.values()].filter(({ statements }) => statements.length > 0);
  sections.forEach(({ statements }) => statements.sort(compareStatements));
  return sections.sort(compareSections);
}

/** Returns the highest mean that statements show, so that their bars can share one scale. */
export function calculateMaxMean(statements) {
  return statements.reduce(
    (maxMean, { sessionCount, catchCount, otherSessionCount, otherCatchCount }) =>
      Math.max(maxMean, catchCount / sessionCount, otherSessionCount > 0 ? otherCatchCount / otherSessionCount : 0),
    0,
  );
}

/**
 * Returns the sentence of a statement in parts. The parts at odd indexes are the ones to emphasize.
 * @param {Statement} statement
 * @param {string | null} species
 */
export function formatStatementParts(statement, species) {
  const { factor, label, sessionCount, catchCount, otherSessionCount, otherCatchCount } = statement;
  const [prefix, groupName] = PHRASE_BUILDERS[factor](label.toLowerCase());
  const comparison = otherSessionCount > 0 ? ` vs ${formatRatio(otherCatchCount, otherSessionCount)} otherwise` : '';
  return [
    `${prefix} `,
    groupName,
    `, your ${species ? `${species} sessions` : 'sessions without a species'} averaged `,
    `${formatRatio(catchCount, sessionCount)} catches`,
    ` (${formatCount(sessionCount, 'session')})${comparison}.`,
  ];
}
