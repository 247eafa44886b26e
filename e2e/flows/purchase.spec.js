import { expect, test } from '@playwright/test';
import { openApp, waitForApp } from '../support/app';

test('a purchase returns to the rig editor with its form intact, and Premium survives a reload', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await page.getByRole('button', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Create your first rig' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Canal waggler');

  await page.getByRole('button', { name: 'Add float, Premium' }).click();
  await expect(page.getByText('Floats and swivels are part of Premium.')).toBeVisible();
  await expect(page.getByText('$19.99 per year')).toBeVisible();
  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByText('Welcome to Premium')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Retie Premium' })).toBeHidden();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Canal waggler');

  await page.reload();
  await waitForApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Premium plan' })).toBeVisible();
});
