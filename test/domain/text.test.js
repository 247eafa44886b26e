import { assert, property, string } from 'fast-check';
import { cleanText, countCodePoints, createSortKey, isStorableText, normalizeText } from '../../src/domain/text';

const anyText = string({ unit: 'binary' });

test.each([
  ['Black & White', 'black and white '],
  ['black&white', 'Black and White'],
  ['Äsche', 'asche'],
  ['A\u0308sche', 'ÄSCHE'],
  ['Weißfisch', 'WEISSFISCH'],
  ['Ørret', 'orret'],
  ['surgeon’s  knot', "Surgeon's\u00a0knot"],
  ['\ufeffPike\u200b', 'pike'],
  ['2½ in', '2 1/2 in'],
])('%j and %j have one key', (left, right) => {
  expect(normalizeText(left)).toBe(normalizeText(right));
});

test('different words in other scripts keep different keys', () => {
  expect(normalizeText('バス')).not.toBe(normalizeText('ハス'));
});

test('normalizing a key changes nothing', () => {
  assert(property(string({ unit: 'grapheme' }), (text) => normalizeText(normalizeText(text)) === normalizeText(text)));
});

test('sort keys give the natural order', () => {
  const names = ['Rig 10', 'rig 2', 'Äsche'].sort((left, right) =>
    createSortKey(left) < createSortKey(right) ? -1 : 1,
  );
  expect(names).toEqual(['Äsche', 'rig 2', 'Rig 10']);
});

test('countCodePoints equals the length of the string iterator', () => {
  assert(property(anyText, (text) => countCodePoints(text) === [...text].length));
});

test('cleanText removes NUL and unpaired surrogates, and keeps emoji', () => {
  expect(cleanText(' a\0b\ud83d🐟 ')).toBe('ab🐟');
});

test('isStorableText refuses an unpaired surrogate', () => {
  expect(isStorableText('\udc1f')).toBe(false);
});
