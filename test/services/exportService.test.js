import fs from 'node:fs';
import path from 'node:path';
import { array, assert, asyncProperty, constantFrom, integer, option, record, string } from 'fast-check';
import { loadSampleNotebook } from '../../dev/sampleNotebook';
import { PlanLimitError } from '../../src/domain/errors';
import { ATTACHMENT_LABELS, COMPONENT_TYPE_LABELS } from '../../src/domain/labels';
import { getOutputDirectory } from '../../src/services/outputDirectory';
import { addDraftPhoto, addRig, addSession, buildRig } from '../support/builders';
import { readCsvRows } from '../support/csvFiles';
import { openTestServices } from '../support/testDevice';

const openPremiumServices = () => openTestServices({ isPremium: true });
const readText = (uri) => fs.readFileSync(uri, 'utf8');
const countPages = (uri) => readText(uri).match(/<section>/g).length;
const listOutputNames = ({ adapters: { files } }) => files.listNames(getOutputDirectory(files));

async function exportCsvRows(services) {
  const [rigRows, sessionRows] = (await services.exports.createCsvFiles()).uris.map(readCsvRows);
  return { rigRows, sessionRows };
}

test.each(['createCsvFiles', 'createNotebookPdf', 'createRigPdf'])('%s needs Premium', async (methodName) => {
  const services = await openTestServices();
  await expect(services.exports[methodName]()).rejects.toThrow(PlanLimitError);
});

test('an export removes the files of the previous one', async () => {
  const services = await openPremiumServices();
  services.adapters.clock.setTime('2026-06-02T12:00:00Z');
  const rig = await addRig(services, { name: 'Äsche / Forelle #2' });
  await services.exports.createCsvFiles();

  await services.exports.createRigPdf(rig.id);

  expect(await listOutputNames(services)).toEqual(['Retie-asche-forelle-2-2026-06-02.pdf']);
});

