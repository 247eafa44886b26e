import { millisecondsInDay } from 'date-fns/constants';
import { PlanLimitError } from '../../src/domain/errors';
import { createBackupBytes, previewBytes, readNotebookState, restoreBytes } from '../support/backupFiles';
import { addRig, addSession, addSessions } from '../support/builders';
import { openTestServices } from '../support/testDevice';

async function renameRig(services, rigId, name) {
  services.adapters.clock.advanceTime(1000);
  await services.rigs.saveRig({ rig: { ...(await services.rigs.getRig(rigId)).rig, name } });
}

const getRigName = async (services, rigId) => (await services.rigs.getRig(rigId)).rig.name;

/** Returns a notebook of one rig, session and photo, with its backup. */
async function openBackedUpNotebook() {
  const services = await openTestServices({ isPremium: true });
  const rig = await addRig(services, { name: 'In the backup', photoCount: 1 });
  const session = await addSession(services, rig.id);
  return { services, rig, session, bytes: await createBackupBytes(services) };
}

test('an edit made after the backup stays', async () => {
  const { services, rig, bytes } = await openBackedUpNotebook();
  await renameRig(services, rig.id, 'Edited later');
  await restoreBytes(services, bytes);
  expect(await getRigName(services, rig.id)).toBe('Edited later');
});

test('a later version in the backup replaces the stored one', async () => {
  const { services, rig, bytes } = await openBackedUpNotebook();
  const otherPhone = await openTestServices();
  await restoreBytes(otherPhone, bytes);
  await renameRig(services, rig.id, 'Edited later');
  const laterBytes = await createBackupBytes(services);

  expect((await previewBytes(otherPhone, laterBytes)).updatedCounts).toEqual({ rig: 1, session: 0, photo: 0 });
  await restoreBytes(otherPhone, laterBytes);

  expect(await getRigName(otherPhone, rig.id)).toBe('Edited later');
});

test('restored records are pending for sync', async () => {
  const { bytes } = await openBackedUpNotebook();
  const services = await openTestServices();

  await restoreBytes(services, bytes);

  const sql =
    'SELECT isPending FROM rigs UNION ALL SELECT isPending FROM sessions UNION ALL SELECT isPending FROM photos';
  expect(await services.notebook.read((connection) => connection.getAll(sql))).toEqual(Array(3).fill({ isPending: 1 }));
});

test('records beyond the free limits are restored, and block new ones', async () => {
  const source = await openTestServices({ isPremium: true });
  for (let index = 0; index < 4; index++) await addSessions(source, (await addRig(source)).id, 3);
  const services = await openTestServices();

  await restoreBytes(services, await createBackupBytes(source));

  expect(await services.rigs.getUsage()).toEqual({ rigCount: 4, sessionCount: 12 });
  await expect(addRig(services)).rejects.toThrow(PlanLimitError);
});

test('a cancelled restore leaves no record and no photo file', async () => {
  const { bytes } = await openBackedUpNotebook();
  const services = await openTestServices();
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 2 && controller.abort();

  await expect(restoreBytes(services, bytes, { signal: controller.signal, onProgress })).rejects.toThrow('aborted');

  expect(await readNotebookState(services)).toEqual({ rig: [], session: [], photo: [], files: {} });
});

describe('records that are deleted on the phone', () => {
  test('a rig is offered as one item with its children', async () => {
    const { services, rig, bytes } = await openBackedUpNotebook();
    await services.deletion.deleteRig(rig.id);

    const { recoverableItems } = await previewBytes(services, bytes);

    expect(recoverableItems).toMatchObject([{ id: rig.id, type: 'rig', childCounts: { session: 1, photo: 1 } }]);
  });

  test('declining a rig also skips its children that the phone never had', async () => {
    const { services, rig, bytes } = await openBackedUpNotebook();
    const otherPhone = await openTestServices();
    await restoreBytes(otherPhone, bytes);
    await otherPhone.deletion.deleteRig(rig.id);
    const expectedState = await readNotebookState(otherPhone);
    await addSession(services, rig.id);
    await renameRig(services, rig.id, 'Edited after the deletion');

    await restoreBytes(otherPhone, await createBackupBytes(services));

    expect(await readNotebookState(otherPhone)).toEqual(expectedState);
  });

  test('a recovered rig returns with its children, in a version later than its tombstone', async () => {
    const { services, rig, bytes } = await openBackedUpNotebook();
    await services.deletion.deleteRig(rig.id);
    const [tombstone] = (await readNotebookState(services)).rig;

    await restoreBytes(services, bytes, { recoveredIds: [rig.id] });

    const recovered = await services.rigs.getRig(rig.id);
    expect(recovered).toMatchObject({ photos: [{ rigId: rig.id }], totals: { sessionCount: 1 } });
    expect(recovered.rig.updatedAt).toBeGreaterThan(tombstone.updatedAt);
  });

  test('a recovery keeps an edit made between the backup and the deletion', async () => {
    const { services, rig, bytes } = await openBackedUpNotebook();
    await renameRig(services, rig.id, 'Edited later');
    await services.deletion.deleteRig(rig.id);

    await restoreBytes(services, bytes, { recoveredIds: [rig.id] });

    expect(await getRigName(services, rig.id)).toBe('Edited later');
  });

  test('a session that was moved to a rig that is now deleted returns to its rig in the backup', async () => {
    const { services, rig, session, bytes } = await openBackedUpNotebook();
    const otherRig = await addRig(services);
    await services.sessions.saveSession({ session: { ...session, rigId: otherRig.id } });
    await services.deletion.deleteRig(otherRig.id);

    await restoreBytes(services, bytes, { recoveredIds: [session.id] });

    expect((await services.sessions.getSession(session.id)).rig.id).toBe(rig.id);
  });
});

describe('records that are dated in the future', () => {
  async function createFutureBackup() {
    const { services, rig, bytes } = await openBackedUpNotebook();
    services.adapters.clock.advanceTime(3650 * millisecondsInDay);
    await renameRig(services, rig.id, 'From a wrong clock');
    return { rigId: rig.id, earlierBytes: bytes, futureBytes: await createBackupBytes(services) };
  }

  test('one is added where the phone lacks it', async () => {
    const { rigId, futureBytes } = await createFutureBackup();
    const services = await openTestServices();

    expect((await previewBytes(services, futureBytes)).futureDatedCount).toBe(1);
    await restoreBytes(services, futureBytes);

    expect(await getRigName(services, rigId)).toBe('From a wrong clock');
  });

  test('one never replaces a stored record', async () => {
    const { rigId, earlierBytes, futureBytes } = await createFutureBackup();
    const services = await openTestServices();
    await restoreBytes(services, earlierBytes);
    services.adapters.clock.advanceTime(millisecondsInDay);
    await renameRig(services, rigId, 'Edited later');

    await restoreBytes(services, futureBytes);

    expect(await getRigName(services, rigId)).toBe('Edited later');
  });
});
