import { convertToMetres } from './depth';

const RANGE_LIMITS = { m: [2, 5, 10, 20], ft: [6, 15, 30, 60] };

function formatRangeLabel(lowerLimit, upperLimit, unit) {
  if (lowerLimit === 0) return `Under ${upperLimit} ${unit}`;
  return upperLimit === undefined ? `${lowerLimit} ${unit} or more` : `${lowerLimit}–${upperLimit} ${unit}`;
}

/**
 * Returns the depth ranges of a unit, from shallow to deep. A range includes minimumM and excludes maximumM, which is
 * null for the deepest.
 * @param {'m' | 'ft'} unit
 * @returns {{ minimumM: number, maximumM: number | null, label: string }[]}
 */
export function listDepthRanges(unit) {
  return [0, ...RANGE_LIMITS[unit]].map((lowerLimit, index) => {
    const upperLimit = RANGE_LIMITS[unit][index];
    return {
      minimumM: convertToMetres(lowerLimit, unit),
      maximumM: upperLimit === undefined ? null : convertToMetres(upperLimit, unit),
      label: formatRangeLabel(lowerLimit, upperLimit, unit),
    };
  });
}
