import { assert, property } from 'fast-check';
import { compareRigs, summarizeChanges } from '../../src/domain/compare';
import { rigArbitrary } from '../support/arbitraries';
import { buildRig } from '../support/builders';

const WEIGHT = { type: 'weight', description: 'Egg sinker' };
const BEAD = { type: 'other', description: 'Glass bead' };
const HOOK = { type: 'hook', description: 'Octopus', size: '#6' };

function listDifferences(leftFields, rightFields) {
  const rows = compareRigs(buildRig(leftFields), buildRig(rightFields), 'm');
  return rows.filter(({ status }) => status !== 'same').map(({ label, status }) => `${label} ${status}`);
}

test('a rig compared with itself has no change', () => {
  assert(property(rigArbitrary, (rig) => compareRigs(rig, rig, 'ft').every(({ status }) => status === 'same')));
});

test('swapping the sides swaps added and removed', () => {
  const swappedStatuses = { same: 'same', changed: 'changed', added: 'removed', removed: 'added' };
  assert(
    property(rigArbitrary, rigArbitrary, (left, right) => {
      const expected = compareRigs(left, right, 'm').map(({ key, status }) => [key, swappedStatuses[status]]);
      const actual = compareRigs(right, left, 'm').map(({ key, status }) => [key, status]);
      expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
    }),
  );
});

test('an inserted bead changes no other row', () => {
  expect(listDifferences({ components: [WEIGHT, HOOK] }, { components: [WEIGHT, BEAD, HOOK] })).toEqual([
    'Other part added',
  ]);
});

test('a different order is one extra row', () => {
  expect(listDifferences({ components: [WEIGHT, HOOK] }, { components: [HOOK, WEIGHT] })).toEqual([
    'Order on the line changed',
  ]);
});

test('repeated types are matched by their index', () => {
  expect(listDifferences({ components: [HOOK, HOOK] }, { components: [HOOK, { ...HOOK, size: '#4' }] })).toEqual([
    'Hook 2 size changed',
  ]);
});

test('a component without any text is still a difference', () => {
  expect(listDifferences({ components: [{ type: 'swivel' }] }, {})).toEqual(['Swivel removed']);
});

test('a change of attachment is a difference', () => {
  expect(listDifferences({ components: [WEIGHT] }, { components: [{ ...WEIGHT, attachmentType: 'sliding' }] })).toEqual(
    ['Weight attachment changed'],
  );
});

test('spellings of one normalized text are the same', () => {
  expect(listDifferences({ species: 'Äsche & Co' }, { species: 'asche and  co' })).toEqual([]);
});

test('names are never a difference', () => {
  expect(listDifferences({ name: 'A' }, { name: 'B', variantName: 'C' })).toEqual([]);
});

test('a depth of 0 is a value', () => {
  expect(listDifferences({}, { conditions: { depthM: 0 } })).toEqual(['Depth added']);
});

test('summarizeChanges names the first two changes and counts the rest', () => {
  const variant = buildRig({ species: 'Pike', components: [BEAD, { ...HOOK, size: '#4' }] });
  expect(summarizeChanges(buildRig({ components: [HOOK] }), variant, 'm')).toBe(
    'Glass bead added · Hook size: #4 · 1 more',
  );
});
