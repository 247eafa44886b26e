import fs from 'node:fs';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { loadSampleNotebook } from '../../dev/sampleNotebook';
import { addRig, addSession } from '../support/builders';
import { createJsonResponse, parseJsonBody } from '../support/faultProxy';
import { createTestAccount, readRecords } from '../support/syncDevices';
import { getSyncState, setUpSyncTestBed, syncInTurn } from '../support/syncTestBed';

const testBed = setUpSyncTestBed();

async function openSignedInPhone() {
  const { phones, ...account } = await testBed.openAccount(1);
  phones[0].proxy.requests.length = 0;
  return { ...account, phone: phones[0] };
}

describe('a failing server', () => {
  test('a slow server gives the status error after the timeout, and a save meanwhile succeeds', async () => {
    const { phone } = await openSignedInPhone();
    let statusAfterSave;
    phone.proxy.setHandler(async () => {
      await addRig(phone);
      statusAfterSave = getSyncState(phone).status;
      return new Promise(() => {});
    });

    await phone.sync.syncNow();

    expect(statusAfterSave).toBe('syncing');
    expect(getSyncState(phone)).toMatchObject({
      status: 'error',
      lastError: 'The sync server took too long to answer.',
      pendingCount: 1,
    });
  });

  test('a server that is down gives the status unavailable, and the change syncs when it is back', async () => {
    const { phone } = await openSignedInPhone();
    await testBed.server.kill();
    await addRig(phone);

    await phone.sync.syncNow();
    const stateWhileDown = getSyncState(phone);
    await testBed.server.start();
    await phone.sync.syncNow();

    expect(stateWhileDown).toMatchObject({ status: 'unavailable', pendingCount: 1 });
    expect(getSyncState(phone)).toMatchObject({ status: 'idle', pendingCount: 0, lastError: null });
  });

  test('a 500 gives the status error with lastError, and the change stays queued', async () => {
    const { phone } = await openSignedInPhone();
    phone.proxy.handleNextRequest('/sync/push', async () => createJsonResponse(500, { code: 'internal_error' }));
    await addRig(phone);

    await phone.sync.syncNow();

    expect(getSyncState(phone)).toMatchObject({
      status: 'error',
      lastError: 'The sync server has a problem. Your notebook is safe on this phone.',
      pendingCount: 1,
    });
  });

  test('a 401 stops all requests until a new sign-in, which sends the queued changes', async () => {
    const { phone, account, accountId } = await openSignedInPhone();
    await testBed.server.expireTokens(accountId);
    await addRig(phone);

    await syncInTurn(phone, phone);
    expect(getSyncState(phone)).toMatchObject({ status: 'signInRequired', email: account.email, pendingCount: 1 });
    expect(phone.proxy.requests).toHaveLength(1);

    await testBed.signIn(phone, account);
    expect(getSyncState(phone)).toMatchObject({ status: 'idle', pendingCount: 0 });
  });

  test.each([
    ['is not JSON of the contract', () => '<html>Wi-Fi sign-in</html>'],
    ['has too few results', (body) => ({ ...body, results: [] })],
  ])('a push response that %s acknowledges nothing', async (_, replaceBody) => {
    const { phone } = await openSignedInPhone();
    phone.proxy.handleNextRequest('/sync/push', async (request, forward) =>
      createJsonResponse(200, replaceBody(parseJsonBody(await forward()))),
    );
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await addRig(phone);

    await phone.sync.syncNow();

    expect(getSyncState(phone)).toMatchObject({ status: 'error', pendingCount: 1 });
  });

  test('Retry-After suspends automatic syncs', async () => {
    const { phone } = await openSignedInPhone();
    await testBed.startSync(phone);
    phone.proxy.setHandler(async () => createJsonResponse(429, { code: 'rate_limited' }, { 'retry-after': '600' }));
    await phone.sync.syncNow();
    phone.proxy.requests.length = 0;

    phone.adapters.appState.emitForeground();
    await phone.rigs.getUsage();
    await new Promise((resolve) => setTimeout(resolve, 100));

    expect(phone.proxy.requests).toEqual([]);
    expect(getSyncState(phone).lastError).toBe('Too many tries. Wait 10 minutes, then try again.');
  });
});

