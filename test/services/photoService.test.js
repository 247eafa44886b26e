import { describeError } from '../../src/domain/errors';
import { addRig } from '../support/builders';
import { createJpegBytes, openTestServices } from '../support/testDevice';

async function openWithEncoderError(message) {
  const services = await openTestServices({ isPremium: true });
  jest.spyOn(services.adapters.images, 'saveAsJpeg').mockRejectedValue(new Error(message));
  return services;
}

test.each([
  ['write failed: ENOSPC (No space left on device)', 'out of storage'],
  ['Could not load the image', 'could not be read'],
])('an import that fails with %j is explained as %j', async (message, expectedText) => {
  const { photos } = await openWithEncoderError(message);
  expect(await photos.importPhoto('rig:new', 'file:///picked.jpg').catch(describeError)).toContain(expectedText);
});

test('an import whose encoded file is truncated is refused', async () => {
  const { adapters, photos } = await openTestServices();
  const uri = `${adapters.files.getCacheDirectory()}picked.jpg`;
  await adapters.files.writeBytes(uri, createJpegBytes().slice(0, -10));
  await expect(photos.importPhoto('rig:new', uri)).rejects.toThrow('could not be saved');
});

test('a PDF export fails on a full disk, and does not report its photos as damaged', async () => {
  const services = await openWithEncoderError('write failed: ENOSPC (No space left on device)');
  await addRig(services, { photoCount: 1 });
  await expect(services.exports.createNotebookPdf()).rejects.toThrow('ENOSPC');
});
