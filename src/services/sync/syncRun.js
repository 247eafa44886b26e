import { hasStatus } from '../../api/ApiError';
import { ensureBinding } from './accountBinding';
import { transferPhotos } from './photoTransfers';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { verifyReceipt } from './receipts';
import { restoreRigsWithLiveChild } from './rigRestoration';
import { removeUnseenRecords } from './unseenRecords';

/**
 * What each step of one sync receives.
 * @typedef {object} RunContext
 * @property {object} adapters
 * @property {object} stores
 * @property {object} notebook
 * @property {object} photos the photo service
 * @property {ReturnType<import('../../api/createApi').createApi>} api
 * @property {string} accountId the signed-in account
 * @property {AbortSignal} signal aborts the requests of this sync
 * @property {ReturnType<import('./changeNotifier').createChangeNotifier>} notifier
 * @property {() => boolean} hasQueuedRun
 * @property {(progress: import('../../stores/syncStore').SyncProgress) => void} reportProgress
 */

/** @typedef {{ question: import('../../stores/syncStore').SyncQuestion | null, isComplete: boolean }} RunResult */

/** Pulls, reconciles and pushes. Returns the question that stopped it, or null. */
async function exchangeRecords(context) {
  let hasWinner;
  do {
    await pullChanges(context);
    const question = await removeUnseenRecords(context);
    if (question) return question;
    await restoreRigsWithLiveChild(context);
    context.notifier.flush();
    // A winner shows that the server changed after the pull. Each one takes a record out of the queue, so this ends.
    ({ hasWinner } = await pushChanges(context));
  } while (hasWinner);
  return null;
}

async function runSteps(context) {
  const question = (await ensureBinding(context)) ?? (await exchangeRecords(context));
  return { question, isComplete: !question && (await transferPhotos(context)) };
}

/**
 * Runs one sync: receipt, account binding, pull, push and photo files.
 * @param {RunContext} context
 * @returns {Promise<RunResult>}
 */
export async function runSync(context) {
  if (!context.stores.sync.getState().isReceiptVerified) await verifyReceipt(context);
  try {
    return await runSteps(context);
  } catch (error) {
    // After 402 the subscription may have been renewed. After 409 the next pull starts again.
    if (hasStatus(error, 402)) await verifyReceipt(context);
    else if (!hasStatus(error, 409)) throw error;
    return await runSteps(context);
  } finally {
    context.notifier.flush();
  }
}
