import fs from 'node:fs/promises';

/** Presses the button that starts a share, and returns the `{ name, buffer }` of its fileCount downloads, by name. */
export async function downloadFiles(page, buttonName, fileCount = 1) {
  const downloads = [];
  const completion = page.waitForEvent('download', {
    predicate: (download) => downloads.push(download) === fileCount,
    timeout: 60000,
  });
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await completion;
  const files = await Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      buffer: await fs.readFile(await download.path()),
    })),
  );
  return files.sort((left, right) => left.name.localeCompare(right.name));
}

/** Chooses a `{ name, buffer }` file on the Backup screen. */
export async function chooseBackupFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose backup file' }).click();
  await (await fileChooser).setFiles({ ...file, mimeType: 'application/zip' });
}
