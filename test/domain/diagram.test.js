import { GLYPH_DEFINITIONS } from '../../src/domain/diagram/glyphDefinitions';
import { createGlyph, getGlyphName } from '../../src/domain/diagram/glyphs';
import { DIAGRAM_COLORS } from '../../src/domain/diagram/palette';
import { createDiagramRows, describeComponent } from '../../src/domain/diagram/rows';
import { createThumbnailDrawing } from '../../src/domain/diagram/thumbnail';
import { COMPONENT_TYPE_LABELS } from '../../src/domain/labels';

const createComponent = (type, fields) => ({ type, description: '', attachmentType: 'fixed', ...fields });
const createDropper = (type, fields) => createComponent(type, { attachmentType: 'dropper', ...fields });

describe('getGlyphName', () => {
  test.each(Object.keys(COMPONENT_TYPE_LABELS))('returns a defined glyph for type %s', (type) => {
    expect(GLYPH_DEFINITIONS).toHaveProperty(getGlyphName(createComponent(type)));
  });

  test.each([
    ['weight', '2 split shot', 'splitShot'],
    ['weight', 'Drop shot weight', 'cylinderWeight'],
    ['other', 'Stop bead', 'bead'],
    ['hook', 'Semi-barbed TREBLE', 'trebleHook'],
    ['lure', 'Perdigón', 'nymph'],
    ['bait', 'Fresh bunker chunk', 'cutBait'],
  ])('maps %s "%s" to %s', (type, description, expectedName) => {
    expect(getGlyphName({ type, description })).toBe(expectedName);
  });
});

test('createGlyph outlines a black shape', () => {
  const [body] = createGlyph(createComponent('weight', { color: 'black' })).shapes;
  expect(body.attributes).toMatchObject({ fill: '#16191D', stroke: DIAGRAM_COLORS.steel });
});

describe('createDiagramRows', () => {
  test('dashes the line from the leader on', () => {
    const rows = createDiagramRows(['mainLine', 'knot', 'leader', 'hook'].map((type) => createComponent(type)));
    expect(rows.map((row) => row.line.isDashed)).toEqual([false, false, true, true]);
  });

  test('joins consecutive droppers into one branch', () => {
    const rows = createDiagramRows([
      createDropper('leader'),
      createDropper('hook'),
      createComponent('knot'),
      createDropper('hook'),
    ]);
    expect(rows.map((row) => row.isBranchStart)).toEqual([true, false, false, true]);
  });

  test('keeps the style of the main line past a dropper leader', () => {
    const rows = createDiagramRows([createComponent('mainLine'), createDropper('leader'), createComponent('weight')]);
    expect(rows[2].line).toEqual(rows[0].line);
  });

  test('ends the main line at a final branch', () => {
    const rows = createDiagramRows([createComponent('mainLine'), createDropper('leader'), createDropper('hook')]);
    expect(rows.map((row) => row.hasLineBelow)).toEqual([true, false, false]);
  });
});

test('describeComponent includes every field', () => {
  const component = {
    type: 'weight',
    attachmentType: 'sliding',
    description: 'Egg',
    size: '1 oz',
    color: 'black',
    material: 'lead',
    lengthText: '30 in',
  };
  expect(describeComponent(component)).toBe('Weight, Sliding, Egg, 1 oz, black, lead, 30 in');
});

test('createThumbnailDrawing omits lines and knots when the rig has terminal components', () => {
  const hook = createComponent('hook');
  const components = [createComponent('mainLine'), createComponent('knot'), hook];
  expect(createThumbnailDrawing(components, 3)).toEqual(createThumbnailDrawing([hook], 3));
});
