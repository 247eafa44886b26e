import { EMPTY_RIG_FILTERS } from '../../src/domain/rigFilters';
import { deleteAllData } from '../../src/services/deleteAllData';
import { addRig } from '../support/builders';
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
