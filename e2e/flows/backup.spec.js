import { expect, test } from '@playwright/test';
import { addPhotos, openApp, openScreen } from '../support/app';
import { chooseBackupFile, downloadFiles } from '../support/sharedFiles';

test('a backup restores an erased notebook on the free plan', async ({ page }) => {
  const { rigs } = await openApp(page, { sample: { rigCount: 2, sessionCount: 5 } });
  await addPhotos(page, rigs[0].id, ['At the weir']);
  await openScreen(page, 'Backup');
  const [backupFile] = await downloadFiles(page, 'Create backup');
  await page.evaluate(() => globalThis.retieDev.services.deletion.eraseNotebook());
  await expect(page.getByText('Nothing to back up yet')).toBeVisible();

  await chooseBackupFile(page, backupFile);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByText('Restored 2 rigs, 5 sessions and 1 photo.', { exact: true })).toBeVisible();
  await expect(page.getByText('2 rigs, 5 sessions and 1 photo', { exact: true })).toBeVisible();
});
