import fs from 'node:fs';
import { millisecondsInDay } from 'date-fns/constants';
import { listDepthRanges } from '../../src/domain/depthRanges';
import { PlanLimitError } from '../../src/domain/errors';
import { addRig, addSession, addSessions, buildSession } from '../support/builders';
import { createTestDevice, openTestServices } from '../support/testDevice';

let device;
let services;

beforeEach(async () => {
  device = createTestDevice();
  services = await openTestServices({ device, isPremium: true });
});

const listNames = async (request) =>
  (await services.rigList.listRigs({ sort: 'name', ...request })).items.map(({ rig }) => rig.name);

const addNamedRigs = (...names) => Promise.all(names.map((name) => addRig(services, { name })));

async function readFirstCoverFile() {
  const { items } = await services.rigList.listRigs();
  return new Uint8Array(fs.readFileSync(await services.photos.getLocalUri(items[0].photo.contentHash)));
}

describe('sorting', () => {
  test('names sort naturally, whatever their case and accents', async () => {
    await addNamedRigs('Rig 10', 'rig 2', 'Äsche');

    expect(await listNames({ sort: 'name' })).toEqual(['Äsche', 'rig 2', 'Rig 10']);
  });

  test('a rig was last used at its latest session, or at its creation', async () => {
    const fishedRig = await addRig(services, { name: 'Fished', createdAt: 1000 });
    await addRig(services, { name: 'Old', createdAt: 2000 });
    await addRig(services, { name: 'New', createdAt: 4000 });
    await addSession(services, fishedRig.id, { startedAt: 3000 });

    expect(await listNames({ sort: 'lastUsed' })).toEqual(['New', 'Fished', 'Old']);
  });

  test('equal catch rates sort by sample size, and a rig without sessions is last', async () => {
    const [once, twice, blank] = await addNamedRigs('Once', 'Twice', 'Blank', 'Unused');
    await addSession(services, once.id, { catches: 2 });
    await addSessions(services, twice.id, 2, { catches: 2 });
    await addSession(services, blank.id, { catches: 0 });

    expect(await listNames({ sort: 'catchRate' })).toEqual(['Twice', 'Once', 'Blank', 'Unused']);
  });
});

describe('search', () => {
  test.each([
    ['asche', ['Äsche']],
    ['%', ['100% braid']],
    ['_', ['rig_a']],
    ['"', ['6" worm']],
    ['  BRAID   100 ', ['100% braid']],
    ['worm, 6', ['6" worm']],
    ['worm braid', []],
  ])('%j finds %j', async (searchText, expectedNames) => {
    await addNamedRigs('Äsche', '100% braid', 'rig_a', '6" worm');

    expect(await listNames({ searchText })).toEqual(expectedNames);
  });

  test.each([
    { species: 'Zander' },
    { tags: ['zander'] },
    { placeLabel: 'Zander bay' },
    { notes: 'Best for zander.' },
    { components: [{ type: 'lure', description: 'Zander shad' }] },
  ])('it covers %j', async (fields) => {
    await addRig(services, { name: 'Match', ...fields });
    await addRig(services, { name: 'Other' });

    expect(await listNames({ searchText: 'zander' })).toEqual(['Match']);
  });

  test('a pasted text of 2,000 words is searched like any other', async () => {
    await addNamedRigs('Spoon', 'Jig');

    expect(await listNames({ searchText: 'spoon '.repeat(2000) })).toEqual(['Spoon']);
  });
});

describe('conditions', () => {
  test.each([
    [1.99, []],
    [2, ['River shad']],
    [5, []],
    [null, []],
  ])('a session at depthM=%s gives %j for the range 2–5 m', async (depthM, expectedNames) => {
    const rig = await addRig(services);
    await addSession(services, rig.id, { conditions: { depthM } });

    expect(await listNames({ depthRange: listDepthRanges('m')[1] })).toEqual(expectedNames);
  });

  test('a session that arrived before its rig lists nothing', async () => {
    const session = buildSession(services.adapters.crypto.createUuid(), { conditions: { wind: 'calm' } });
    await services.notebook.write((transaction) => services.notebook.saveEntities(transaction, 'session', [session]));

    expect(await listNames({ wind: 'calm' })).toEqual([]);
  });

  test('the free plan is refused', async () => {
    const freeServices = await openTestServices();

    await expect(freeServices.rigList.listRigs({ clarity: 'stained' })).rejects.toThrow(PlanLimitError);
  });
});

test('filter options merge spellings, start with the most used, and omit deleted rigs', async () => {
  await addRig(services, { species: 'Pike', tags: ['canal', 'Winter'] });
  await addRig(services, { species: 'pike', tags: ['winter'] });
  await services.deletion.deleteRig((await addRig(services, { species: 'Carp', tags: ['lake'] })).id);

  expect(await services.rigList.getFilterOptions()).toEqual({
    rigCount: 2,
    species: ['Pike'],
    tags: ['Winter', 'canal'],
  });
});

describe('cover photo', () => {
  test('it is the first photo after a reorder', async () => {
    const initial = await services.rigs.getRig((await addRig(services, { photoCount: 2 })).id);
    await services.rigs.saveRig({ rig: initial.rig, photos: [...initial.photos].reverse(), initial });

    expect((await services.rigList.listRigs()).items[0].photo.id).toBe(initial.photos[1].id);
  });

  test('it loads after the document directory moves', async () => {
    await addRig(services, { photoCount: 1 });
    const expectedBytes = await readFirstCoverFile();
    const movedDirectory = `${device.directory}/moved/`;

    fs.renameSync(device.adapters.files.getDocumentDirectory(), movedDirectory);
    device.adapters.files.getDocumentDirectory = () => movedDirectory;

    expect(await readFirstCoverFile()).toEqual(expectedBytes);
  });

  test('that of a variant loads after its parent is deleted and purged', async () => {
    const parent = await addRig(services, { photoCount: 1 });
    const expectedBytes = await readFirstCoverFile();
    await services.rigs.createVariant({ parentRigId: parent.id, variantName: 'Darker leader' });

    await services.deletion.deleteRig(parent.id);
    device.adapters.clock.advanceTime(31 * millisecondsInDay);
    await services.deletion.purgeExpiredTombstones();

    await expect(services.deletion.restoreRig(parent.id)).rejects.toThrow('can no longer be restored');
    expect(await readFirstCoverFile()).toEqual(expectedBytes);
  });
});
