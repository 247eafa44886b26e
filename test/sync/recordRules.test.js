import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { loadSampleNotebook } from '../../dev/sampleNotebook';
import { mergeRecords } from '../../src/database/recordQueries';
import { addRig, addSession, addSessions } from '../support/builders';
import { createJsonResponse, parseJsonBody } from '../support/faultProxy';
import { createTestAccount, readLiveRecords, readRecords, readSyncMetadata } from '../support/syncDevices';
import { getSyncState, setUpSyncTestBed, syncInTurn, waitUntil } from '../support/syncTestBed';

/** More sessions than one push batch or one pull page holds. */
const MULTI_PAGE_NOTEBOOK = { rigCount: 2, sessionCount: 1200 };

const testBed = setUpSyncTestBed();

/** Returns phones of one account that all hold `rig`. */
async function openAccountWithRig(phoneCount, rigFields) {
  const { phones, ...account } = await testBed.openAccount(phoneCount);
  const rig = await addRig(phones[0], rigFields);
  await syncInTurn(...phones);
  return { ...account, rig, phones, phoneA: phones[0], phoneB: phones[1] };
}

const getRigName = async (phone, { id }) => (await phone.rigs.getRig(id))?.rig.name ?? null;

async function renameRig(phone, { id }, name) {
  const initial = await phone.rigs.getRig(id);
  await phone.rigs.saveRig({ ...initial, rig: { ...initial.rig, name }, initial });
}

const listRequests = (phone, pathPrefix) => phone.proxy.requests.filter(({ path }) => path.startsWith(pathPrefix));
const listPushedRecords = (phone) =>
  listRequests(phone, '/sync/push').flatMap((request) => parseJsonBody(request).records);

/** Drops every pull request after the first pageCount. */
function failPullsAfter(phone, pageCount) {
  let remainingCount = pageCount;
  phone.proxy.setHandler(async (request, forward) => (remainingCount-- > 0 ? forward() : null));
}

async function readPhotoFile(phone, rig, photoIndex = 0) {
  const { photos } = await phone.rigs.getRig(rig.id);
  return phone.photos.readFile(photos[photoIndex].contentHash);
}

describe('rule 1, version', () => {
  test('the later of two offline edits wins on both phones, although it is pushed first', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await renameRig(phoneA, rig, 'Earlier');
    phoneB.adapters.clock.advanceTime(millisecondsInMinute);
    await renameRig(phoneB, rig, 'Later');

    await syncInTurn(phoneB, phoneA, phoneB);

    expect([await getRigName(phoneA, rig), await getRigName(phoneB, rig)]).toEqual(['Later', 'Later']);
  });

  test('a push that loses stores the winner', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await renameRig(phoneA, rig, 'Earlier');
    phoneA.proxy.handleNextRequest('/sync/push', async (request, forward) => {
      phoneB.adapters.clock.advanceTime(millisecondsInMinute);
      await renameRig(phoneB, rig, 'Later');
      await phoneB.sync.syncNow();
      return forward();
    });

    await phoneA.sync.syncNow();

    expect(await getRigName(phoneA, rig)).toBe('Later');
    expect(getSyncState(phoneA).pendingCount).toBe(0);
  });

  test('a push whose reply is lost is stored once', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await addSession(phoneA, rig.id);
    phoneA.proxy.handleNextRequest('/sync/push', (request, forward) => forward().then(() => null));

    await syncInTurn(phoneA, phoneA, phoneB);

    expect(await phoneB.rigs.getUsage()).toEqual({ rigCount: 1, sessionCount: 1 });
    expect(getSyncState(phoneA)).toMatchObject({ status: 'idle', pendingCount: 0 });
  });
});

