import fs from 'node:fs';
import path from 'node:path';
import { EMPTY_RIG_FILTERS } from '../../src/domain/rigFilters';
import { deleteAllData } from '../../src/services/deleteAllData';
import { addRig, addSessions } from '../support/builders';
import { readRecords } from '../support/syncDevices';
import { createTestDevice, openTestServices } from '../support/testDevice';

async function openSignedInNotebook() {
  const device = createTestDevice({ apiUrl: 'http://127.0.0.1' });
  device.adapters.network.setOnline(false);
  const services = await openTestServices({ device, isPremium: true });
  services.stores.sync.setState({ enabled: true, email: 'angler@example.com' });
  await addRig(services, { photoCount: 1 });
  return services;
}

test('offline, it signs out and leaves no record or tombstone', async () => {
  const services = await openSignedInNotebook();

  await deleteAllData(services, { includesCloudCopy: false });

  expect(services.stores.sync.getState()).toMatchObject({ enabled: false, email: null });
  expect(await readRecords(services)).toEqual([]);
});

test('no file keeps the text of a record or a draft, in free pages or the write-ahead log either', async () => {
  const text = 'secret spot';
  const device = createTestDevice();
  const services = await openTestServices({ device, isPremium: true });
  const rig = await addRig(services, { placeLabel: text });
  await addSessions(services, rig.id, 20, { notes: text.repeat(80) });
  await services.drafts.saveDraft('rig:new', { placeLabel: text });
  await services.backup.createBackup();

  await deleteAllData(services, { includesCloudCopy: false });

  const filePaths = fs
    .readdirSync(device.directory, { recursive: true })
    .map((name) => path.join(device.directory, name));
  const containsText = (filePath) => fs.statSync(filePath).isFile() && fs.readFileSync(filePath).includes(text);
  expect(filePaths.filter(containsText)).toEqual([]);
});

test('it resets the list filters', async () => {
  const services = await openSignedInNotebook();
  services.stores.rigFilters.setState({ searchText: 'pike', tag: 'river' });

  await deleteAllData(services, { includesCloudCopy: false });

  expect(services.stores.rigFilters.getState()).toEqual(EMPTY_RIG_FILTERS);
});

test('offline, deleting the cloud copy names the cause and changes nothing', async () => {
  const services = await openSignedInNotebook();
  const records = await readRecords(services);

  await expect(deleteAllData(services, { includesCloudCopy: true })).rejects.toThrow(/was erased\. You're offline/);

  expect(await readRecords(services)).toEqual(records);
  expect(services.stores.sync.getState().email).toBe('angler@example.com');
});
