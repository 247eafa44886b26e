import { setTimeout as sleep } from 'node:timers/promises';
import { startFaultProxy } from './faultProxy';
import { GO_SERVER_START_TIMEOUT_MS, startGoServer } from './goServer';
import { createSyncDevice, createTestAccount, readSyncMetadata, signIn } from './syncDevices';
import { openTestServices } from './testDevice';

const WAIT_TIMEOUT_MS = 30000;
const WAIT_INTERVAL_MS = 10;

/** Waits until the async function isMet returns a truthy value, or throws after WAIT_TIMEOUT_MS. */
export async function waitUntil(isMet) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`waitUntil timed out after ${WAIT_TIMEOUT_MS} ms: ${isMet}`);
    await sleep(WAIT_INTERVAL_MS);
  }
}

/** Returns the sync state of a phone. */
export const getSyncState = (phone) => phone.stores.sync.getState();

/** Syncs the phones one after another. */
export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync.syncNow();
}

/**
 * Runs one Go server for the tests of a file. A phone is the services of a premium device, plus its `device` and the
 * `proxy` through which it reaches the server.
 * @param {Record<string, string>} [serverEnvironment]
 */
export function setUpSyncTestBed(serverEnvironment) {
  const cleanupTasks = [];

  const testBed = {
    server: null,

    /** Opens a phone that is signed out. */
    async openPhone(adapterOverrides) {
      const proxy = await startFaultProxy(testBed.server.url);
      cleanupTasks.push(proxy.close);
      const device = createSyncDevice(proxy.url, adapterOverrides);
      return { ...(await openTestServices({ device, isPremium: true })), device, proxy };
    },

    /** Opens the app again on the same device, as after a process kill. */
    relaunch: async ({ device, proxy }) => ({ ...(await openTestServices({ device })), device, proxy }),

    /** Signs a phone in and syncs it. */
    signIn: (phone, account) => signIn(phone, testBed.server, account),

    /** Returns `{ account, accountId, phones }`, with phoneCount phones that are signed in to a new account. */
    async openAccount(phoneCount) {
      const account = createTestAccount();
      const phones = [];
      while (phones.length < phoneCount) {
        phones.push(await testBed.openPhone());
        await testBed.signIn(phones.at(-1), account);
      }
      return { account, accountId: await readSyncMetadata(phones[0], 'accountId'), phones };
    },

    /** Starts automatic sync until the end of the test, and waits until the event socket has caused its first sync. */
    async startSync(phone) {
      const expectedRequestCount = phone.proxy.requests.length + 2;
      cleanupTasks.unshift(phone.sync.start());
      await waitUntil(
        () => phone.proxy.requests.length >= expectedRequestCount && getSyncState(phone).status === 'idle',
      );
    },
  };

  beforeAll(async () => {
    testBed.server = await startGoServer(serverEnvironment);
  }, GO_SERVER_START_TIMEOUT_MS);
  afterAll(() => testBed.server.stop(), GO_SERVER_START_TIMEOUT_MS);
  afterEach(async () => {
    for (const task of cleanupTasks.splice(0)) await task();
  });

  return testBed;
}
