import { COMMON_TERMS } from './commonTerms';
import { normalizeText } from './text';

/** @typedef {{ key: string, label: string, rigId?: string }} Term `rigId` is the newest rig that has the term */

const MAX_SUGGESTION_COUNT = 12;

/**
 * Returns the earlier terms, then the built-in terms of this kind, each key once.
 * @param {Term[]} earlierTerms
 */
export function appendCommonTerms(kind, earlierTerms) {
  const earlierKeys = new Set(earlierTerms.map(({ key }) => key));
  const commonTerms = (COMMON_TERMS[kind] ?? []).map((label) => ({ key: normalizeText(label), label }));
  return [...earlierTerms, ...commonTerms.filter(({ key }) => !earlierKeys.has(key))];
}

/**
 * Returns the first terms in which each word of text starts a word.
 * @param {Term[]} terms
 * @param {string | null} text
 * @param {string[]} [excludedLabels]
 */
export function filterTerms(terms, text, excludedLabels = []) {
  const separateWords = (key) => ` ${key.replace(/[-/(]/g, ' ')}`;
  const words = separateWords(normalizeText(text)).split(' ');
  const excludedKeys = excludedLabels.map(normalizeText);
  return terms
    .filter(({ key, label }) => label !== text && !excludedKeys.includes(key))
    .filter(({ key }) => words.every((word) => separateWords(key).includes(` ${word}`)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
