import fs from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { MANIFEST_PATH, MAX_ENTRY_BYTES } from '../../src/services/backup/backupFormat';
import expectedVersion1State from '../fixtures/backup-v1.expected.json';
import {
  createBackupBytes,
  editDirectoryHeader,
  editJsonFile,
  readNotebookState,
  restoreBytes,
  rezip,
  savePickedFile,
} from '../support/backupFiles';
import { addRig, addSession, addSessions } from '../support/builders';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { createJpegBytes, createTestDevice, openTestServices } from '../support/testDevice';

const VERSION_1_BYTES = new Uint8Array(fs.readFileSync(path.join(__dirname, '../fixtures/backup-v1.zip')));
const SESSIONS_PATH = 'records/sessions-1.json';
const SIZE_FIELD_OFFSET = 24;

async function fillNotebook(services) {
  const rig = await addRig(services, { photoCount: 1, components: [{ type: 'lure', description: 'Perdigón 🎣' }] });
  await addSessions(services, rig.id, 2, { catches: 1, bites: 2 });
  return rig;
}

async function openFilledNotebook(options) {
  const services = await openTestServices(options);
  await fillNotebook(services);
  return services;
}

describe('restore', () => {
  test('gives equal records and photo bytes after Delete all data', async () => {
    const services = await openFilledNotebook();
    const expectedState = await readNotebookState(services);
    const bytes = await createBackupBytes(services);
    await services.deletion.eraseNotebook();

    await restoreBytes(services, bytes);

    expect(await readNotebookState(services)).toEqual(expectedState);
  });

  test('changes nothing the second time', async () => {
    const services = await openTestServices();
    await restoreBytes(services, VERSION_1_BYTES);
    const expectedState = await readNotebookState(services);

    const { restoredCounts } = await restoreBytes(services, VERSION_1_BYTES);

    expect(restoredCounts).toEqual({ rig: 0, session: 0, photo: 0 });
    expect(await readNotebookState(services)).toEqual(expectedState);
  });

  test('reads the version 1 fixture', async () => {
    const services = await openTestServices();
    await restoreBytes(services, VERSION_1_BYTES);
    expect(await readNotebookState(services)).toEqual(expectedVersion1State);
  });

  test('leaves the notebook unchanged after a process kill in its transaction', async () => {
    const device = createTestDevice();
    const services = await openFilledNotebook({ device });
    const expectedState = await readNotebookState(services);
    await new Promise((notifyKill) => {
      const { saveEntities } = services.notebook;
      // The rigs and sessions are written by now. The call never returns, so no cleanup runs.
      services.notebook.saveEntities = (transaction, type, entities) =>
        type === 'photo' ? new Promise(notifyKill) : saveEntities(transaction, type, entities);
      restoreBytes(services, VERSION_1_BYTES);
    });

    const relaunchedServices = await openTestServices({ device });
    relaunchedServices.maintenance.start();

    await waitFor(async () => expect(await readNotebookState(relaunchedServices)).toEqual(expectedState));
  });
});

describe('a backup that was zipped again restores', () => {
  const mapFiles = (files, mapEntry) => Object.fromEntries(Object.entries(files).map((entry) => mapEntry(...entry)));
  const convertToWindowsText = (bytes) => Buffer.from(`\ufeff${Buffer.from(bytes).toString().replace(/\n/g, '\r\n')}`);

  test.each([
    [
      'on macOS',
      (files) => ({
        'Sicherung Ä/': [],
        'Sicherung Ä/.DS_Store': [0, 1],
        ...mapFiles(files, (name) => [`__MACOSX/Sicherung Ä/${name.replace(/[^/]+$/, '._$&')}`, [0, 5, 22, 7]]),
        ...mapFiles(files, (name, bytes) => [`Sicherung Ä/${name}`, bytes]),
      }),
    ],
    [
      'on Windows, with backslashes, a BOM and CRLF',
      (files) => ({
        'Retie-backup (1)\\photos\\Thumbs.db': [0, 1],
        ...mapFiles(files, (name, bytes) => [
          `Retie-backup (1)\\${name.replace('/', '\\')}`,
          name.endsWith('.json') ? convertToWindowsText(bytes) : bytes,
        ]),
      }),
    ],
  ])('%s', async (_, transform) => {
    const services = await openTestServices();
    await restoreBytes(services, rezip(VERSION_1_BYTES, transform));
    expect(await readNotebookState(services)).toEqual(expectedVersion1State);
  });
});

