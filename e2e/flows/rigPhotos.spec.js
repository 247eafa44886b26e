import { expect, test } from '@playwright/test';
import { addPhotos, openApp, openScreen } from '../support/app';

const SAMPLE = { rigCount: 1, sessionCount: 0 };

test('a 0-byte photo shows an error, and the other photo loads', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: SAMPLE });
  await addPhotos(page, rigs[0].id, ['Intact', 'Empty file']);
  await page.evaluate(async (rigId) => {
    const { services } = globalThis.retieDev;
    const { photos } = await services.rigs.getRig(rigId);
    await services.photos.writeFile(photos[1].contentHash, new Uint8Array(0));
  }, rigs[0].id);

  await openScreen(page, 'RigDetail', { rigId: rigs[0].id });

  await expect(page.getByRole('button', { name: 'Open photo 2 of 2' })).toContainText('Photo can’t be opened');
  await expect(page.getByRole('img', { name: 'Intact' })).toHaveJSProperty('naturalWidth', 1200);
});

test('the viewer pages by swipe and zooms by double tap', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: SAMPLE });
  await addPhotos(page, rigs[0].id, ['First', 'Second']);
  await openScreen(page, 'PhotoViewer', { rigId: rigs[0].id, photoIndex: 0 });
  const getSecondPhotoBox = () => page.getByRole('img', { name: 'Second' }).boundingBox();
  await expect.poll(getSecondPhotoBox).toMatchObject({ x: 390 });

  await page.mouse.move(360, 400);
  await page.mouse.down();
  await page.mouse.move(30, 400, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  await expect.poll(getSecondPhotoBox).toMatchObject({ x: 0, width: 390 });

  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(async () => (await getSecondPhotoBox()).width).toBeGreaterThan(780);
});
