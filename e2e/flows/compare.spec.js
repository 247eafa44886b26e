import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';

test('an angler compares a rig with another one and filters the changes', async ({ page }) => {
  await openApp(page, { isPremium: true, sample: { rigCount: 2, sessionCount: 8 } });

  await page.getByRole('button', { name: /Texas rig/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /Compare with/ }).click();
  await page.getByRole('button', { name: 'Choose a rig' }).click();
  await page.getByRole('button', { name: /Carolina rig/ }).click();
  await page.getByRole('radio', { name: 'Changes' }).click();

  await expect(page.getByRole('listitem', { name: 'Lure color, changed: junebug to green pumpkin' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: /, same: / })).toHaveCount(0);
});
