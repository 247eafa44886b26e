import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { assert, asyncProperty, integer, nat } from 'fast-check';
import { unzipSync } from 'fflate';
import { loadSampleNotebook } from '../../dev/sampleNotebook';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { UserFacingError } from '../../src/domain/errors';
import { MAX_COMPONENT_COUNT, MAX_LENGTHS, MAX_TAG_COUNT } from '../../src/domain/limits';
import { MAX_ENTRY_BYTES, RECORDS_PER_FILE } from '../../src/services/backup/backupFormat';
import { getOutputDirectory } from '../../src/services/outputDirectory';
import {
  createBackupBytes,
  editDirectoryHeader,
  editJsonFile,
  previewBytes,
  readNotebookState,
  restoreBytes,
  rezip,
} from '../support/backupFiles';
import { addDraftPhoto, addRig, addSession, buildRig } from '../support/builders';
import { createJpegBytes, openTestServices } from '../support/testDevice';

const RIGS_PATH = 'records/rigs-1.json';
const SESSIONS_PATH = 'records/sessions-1.json';

async function openFilledNotebook() {
  const services = await openTestServices({ isPremium: true });
  const rig = await addRig(services, { name: 'Äsche', photoCount: 2 });
  await addSession(services, rig.id);
  const [{ contentHash }] = (await services.rigs.getRig(rig.id)).photos;
  return { services, rig, contentHash };
}

async function restoreIntoNewNotebook(bytes) {
  const services = await openTestServices();
  await restoreBytes(services, bytes);
  return readNotebookState(services);
}