describe('rule 2, clock', () => {
  test('an edit from a clock that is a day ahead is restamped with the server time', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    phoneA.adapters.clock.advanceTime(millisecondsInDay);
    await renameRig(phoneA, rig, 'From tomorrow');

    await syncInTurn(phoneA, phoneB);

    const { rig: syncedRig } = await phoneB.rigs.getRig(rig.id);
    expect(syncedRig.name).toBe('From tomorrow');
    expect(syncedRig.updatedAt).toBeLessThanOrEqual(Date.now());
  });

  test('a restamped edit beats its own earlier version whose reply was lost', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    phoneA.adapters.clock.advanceTime(4 * millisecondsInMinute);
    await renameRig(phoneA, rig, 'First');
    phoneA.proxy.handleNextRequest('/sync/push', (request, forward) => forward().then(() => null));
    await phoneA.sync.syncNow();
    phoneA.adapters.clock.advanceTime(millisecondsInDay);
    await renameRig(phoneA, rig, 'Second');

    await syncInTurn(phoneA, phoneB);

    expect(await getRigName(phoneB, rig)).toBe('Second');
  });

  test('a response that arrives an hour late does not shift the corrected time', async () => {
    const { phoneA } = await openAccountWithRig(1);
    phoneA.proxy.handleNextRequest('/sync/pull', async (request, forward) => {
      const response = await forward();
      phoneA.adapters.clock.advanceTime(60 * millisecondsInMinute);
      return response;
    });
    await phoneA.sync.syncNow();

    expect((await addRig(phoneA)).updatedAt).toBe(phoneA.adapters.clock.now());
  });

  test('after a sync, a phone whose clock is a day behind writes with the server time', async () => {
    const { phoneA } = await openAccountWithRig(1);
    phoneA.adapters.clock.advanceTime(-millisecondsInDay);
    const timeBeforeSync = Date.now();
    await phoneA.sync.syncNow();

    expect((await addRig(phoneA)).updatedAt).toBeGreaterThanOrEqual(timeBeforeSync);
  });
});

describe('rule 3, cursor', () => {
  test('a phone that pulls while two others push misses no record', async () => {
    const { phones } = await testBed.openAccount(3);
    const [reader, ...writers] = phones;
    for (const [seed, writer] of writers.entries()) await loadSampleNotebook(writer, { ...MULTI_PAGE_NOTEBOOK, seed });

    let isPushing = true;
    const pushes = Promise.all(writers.map((writer) => writer.sync.syncNow())).then(() => (isPushing = false));
    while (isPushing) await reader.sync.syncNow();
    await pushes;
    await reader.sync.syncNow();

    expect(await reader.rigs.getUsage()).toEqual({ rigCount: 4, sessionCount: 2400 });
  });
});

