import { COMPONENT_TYPE_LABELS } from './labels';

const USUAL_TYPE_ORDER = Object.keys(COMPONENT_TYPE_LABELS);

/**
 * Returns the index for a new component: below the last one whose type usually precedes or equals its own.
 * @param {string[]} types the types of the existing components, in line order
 * @param {string} newType
 */
export function findUsualIndex(types, newType) {
  const newRank = USUAL_TYPE_ORDER.indexOf(newType);
  return types.map((type) => USUAL_TYPE_ORDER.indexOf(type) <= newRank).lastIndexOf(true) + 1;
}