describe('writing', () => {
  test('a notebook of several record files restores completely', async () => {
    const services = await openTestServices();
    await loadSampleNotebook(services, { rigCount: RECORDS_PER_FILE + 1, sessionCount: 2 * RECORDS_PER_FILE });
    expect(await restoreIntoNewNotebook(await createBackupBytes(services))).toEqual(await readNotebookState(services));
  });

  test('a full file of the largest valid rigs is within the size limit', async () => {
    const services = await openTestServices({ isPremium: true });
    // JSON needs six bytes for a control character, the most for any code point.
    const fill = (field) => '\u0001'.repeat(MAX_LENGTHS[field]);
    const fillFields = (...fields) => Object.fromEntries(fields.map((field) => [field, fill(field)]));
    const component = { type: 'mainLine', ...fillFields('description', 'color', 'size', 'material', 'lengthText') };
    await addRig(services, {
      ...fillFields('name', 'variantName', 'species', 'placeLabel'),
      notes: fill('rigNotes'),
      tags: Array(MAX_TAG_COUNT).fill(fill('tag')),
      components: Array(MAX_COMPONENT_COUNT).fill(component),
    });

    const rigBytes = unzipSync(await createBackupBytes(services))[RIGS_PATH];

    expect(rigBytes.length * RECORDS_PER_FILE).toBeLessThan(MAX_ENTRY_BYTES);
  });

  test('a photo whose bytes hold ZIP signatures restores', async () => {
    const services = await openTestServices();
    const bytes = createJpegBytes(`PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06${'\0'.repeat(40)}`);
    await services.rigs.saveRig({ rig: buildRig(), photos: [await addDraftPhoto(services, 'draft', bytes)] });
    expect(await restoreIntoNewNotebook(await createBackupBytes(services))).toEqual(await readNotebookState(services));
  });

  test('deleted records are left out', async () => {
    const { services, rig } = await openFilledNotebook();
    await services.deletion.deleteRig(rig.id);
    expect(Object.keys(unzipSync(await createBackupBytes(services)))).toEqual(['retie-backup.json']);
  });

  test('a session whose rig has not arrived is left out', async () => {
    const { services, rig } = await openFilledNotebook();
    const session = { ...(await addSession(services, rig.id)), rigId: randomUUID() };
    await services.notebook.write((transaction) => services.notebook.saveEntities(transaction, 'session', [session]));
    expect((await restoreIntoNewNotebook(await createBackupBytes(services))).session).toHaveLength(1);
  });

  test('the file holds no entitlement', async () => {
    const { services } = await openFilledNotebook();
    await setPremium(services, true);
    const { purchaseRef } = services.stores.entitlement.getState();

    const text = Buffer.concat(Object.values(unzipSync(await createBackupBytes(services)))).toString();

    expect(text).not.toMatch(new RegExp(`premium|${purchaseRef}`));
  });

  test('a write that starts during the backup does not reach the snapshot', async () => {
    const { services, rig } = await openFilledNotebook();
    const expectedState = await readNotebookState(services);
    let deletion;
    const onProgress = ({ completedCount }) => completedCount > 0 && (deletion ??= services.deletion.deleteRig(rig.id));

    const { uri } = await services.backup.createBackup({ onProgress });
    await deletion;

    expect(await restoreIntoNewNotebook(fs.readFileSync(uri))).toEqual(expectedState);
  });

  test('a 0-byte photo is reported, and everything else is saved', async () => {
    const { services, contentHash } = await openFilledNotebook();
    await services.photos.writeFile(contentHash, new Uint8Array());

    const { uri, missingPhotoCount } = await services.backup.createBackup();

    const state = await restoreIntoNewNotebook(fs.readFileSync(uri));
    expect([missingPhotoCount, state.photo.length, Object.keys(state.files).length]).toEqual([1, 2, 1]);
  });

  test('a cancelled backup leaves no file', async () => {
    const { services } = await openFilledNotebook();
    const { files } = services.adapters;
    await expect(services.backup.createBackup({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    expect(await files.listNames(getOutputDirectory(files))).toEqual([]);
  });
});

describe('reading', () => {
  test('a photo that does not match its hash is reported and not stored', async () => {
    const { services: source, contentHash } = await openFilledNotebook();
    const replacePhoto = (files) => ({ ...files, [`photos/${contentHash}.jpg`]: createJpegBytes() });
    const services = await openTestServices();

    const result = await restoreBytes(services, rezip(await createBackupBytes(source), replacePhoto));

    expect(result).toEqual({ restoredCounts: { rig: 1, session: 1, photo: 2 }, missingPhotoCount: 1 });
    expect(await services.photos.listFileHashes()).toHaveLength(1);
  });

  test('a damaged photo file on the phone is repaired', async () => {
    const { services, contentHash } = await openFilledNotebook();
    const bytes = await createBackupBytes(services);
    await services.photos.writeFile(contentHash, new Uint8Array());

    await restoreBytes(services, bytes);

    expect(await services.photos.readFile(contentHash)).not.toBeNull();
  });

  test('an archive with ZIP64 headers restores', async () => {
    const readFixture = (name) => fs.readFileSync(require.resolve(`../fixtures/${name}`));
    expect(await restoreIntoNewNotebook(readFixture('backup-v1-zip64.zip'))).toEqual(
      JSON.parse(readFixture('backup-v1.expected.json')),
    );
  });

  const editSession = (bytes, fields) =>
    editJsonFile(bytes, SESSIONS_PATH, ([record]) => [{ ...record, content: { ...record.content, ...fields } }]);
  const convertToLatin1 = (files) => ({
    ...files,
    [RIGS_PATH]: Buffer.from(Buffer.from(files[RIGS_PATH]).toString(), 'latin1'),
  });
  const addSecondBackup = (files) => ({ ...files, 'copy/retie-backup.json': files['retie-backup.json'] });

  test.each([
    ['an invalid record', (bytes) => editSession(bytes, { misses: 5 }), 'invalid value at “0.content.misses”'],
    ['a session without its rig', (bytes) => editSession(bytes, { rigId: randomUUID() }), 'whose rig is missing'],
    ['text that is not UTF-8', (bytes) => rezip(bytes, convertToLatin1), 'is not JSON in UTF-8'],
    ['a wrong CRC', (bytes) => editDirectoryHeader(bytes, RIGS_PATH, 16, 0), 'does not match its checksum'],
    ['the encryption flag', (bytes) => editDirectoryHeader(bytes, RIGS_PATH, 8, 1), 'has a password'],
    ['the LZMA method', (bytes) => editDirectoryHeader(bytes, RIGS_PATH, 8, 14 << 16), 'uses a compression'],
    ['two backups', (bytes) => rezip(bytes, addSecondBackup), 'holds several backups'],
  ])('an archive with %s is refused', async (_, damage, expectedMessage) => {
    const { services } = await openFilledNotebook();
    await expect(previewBytes(services, damage(await createBackupBytes(services)))).rejects.toThrow(expectedMessage);
  });

  test('a changed byte gives the same records or a message for the angler', async () => {
    const { services: source } = await openFilledNotebook();
    const bytes = await createBackupBytes(source);
    const { files, ...expectedRecords } = await readNotebookState(source);
    const services = await openTestServices();

    await assert(
      asyncProperty(nat(bytes.length - 1), integer({ min: 1, max: 255 }), async (offset, mask) => {
        await services.deletion.eraseNotebook();
        const damagedBytes = bytes.map((byte, index) => (index === offset ? byte ^ mask : byte));
        const outcome = await restoreBytes(services, damagedBytes).catch((error) => error);
        if (outcome instanceof Error) expect(outcome).toBeInstanceOf(UserFacingError);
        else expect(await readNotebookState(services)).toMatchObject(expectedRecords);
      }),
    );
  });
});