describe('a refused archive names the cause and changes nothing', () => {
  const addFile = (name, bytes) => rezip(VERSION_1_BYTES, (files) => ({ ...files, [name]: bytes }));
  const editManifest = (fields) => editJsonFile(VERSION_1_BYTES, MANIFEST_PATH, (value) => ({ ...value, ...fields }));
  const stateSize = (bytes, size) => editDirectoryHeader(bytes, SESSIONS_PATH, SIZE_FIELD_OFFSET, size);

  test.each([
    ['truncated', () => VERSION_1_BYTES.subarray(0, -10), 'the end of the file is missing'],
    ['0 bytes', () => new Uint8Array(), 'This file is empty'],
    ['a photo', () => createJpegBytes(), 'not a Retie backup'],
    ['a foreign ZIP', () => zipSync({ 'notes.txt': new Uint8Array(4) }), 'not a Retie backup'],
    ['a foreign manifest', () => editManifest({ format: 'other' }), 'not a Retie backup'],
    ['a newer version', () => editManifest({ version: 2 }), 'from a newer version of Retie'],
    ['oversized', () => stateSize(VERSION_1_BYTES, MAX_ENTRY_BYTES + 1), 'The limit is 40 MB'],
    [
      'more inflated bytes than stated',
      () => stateSize(addFile(SESSIONS_PATH, new Uint8Array(100000)), 100),
      'larger than its stated size',
    ],
    ['a path into the parent directory', () => addFile('photos/../../notebook.db', [1]), 'outside the backup'],
    ['a backslash path into the parent directory', () => addFile('..\\notebook.db', [1]), 'outside the backup'],
    ['an absolute path', () => addFile('/documents/notebook.db', [1]), 'outside the backup'],
    ['a missing record file', () => addFile(SESSIONS_PATH, undefined), `${SESSIONS_PATH} is missing`],
  ])('%s', async (_, createBytes, expectedMessage) => {
    const services = await openFilledNotebook();
    const expectedState = await readNotebookState(services);

    await expect(restoreBytes(services, createBytes())).rejects.toThrow(expectedMessage);

    expect(await readNotebookState(services)).toEqual(expectedState);
  });
});

describe('the Backup screen, on the free plan', () => {
  async function chooseFile(app, bytes) {
    app.device.adapters.documentPicker.pickFile = () => savePickedFile(app.services, bytes);
    await app.openScreen('Backup');
    await pressButton('Choose backup file');
  }

  test('shares one ZIP file', async () => {
    const app = await renderApp({ seed: fillNotebook });
    await app.openScreen('Backup');

    await pressButton('Create backup');

    await waitFor(() =>
      expect(app.device.shares).toEqual([{ uris: [expect.stringMatching(/Retie-backup-.*\.zip$/)] }]),
    );
  });

  test('shares nothing after Cancel', async () => {
    const app = await renderApp({ seed: fillNotebook });
    const photoRead = new Promise((resolveRead) => {
      app.services.photos.readFile = () => new Promise((finishRead) => resolveRead(finishRead));
    });
    await app.openScreen('Backup');
    await pressButton('Create backup');
    const finishRead = await photoRead;

    await pressButton('Cancel');
    finishRead(null);

    await waitFor(() => expect(screen.queryByText('Creating your backup')).not.toBeOnTheScreen());
    expect(app.device.shares).toEqual([]);
  });

  test('previews the counts before it writes', async () => {
    const app = await renderApp();

    await chooseFile(app, VERSION_1_BYTES);

    expect(await screen.findByText('2 rigs, 1 session and 2 photos')).toBeTruthy();
    expect(await app.services.rigs.getUsage()).toEqual({ rigCount: 0, sessionCount: 0 });
  });

  test('recovers the deleted rig that the angler selects, and no other', async () => {
    const app = await renderApp({
      async seed(services) {
        const rigs = [await addRig(services, { name: 'Selected' }), await addRig(services, { name: 'Declined' })];
        for (const rig of rigs) await addSession(services, rig.id);
        const bytes = await createBackupBytes(services);
        for (const rig of rigs) await services.deletion.deleteRig(rig.id);
        return { bytes, selectedRigId: rigs[0].id };
      },
    });
    await chooseFile(app, app.seeded.bytes);

    await pressByRole('checkbox', 'Selected, Rig with 1 session');
    await pressButton('Restore');

    expect(await screen.findByText('Restored 1 rig and 1 session.')).toBeTruthy();
    expect(await app.services.rigs.getRig(app.seeded.selectedRigId)).not.toBeNull();
  });

  test('explains a file that is not a backup', async () => {
    const app = await renderApp();
    await chooseFile(app, createJpegBytes());
    expect(await screen.findByText(/This file is not a Retie backup/)).toBeTruthy();
  });
});