describe('rule 4, pull', () => {
  test('an interrupted pull continues after its last stored page', async () => {
    const { phoneA, phoneB } = await openAccountWithRig(2);
    await loadSampleNotebook(phoneA, MULTI_PAGE_NOTEBOOK);
    await phoneA.sync.syncNow();
    failPullsAfter(phoneB, 1);
    await phoneB.sync.syncNow();
    const failedUrl = phoneB.proxy.requests.splice(0).at(-1).url;
    phoneB.proxy.setHandler();

    const relaunchedPhone = await testBed.relaunch(phoneB);
    await relaunchedPhone.sync.syncNow();

    expect(phoneB.proxy.requests[0].url).toBe(failedUrl);
    expect(await readRecords(relaunchedPhone)).toEqual(await readRecords(phoneA));
  });

  test('a newer pending edit survives the pull of an older version', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await renameRig(phoneA, rig, 'Older');
    await phoneA.sync.syncNow();
    phoneB.adapters.clock.advanceTime(millisecondsInMinute);
    await renameRig(phoneB, rig, 'Newer');

    await syncInTurn(phoneB, phoneA);

    expect(await getRigName(phoneA, rig)).toBe('Newer');
  });

  test('a session that arrives before its rig is hidden until the rig arrives', async () => {
    const { phoneA, account } = await openAccountWithRig(1);
    const { rigs, sessions } = await loadSampleNotebook(phoneA, { ...MULTI_PAGE_NOTEBOOK, rigCount: 1 });
    await phoneA.sync.syncNow();
    await renameRig(phoneA, rigs[0], 'Changed last');
    await phoneA.sync.syncNow();
    const phoneB = await testBed.openPhone();
    phoneB.proxy.setHandler(async (request, forward) => (request.url.includes('since=') ? null : forward()));

    await testBed.signIn(phoneB, account);
    expect((await readRecords(phoneB)).map(({ id }) => id)).toContain(sessions[0].id);
    expect(await phoneB.sessions.getSession(sessions[0].id)).toBeNull();

    phoneB.proxy.setHandler();
    await phoneB.sync.syncNow();
    expect((await phoneB.sessions.getSession(sessions[0].id)).rig.name).toBe('Changed last');
  });

  test('a record that this app version cannot read is skipped, and pulled again by the next version', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await renameRig(phoneA, rig, 'From a newer app');
    await addSession(phoneA, rig.id);
    await phoneA.sync.syncNow();
    phoneB.proxy.handleNextRequest('/sync/pull', async (request, forward) => {
      const page = parseJsonBody(await forward());
      page.records.find(({ type }) => type === 'rig').content.style = 'tenkara';
      return createJsonResponse(200, page);
    });

    await phoneB.sync.syncNow();
    expect(await phoneB.rigs.getRig(rig.id)).toMatchObject({ rig: { name: rig.name }, totals: { sessionCount: 1 } });

    phoneB.adapters.appVersion = '2.0.0';
    await phoneB.sync.syncNow();
    expect(await getRigName(phoneB, rig)).toBe('From a newer app');
  });
});

describe('rule 5, push', () => {
  test('an edit made while its previous version is in flight stays pending', async () => {
    const { phoneA, rig } = await openAccountWithRig(1);
    await renameRig(phoneA, rig, 'In flight');
    phoneA.proxy.handleNextRequest('/sync/push', async (request, forward) => {
      await renameRig(phoneA, rig, 'Edited meanwhile');
      return forward();
    });

    await phoneA.sync.syncNow();

    expect(getSyncState(phoneA).pendingCount).toBe(1);
  });

  test('live rigs are pushed before sessions and photos, and deleted rigs after them', async () => {
    const { phoneA, rig } = await openAccountWithRig(1);
    await phoneA.deletion.deleteRig(rig.id);
    await addSession(phoneA, (await addRig(phoneA, { photoCount: 1 })).id);
    phoneA.proxy.requests.length = 0;

    await phoneA.sync.syncNow();

    const order = listPushedRecords(phoneA).map(({ type, deletedAt }) => (deletedAt ? `deleted ${type}` : type));
    expect(order).toEqual(['rig', 'session', 'photo', 'deleted rig']);
  });

  test('a rig deleted during a push is not sent before the tombstones of its sessions', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await addSession(phoneA, rig.id);
    await addRig(phoneA, { photoCount: 1 });
    phoneA.proxy.setHandler(async (request, forward) => {
      const isPhotoBatch = request.path === '/sync/push' && parseJsonBody(request).records[0].type === 'photo';
      if (isPhotoBatch) await phoneA.deletion.deleteRig(rig.id);
      return forward();
    });

    await syncInTurn(phoneA, phoneB, phoneA, phoneB);

    expect(await getRigName(phoneB, rig)).toBeNull();
  });

  test('a batch holds at most 256 KB, counted in bytes', async () => {
    const { phoneA, rig } = await openAccountWithRig(1);
    await addSessions(phoneA, rig.id, 70, { notes: '🎣'.repeat(1000) });
    phoneA.proxy.requests.length = 0;

    await phoneA.sync.syncNow();

    expect(Math.max(...phoneA.proxy.requests.map(({ body }) => body.length))).toBeLessThanOrEqual(256000);
    expect(listPushedRecords(phoneA)).toHaveLength(70);
  });
});

