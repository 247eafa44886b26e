import { filterTerms } from '../../src/domain/suggestions';
import { addRig } from '../support/builders';
import { openTestServices } from '../support/testDevice';

let services;
beforeEach(async () => {
  services = await openTestServices({ isPremium: true });
});

async function listLabels(kind, text) {
  return filterTerms(await services.suggestions.listTerms(kind), text).map(({ label }) => label);
}

test('earlier entries come before built-in ones, the most used first', async () => {
  for (const species of ['Smalleyed ray', 'Smallscale bass', 'smallscale BASS']) await addRig(services, { species });
  const labels = await listLabels('species', 'small');
  expect(labels.map((label) => label.toLowerCase())).toEqual(['smallscale bass', 'smalleyed ray', 'smallmouth bass']);
});

test('an earlier spelling replaces the built-in one', async () => {
  await addRig(services, { species: 'ZANDER' });
  expect(await listLabels('species', 'zan')).toEqual(['ZANDER']);
});

test.each(['asch', ' ÄSCH ', 'asche eur'])(
  '%j matches the starts of words, whatever their case and accents',
  async (text) => {
    await addRig(services, { species: 'Europäische Äsche' });
    expect(await listLabels('species', text)).toEqual(['Europäische Äsche']);
  },
);

test('colors include those of lures', async () => {
  await addRig(services, { components: [{ type: 'lure', color: 'Wakasagi' }] });
  expect(await listLabels('color', 'wak')).toEqual(['Wakasagi']);
});

test('a deleted rig gives no suggestion', async () => {
  const rig = await addRig(services, { species: 'Burbot' });
  await services.deletion.deleteRig(rig.id);
  expect(await listLabels('species', 'burb')).toEqual([]);
});

test('findComponent returns the component of the newest rig', async () => {
  const addHookRig = (createdAt, size) =>
    addRig(services, { createdAt, components: [{ type: 'hook', description: 'Kahle', size }] });
  await addHookRig(2000, '#2');
  await addHookRig(1000, '#1');
  const [term] = await services.suggestions.listTerms('description:hook');
  expect(await services.suggestions.findComponent('hook', term)).toMatchObject({ size: '#2' });
});

test('findComponent returns null for a built-in term', async () => {
  const [term] = await services.suggestions.listTerms('description:hook');
  expect(await services.suggestions.findComponent('hook', term)).toBeNull();
});
