import { expect, test } from '@playwright/test';
import { createPhotoFile, openApp, openScreen } from '../support/app';
import { choosePhotoFiles, saveAndGetRig } from '../support/rigEditor';
import { getField } from '../support/locators';

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0058 457869660000', // APP1, 88 bytes, "Exif"
    '4d4d 002a 00000008', // big-endian TIFF header
    '0002 0112 0003 00000001 00060000', // 2 entries; Orientation = 6: turn 90° clockwise
    '8825 0004 00000001 00000026 00000000', // GPS directory at offset 38
    '0001 0002 0005 00000003 00000038 00000000', // 1 entry; GPSLatitude at offset 56
    '0000002c 00000001 0000003a 00000001 00000028 00000001', // 44° 58′ 40″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);
const START_MARKER_LENGTH = 2;

function addExifSegment({ buffer, ...file }) {
  const parts = [buffer.subarray(0, START_MARKER_LENGTH), EXIF_SEGMENT, buffer.subarray(START_MARKER_LENGTH)];
  return { ...file, buffer: Buffer.concat(parts) };
}

/** Saves a rig with the file through the editor, and returns facts about the stored JPEG. */
async function importAndInspectPhoto(page, file) {
  await openScreen(page, 'RigEditor');
  await getField(page, 'Name').fill('Photo rig');
  await choosePhotoFiles(page, [file]);
  await expect(getField(page, 'Caption of photo 1')).toBeVisible();
  const { photos } = await saveAndGetRig(page);

  return page.evaluate(async (contentHash) => {
    const bytes = await globalThis.retieDev.services.photos.readFile(contentHash);
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const getRed = (x) => context.getImageData(x, 5, 1, 1).data[0];
    return {
      width,
      height,
      hasExif: new TextDecoder('latin1').decode(bytes).includes('Exif\0\0'),
      isPaleOnRight: getRed(width - 5) > getRed(5) + 50,
    };
  }, photos[0].contentHash);
}

test('a 4000 px photo with EXIF orientation and GPS is stored upright at 2048 px, without EXIF', async ({ page }) => {
  await openApp(page);
  const file = addExifSegment(await createPhotoFile(page, { width: 4000, height: 3000 }));

  // The clockwise turn moves the drawing's pale sky from the top to the right.
  const expectedFacts = { width: 1536, height: 2048, hasExif: false, isPaleOnRight: true };
  expect(await importAndInspectPhoto(page, file)).toEqual(expectedFacts);
});

test('a small photo loses its EXIF and is not enlarged', async ({ page }) => {
  await openApp(page);
  const file = addExifSegment(await createPhotoFile(page, { width: 400, height: 300 }));
  expect(await importAndInspectPhoto(page, file)).toMatchObject({ width: 300, height: 400, hasExif: false });
});