describe('rule 6, invalid record', () => {
  /** Stores a name that the server refuses, as an app with looser rules would. */
  async function storeInvalidName(phone, rig) {
    const record = (await readRecords(phone)).find(({ id }) => id === rig.id);
    const content = { ...record.content, name: 'x'.repeat(61) };
    const invalidRecord = { ...record, updatedAt: record.updatedAt + 1, content };
    await phone.notebook.write((transaction) => mergeRecords(transaction, 'rig', [invalidRecord], { isPending: true }));
  }

  test('a rejected record is kept and listed, and the rest of its batch syncs', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await storeInvalidName(phoneA, rig);
    const validRig = await addRig(phoneA, { name: 'Valid' });

    await syncInTurn(phoneA, phoneB);

    expect(await getRigName(phoneB, validRig)).toBe('Valid');
    expect(getSyncState(phoneA)).toMatchObject({ status: 'idle', pendingCount: 0, rejectedCount: 1 });
    expect(await phoneA.sync.listRejectedRecords()).toEqual([
      { type: 'rig', id: rig.id, rigId: rig.id, rigName: 'x'.repeat(61), message: expect.stringContaining('Edit') },
    ]);
  });

  test('a rejected record is pushed again only after its next edit', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await storeInvalidName(phoneA, rig);
    await phoneA.sync.syncNow();
    phoneA.proxy.requests.length = 0;

    await phoneA.sync.syncNow();
    expect(listPushedRecords(phoneA)).toEqual([]);

    await phoneA.rigs.saveRig({ rig: { ...rig, name: 'Corrected' }, initial: { rig, photos: [] } });
    await syncInTurn(phoneA, phoneB);
    expect(await getRigName(phoneB, rig)).toBe('Corrected');
    expect(getSyncState(phoneA).rejectedCount).toBe(0);
  });

  test.each([null, { style: 'tenkara' }])('a tombstone with the content %j deletes the record', async (content) => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await phoneA.deletion.deleteRig(rig.id);
    await phoneA.sync.syncNow();
    phoneB.proxy.handleNextRequest('/sync/pull', async (request, forward) => {
      const page = parseJsonBody(await forward());
      return createJsonResponse(200, { ...page, records: [{ ...page.records[0], content }] });
    });

    await phoneB.sync.syncNow();

    expect(await readRecords(phoneB)).toEqual(await readRecords(phoneA));
  });
});

describe('rule 7, deleted rig with a live child', () => {
  test('the rig is restored on both phones, and the angler is told', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await phoneA.deletion.deleteRig(rig.id);
    const session = await addSession(phoneB, rig.id);

    await syncInTurn(phoneB, phoneA, phoneB);

    expect(await phoneA.sessions.getSession(session.id)).toMatchObject({ rig: { id: rig.id } });
    expect(await readRecords(phoneB)).toEqual(await readRecords(phoneA));
    expect(getSyncState(phoneA).restoredRigs).toEqual([{ id: rig.id, name: rig.name }]);
  });

  test('an edit made after the deletion wins over the restoration', async () => {
    const { phoneA, phoneB, phones, rig } = await openAccountWithRig(3);
    await phoneA.deletion.deleteRig(rig.id);
    await addSession(phoneB, rig.id);
    phones[2].adapters.clock.advanceTime(millisecondsInMinute);
    await renameRig(phones[2], rig, 'Real edit');
    phoneB.adapters.clock.advanceTime(2 * millisecondsInMinute);

    await syncInTurn(phoneA, phoneB, phones[2], phoneB);

    expect(await getRigName(phoneB, rig)).toBe('Real edit');
  });

  test('a rig deleted with all its sessions stays deleted', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await addSession(phoneB, rig.id);
    await syncInTurn(phoneB, phoneA);
    await phoneA.deletion.deleteRig(rig.id);

    await syncInTurn(phoneA, phoneB, phoneA);

    expect([await readLiveRecords(phoneA), await readLiveRecords(phoneB)]).toEqual([[], []]);
  });
});

