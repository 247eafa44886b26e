// Test devices that sync with the Go server.
import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { parseRecordRow, RECORD_COLUMNS, TABLE_NAMES } from '../../src/database/recordQueries';
import { selectSyncMetadata } from '../../src/database/syncMetadataQueries';
import { RECORD_TYPES } from '../../src/domain/records';
import { createTestDevice } from './testDevice';

/** Returns the address and the purchase of an account that does not exist yet. */
export function createTestAccount() {
  const name = randomUUID();
  return { email: `${name}@example.com`, purchaseRef: `dev-purchase-${name}` };
}

/** Creates a test device whose API is at apiUrl. */
export function createSyncDevice(apiUrl, adapterOverrides = {}) {
  const createWebSocket = (url, protocols) => new WebSocket(url, protocols);
  return createTestDevice({ apiUrl, createWebSocket, ...adapterOverrides });
}

/** Gives the device the account's subscription, signs in, and waits for the first sync. */
export async function signIn(services, server, { email, purchaseRef }) {
  const { sync } = services;
  await setPremium(services, true, purchaseRef);
  await sync.requestCode(email);
  await sync.verifyCode(email, await server.getCode(email));
  await sync.syncNow();
}

/** Returns a value of the notebook's sync metadata, such as `accountId`. */
export function readSyncMetadata({ notebook }, key) {
  return notebook.read((connection) => selectSyncMetadata(connection, key));
}

/** Returns every record of the notebook with its `type`, tombstones included, ordered by type and id. */
export function readRecords({ notebook }) {
  return notebook.read(async (connection) => {
    const records = [];
    for (const type of RECORD_TYPES) {
      const rows = await connection.getAll(`SELECT ${RECORD_COLUMNS} FROM ${TABLE_NAMES[type]} ORDER BY id`);
      rows.forEach((row) => records.push({ type, ...parseRecordRow(row) }));
    }
    return records;
  });
}

/** Returns the records of readRecords that are not tombstones. */
export async function readLiveRecords(services) {
  return (await readRecords(services)).filter(({ deletedAt }) => deletedAt === null);
}

/** Returns every record of an account, through the result of createApi. */
export async function pullAllRecords(api) {
  const records = [];
  for (let page = { cursor: null, hasMore: true }; page.hasMore;) {
    page = await api.records.pullPage(page.cursor);
    records.push(...page.records);
  }
  return records;
}
