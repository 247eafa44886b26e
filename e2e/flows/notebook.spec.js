import { expect, test } from '@playwright/test';
import { createPhotoFile, openApp, waitForApp } from '../support/app';
import { choosePhotoFiles } from '../support/rigEditor';
import { getButton, getField } from '../support/locators';

test('a rig with a photo and its session are there after a reload', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Create your first rig').click();
  await getField(page, 'Name').fill('Dock drop shot');
  await getField(page, 'Species').fill('small');
  await getButton(page, 'Use Smallmouth bass').click();
  await getButton(page, 'Add hook').click();
  await getButton(page, 'Use Octopus hook').click();
  await choosePhotoFiles(page, [await createPhotoFile(page)]);
  await getField(page, 'Caption of photo 1').fill('By the dock');
  await getButton(page, 'Save').click();

  await getButton(page, 'Log session').click();
  await getField(page, 'Catches').fill('2');
  await getField(page, 'Bites').fill('3');
  await page.getByRole('radio', { name: /^4 stars/ }).click();
  await getField(page, 'Session notes').fill('Under the third piling');
  await getButton(page, 'Save session').click();
  await expect(getButton(page, 'Log session')).toBeVisible();

  await page.reload();
  await waitForApp(page);

  await page.getByRole('button', { name: /Dock drop shot/ }).click();
  await expect(page.getByRole('listitem', { name: /Octopus hook/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'By the dock' })).toHaveJSProperty('naturalWidth', 1200);
  await page.getByRole('button', { name: /2 catches/ }).click();
  await expect(page.getByText('Under the third piling').last()).toBeVisible();
});