describe('rule 8, tombstone expiry', () => {
  /** phoneB holds `rig`, whose tombstone has expired, and keptRigCount others. */
  async function expireDeletedRig(keptRigCount) {
    const setup = await openAccountWithRig(2);
    const { phoneA, phoneB, rig, accountId } = setup;
    for (let index = 0; index < keptRigCount; index++) await addRig(phoneA);
    await syncInTurn(phoneA, phoneB);
    await phoneA.deletion.deleteRig(rig.id);
    await syncInTurn(phoneA, phoneA);
    await testBed.server.purgeTombstones(accountId);
    return setup;
  }

  test('a phone that missed the tombstone removes the record and keeps its own new ones', async () => {
    const { phoneA, phoneB, rig } = await expireDeletedRig(1);
    const newRig = await addRig(phoneB, { name: 'Added offline' });

    await syncInTurn(phoneB, phoneA);

    expect(await getRigName(phoneB, rig)).toBeNull();
    expect(await getRigName(phoneA, newRig)).toBe('Added offline');
    expect(await readLiveRecords(phoneB)).toEqual(await readLiveRecords(phoneA));
  });

  test('an unseen rig with a live session is kept and pushed again', async () => {
    const { phoneA, phoneB, rig } = await expireDeletedRig(1);
    const session = await addSession(phoneB, rig.id);

    await syncInTurn(phoneB, phoneA);

    expect(await phoneA.sessions.getSession(session.id)).toMatchObject({ rig: { id: rig.id } });
  });

  test('a phone that still has the expired tombstone accepts an older edit that the server took', async () => {
    const { phoneA, phoneB, rig, accountId } = await openAccountWithRig(2);
    await renameRig(phoneB, rig, 'Edited before the deletion');
    phoneA.adapters.clock.advanceTime(millisecondsInMinute);
    await phoneA.deletion.deleteRig(rig.id);
    await syncInTurn(phoneA, phoneA);
    await testBed.server.purgeTombstones(accountId);

    await syncInTurn(phoneB, phoneA);

    expect(await getRigName(phoneA, rig)).toBe('Edited before the deletion');
  });

  test('the seen marks of a full pull survive a process kill', async () => {
    const { phoneA, phoneB, rig, accountId } = await openAccountWithRig(2);
    await loadSampleNotebook(phoneA, MULTI_PAGE_NOTEBOOK);
    await syncInTurn(phoneA, phoneB);
    await phoneA.deletion.deleteRig(rig.id);
    await phoneA.sync.syncNow();
    await testBed.server.purgeTombstones(accountId);
    failPullsAfter(phoneB, 2);
    await phoneB.sync.syncNow();
    phoneB.proxy.setHandler();

    const relaunchedPhone = await testBed.relaunch(phoneB);
    await relaunchedPhone.sync.syncNow();

    expect(await relaunchedPhone.rigs.getUsage()).toEqual(MULTI_PAGE_NOTEBOOK);
  });

  test('removing more than half of the notebook waits for the answer', async () => {
    const { phoneB, rig } = await expireDeletedRig(0);

    await syncInTurn(phoneB, phoneB);
    expect(getSyncState(phoneB).question).toEqual({ type: 'massRemoval', removalCount: 1, recordCount: 1 });
    expect(await getRigName(phoneB, rig)).toBe(rig.name);

    await phoneB.sync.answerMassRemoval('remove');
    await phoneB.sync.syncNow();
    expect(await getRigName(phoneB, rig)).toBeNull();
  });

  test('records that the angler keeps return to every phone', async () => {
    const { phoneA, phoneB, rig } = await expireDeletedRig(0);
    await phoneB.sync.syncNow();

    await phoneB.sync.answerMassRemoval('keep');
    await syncInTurn(phoneB, phoneA);

    expect(await getRigName(phoneA, rig)).toBe(rig.name);
  });

  test('a bound notebook purges its expired tombstones only after pushing them', async () => {
    const { phoneA, rig } = await openAccountWithRig(1);
    await phoneA.deletion.deleteRig(rig.id);
    const purgeLater = async () => {
      phoneA.adapters.clock.advanceTime(31 * millisecondsInDay);
      await phoneA.deletion.purgeExpiredTombstones();
    };

    await purgeLater();
    expect(await readRecords(phoneA)).toHaveLength(1);

    await phoneA.sync.syncNow();
    await purgeLater();
    expect(await readRecords(phoneA)).toEqual([]);
  });
});

