import { formatDepth, formatDepthValue, parseDepth } from './depth';
import { CLARITY_LABELS, TIME_OF_DAY_LABELS, WIND_LABELS } from './labels';

/** Conditions with no value set. */
export const EMPTY_CONDITIONS = { clarity: null, wind: null, depthM: null, timeOfDay: null };

/** Returns the display text of each condition, or null where it is not set. The keys are those of CONDITION_LABELS. */
export function formatConditions({ clarity, wind, depthM, timeOfDay }, depthUnit) {
  return {
    clarity: CLARITY_LABELS[clarity] ?? null,
    wind: WIND_LABELS[wind] ?? null,
    depthM: depthM === null ? null : formatDepth(depthM, depthUnit),
    timeOfDay: TIME_OF_DAY_LABELS[timeOfDay] ?? null,
  };
}

/** Returns the set conditions in one line: "Dawn · Stained · Light wind · 12 ft". */
export function summarizeConditions(conditions, depthUnit) {
  const { clarity, wind, depthM, timeOfDay } = formatConditions(conditions, depthUnit);
  const windText = wind && conditions.wind !== 'calm' ? `${wind} wind` : wind;
  return [timeOfDay, clarity, windText, depthM].filter(Boolean).join(' · ');
}

/** Returns the form values for conditions. They hold their unit, so a draft survives a change of that setting. */
export function createConditionsValues({ depthM, ...choices }, depthUnit) {
  return { ...choices, depthText: formatDepthValue(depthM, depthUnit), depthUnit, initialDepthM: depthM };
}

/**
 * Converts form values to conditions. An untouched depth keeps its stored value, which its text shows rounded.
 * @returns {{ conditions: object, issues: { path: string, message: string }[] }}
 */
export function parseConditionsValues({ clarity, wind, timeOfDay, depthText, depthUnit, initialDepthM }) {
  const isDepthUntouched = depthText === formatDepthValue(initialDepthM, depthUnit);
  const { depthM = null, error } = isDepthUntouched ? { depthM: initialDepthM } : parseDepth(depthText, depthUnit);
  return {
    conditions: { clarity, wind, depthM, timeOfDay },
    issues: error ? [{ path: 'conditions.depthText', message: error }] : [],
  };
}