test.each(['createCsvFiles', 'createNotebookPdf'])(
  '%s leaves no file when cancelled at the end',
  async (methodName) => {
    const services = await openPremiumServices();
    await addSession(services, (await addRig(services)).id);
    const controller = new AbortController();
    const onProgress = ({ completedCount, totalCount }) => completedCount === totalCount && controller.abort();

    await expect(services.exports[methodName]({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');

    expect(await listOutputNames(services)).toEqual([]);
  },
);

describe('CSV', () => {
  test('a file starts with a BOM and ends its lines with CRLF', async () => {
    const services = await openPremiumServices();
    await addRig(services);
    const [rigsUri] = (await services.exports.createCsvFiles()).uris;
    expect(readText(rigsUri)).toMatch(/^\ufeffName,[^\r\n]+\r\nRiver shad,[^\r\n]+\r\n$/);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n+1', "'=1+1"])(
    'the name %j gets the formula prefix',
    async (name) => {
      const services = await openPremiumServices();
      await addRig(services, { name });
      const [rigsUri] = (await services.exports.createCsvFiles()).uris;
      expect(readText(rigsUri)).toContain(`\r\n"'${name}",`);
    },
  );

  test('two hooks share their column in order, whatever their text', async () => {
    const services = await openPremiumServices();
    const description = 'Cd-07; 2-3/4", "deep"\nrunner';
    await addRig(services, {
      components: [
        { type: 'hook', description, size: '2/0' },
        { type: 'weight', attachmentType: 'sliding' },
        { type: 'hook', description: 'Stinger' },
      ],
    });

    const { rigRows } = await exportCsvRows(services);

    expect(rigRows[0]).toMatchObject({
      Hook: `${description} · 2/0\nStinger`,
      'Order on the line': `1. Hook: ${description}\n2. Weight · Sliding\n3. Hook: Stinger`,
    });
  });

  test('a session at 15:00 in New York, exported in Chicago, is still at 15:00', async () => {
    const services = await openPremiumServices();
    const startedAt = Date.parse('2026-06-01T19:00:00Z');
    await addSession(services, (await addRig(services)).id, { startedAt, utcOffsetMinutes: -240 });
    services.adapters.clock.setTimeZone('America/Chicago');

    const { sessionRows } = await exportCsvRows(services);

    expect(sessionRows[0]).toMatchObject({ Date: '2026-06-01', Started: '2026-06-01T15:00:00-04:00' });
  });

  test('a notebook of several pages exports each live record once', async () => {
    const services = await openPremiumServices();
    const { rigs, sessions } = await loadSampleNotebook(services, { rigCount: 202, sessionCount: 500, dayCount: 1 });
    await services.deletion.deleteRig(sessions[0].rigId);
    const listLiveIds = (entities) =>
      entities.filter(({ id, rigId }) => (rigId ?? id) !== sessions[0].rigId).map(({ id }) => id);

    const { rigRows, sessionRows } = await exportCsvRows(services);

    expect(rigRows.map((row) => row['Rig ID']).sort()).toEqual(listLiveIds(rigs).sort());
    expect(sessionRows.map((row) => row['Session ID']).sort()).toEqual(listLiveIds(sessions).sort());
  });

  test('a parser reads every stored value back', async () => {
    const text = string({ unit: constantFrom(...'=+-@\'",; \t\r\n\\a1ä·\ufeff🎣'), minLength: 1, maxLength: 8 });
    const optionalText = option(text);
    const conditions = record({
      clarity: option(constantFrom('clear', 'muddy')),
      wind: option(constantFrom('calm', 'strong')),
      depthM: option(integer({ min: 0, max: 500e6 }).map((micrometres) => micrometres / 1e6)),
      timeOfDay: option(constantFrom('dawn', 'night')),
    });
    const component = record({
      type: constantFrom(...Object.keys(COMPONENT_TYPE_LABELS)),
      attachmentType: constantFrom(...Object.keys(ATTACHMENT_LABELS)),
      description: text,
      ...Object.fromEntries(['color', 'size', 'material', 'lengthText'].map((field) => [field, optionalText])),
    });
    const rigFields = record({
      name: text,
      style: constantFrom('fly', 'other'),
      tags: array(text, { maxLength: 3 }),
      components: array(component, { maxLength: 4 }),
      conditions,
      ...Object.fromEntries(['variantName', 'species', 'placeLabel', 'notes'].map((field) => [field, optionalText])),
    });
    const sessionFields = record({
      startedAt: integer({ min: -1e12, max: 1.7e12 }),
      utcOffsetMinutes: integer({ min: -1080, max: 1080 }),
      durationMinutes: option(integer({ min: 1, max: 10080 })),
      catches: integer({ min: 0, max: 9999 }),
      bites: integer({ min: 9, max: 9999 }),
      misses: integer({ min: 0, max: 9 }),
      confidence: integer({ min: 1, max: 5 }),
      catchNotes: optionalText,
      notes: optionalText,
      conditions,
    });
    const parseText = (cell) => cell || null;
    const parseNumber = (cell) => (cell ? Number(cell) : null);
    const parseConditions = (row) => ({
      clarity: parseText(row.Water),
      wind: parseText(row.Wind),
      depthM: parseNumber(row['Depth (m)']),
      timeOfDay: parseText(row['Time of day']),
    });
    const parseRig = (row) => ({
      id: row['Rig ID'],
      parentRigId: parseText(row['Parent rig ID']),
      name: row.Name,
      variantName: parseText(row.Variant),
      species: parseText(row.Species),
      style: row.Style,
      tags: JSON.parse(row['Tags (JSON)']),
      placeLabel: parseText(row.Place),
      notes: parseText(row.Notes),
      conditions: parseConditions(row),
      components: JSON.parse(row['Components (JSON)']),
      createdAt: Date.parse(row.Created),
      updatedAt: Date.parse(row.Updated),
    });
    const parseSession = (row) => ({
      id: row['Session ID'],
      rigId: row['Rig ID'],
      startedAt: Date.parse(row.Started),
      utcOffsetMinutes: (Date.parse(`${row.Started.slice(0, -6)}Z`) - Date.parse(row.Started)) / 60000,
      durationMinutes: parseNumber(row['Duration (min)']),
      catches: Number(row.Catches),
      bites: Number(row.Bites),
      misses: Number(row.Misses),
      confidence: Number(row.Confidence),
      catchNotes: parseText(row['Catch notes']),
      notes: parseText(row.Notes),
      conditions: parseConditions(row),
      updatedAt: Date.parse(row.Updated),
    });
    const omitSyncFields = ({ writeId, deletedAt, ...fields }) => fields;
    const services = await openPremiumServices();

    await assert(
      asyncProperty(rigFields, sessionFields, optionalText, async (rigValues, sessionValues, caption) => {
        await services.deletion.eraseNotebook();
        const rig = buildRig(rigValues);
        const photo = { ...(await addDraftPhoto(services, rig.id)), caption, position: 0 };
        await services.rigs.saveRig({ rig, photos: [photo] });
        const session = await addSession(services, rig.id, sessionValues);

        const { rigRows, sessionRows } = await exportCsvRows(services);

        expect(rigRows.map(parseRig)).toEqual([omitSyncFields((await services.rigs.getRig(rig.id)).rig)]);
        expect(JSON.parse(rigRows[0]['Photos (JSON)'])).toEqual([photo]);
        expect(sessionRows.map(parseSession)).toEqual([omitSyncFields(session)]);
      }),
    );
  });
});

// The test printer saves the HTML as the "PDF". e2e/flows/pdfPages.spec.js prints it.
describe('PDF', () => {
  test('pages are in the natural order of the names', async () => {
    const services = await openPremiumServices();
    for (const name of ['Rig 10', 'rig 2', 'Äsche']) await addRig(services, { name });
    const [uri] = (await services.exports.createNotebookPdf()).uris;
    expect(readText(uri).match(/Rig 10|rig 2|Äsche/g)).toEqual(['Äsche', 'rig 2', 'Rig 10']);
  });

  test('a large notebook is split into numbered volumes', async () => {
    const services = await openPremiumServices();
    services.adapters.clock.setTime('2026-06-02T12:00:00Z');
    await loadSampleNotebook(services, { rigCount: 51, sessionCount: 0 });

    const { uris } = await services.exports.createNotebookPdf();

    expect(uris.map((uri) => [path.basename(uri), countPages(uri)])).toEqual([
      ['Retie-rigs-1-of-2-2026-06-02.pdf', 50],
      ['Retie-rigs-2-of-2-2026-06-02.pdf', 1],
    ]);
  });

  test('a rig that is deleted during the export is left out', async () => {
    const services = await openPremiumServices();
    await addRig(services, { name: 'A' });
    const lastRig = await addRig(services, { name: 'B' });
    const onProgress = ({ completedCount }) => completedCount === 0 && services.deletion.deleteRig(lastRig.id);

    const { uris } = await services.exports.createNotebookPdf({ onProgress });

    expect(uris.map(countPages)).toEqual([1]);
  });

  test('a 0-byte photo becomes a placeholder beside the other photos', async () => {
    const services = await openPremiumServices();
    const rig = await addRig(services, { photoCount: 2 });
    await services.photos.writeFile((await services.rigs.getRig(rig.id)).photos[0].contentHash, new Uint8Array());

    const { uris, missingPhotoCount } = await services.exports.createRigPdf(rig.id);

    expect(missingPhotoCount).toBe(1);
    expect(readText(uris[0]).match(/No image|data:image\/jpeg/g)).toEqual(['No image', 'data:image/jpeg']);
  });
});
