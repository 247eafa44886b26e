import { expect, test } from '@playwright/test';
import { MAX_LENGTHS } from '../../src/domain/limits';
import { addPhotos, breakServiceMethod, createPhotoFile, openApp, openScreen } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePhotoFiles } from '../support/rigEditor';
import { getButton, getField, getHeading } from '../support/locators';

const createLongText = (length) => 'Weedless wide-gap presentation '.repeat(80).slice(0, length);

test('new rig on the free plan', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'RigEditor');
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'editor-empty');

  await getButton(page, 'Save').click();
  await expect(getField(page, 'Name')).toBeFocused();
  await captureScreen(page, 'editor-missing-name');

  await getField(page, 'Name').fill('Dock drop shot');
  await getField(page, 'Species').fill('S');
  await page.getByRole('radio', { name: 'Jig' }).click();
  await getField(page, 'Tags').fill('finesse, dock');
  await getButton(page, 'Add weight').click();
  await expect(getButton(page, 'Use Split shot')).toBeVisible();
  await captureScreen(page, 'editor-locked-fields', { scrollTo: getHeading(page, 'Lure or bait') });
  await captureScreen(page, 'editor-suggestions', { scrollTo: getHeading(page, 'Basics') });

  await page.evaluate(() => globalThis.retieDev.services.adapters.photoPicker.setDenied(true));
  await getButton(page, 'Camera').click();
  await captureScreen(page, 'editor-permission-denied');
  await getButton(page, 'Not now').click();

  await page.evaluate(() => globalThis.retieDev.services.adapters.photoPicker.setDenied(false));
  await choosePhotoFiles(page, [await createPhotoFile(page)]);
  await expect(getField(page, 'Caption of photo 1')).toBeVisible();
  await page.getByRole('button', { name: /^Conditions/ }).click();
  await getField(page, 'Depth').fill('3-5');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor-depth-error', { scrollTo: page.getByRole('button', { name: /^Conditions/ }) });

  await getField(page, 'Depth').fill('12');
  await breakServiceMethod(page, 'rigs.saveRig', 'database or disk is full');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor-save-failed');
  await getButton(page, 'OK').click();

  await getButton(page, 'Close').click();
  await captureScreen(page, 'editor-leave');
  await getButton(page, 'Keep as draft').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'editor-draft-notice');
});

test('saved rig with Premium', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: {} });
  const rig = rigs.find(({ name }) => name === 'Fish-finder rig');
  await addPhotos(page, rig.id, ['Low tide at the point', null]);
  await openScreen(page, 'RigEditor', { rigId: rig.id });
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'editor-filled', { scrollTo: getHeading(page, 'Tackle') });
  await captureScreen(page, 'editor-photos', { scrollTo: page.getByRole('button', { name: /^Order on the line/ }) });

  await page.getByRole('button', { name: /^Inline circle hook/ }).click();
  await getField(page, 'Color').fill('Bl');
  await captureScreen(page, 'editor-component', { scrollTo: page.getByRole('button', { name: /^Bite leader/ }) });

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await captureScreen(page, 'editor-changed-setup');
  await getButton(page, 'Keep editing').click();

  for (const [label, field] of [
    ['Description', 'description'],
    ['Color', 'color'],
    ['Name', 'name'],
  ]) {
    await getField(page, label).fill(createLongText(MAX_LENGTHS[field] + 5));
  }
  await captureScreen(page, 'editor-long-text', { scrollTo: page.getByRole('button', { name: /^Bite leader/ }) });

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep as draft').click();
  await page.evaluate((rigId) => globalThis.retieDev.services.deletion.deleteRig(rigId), rig.id);
  await openScreen(page, 'RigEditor', { rigId: rig.id });
  await expect(page.getByText(/Saving brings it back/)).toBeVisible();
  await captureScreen(page, 'editor-resumed');
});

test('order on the line', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: { rigCount: 8, sessionCount: 0 } });
  await openScreen(page, 'RigEditor', { rigId: rigs.find(({ name }) => name === 'Ned rig').id });
  await page.getByRole('button', { name: /^Order on the line/ }).click();
  await page.getByRole('radio', { name: /^4 of 8/ }).click();
  await captureScreen(page, 'editor-order');
  await getButton(page, 'Insert below').click();
  await captureScreen(page, 'editor-insert-menu');
  await getButton(page, 'Swivel').click();
  await getField(page, 'Description').click();
  await captureScreen(page, 'editor-insert-fields');
});

test('rig that cannot be shown', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'RigEditor', { rigId: 'deleted' });
  await expect(page.getByText('This rig was deleted')).toBeVisible();
  await captureScreen(page, 'editor-deleted');

  await breakServiceMethod(page, 'rigs.getRig');
  await openScreen(page, 'RigEditor', { rigId: 'loading' });
  await captureScreen(page, 'editor-loading');

  await breakServiceMethod(page, 'rigs.getRig', 'disk I/O error');
  await openScreen(page, 'RigEditor', { rigId: 'unreadable' });
  await expect(page.getByText('Couldn’t load this rig')).toBeVisible();
  await captureScreen(page, 'editor-error');
});
