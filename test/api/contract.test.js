// The responses that the fake API and the Go server must have in common.
import { createHash, randomUUID } from 'node:crypto';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { serveFakeApi } from '../../dev/fakeApi/serveFakeApi';
import { parseContent } from '../../src/domain/records';
import { buildRig } from '../support/builders';
import { GO_SERVER_START_TIMEOUT_MS, startGoServer } from '../support/goServer';
import { createTestAccount } from '../support/syncDevices';
import { createJpegBytes } from '../support/testDevice';

async function startFakeServer() {
  const api = createFakeApi();
  const { port, stop } = await serveFakeApi(api, { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${port}`, getCode: async () => api.code, stop };
}

function buildRecord(type, content, fields) {
  return { type, id: randomUUID(), updatedAt: 1000, writeId: randomUUID(), deletedAt: null, content, ...fields };
}

const buildRigRecord = (fields) => buildRecord('rig', parseContent('rig', buildRig()), fields);

function buildPhotoRecord(bytes) {
  const contentHash = createHash('sha256').update(bytes).digest('hex');
  return buildRecord('photo', { rigId: randomUUID(), contentHash, caption: null, position: 0 });
}

const buildFailure = (status, code) => ({ status, body: { code, message: expect.any(String) } });

describe.each([
  ['fake API', startFakeServer],
  ['Go server', startGoServer],
])('%s', (_, startServer) => {
  let server;
  let account;
  let token;

  async function sendRequest(method, path, body) {
    const isJpeg = body instanceof Uint8Array;
    const response = await fetch(server.url + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': isJpeg ? 'image/jpeg' : 'application/json' },
      body: isJpeg ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type').includes('json');
    return { status: response.status, body: isJson ? JSON.parse(bytes) : bytes };
  }

  async function requestCode() {
    await sendRequest('POST', '/auth/email/request', { email: account.email });
    return server.getCode(account.email);
  }

  const verifyCode = (code) => sendRequest('POST', '/auth/email/verify', { email: account.email, code });
  const verifyReceipt = (purchaseRef) => sendRequest('POST', '/entitlement/verify', { platform: 'ios', purchaseRef });
  const pullPage = async (cursor = '') => (await sendRequest('GET', `/sync/pull?since=${cursor}`)).body;

  async function signIn() {
    ({ token } = (await verifyCode(await requestCode())).body);
  }

  async function pushRecords(...records) {
    const { epoch } = await pullPage();
    return (await sendRequest('POST', '/sync/push', { epoch, records })).body.results;
  }

  beforeAll(async () => {
    server = await startServer();
  }, GO_SERVER_START_TIMEOUT_MS);

  afterAll(() => server.stop());

  beforeEach(async () => {
    account = createTestAccount();
    await signIn();
    await verifyReceipt(account.purchaseRef);
  });

  afterEach(() => sendRequest('DELETE', '/account'));

  test('the correct code returns a token and an accountId', async () => {
    expect(await verifyCode(await requestCode())).toEqual({
      status: 200,
      body: { token: expect.any(String), accountId: expect.any(String) },
    });
  });

  test('an incorrect code returns 400 invalid_code', async () => {
    const incorrectCode = (await requestCode()) === '000000' ? '111111' : '000000';
    expect(await verifyCode(incorrectCode)).toEqual(buildFailure(400, 'invalid_code'));
  });

  test('an unknown token returns 401 unauthorized', async () => {
    token = 'unknown';
    expect(await sendRequest('GET', '/sync/pull')).toEqual(buildFailure(401, 'unauthorized'));
  });

  test('a receipt of the fake store is active', async () => {
    expect((await verifyReceipt(account.purchaseRef)).body.status).toBe('active');
  });

  test('an unknown receipt returns 400 invalid_receipt', async () => {
    expect(await verifyReceipt('unknown')).toEqual(buildFailure(400, 'invalid_receipt'));
  });

  test('a pull returns only the records pushed after its cursor', async () => {
    await pushRecords(buildRigRecord());
    const { cursor, epoch } = await pullPage();
    const record = buildRigRecord();
    await pushRecords(record);

    expect(await pullPage(cursor)).toEqual({
      records: [record],
      cursor: expect.any(String),
      hasMore: false,
      epoch,
      isAccountEmpty: false,
      serverTime: expect.any(Number),
    });
  });

  test('a replay is accepted', async () => {
    const record = buildRigRecord();
    await pushRecords(record);
    expect(await pushRecords(record)).toEqual([{ status: 'accepted' }]);
  });

  test.each([
    ['an earlier updatedAt', { updatedAt: 999 }],
    ['a lower writeId', { writeId: '00000000-0000-0000-0000-000000000000' }],
  ])('a push with %s returns the winner', async (_, version) => {
    const winner = buildRigRecord();
    await pushRecords(winner);
    expect(await pushRecords({ ...winner, ...version })).toEqual([{ status: 'superseded', winner }]);
  });

  test('a later tombstone replaces the record', async () => {
    const record = buildRigRecord();
    const tombstone = { ...record, updatedAt: 2000, deletedAt: 2000 };
    await pushRecords(record);
    await pushRecords(tombstone);
    expect(await pullPage()).toMatchObject({ records: [tombstone], isAccountEmpty: true });
  });

  test.each([
    ['invalid_record', { content: { name: '' } }],
    ['clock_ahead', { updatedAt: Date.UTC(2100, 0) }],
  ])('a record rejected with %s leaves the rest of the batch accepted', async (code, fields) => {
    expect(await pushRecords(buildRigRecord(fields), buildRigRecord())).toMatchObject([
      { status: 'rejected', error: { code } },
      { status: 'accepted' },
    ]);
  });

  test('a push with another epoch returns 409 epoch_changed', async () => {
    const response = await sendRequest('POST', '/sync/push', { epoch: randomUUID(), records: [] });
    expect(response).toEqual(buildFailure(409, 'epoch_changed'));
  });

  test('a photo has no file before its upload', async () => {
    const photo = buildPhotoRecord(createJpegBytes());
    expect(await pushRecords(photo)).toEqual([{ status: 'accepted', hasFile: false }]);
    expect(await sendRequest('GET', `/photos/${photo.id}`)).toEqual(buildFailure(404, 'file_not_uploaded'));
  });

  test('a download returns the uploaded bytes', async () => {
    const bytes = createJpegBytes();
    const photo = buildPhotoRecord(bytes);
    await pushRecords(photo);
    await sendRequest('PUT', `/photos/${photo.id}`, bytes);
    expect(await sendRequest('GET', `/photos/${photo.id}`)).toEqual({ status: 200, body: Buffer.from(bytes) });
  });

  test('an upload of other bytes returns 400 hash_mismatch', async () => {
    const photo = buildPhotoRecord(createJpegBytes());
    await pushRecords(photo);
    const response = await sendRequest('PUT', `/photos/${photo.id}`, createJpegBytes());
    expect(response).toEqual(buildFailure(400, 'hash_mismatch'));
  });

  test('an account is empty after its deletion', async () => {
    await pushRecords(buildRigRecord());
    await sendRequest('DELETE', '/account');
    await signIn();
    expect((await pullPage()).records).toEqual([]);
  });
});
