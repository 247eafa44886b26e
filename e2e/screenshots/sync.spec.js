import { expect, test } from '@playwright/test';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { serveFakeApi } from '../../dev/fakeApi/serveFakeApi';
import { openApp, openScreen } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/locators';

const EMAIL = 'angler@example.com';
const LONG_EMAIL = 'the.longest.address.of.the.whole.angling.club@members.northern-pike-society.example.com';
const LONG_RIG_NAME = 'Winter deadbait float for the deep hole below the mill weir';

let api;
let server;

test.beforeEach(async () => {
  api = createFakeApi();
  server = await serveFakeApi(api, { host: '127.0.0.1', port: 0 });
});

test.afterEach(() => server.stop());

const openSyncApp = (page, options) => openApp(page, { apiUrl: `http://127.0.0.1:${server.port}`, ...options });

const setSyncState = (page, state) =>
  page.evaluate((changes) => globalThis.retieDev.services.stores.sync.setState(changes), state);

function signIn(page, email) {
  return page.evaluate(
    async (options) => {
      const { sync } = globalThis.retieDev.services;
      await sync.verifyCode(options.email, options.code);
      await sync.syncNow();
    },
    { email, code: api.code },
  );
}

async function captureText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, `sync-${name}`);
}

async function captureSettings(page, name) {
  await page.evaluate(() => globalThis.retieDev.navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true }));
  await captureScreen(page, `sync-settings-${name}`, {
    scrollTo: page.getByRole('heading', { name: 'Sync', exact: true }),
  });
}

test('signing in', async ({ page }) => {
  await openSyncApp(page);
  await captureSettings(page, 'locked');
  await openScreen(page, 'Sync');
  await captureText(page, 'Synced before?', 'off');

  await page.evaluate(() => globalThis.retieDev.setPremium(true));
  await pressButton(page, 'Turn on sync');
  await captureText(page, 'One notebook, every phone', 'email');
  await page.getByLabel('Email address').fill('angler@example');
  await pressButton(page, 'Send code');
  await captureText(page, 'Enter an email address', 'email-error');

  await page.getByLabel('Email address').fill(LONG_EMAIL);
  await pressButton(page, 'Send code');
  await captureText(page, 'Check your email', 'code-longest');
  await pressButton(page, 'Change email address');
  await page.getByLabel('Email address').fill(EMAIL);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('482');
  await captureText(page, 'Check your email', 'code');
  await page.getByLabel('6-digit code').fill('482913');
  await captureText(page, 'That code is not right', 'code-error');
});

test('progress', async ({ page }) => {
  await openSyncApp(page, { isPremium: true, sample: {} });
  await signIn(page, EMAIL);
  await captureSettings(page, 'on');
  await openScreen(page, 'Sync');
  await captureText(page, 'Up to date', 'idle');

  await setSyncState(page, {
    status: 'syncing',
    lastSyncAt: null,
    pendingCount: 1420,
    progress: { phase: 'push', completedCount: 780, totalCount: 2200 },
  });
  await captureText(page, 'Uploading entries', 'first-upload');
  await setSyncState(page, { progress: { phase: 'pull', completedCount: 1500, totalCount: null } });
  await captureText(page, 'Downloading entries', 'first-download');
});

test('failures', async ({ page }) => {
  await openSyncApp(page, { isPremium: true });
  await signIn(page, EMAIL);
  await openScreen(page, 'Sync');
  await setSyncState(page, {
    status: 'error',
    lastError: 'The sync server took too long to answer.',
    failureCount: 1,
    pendingCount: 3,
  });
  await captureText(page, 'Sync did not finish', 'error');
  api.setFailure('GET /sync/pull', 'unauthorized');
  await page.evaluate(() => globalThis.retieDev.services.sync.syncNow());
  await captureText(page, 'Sign in to keep syncing', 'sign-in-again');

  api.setFailure('GET /sync/pull', null);
  await signIn(page, EMAIL);
  await page.evaluate(() => globalThis.retieDev.services.adapters.network.setOnline(false));
  await expect(page.getByText('You’re offline')).toBeVisible();
  await setSyncState(page, { pendingCount: 2 });
  await captureText(page, 'You’re offline', 'offline');
  await captureSettings(page, 'offline');

  await openScreen(page, 'Sync');
  await page.evaluate(() => globalThis.retieDev.setPremium(false));
  await captureText(page, 'Premium is not active', 'paused');
});

test('rejected records and dialogs', async ({ page }) => {
  const { rigs, sessions } = await openSyncApp(page, { isPremium: true, sample: {} });
  api.account.rejectRecord(rigs[0].id, 'invalid_record');
  api.account.rejectRecord(sessions[0].id, 'quota_exceeded');
  await signIn(page, LONG_EMAIL);
  await openScreen(page, 'Sync');
  await captureText(page, 'Your cloud account is full', 'rejected');
  await captureScreen(page, 'sync-account-longest', { scrollTo: page.getByText('Pending changes') });

  await pressButton(page, 'Sign out');
  await captureText(page, 'Sign out of sync?', 'sign-out');
  await pressButton(page, 'Cancel');
  await setSyncState(page, { email: EMAIL });
  await pressButton(page, 'Delete cloud account');
  await captureText(page, 'Delete your cloud account?', 'delete-account');
  await pressButton(page, 'Cancel');

  await setSyncState(page, { status: 'paused', question: { type: 'otherAccount' } });
  await captureText(page, 'Merge or replace?', 'other-account');
  await pressButton(page, 'Decide later');
  await captureText(page, 'Sync needs your choice', 'question');
  await setSyncState(page, { question: { type: 'massRemoval', removalCount: 148, recordCount: 212 } });
  await captureText(page, 'Remove 148 entries', 'mass-removal');
  await pressButton(page, 'Remove them');
  await captureText(page, 'This cannot be undone', 'confirm-removal');
  await pressButton(page, 'Go back');
  await setSyncState(page, { status: 'idle', question: null, restoredRigs: [{ id: rigs[0].id, name: LONG_RIG_NAME }] });
  await captureText(page, 'Rig restored', 'rig-restored');
  await setSyncState(page, { restoredRigs: rigs });
  await captureText(page, 'rigs restored', 'rigs-restored');
});
