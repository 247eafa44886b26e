const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const FRACTION_AFTER_DIGIT = /(\d)([¼-¾⅐-⅞])/g;
/** The digits of Arabic and Persian keypads. The last hexadecimal digit of each code point is its value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_SURROGATE = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Characters that Unicode decomposition keeps, although people type their plain forms for them. */
const PLAIN_FORMS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '⁄': '/',
  '&': ' and ',
};
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const SORT_KEY_DIGIT_COUNT = 12;

/**
 * Returns the key by which text is compared, grouped and searched. It ignores Unicode form, letter case, accents and
 * extra spaces, and treats "&" as "and".
 * @param {string | null | undefined} text
 */
export function normalizeText(text) {
  return (text ?? '')
    .replace(FRACTION_AFTER_DIGIT, '$1 $2') // Decomposition alone turns "2½" into "21/2".
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PLAIN_FORM_PATTERN, (character) => PLAIN_FORMS[character])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns normalizeText of a typed number, with ASCII digits and an ASCII decimal separator. */
export function normalizeNumberText(text) {
  return normalizeText(text)
    .replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}

/** Returns a key whose bytewise order is the natural order of text: "rig 2" before "Rig 10". */
export function createSortKey(text) {
  return normalizeText(text).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

/** Returns the length of text in Unicode code points, the unit of every text limit. */
export function countCodePoints(text) {
  return text.replace(SURROGATE_PAIR, '_').length;
}

/** Removes NUL and unpaired surrogates, which neither SQLite nor the server can store. */
function removeUnstorableCharacters(text) {
  return text.replace(NUL_OR_SURROGATE, (match) => (match.length === 2 ? match : ''));
}

/** Returns whether text is free of NUL and unpaired surrogates. */
export function isStorableText(text) {
  return removeUnstorableCharacters(text).length === text.length;
}

/** Returns typed text as it is stored: trimmed, and null when blank. */
export function cleanText(text) {
  return removeUnstorableCharacters(text ?? '').trim() || null;
}

/** Returns the first spelling of each distinct normalized text, without blanks. */
export function removeDuplicateTexts(texts) {
  const textsByKey = new Map();
  for (const text of texts) {
    const key = normalizeText(text);
    if (key && !textsByKey.has(key)) textsByKey.set(key, text);
  }
  return [...textsByKey.values()];
}

/** Formats an integer with thousands separators: "2,000". */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 catch", "3 catches". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