describe('rule 9, restored server', () => {
  test('a phone returns the records and photo files that the backup lacks', async () => {
    const { phoneA, phoneB, accountId } = await openAccountWithRig(2);
    await testBed.server.saveSnapshot(accountId);
    const laterRig = await addRig(phoneA, { photoCount: 1 });
    await phoneA.sync.syncNow();
    await testBed.server.restoreSnapshot(accountId);

    await syncInTurn(phoneA, phoneB);

    expect(await phoneB.rigs.getUsage()).toEqual({ rigCount: 2, sessionCount: 0 });
    expect(await readPhotoFile(phoneB, laterRig)).not.toBeNull();
  });

  test('a restore between an expired cursor and the first page of its full pull removes nothing', async () => {
    const { phoneA, phoneB, rig, accountId } = await openAccountWithRig(2);
    await addRig(phoneA);
    await phoneA.sync.syncNow();
    await testBed.server.saveSnapshot(accountId);
    const laterRig = await addRig(phoneB, { name: 'After the backup' });
    await phoneB.sync.syncNow();
    await phoneA.deletion.deleteRig(rig.id);
    await phoneA.sync.syncNow();
    await testBed.server.purgeTombstones(accountId);
    failPullsAfter(phoneB, 1);
    await phoneB.sync.syncNow();
    phoneB.proxy.setHandler();
    await testBed.server.restoreSnapshot(accountId);

    await phoneB.sync.syncNow();

    expect(await getRigName(phoneB, laterRig)).toBe('After the backup');
  });
});

describe('rule 10, other account', () => {
  /** `phone` holds one synced and one unsynced rig, and signs in to the account of `otherPhone`, which has a third. */
  async function signInToOtherAccount() {
    const { phoneA: phone } = await openAccountWithRig(1);
    const { phoneA: otherPhone, account } = await openAccountWithRig(1);
    await phone.sync.signOut();
    await addRig(phone);
    await testBed.signIn(phone, account);
    return { phone, otherPhone };
  }

  test('the first sign-in merges without a question', async () => {
    const { phoneA, account } = await openAccountWithRig(1);
    const newPhone = await testBed.openPhone();
    await addRig(newPhone);

    await testBed.signIn(newPhone, account);
    await phoneA.sync.syncNow();

    expect((await phoneA.rigs.getUsage()).rigCount).toBe(2);
    expect(await readRecords(newPhone)).toEqual(await readRecords(phoneA));
  });

  test('a sign-in to an empty account uploads the notebook without a question', async () => {
    const { phoneA, rig } = await openAccountWithRig(1);
    const emptyAccount = createTestAccount();
    const newPhone = await testBed.openPhone();

    await testBed.signIn(phoneA, emptyAccount);
    await testBed.signIn(newPhone, emptyAccount);

    expect(await getRigName(newPhone, rig)).toBe(rig.name);
  });

  test('a sign-in to an account with records asks, and exchanges nothing before the answer', async () => {
    const { phone, otherPhone } = await signInToOtherAccount();

    await syncInTurn(phone, otherPhone);

    expect(getSyncState(phone)).toMatchObject({
      status: 'paused',
      question: { type: 'otherAccount' },
      pendingCount: 1,
    });
    expect([(await phone.rigs.getUsage()).rigCount, (await otherPhone.rigs.getUsage()).rigCount]).toEqual([2, 1]);
  });

  test('merging keeps the records of both', async () => {
    const { phone, otherPhone } = await signInToOtherAccount();

    await phone.sync.answerOtherAccount('merge');
    await syncInTurn(phone, otherPhone);

    expect((await otherPhone.rigs.getUsage()).rigCount).toBe(3);
    expect(await readRecords(phone)).toEqual(await readRecords(otherPhone));
  });

  test('replacing leaves only the records of the account, and no tombstone', async () => {
    const { phone, otherPhone } = await signInToOtherAccount();
    const accountRecords = await readRecords(otherPhone);

    await phone.sync.answerOtherAccount('replace');
    await syncInTurn(phone, otherPhone);

    expect([await readRecords(phone), await readRecords(otherPhone)]).toEqual([accountRecords, accountRecords]);
  });

  test('Delete all data discards a reply in flight, and clears the cursor and the binding', async () => {
    const { phoneA, phoneB } = await openAccountWithRig(2);
    await addRig(phoneA);
    await phoneA.sync.syncNow();
    let erasure;
    phoneB.proxy.handleNextRequest('/sync/pull', async (request, forward) => {
      const response = await forward();
      erasure = phoneB.sync.signOut().then(phoneB.deletion.eraseNotebook);
      return response;
    });

    await phoneB.sync.syncNow();
    await erasure;

    expect(await readRecords(phoneB)).toEqual([]);
    expect([await readSyncMetadata(phoneB, 'cursor'), await readSyncMetadata(phoneB, 'accountId')]).toEqual([
      null,
      null,
    ]);
  });
});

