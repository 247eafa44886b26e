import { setPremium } from '../../dev/fakes/fakeBilling';
import { PlanLimitError, UserFacingError } from '../../src/domain/errors';
import { addRig } from '../support/builders';
import { createTestAccount, readRecords } from '../support/syncDevices';
import { getSyncState, setUpSyncTestBed, waitUntil } from '../support/syncTestBed';

const testBed = setUpSyncTestBed();

const getLastToken = (phone) => phone.proxy.requests.at(-1).headers.authorization.replace('Bearer ', '');

const isTokenValid = async (token) =>
  (await fetch(`${testBed.server.url}/sync/pull`, { headers: { Authorization: `Bearer ${token}` } })).ok;

describe('signing in', () => {
  test('an address and a code as people type them sign in, verify the receipt and sync', async () => {
    const phone = await testBed.openPhone();
    const { email } = createTestAccount();
    const typedEmail = ` ${email.toUpperCase()} `;
    await addRig(phone);

    await phone.sync.requestCode(typedEmail);
    const code = await testBed.server.getCode(email);
    await phone.sync.verifyCode(typedEmail, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    await phone.sync.syncNow();

    expect(phone.proxy.requests.slice(2, 5).map(({ path }) => path)).toEqual([
      '/entitlement/verify',
      '/sync/pull',
      '/sync/push',
    ]);
    expect(getSyncState(phone)).toMatchObject({ enabled: true, status: 'idle', email, lastSyncAt: expect.any(Number) });
  });

  test('a wrong code is refused in plain words', async () => {
    const phone = await testBed.openPhone();
    const { email } = createTestAccount();
    await phone.sync.requestCode(email);
    const wrongCode = (await testBed.server.getCode(email)) === '000000' ? '111111' : '000000';

    await expect(phone.sync.verifyCode(email, wrongCode)).rejects.toEqual(
      new UserFacingError('That code is not right. Check the email and try again.'),
    );
    expect(getSyncState(phone)).toMatchObject({ status: 'off', email: null });
  });

  test('a malformed address is refused without a request', async () => {
    const phone = await testBed.openPhone();

    await expect(phone.sync.requestCode('angler@example')).rejects.toThrow('Enter an email address');
    expect(phone.proxy.requests).toEqual([]);
  });

  test('requesting a code offline says so', async () => {
    const phone = await testBed.openPhone();
    phone.adapters.network.setOnline(false);

    await expect(phone.sync.requestCode('angler@example.com')).rejects.toThrow("You're offline");
  });
});

describe('the token', () => {
  test('is in secure storage, and in neither the store nor a URL', async () => {
    const [phone] = (await testBed.openAccount(1)).phones;
    const token = getLastToken(phone);

    expect(await phone.adapters.secureStorage.getItem('retie.credentials')).toContain(token);
    expect(JSON.stringify([getSyncState(phone), phone.proxy.requests.map(({ url }) => url)])).not.toContain(token);
  });

  test('survives a relaunch', async () => {
    const phone = await testBed.relaunch((await testBed.openAccount(1)).phones[0]);
    await addRig(phone);

    await phone.sync.syncNow();

    expect(getSyncState(phone)).toMatchObject({ status: 'idle', pendingCount: 0 });
  });

  test('that the keychain kept from an earlier installation is not used', async () => {
    const [earlierInstallation] = (await testBed.openAccount(1)).phones;
    const phone = await testBed.openPhone({ secureStorage: earlierInstallation.adapters.secureStorage });

    await phone.sync.setEnabled(true);
    await phone.sync.syncNow();

    expect(getSyncState(phone)).toMatchObject({ status: 'signInRequired', email: null });
    expect(phone.proxy.requests).toEqual([]);
  });
});

describe('the toggle', () => {
  test('off keeps changes queued, and on sends them without a new sign-in', async () => {
    const [phone] = (await testBed.openAccount(1)).phones;
    await phone.sync.setEnabled(false);
    await addRig(phone);

    await phone.sync.syncNow();
    expect(getSyncState(phone)).toMatchObject({ status: 'off', pendingCount: 1 });

    await phone.sync.setEnabled(true);
    await phone.sync.syncNow();
    expect(getSyncState(phone)).toMatchObject({ status: 'idle', pendingCount: 0 });
  });

  test('cannot be turned on with the free plan', async () => {
    const phone = await testBed.openPhone();
    await setPremium(phone, false);

    await expect(phone.sync.setEnabled(true)).rejects.toBeInstanceOf(PlanLimitError);
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const [phone] = (await testBed.openAccount(1)).phones;
    const token = getLastToken(phone);

    await phone.sync.signOut();
    await waitUntil(async () => !(await isTokenValid(token)));

    expect(await phone.adapters.secureStorage.getItem('retie.credentials')).toBeNull();
  });

  test('works offline and keeps the notebook', async () => {
    const [phone] = (await testBed.openAccount(1)).phones;
    await addRig(phone);
    phone.adapters.network.setOnline(false);

    await phone.sync.signOut();

    expect(getSyncState(phone)).toMatchObject({ enabled: false, status: 'off', email: null, lastSyncAt: null });
    expect(await readRecords(phone)).toHaveLength(1);
  });
});

describe('deleting the cloud account', () => {
  test('removes the cloud copy, signs out and keeps the notebook', async () => {
    const { phones, account } = await testBed.openAccount(1);
    await addRig(phones[0]);
    await phones[0].sync.syncNow();

    await phones[0].sync.deleteCloudAccount();

    const newPhone = await testBed.openPhone();
    await testBed.signIn(newPhone, account);
    expect(await readRecords(newPhone)).toEqual([]);
    expect(await readRecords(phones[0])).toHaveLength(1);
    expect(getSyncState(phones[0])).toMatchObject({ status: 'off', email: null });
  });

  test('asks for a sign-in if the token has expired', async () => {
    const { phones, accountId } = await testBed.openAccount(1);
    await testBed.server.expireTokens(accountId);

    await expect(phones[0].sync.deleteCloudAccount()).rejects.toThrow('Sign in again');
    expect(getSyncState(phones[0]).status).toBe('signInRequired');
  });
});
