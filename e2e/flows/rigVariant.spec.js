import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { pressButton } from '../support/locators';

test('an angler duplicates a rig as a variant and finds it under its parent', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: { rigCount: 1, sessionCount: 3 } });

  await pressButton(page, new RegExp(rigs[0].name));
  await pressButton(page, 'More actions');
  await pressButton(page, /Duplicate as variant/);
  await page.getByLabel('Variant name').fill('Darker leader');
  await pressButton(page, 'Create variant');

  await expect(page.getByRole('heading', { name: 'Darker leader' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Sessions: 0' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(rigs[0].components.length);

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Darker leader, Same setup, No sessions yet' })).toBeVisible();
});