describe('rule 11, photos', () => {
  const readSyncStates = async (phone) =>
    (
      await phone.notebook.read((connection) => connection.getAll('SELECT syncState FROM photos ORDER BY position'))
    ).map(({ syncState }) => syncState);

  test('a photo goes from local through uploading to synced, and its bytes reach the other phone', async () => {
    const { phoneA, phoneB } = await openAccountWithRig(2);
    const rig = await addRig(phoneA, { photoCount: 1 });
    const states = await readSyncStates(phoneA);
    phoneA.proxy.handleNextRequest('/photos/', async (request, forward) => {
      states.push(...(await readSyncStates(phoneA)));
      return forward();
    });

    await syncInTurn(phoneA, phoneB);

    expect([...states, ...(await readSyncStates(phoneA))]).toEqual(['local', 'uploading', 'synced']);
    expect(await readPhotoFile(phoneB, rig)).toEqual(new Uint8Array(listRequests(phoneA, '/photos/')[0].body));
  });

  test('a variant shares its file, so neither phone transfers it again', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2, { photoCount: 1 });
    await phoneA.rigs.createVariant({ parentRigId: rig.id, variantName: 'Darker' });

    await syncInTurn(phoneA, phoneB);

    expect([listRequests(phoneA, '/photos/').length, listRequests(phoneB, '/photos/').length]).toEqual([1, 1]);
    expect(await readSyncStates(phoneB)).toEqual(['synced', 'synced']);
  });

  test('a failed upload blocks no other photo, and the other phone fetches the file after the retry', async () => {
    const { phoneA, phoneB } = await openAccountWithRig(2);
    const rig = await addRig(phoneA, { photoCount: 2 });
    phoneA.proxy.handleNextRequest('/photos/', async () => createJsonResponse(500, { code: 'internal_error' }));

    await syncInTurn(phoneA, phoneB);
    expect(await readSyncStates(phoneA)).toEqual(['error', 'synced']);
    expect(await readSyncStates(phoneB)).toEqual(['local', 'synced']);
    expect(getSyncState(phoneB).status).toBe('idle');

    await syncInTurn(phoneA, phoneB);
    expect(await readPhotoFile(phoneB, rig)).not.toBeNull();
  });

  test('a download that does not match its hash is not stored', async () => {
    const { phoneA, phoneB } = await openAccountWithRig(2);
    await addRig(phoneA, { photoCount: 1 });
    phoneB.proxy.handleNextRequest('/photos/', async () => createJsonResponse(200, 'another body'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await syncInTurn(phoneA, phoneB);

    expect(await phoneB.photos.listFileHashes()).toEqual([]);
  });

  test('a record saved during a run of uploads is pushed before the next upload', async () => {
    const { phoneA, rig } = await openAccountWithRig(1);
    await addRig(phoneA, { photoCount: 2 });
    let nextSync;
    phoneA.proxy.handleNextRequest('/photos/', async (request, forward) => {
      await addSession(phoneA, rig.id);
      nextSync = phoneA.sync.syncNow();
      phoneA.proxy.requests.length = 0;
      return forward();
    });

    await phoneA.sync.syncNow();
    await nextSync;

    expect(phoneA.proxy.requests.map(({ method }) => method)).toEqual(['GET', 'POST', 'PUT']);
  });
});

