import { listDepthRanges } from './depthRanges';
import { CLARITY_LABELS, STYLE_LABELS, TIME_OF_DAY_LABELS, WIND_LABELS } from './labels';
import { findFeatureRestriction, UPGRADE_REASONS } from './plan';
import { normalizeText } from './text';

/**
 * @typedef {object} RigFilters a rig must match each one that is set
 * @property {string} searchText
 * @property {string | null} tag
 * @property {string | null} species
 * @property {string | null} style
 * @property {string | null} clarity this and the following three must all hold for one session of the rig
 * @property {string | null} wind
 * @property {string | null} timeOfDay
 * @property {object | null} depthRange an item of listDepthRanges
 */

const EMPTY_CONDITION_FILTERS = { clarity: null, wind: null, timeOfDay: null, depthRange: null };

/** @type {RigFilters} */
export const EMPTY_RIG_FILTERS = { searchText: '', tag: null, species: null, style: null, ...EMPTY_CONDITION_FILTERS };

/** The sort orders of the Rigs list. */
export const RIG_SORT_LABELS = { lastUsed: 'Last used', name: 'Name', newest: 'Newest', catchRate: 'Catch rate' };

/** Returns the normalized words of a search. A comma after a word only separates it from the next. */
export function splitSearchWords(searchText) {
  return normalizeText(searchText)
    .split(/,?(?: |$)/)
    .filter(Boolean);
}

/** Returns whether filters restrict the sessions that count. */
export function hasConditionFilter(filters) {
  return Object.keys(EMPTY_CONDITION_FILTERS).some((name) => Boolean(filters[name]));
}

/** Returns the upgrade reason if the plan forbids these filters, or null. */
export function findFilterRestriction(isPremium, filters) {
  return hasConditionFilter(filters) ? findFeatureRestriction(isPremium, UPGRADE_REASONS.conditionFilter) : null;
}

/** Returns `{ name, label }` for each set filter other than the search and the tag. */
export function listActiveFilters({ species, style, clarity, wind, timeOfDay, depthRange }) {
  const labelsByName = {
    species,
    style: STYLE_LABELS[style],
    clarity: clarity && `${CLARITY_LABELS[clarity]} water`,
    wind: wind && `${WIND_LABELS[wind]} wind`,
    timeOfDay: TIME_OF_DAY_LABELS[timeOfDay],
    depthRange: depthRange?.label,
  };
  return Object.entries(labelsByName)
    .filter(([, label]) => label)
    .map(([name, label]) => ({ name, label }));
}

/** Returns whether any filter or search word is set. */
export function hasAnyFilter(filters) {
  return (
    filters.tag !== null || splitSearchWords(filters.searchText).length > 0 || listActiveFilters(filters).length > 0
  );
}

const findSpelling = (labels, text) => labels.find((label) => normalizeText(label) === normalizeText(text)) ?? null;

/**
 * Returns filters without the choices that the filter controls no longer offer, so that none hides rigs unseen.
 * @param {RigFilters} filters
 * @param {object} context
 * @param {{ rigCount: number, tags: string[], species: string[] }} [context.options] undefined while they load
 * @param {boolean} context.isPremium
 * @param {'m' | 'ft'} context.depthUnit
 */
export function removeUnavailableFilters(filters, { options, isPremium, depthUnit }) {
  if (options?.rigCount === 0) return EMPTY_RIG_FILTERS;
  const isDepthRangeOffered = listDepthRanges(depthUnit).some(({ label }) => label === filters.depthRange?.label);
  return {
    ...filters,
    ...(options && {
      tag: filters.tag && findSpelling(options.tags, filters.tag),
      species: filters.species && findSpelling(options.species, filters.species),
    }),
    ...(!isDepthRangeOffered && { depthRange: null }),
    ...(findFilterRestriction(isPremium, filters) && EMPTY_CONDITION_FILTERS),
  };
}
