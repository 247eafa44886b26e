import { array, assert, constantFrom, property } from 'fast-check';
import { findUsualIndex } from '../../src/domain/componentOrder';
import { createKeyedList, moveIdToIndex } from '../../src/domain/keyedList';
import { COMPONENT_TYPE_LABELS } from '../../src/domain/labels';
import { hasSameContent } from '../../src/domain/records';
import {
  appendTags,
  createRigValues,
  hasChangedSavedComponent,
  parseRigValues,
  pickUnlockedFields,
} from '../../src/domain/rigForm';
import { buildRig } from '../support/builders';

const createValues = (rig, overrides) => ({ ...createRigValues({ rig, photos: [] }, 'ft'), ...overrides });

describe('parseRigValues', () => {
  test('an unchanged form gives the content of its rig', () => {
    const rig = buildRig({
      tags: ['river'],
      conditions: { depthM: 1.234 },
      components: [{ type: 'hook', size: '#6' }],
    });
    expect(hasSameContent('rig', parseRigValues(createValues(rig), rig.components).rig, rig)).toBe(true);
  });

  test('text is trimmed, and blank text is null', () => {
    const { rig } = parseRigValues(createValues(buildRig(), { name: ' Ned ', species: '  ' }), []);
    expect(rig).toMatchObject({ name: 'Ned', species: null });
  });

  test('an empty new component is left out, and positions stay consecutive', () => {
    const rig = buildRig({
      components: [
        { type: 'rod', description: ' ' },
        { type: 'hook', size: '#6' },
      ],
    });
    expect(parseRigValues(createValues(rig), []).rig.components).toMatchObject([{ type: 'hook', position: 0 }]);
  });

  test('an empty saved component stays', () => {
    const rig = buildRig({ components: [{ type: 'swivel' }] });
    expect(parseRigValues(createValues(rig), rig.components).rig.components).toEqual(rig.components);
  });

  test('an issue names its component by id, also after an empty row', () => {
    const rig = buildRig({ components: [{ type: 'rod' }, { type: 'hook', size: 'x'.repeat(61) }] });
    expect(parseRigValues(createValues(rig), []).issues).toEqual([
      { path: `components.byId.${rig.components[1].id}.size`, message: 'Use at most 60 characters.' },
    ]);
  });

  test('issues are in screen order', () => {
    const photo = { id: 'photo-id', contentHash: 'a'.repeat(64), caption: 'x'.repeat(141) };
    const values = createValues(buildRig(), {
      name: '',
      notes: 'x'.repeat(2001),
      tagText: 'x'.repeat(31),
      photos: createKeyedList([photo]),
    });
    const paths = parseRigValues(values, []).issues.map(({ path }) => path);
    expect(paths).toEqual(['name', 'tagText', 'photos.byId.photo-id.caption', 'notes']);
  });

  test('a variant needs its variant name', () => {
    const values = createValues(buildRig({ parentRigId: buildRig().id, variantName: ' ' }));
    expect(parseRigValues(values, []).issues).toEqual([{ path: 'variantName', message: 'Give this variant a name.' }]);
  });
});

describe('appendTags', () => {
  test.each([
    ['weeds, deep,night', ['River', 'weeds', 'deep', 'night']],
    [' river ', ['River']],
    ['1,5 m', ['River', '1,5 m']],
    [' , ', ['River']],
  ])('%j gives %j', (tagText, expectedTags) => {
    expect(appendTags(['River'], tagText)).toEqual({ tags: expectedTags, error: undefined });
  });

  test('a 21st tag is an error', () => {
    const tags = Array.from({ length: 20 }, (item, index) => `tag ${index}`);
    expect(appendTags(tags, 'another').error).toBe('Use at most 20 tags.');
  });
});

describe('hasChangedSavedComponent', () => {
  const [leader, hook, lure] = buildRig({
    components: [{ type: 'leader' }, { type: 'hook' }, { type: 'lure' }],
  }).components;

  test.each([
    ['an edit', [leader, { ...hook, size: '#2' }], true],
    ['a removal', [leader], true],
    ['a new order', [hook, leader], true],
    ['an insertion', [leader, lure, { ...hook, position: 2 }], false],
  ])('%s', (title, components, expectedResult) => {
    expect(hasChangedSavedComponent([leader, hook], components)).toBe(expectedResult);
  });
});

test('pickUnlockedFields leaves out the locked fields on the free plan', () => {
  const weight = { type: 'weight', description: 'Shot', size: 'BB', material: 'Tin', lengthText: '1 ft' };
  expect(pickUnlockedFields(false, weight)).toEqual({ description: 'Shot', lengthText: '1 ft' });
});

test('components that are added in any order end in the usual order', () => {
  const usualOrder = Object.keys(COMPONENT_TYPE_LABELS);
  assert(
    property(array(constantFrom(...usualOrder)), (addedTypes) => {
      const types = [];
      addedTypes.forEach((type) => types.splice(findUsualIndex(types, type), 0, type));
      expect(types).toEqual(usualOrder.flatMap((type) => addedTypes.filter((addedType) => addedType === type)));
    }),
  );
});

test('moveIdToIndex moves an id without duplicating it', () => {
  expect(moveIdToIndex(['a', 'b', 'c'], 'a', 2)).toEqual(['b', 'c', 'a']);
});
