// The steps in which a device syncs, or its connection, clock or sign-in changes. Each takes (simulation, device).
import { millisecondsInHour } from 'date-fns/constants';
import { signIn } from '../support/syncDevices';
import { addHoldings, copyHoldings } from './model';
import { editNotebook, forgetNotebook } from './notebookSteps';

const MAX_SYNC_CALL_COUNT = 60;
/** Within the server's 5-minute tolerance, also after a change from one sign to the other. */
const SMALL_CLOCK_ERROR_MS = 60000;

const getSyncState = (device) => device.services.stores.sync.getState();

/** Runs task, which syncs. If the status then reports success, the device and its account hold each other's writes. */
async function observeSync(simulation, device, task) {
  const { account, services } = device;
  const accountHoldings = copyHoldings(account);
  const { restoreCount } = account;
  await task();

  const { status, question, lastError, pendingCount } = services.stores.sync.getState();
  simulation.log(`  ${device.name} status=${status} question=${question?.type}`);
  if (status === 'error') throw new Error(`Sync failed without an injected server error: lastError=${lastError}`);
  if (status !== 'idle' || account.restoreCount !== restoreCount) return;
  if (pendingCount === 0) addHoldings(account, device);
  // A device downloads only the files of live photos, so it is not counted as a holder of any.
  addHoldings(device, { heldWrites: accountHoldings.heldWrites });
  device.hasClockError = false;
}

/** Syncs without a fault. */
export function syncDevice(simulation, device) {
  return observeSync(simulation, device, device.services.sync.syncNow);
}

/** Signs in to the device's account, which needs a connection. */
export async function signInDevice(simulation, device) {
  device.network.setOnline(true);
  await observeSync(simulation, device, () => signIn(device.services, simulation.server, device.account));
}

/** Signs out, and in to an account that may be the same. */
export async function switchAccount(simulation, device, account = simulation.random.pickItem(simulation.accounts)) {
  await device.services.sync.signOut();
  device.account = account;
  await signInDevice(simulation, device);
}

/** Answers the open question. The notebook is replaced only if canReplace. */
async function answerQuestion(simulation, device, canReplace) {
  const { sync } = device.services;
  const isOtherAccount = getSyncState(device).question.type === 'otherAccount';
  const otherAccountAnswers = canReplace ? ['merge', 'replace'] : ['merge'];
  const answer = simulation.random.pickItem(isOtherAccount ? otherAccountAnswers : ['remove', 'keep']);
  simulation.log(`  ${device.name} answers ${answer}`);
  if (answer === 'replace') forgetNotebook(device);
  await observeSync(simulation, device, async () => {
    await (isOtherAccount ? sync.answerOtherAccount(answer) : sync.answerMassRemoval(answer));
    await sync.syncNow();
  });
}

/** Does what the sync status asks of the angler, or else syncs. */
export function followStatus(simulation, device, canReplace = true) {
  const { status, question } = getSyncState(device);
  if (question) return answerQuestion(simulation, device, canReplace);
  return ['off', 'signInRequired'].includes(status) ? signInDevice(simulation, device) : syncDevice(simulation, device);
}

/** Makes an edit, then syncs while handler handles one of the requests. */
async function syncWithFault(simulation, device, handler) {
  if (!['idle', 'unavailable'].includes(getSyncState(device).status)) await followStatus(simulation, device);
  await editNotebook(simulation, device);
  let remainingRequestCount = simulation.random.pickItem([0, 1, 1, 1, 1, 2]);
  device.handleRequest = (request, forward) => {
    if (remainingRequestCount-- !== 0) return forward();
    simulation.log(`  fault at ${request.method} ${request.path}`);
    return handler(request, forward);
  };
  const { restoreCount } = device.account;
  await syncDevice(simulation, device);
  device.handleRequest = null;

  const { status, pendingCount } = getSyncState(device);
  if (status === 'idle' && pendingCount === 0 && device.account.restoreCount === restoreCount) {
    simulation.model.assertNoWriteIsLost(device.heldWrites, await device.fetchServerRecords(), 'the server');
  }
}

/** A request is dropped before the server. */
export const loseRequest = (simulation, device) => syncWithFault(simulation, device, async () => null);

/** The server handles a request, and its response is dropped. */
export const loseReply = (simulation, device) =>
  syncWithFault(simulation, device, (request, forward) => forward().then(() => null));

/** The device gives up on a request that reaches the server in a later step. */
export const delayRequest = (simulation, device) =>
  syncWithFault(simulation, device, async (request, forward) => {
    simulation.delayedRequests.push(forward);
    return null;
  });

/** Returns a step that runs task(simulation, device) just before or just after the server handles a request. */
export const interleaveWithRequest = (task) => (simulation, device) => {
  const isBeforeServer = simulation.random.getNumber() < 0.5;
  return syncWithFault(simulation, device, async (request, forward) => {
    const response = isBeforeServer ? null : await forward();
    // During a prefetch the device stores the previous page, on a timer that was set before this one.
    await new Promise((resolve) => setTimeout(resolve));
    await task(simulation, device);
    return isBeforeServer ? forward() : response;
  });
};

/** Saves twice on the device while its request is in flight. */
export const editDuringSync = interleaveWithRequest(async (simulation, device) => {
  await editNotebook(simulation, device);
  await editNotebook(simulation, device);
});

/** Another device edits and syncs while this device's request is in flight. */
export const syncOtherDeviceDuringSync = interleaveWithRequest(async (simulation, device) => {
  const otherDevice = simulation.random.pickItem(simulation.devices.filter((other) => other !== device));
  await editNotebook(simulation, otherDevice);
  await syncDevice(simulation, otherDevice);
});

/** Makes an edit, then kills the app at a random storage call of the sync. */
export async function killDuringSync(simulation, device) {
  await editNotebook(simulation, device);
  await device.killDuring(simulation.random.getInteger(0, MAX_SYNC_CALL_COUNT), device.services.sync.syncNow);
}

/** Turns on airplane mode. */
export const goOffline = (simulation, device) => device.network.setOnline(false);

/** Reconnects every device. */
export const goOnline = (simulation) => simulation.devices.forEach(({ network }) => network.setOnline(true));

/** Sets the clock wrong by up to a day either way, or right again. */
export function changeClock({ random, log }, device) {
  const largeErrorMs = random.getInteger(-24, 24) * millisecondsInHour;
  device.clockErrorMs = random.pickItem([0, largeErrorMs, largeErrorMs, SMALL_CLOCK_ERROR_MS, -SMALL_CLOCK_ERROR_MS]);
  device.hasClockError = true;
  log(`  clockErrorMs=${device.clockErrorMs}`);
}
