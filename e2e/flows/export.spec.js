import { expect, test } from '@playwright/test';
import { parse } from 'papaparse';
import { addPhotos, openApp, openScreen } from '../support/app';
import { downloadFiles } from '../support/sharedFiles';

const SAMPLE = { rigCount: 3, sessionCount: 7 };

test('Export CSV shares a row for each rig and each session', async ({ page }) => {
  const { rigs, sessions } = await openApp(page, { isPremium: true, sample: SAMPLE });
  await openScreen(page, 'Export');

  const [rigsFile, sessionsFile] = await downloadFiles(page, 'Export CSV', 2);

  const readColumn = ({ buffer }, header) =>
    parse(buffer.toString(), { header: true, skipEmptyLines: true }).data.map((row) => row[header]);
  expect(readColumn(rigsFile, 'Name').sort()).toEqual(rigs.map(({ name }) => name).sort());
  expect(readColumn(sessionsFile, 'Session ID').sort()).toEqual(sessions.map(({ id }) => id).sort());
});

test('Export PDF shares a page for each rig, with its photo inlined and reduced', async ({ page, context }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: SAMPLE });
  await addPhotos(page, rigs[0].id, ['At the weir']);
  await openScreen(page, 'Export');

  // The browser's stand-in for the printer saves the HTML.
  const [{ buffer }] = await downloadFiles(page, 'Export PDF');

  const printPage = await context.newPage();
  await printPage.setContent(buffer.toString());
  await expect(printPage.locator('section')).toHaveCount(SAMPLE.rigCount);
  const photoWidth = await printPage.locator('image').evaluate(async (element) => {
    const bitmap = await createImageBitmap(await (await fetch(element.getAttribute('href'))).blob());
    return bitmap.width;
  });
  expect(photoWidth).toBeLessThan(800);
});
