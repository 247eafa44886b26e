import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('notebook from a newer version', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    globalThis.retieDev.services.notebook.transact((transaction) => transaction.execute('PRAGMA user_version = 999')),
  );
  await page.reload();
  await expect(page.getByText('Update Retie to continue')).toBeVisible();
  await captureScreen(page, 'startup-newer-notebook');
});

test('notebook that cannot be opened', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    globalThis.retieDev.services.notebook.transact((transaction) => transaction.execute('PRAGMA user_version = 0')),
  );
  await page.reload();
  await expect(page.getByText('Your notebook could not be opened')).toBeVisible();
  await captureScreen(page, 'startup-error');
});