describe('no connection', () => {
  test('offline gives the status unavailable without an error or a request', async () => {
    const { phone } = await openSignedInPhone();
    phone.adapters.network.setOnline(false);
    await addRig(phone);

    await phone.sync.syncNow();

    expect(getSyncState(phone)).toMatchObject({ status: 'unavailable', lastError: null, pendingCount: 1 });
    expect(phone.proxy.requests).toEqual([]);
  });

  test('a build without an API address is unavailable and refuses a sign-in', async () => {
    const phone = await testBed.openPhone({ apiUrl: null });

    await phone.sync.syncNow();

    expect(getSyncState(phone).status).toBe('unavailable');
    await expect(phone.sync.requestCode('angler@example.com')).rejects.toThrow('Sync is not available');
  });
});

describe('the subscription', () => {
  test('a lapse on the phone pauses sync without a request', async () => {
    const { phone } = await openSignedInPhone();
    await setPremium(phone, false);

    await phone.sync.syncNow();

    expect(getSyncState(phone).status).toBe('paused');
    expect(phone.proxy.requests).toEqual([]);
  });

  test('a lapse on the server pauses sync, and a new purchase resumes it', async () => {
    const { phone, accountId } = await openSignedInPhone();
    await testBed.server.lapseSubscription(accountId);
    await addRig(phone);

    await phone.sync.syncNow();
    expect(getSyncState(phone)).toMatchObject({ status: 'paused', pendingCount: 1 });

    await setPremium(phone, true, createTestAccount().purchaseRef);
    await phone.sync.syncNow();
    expect(getSyncState(phone)).toMatchObject({ status: 'idle', pendingCount: 0 });
  });
});

describe('a large notebook', () => {
  const NOTEBOOK_SIZE = { rigCount: 10, sessionCount: 3000 };

  test('a push reports its progress up to the total, and clears it at the end', async () => {
    const { phone } = await openSignedInPhone();
    await loadSampleNotebook(phone, NOTEBOOK_SIZE);
    const progressValues = [];
    phone.stores.sync.subscribe(({ progress }) => progress && progressValues.push(progress));

    await phone.sync.syncNow();

    expect(progressValues.at(-1)).toEqual({ phase: 'push', completedCount: 3010, totalCount: 3010 });
    expect(getSyncState(phone).progress).toBeNull();
  });

  test('pages that arrive within a second refresh the screens once', async () => {
    const { phones } = await testBed.openAccount(2);
    await loadSampleNotebook(phones[0], NOTEBOOK_SIZE);
    const listener = jest.fn();
    phones[1].notebook.subscribe(listener);
    phones[1].adapters.clock.setTime(Date.now());

    await syncInTurn(...phones);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await phones[1].rigs.getUsage()).toEqual(NOTEBOOK_SIZE);
  });
});

describe('input cases', () => {
  test('two phones each log a session offline, then both have both sessions', async () => {
    const { phones } = await testBed.openAccount(2);
    const rig = await addRig(phones[0]);
    await syncInTurn(...phones);
    for (const phone of phones) await addSession(phone, rig.id);

    await syncInTurn(...phones, phones[0]);

    expect((await phones[0].rigs.getUsage()).sessionCount).toBe(2);
    expect(await readRecords(phones[1])).toEqual(await readRecords(phones[0]));
  });

  test('a 0-byte photo shows an error only for that photo, and everything else syncs', async () => {
    const { phones } = await testBed.openAccount(2);
    const rig = await addRig(phones[0], { photoCount: 2 });
    const [emptyPhoto, intactPhoto] = (await phones[0].rigs.getRig(rig.id)).photos;
    fs.writeFileSync(await phones[0].photos.getLocalUri(emptyPhoto.contentHash), '');

    await syncInTurn(...phones);

    expect(phones.map((phone) => getSyncState(phone).status)).toEqual(['idle', 'idle']);
    expect(await phones[0].sync.listRejectedRecords()).toMatchObject([{ type: 'photo', id: emptyPhoto.id }]);
    expect(await phones[1].photos.listFileHashes()).toEqual([intactPhoto.contentHash]);
  });

  test('text and depths arrive unchanged', async () => {
    const { phones } = await testBed.openAccount(2);
    const notes = 'Cd-07; 2-3/4", "deep"\n\\u0000 <b>&amp; \u2028 Äsche 🎣\'); DROP TABLE rigs; --';
    const rig = await addRig(phones[0], { notes, conditions: { depthM: 12.5 * 0.3048 } });

    await syncInTurn(...phones);

    expect((await phones[1].rigs.getRig(rig.id)).rig).toEqual(rig);
  });
});
