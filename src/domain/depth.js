import { MAX_DEPTH_METRES } from './limits';
import { formatInteger, normalizeNumberText } from './text';

const METRES_PER_UNIT = { m: 1, cm: 0.01, ft: 0.3048, in: 0.0254, yd: 0.9144, fathom: 1.8288 };
const UNIT_PATTERNS = {
  m: /^(m|mtrs?|meters?|metres?)\.?$/,
  cm: /^(cm|centimeters?|centimetres?)\.?$/,
  ft: /^(ft|feet|foot|'|′)\.?$/,
  in: /^(in|inch|inches|"|''|′′)\.?$/,
  yd: /^(yds?|yards?)\.?$/,
  fathom: /^(fm|fathoms?)\.?$/,
};
const MINOR_UNITS = { ft: 'in', m: 'cm' };

const NUMBER = String.raw`(?:\d+[ -])?\d+ ?/ ?\d+|\d+[.,]?\d*|[.,]\d+`;
const UNIT = String.raw`[a-z'"′]+\.?`;
/** A number with an optional unit, then an optional second pair, as in "5 ft 6 in". */
const DEPTH_PATTERN = new RegExp(`^(${NUMBER}) ?(?:(${UNIT})(?: ?-? ?(${NUMBER}) ?(${UNIT})?)?)?$`);
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;
const RANGE_PATTERN = /\d[^\d]*?(?:[-–—~]|\.\.|to|or)[^\d]*\d/;
const FILLER_PATTERN = /^(?:[+~≈]|about|around|approx\.?|ca\.?) ?| deep$/g;
const MAX_TEXT_LENGTH = 40;

const UNREADABLE_MESSAGE = 'Enter the depth as one number, such as 3.5, 12 ft or 2 1/2.';

const roundTo = (value, decimalCount) => Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;

function parseNumber(text) {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [whole, numerator, denominator] = fraction.slice(1).map((digits) => Number(digits ?? 0));
    if (numerator >= denominator)
      return { error: `“${text}” is ambiguous. Write a fraction with a space, such as 2 1/2.` };
    return { value: whole + numerator / denominator };
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return {
      error: `“${text}” is ambiguous: it could be a decimal or thousands. Use at most two decimals, and no thousands separator.`,
    };
  }
  return { value: Number(text.replace(',', '.')) };
}

const findUnit = (text) => Object.keys(UNIT_PATTERNS).find((unit) => UNIT_PATTERNS[unit].test(text));

/** Returns `{ metres }` or `{ error }`, or null if text is not one measurement. */
function parseMeasurement(text, fieldUnit) {
  const [, numberText, unitText, minorNumberText, minorUnitText] = DEPTH_PATTERN.exec(text) ?? [];
  if (!numberText) return null;
  const unit = unitText ? findUnit(unitText) : fieldUnit;
  if (!unit) return minorNumberText ? null : { error: `“${unitText}” is not a depth unit. Use ft or m.` };
  const major = parseNumber(numberText);
  if (major.error) return major;
  if (!minorNumberText) return { metres: major.value * METRES_PER_UNIT[unit] };

  // Without its unit, the second number is clear only in 5'6. Both 1m5 and 5'-6 have two readings.
  const hasImpliedInches = unit === 'ft' && !minorUnitText && !text.includes('-');
  const minorUnit = hasImpliedInches ? 'in' : findUnit(minorUnitText ?? '');
  if (!minorUnit || minorUnit !== MINOR_UNITS[unit]) return null;
  const minor = parseNumber(minorNumberText);
  return minor.error
    ? minor
    : { metres: major.value * METRES_PER_UNIT[unit] + minor.value * METRES_PER_UNIT[minorUnit] };
}

/**
 * Parses a typed depth. A unit in the text overrides the field's unit.
 * @param {string} text
 * @param {'m' | 'ft'} unit
 * @returns {{ depthM: number | null } | { error: string }} depthM is null for blank text
 */
export function parseDepth(text, unit) {
  const key = normalizeNumberText(text);
  if (key === '') return { depthM: null };
  if (key.length > MAX_TEXT_LENGTH) return { error: UNREADABLE_MESSAGE };
  if (/^[-−–—]/.test(key)) return { error: 'Depth cannot be negative.' };

  const measurement = parseMeasurement(key.replace(FILLER_PATTERN, ''), unit);
  if (!measurement) return { error: RANGE_PATTERN.test(key) ? 'Enter one depth, not a range.' : UNREADABLE_MESSAGE };
  if (measurement.error) return measurement;
  const depthM = convertToMetres(measurement.metres, 'm');
  if (depthM > MAX_DEPTH_METRES) {
    const maxFeet = formatInteger(Math.floor(MAX_DEPTH_METRES / METRES_PER_UNIT.ft));
    return { error: `Depth can be at most ${MAX_DEPTH_METRES} m (${maxFeet} ft).` };
  }
  return { depthM };
}

/** Formats a depth as the number in a field of this unit, with at most two decimals. Returns "" for null. */
export function formatDepthValue(depthM, unit) {
  return depthM === null ? '' : String(roundTo(depthM / METRES_PER_UNIT[unit], 2));
}

/** Formats a depth with its unit: "12.5 ft". */
export function formatDepth(depthM, unit) {
  return `${formatDepthValue(depthM, unit)} ${unit}`;
}

/** Converts a depth in this unit to metres, with the rounding of stored depths. */
export function convertToMetres(value, unit) {
  return roundTo(value * METRES_PER_UNIT[unit], 6);
}
