import { expect, test } from '@playwright/test';
import { addPhotos, breakServiceMethod, openApp, openScreen } from '../support/app';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { chooseBackupFile, downloadFiles } from '../support/sharedFiles';
import { pressButton } from '../support/locators';

test('Export', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'Export');
  await captureWithText(page, 'export-empty', 'Nothing to export yet');

  await page.evaluate(() => globalThis.retieDev.loadSampleNotebook({ rigCount: 64, sessionCount: 1400 }));
  await captureWithText(page, 'export-locked', 'Export is part of Premium');

  await page.evaluate(() => globalThis.retieDev.setPremium(true));
  await expect(page.getByText('Export is part of Premium')).toBeHidden();
  await captureScreen(page, 'export');

  await page.evaluate(() => {
    const { printer } = globalThis.retieDev.services.adapters;
    printer.printToFile = () => new Promise((resolve, reject) => (globalThis.rejectPrint = reject));
  });
  await pressButton(page, 'Export PDF');
  await page.waitForFunction(() => globalThis.rejectPrint, null, { timeout: 120000 });
  await captureScreen(page, 'export-progress');

  await page.evaluate(() => globalThis.rejectPrint(new Error('ENOSPC')));
  await captureWithText(page, 'export-failed', 'out of storage');
});

test('Backup and restore', async ({ page }) => {
  const { rigs, sessions } = await openApp(page, { sample: { rigCount: 6, sessionCount: 40 } });
  await addPhotos(page, rigs[0].id, ['At the weir']);
  await page.evaluate(async (rigId) => {
    const { rigs: rigService } = globalThis.retieDev.services;
    const { rig } = await rigService.getRig(rigId);
    await rigService.saveRig({ rig: { ...rig, name: 'Winter deadbait float for the deep hole below the mill basin' } });
  }, rigs[1].id);
  await openScreen(page, 'Backup');
  await captureWithText(page, 'backup', '6 rigs, 40 sessions and 1 photo');
  const [backupFile] = await downloadFiles(page, 'Create backup');

  await chooseBackupFile(page, { ...backupFile, buffer: backupFile.buffer.subarray(0, 2000) });
  await captureWithText(page, 'backup-truncated', 'This backup is incomplete');
  await pressButton(page, 'OK');

  const deletedRigIds = [rigs[0].id, rigs[1].id];
  await page.evaluate(
    async ({ rigIds, sessionId }) => {
      const { deletion } = globalThis.retieDev.services;
      for (const rigId of rigIds) await deletion.deleteRig(rigId);
      await deletion.deleteSession(sessionId);
    },
    { rigIds: deletedRigIds, sessionId: sessions.find(({ rigId }) => !deletedRigIds.includes(rigId)).id },
  );
  await chooseBackupFile(page, backupFile);
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'restore-recovery', { scrollTo: page.getByText('Deleted on this phone') });
  await pressButton(page, 'Close');

  await page.evaluate(() => globalThis.retieDev.services.deletion.eraseNotebook());
  await captureWithText(page, 'backup-empty', 'Nothing to back up yet');
  await chooseBackupFile(page, backupFile);
  await captureWithText(page, 'restore-preview', 'Restoring will');
  await pressButton(page, 'Restore');
  await captureWithText(page, 'restore-finished', 'Backup restored');
});

for (const [screenName, methodPath] of [
  ['Export', 'rigs.getUsage'],
  ['Backup', 'backup.getCounts'],
]) {
  test(`${screenName} while it loads and after a failure`, async ({ page }) => {
    await openApp(page);
    await breakServiceMethod(page, methodPath, 'disk I/O error');
    await openScreen(page, screenName);
    await captureWithText(page, `${screenName.toLowerCase()}-error`, 'Couldn’t load your notebook');

    await breakServiceMethod(page, methodPath);
    await pressButton(page, 'Try again');
    await expect(page.getByText('Couldn’t load your notebook')).toBeHidden();
    await captureScreen(page, `${screenName.toLowerCase()}-loading`);
  });
}
