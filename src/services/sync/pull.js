import { hasStatus } from '../../api/ApiError';
import { selectSyncMetadata, upsertSyncMetadata } from '../../database/syncMetadataQueries';
import { ignoreError } from '../../domain/taskQueue';
import { restartSync } from './accountBinding';
import { sendTimedRequest, storeClockOffset } from './clockOffset';
import { storeServerRecords } from './serverRecords';
import { beginFullPull } from './unseenRecords';

const MAX_RESTART_COUNT = 3;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** A page from another epoch than the notebook's. The server cannot refuse a pull that has no cursor. */
class EpochChangedError extends Error {
  name = 'EpochChangedError';
}

function requestPage({ adapters, api, signal }, cursor) {
  const request = sendTimedRequest(adapters.clock, () => api.records.pullPage(cursor, signal));
  // A prefetch can fail before it is awaited, or never be awaited.
  request.catch(ignoreError);
  return request;
}

function storePage(context, { records, cursor, epoch, offsetRange }) {
  return context.notebook.transact(async (transaction) => {
    const storedEpoch = await selectSyncMetadata(transaction, 'epoch');
    if (storedEpoch !== null && storedEpoch !== epoch) {
      throw new EpochChangedError(`Page has epoch ${epoch}, notebook has epoch ${storedEpoch}`);
    }
    await upsertSyncMetadata(transaction, { cursor, epoch });
    await storeClockOffset(transaction, offsetRange);
    return storeServerRecords(context, transaction, records);
  });
}

async function pullPages(context) {
  const { notebook, notifier, reportProgress } = context;
  let request = requestPage(context, await notebook.read((connection) => selectSyncMetadata(connection, 'cursor')));
  let completedCount = 0;

  while (request) {
    const page = await request;
    request = page.hasMore ? requestPage(context, page.cursor) : null;
    // The next request leaves before this page is stored, so that the server and SQLite work at the same time.
    if (request) await yieldToEventLoop();
    if (await storePage(context, page)) notifier.reportChange();
    completedCount += page.records.length;
    if (page.hasMore) reportProgress({ phase: 'pull', completedCount, totalCount: null });
  }
}

/** Returns the function that resets the notebook's position after error, or null if error needs no reset. */
function findReset(error) {
  if (hasStatus(error, 410)) return beginFullPull;
  const isCursorUnknown = hasStatus(error, 400) && error.code === 'invalid_cursor';
  return hasStatus(error, 409) || error instanceof EpochChangedError || isCursorUnknown ? restartSync : null;
}

/**
 * Pulls until the notebook has every change. It starts again after an expired cursor or a restored server.
 * @param {import('./syncRun').RunContext} context
 */
export async function pullChanges(context) {
  const { adapters, notebook } = context;
  const skippingAppVersion = await notebook.read((connection) => selectSyncMetadata(connection, 'skippingAppVersion'));
  if (skippingAppVersion !== null && skippingAppVersion !== adapters.appVersion) await notebook.transact(beginFullPull);

  for (let restartCount = 0; ; restartCount++) {
    try {
      return await pullPages(context);
    } catch (error) {
      const resetPosition = findReset(error);
      if (!resetPosition || restartCount === MAX_RESTART_COUNT) throw error;
      await notebook.transact(resetPosition);
    }
  }
}