describe('rule 12, scheduling', () => {
  test('a save on one phone appears on the other without any request by the angler', async () => {
    const { phoneA, phoneB } = await openAccountWithRig(2);
    await testBed.startSync(phoneA);
    await testBed.startSync(phoneB);
    const listener = jest.fn();
    phoneB.notebook.subscribe(listener);

    const rig = await addRig(phoneA, { name: 'Live' });
    await waitUntil(() => listener.mock.calls.length > 0);

    expect(listener).toHaveBeenCalledWith({ source: 'sync' });
    expect(await getRigName(phoneB, rig)).toBe('Live');
  });

  test('requests during a sync share one further sync', async () => {
    const { phoneA } = await openAccountWithRig(1);
    phoneA.proxy.requests.length = 0;
    let laterSyncs;
    phoneA.proxy.handleNextRequest('/sync/pull', (request, forward) => {
      laterSyncs = [phoneA.sync.syncNow(), phoneA.sync.syncNow(), phoneA.sync.syncNow()];
      return forward();
    });

    await phoneA.sync.syncNow();
    await Promise.all(laterSyncs);

    expect(phoneA.proxy.requests).toHaveLength(2);
  });

  test('a return to the foreground starts a sync', async () => {
    const { phoneA } = await openAccountWithRig(1);
    await testBed.startSync(phoneA);
    phoneA.proxy.requests.length = 0;

    phoneA.adapters.appState.emitForeground();
    await waitUntil(() => phoneA.proxy.requests.length > 0);

    expect(phoneA.proxy.requests[0].path).toBe('/sync/pull');
  });

  test('changes saved offline are pushed on reconnect', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await testBed.startSync(phoneA);
    phoneA.adapters.network.setOnline(false);
    await renameRig(phoneA, rig, 'Saved offline');
    await waitUntil(() => getSyncState(phoneA).pendingCount === 1);

    phoneA.adapters.network.setOnline(true);
    await waitUntil(() => getSyncState(phoneA).pendingCount === 0);

    await phoneB.sync.syncNow();
    expect(await getRigName(phoneB, rig)).toBe('Saved offline');
  });

  test('a failed sync is retried without a trigger', async () => {
    const { phoneA, rig } = await openAccountWithRig(1);
    await testBed.startSync(phoneA);
    phoneA.proxy.handleNextRequest('/sync/push', async () => createJsonResponse(503, { code: 'service_unavailable' }));

    await renameRig(phoneA, rig, 'Retried');
    await waitUntil(() => getSyncState(phoneA).failureCount === 1);
    await waitUntil(() => getSyncState(phoneA).status === 'idle');

    expect(getSyncState(phoneA)).toMatchObject({ pendingCount: 0, failureCount: 0, lastError: null });
  });

  test('the event socket reconnects after a server restart, and the missed change arrives', async () => {
    const { phoneA, phoneB, rig } = await openAccountWithRig(2);
    await testBed.startSync(phoneB);
    await testBed.server.kill();
    await testBed.server.start();

    await renameRig(phoneA, rig, 'After the restart');
    await phoneA.sync.syncNow();
    await waitUntil(async () => (await getRigName(phoneB, rig)) !== rig.name);

    expect(await getRigName(phoneB, rig)).toBe('After the restart');
  });
});
