import { expect, test } from '@playwright/test';
import { breakServiceMethod, openApp, openScreen } from '../support/app';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { pressButton } from '../support/locators';

const scriptAdapter = (page, adapterName, methodName, value) =>
  page.evaluate((call) => globalThis.retieDev.services.adapters[call.adapterName][call.methodName](call.value), {
    adapterName,
    methodName,
    value,
  });

test('rules notice and Settings', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true, sample: { rigCount: 2, sessionCount: 10 } });
  await captureWithText(page, 'rules-notice', 'Know your local rules');
  await pressButton(page, 'I understand');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureWithText(page, 'settings-free', '2 of 3');
  await pressButton(page, 'Restore purchase');
  await captureWithText(page, 'settings-restore-dialog', 'No subscription found');
  await pressButton(page, 'OK');
  await captureScreen(page, 'settings-end', { scrollTo: page.getByText(/^Retie \d/) });

  await page.evaluate(() => globalThis.retieDev.setPremium(true));
  await captureScreen(page, 'settings-premium', { scrollTo: page.getByText('Premium plan').locator('../..') });
  await page.evaluate(() => globalThis.retieDev.loadSampleNotebook());
  await page.evaluate(() => globalThis.retieDev.setPremium(false));
  await captureScreen(page, 'settings-lapsed', {
    scrollTo: page.getByText('Free plan', { exact: true }).locator('../..'),
  });
});

test('Upgrade', async ({ page }) => {
  await openApp(page);
  await scriptAdapter(page, 'network', 'setOnline', false);
  await openScreen(page, 'Upgrade', { reason: 'rigLimit' });
  await captureWithText(page, 'upgrade-offline', "You're offline");
  await scriptAdapter(page, 'network', 'setOnline', true);
  await captureWithText(page, 'upgrade', '$19.99 per year');
  await captureScreen(page, 'upgrade-end', { scrollTo: page.getByRole('button', { name: 'Privacy' }) });

  await scriptAdapter(page, 'billing', 'setNextPurchaseStatus', 'failed');
  await pressButton(page, 'Subscribe');
  await captureWithText(page, 'upgrade-failed', 'The purchase didn’t go through');
  await scriptAdapter(page, 'billing', 'setNextPurchaseStatus', 'pending');
  await pressButton(page, 'Subscribe');
  await captureWithText(page, 'upgrade-pending', 'Payment pending');
  await page.evaluate(() => globalThis.retieDev.setPremium(true));
  await captureScreen(page, 'upgrade-active', { scrollTo: page.getByText('Premium is active').locator('../..') });
  await pressButton(page, 'Continue');

  await page.evaluate(() => globalThis.retieDev.setPremium(false));
  await breakServiceMethod(page, 'billing.getProduct', 'getProduct failed');
  await openScreen(page, 'Upgrade', { reason: 'sync' });
  await captureWithText(page, 'upgrade-store-error', 'The store didn’t answer');
  await breakServiceMethod(page, 'billing.getProduct');
  await pressButton(page, 'Try again');
  await captureWithText(page, 'upgrade-loading', 'Getting the price');
});

test('Help, Terms and Privacy', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'Help');
  await pressButton(page, 'What is the hook rate?');
  await captureScreen(page, 'help');
  await page.getByLabel('Search help').fill('cancel');
  await captureScreen(page, 'help-search');
  await page.getByLabel('Search help').fill('tide table');
  await captureWithText(page, 'help-no-results', 'No answers found');
  await openScreen(page, 'Legal', { documentId: 'terms' });
  await captureWithText(page, 'terms', 'Using Retie');
  await openScreen(page, 'Legal', { documentId: 'privacy' });
  await captureWithText(page, 'privacy', 'Photos and places');
});

test('Recently deleted', async ({ page }) => {
  const sample = await openApp(page, { isPremium: true, sample: {} });
  await openScreen(page, 'RecentlyDeleted');
  await captureWithText(page, 'recently-deleted-empty', 'Nothing to restore');

  await page.evaluate(async ({ rigs: [oldRig, recentRig, renamedRig], sessions }) => {
    const { adapters, deletion, rigs } = globalThis.retieDev.services;
    adapters.clock.now = () => Date.now() - 28 * 24 * 3600 * 1000;
    await deletion.deleteRig(oldRig.id);
    adapters.clock.now = () => Date.now();
    const initial = await rigs.getRig(renamedRig.id);
    const name = 'Deep winter canal paternoster with two droppers and a bead';
    await rigs.saveRig({ rig: { ...initial.rig, name }, photos: initial.photos, initial, draftKey: 'e2e' });
    await deletion.deleteRig(renamedRig.id);
    await deletion.deleteSession(sessions.find(({ rigId }) => rigId === recentRig.id).id);
    await deletion.deleteRig(recentRig.id);
  }, sample);
  await expect(page.getByRole('button', { name: /^Restore/ })).toHaveCount(4);
  await captureScreen(page, 'recently-deleted');
  await page.getByRole('button', { name: /^Restore Session/ }).click();
  await captureWithText(page, 'recently-deleted-dialog', 'Restore the rig first');
  await pressButton(page, 'OK');

  await pressButton(page, 'Back');
  await breakServiceMethod(page, 'recentlyDeleted.listDeletedItems', 'disk I/O error');
  await openScreen(page, 'RecentlyDeleted');
  await captureWithText(page, 'recently-deleted-error', 'Couldn’t load deleted items');
  await pressButton(page, 'Back');
  await breakServiceMethod(page, 'recentlyDeleted.listDeletedItems');
  await openScreen(page, 'RecentlyDeleted');
  await captureScreen(page, 'recently-deleted-loading');
});

test('Delete all data', async ({ page }) => {
  await openApp(page, { isPremium: true, sample: {} });
  await openScreen(page, 'DeleteAllData');
  await captureWithText(page, 'delete-all-data', /\d+ rigs and/);

  await page.evaluate(() => globalThis.retieDev.services.stores.sync.setState({ email: 'angler@example.com' }));
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-all-data-signed-in');
  await breakServiceMethod(page, 'sync.deleteCloudAccount', 'deleteAccount failed: status=503');
  await page.getByRole('switch', { name: 'Also delete the cloud copy' }).click();
  await pressButton(page, 'Delete everything');
  await captureWithText(page, 'delete-all-data-error', 'nothing on this phone was erased');
});
