import { millisecondsInDay } from 'date-fns/constants';
import { createRigValues, getRigDraftKey } from '../../src/domain/rigForm';
import { addDraftPhoto, addRig, addSession, addSessions } from '../support/builders';
import { openTestServices } from '../support/testDevice';

async function openWithRig() {
  const services = await openTestServices();
  services.adapters.clock.setTime('2027-01-10T12:00:00Z');
  const rig = await addRig(services, { photoCount: 1 });
  return { services, rig };
}

async function purgeAfterDays(services, dayCount) {
  services.adapters.clock.advanceTime(dayCount * millisecondsInDay);
  await services.deletion.purgeExpiredTombstones();
}

test('deleting a rig removes its sessions from the usage', async () => {
  const { services, rig } = await openWithRig();
  await addSession(services, rig.id);
  await services.deletion.deleteRig(rig.id);
  expect(await services.rigs.getUsage()).toEqual({ rigCount: 0, sessionCount: 0 });
});

test('restoring a rig skips a session that was deleted separately in the same millisecond', async () => {
  const { services, rig } = await openWithRig();
  const sessions = await addSessions(services, rig.id, 2);
  await services.deletion.deleteSession(sessions[0].id);
  await services.deletion.deleteRig(rig.id);

  await services.deletion.restoreRig(rig.id);

  const results = await Promise.all(sessions.map(({ id }) => services.sessions.getSession(id)));
  expect(results.map(Boolean)).toEqual([false, true]);
});

test('restoring a rig is refused when its sessions exceed the free limit', async () => {
  const { services, rig } = await openWithRig();
  await addSession(services, rig.id);
  await services.deletion.deleteRig(rig.id);
  await addSessions(services, (await addRig(services)).id, 10);
  await expect(services.deletion.restoreRig(rig.id)).rejects.toMatchObject({ reason: 'sessionLimit' });
});

test('a rig and its photo file can be restored after 29 days', async () => {
  const { services, rig } = await openWithRig();
  await services.deletion.deleteRig(rig.id);
  await purgeAfterDays(services, 29);

  await services.deletion.restoreRig(rig.id);

  const { photos } = await services.rigs.getRig(rig.id);
  expect(await services.photos.readFile(photos[0].contentHash)).not.toBeNull();
});

test('a tombstone is purged after 30 days, with its photo file', async () => {
  const { services, rig } = await openWithRig();
  await services.deletion.deleteRig(rig.id);
  await purgeAfterDays(services, 31);

  await expect(services.deletion.restoreRig(rig.id)).rejects.toThrow('can no longer be restored');
  expect(await services.photos.listFileHashes()).toEqual([]);
});

test('the purge keeps a photo file that only a draft refers to', async () => {
  const services = await openTestServices();
  const { contentHash } = await addDraftPhoto(services, 'rig:new');
  await purgeAfterDays(services, 31);
  expect(await services.photos.listFileHashes()).toEqual([contentHash]);
});

test('the purge keeps the photo file of a deleted rig whose draft still shows that photo', async () => {
  const { services, rig } = await openWithRig();
  const initial = await services.rigs.getRig(rig.id);
  await services.drafts.saveDraft(getRigDraftKey(rig.id), { values: createRigValues(initial, 'ft'), initial });
  await services.deletion.deleteRig(rig.id);

  await purgeAfterDays(services, 31);

  expect(await services.photos.listFileHashes()).toEqual([initial.photos[0].contentHash]);
});

test('discarding a draft removes its photo file', async () => {
  const services = await openTestServices();
  await addDraftPhoto(services, 'rig:new');
  await services.drafts.discardDraft('rig:new');
  expect(await services.photos.listFileHashes()).toEqual([]);
});
