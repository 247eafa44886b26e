import { selectSyncMetadata, upsertSyncMetadata } from '../../database/syncMetadataQueries';

/**
 * Sends a request, and adds to its response the `offsetRange` in which the server time minus the device time lies:
 * the server read its clock at some moment between the sending and the arrival.
 * @param {() => Promise<{ serverTime: number }>} sendRequest
 */
export async function sendTimedRequest(clock, sendRequest) {
  const startTime = clock.now();
  const response = await sendRequest();
  const { serverTime } = response;
  return { ...response, offsetRange: { minimumMs: serverTime - clock.now(), maximumMs: serverTime - startTime } };
}

/** Moves the stored offset into offsetRange. One that already fits stays, so a slow response or a suspended app shifts nothing. */
export async function storeClockOffset(transaction, { minimumMs, maximumMs }) {
  const storedOffsetMs = (await selectSyncMetadata(transaction, 'clockOffsetMs')) ?? 0;
  const clockOffsetMs = Math.max(minimumMs, Math.min(storedOffsetMs, maximumMs));
  if (clockOffsetMs !== storedOffsetMs) await upsertSyncMetadata(transaction, { clockOffsetMs });
}
