import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/renderApp';
import { openSavedRigEditor, saveAndGetRig } from '../support/rigEditor';
import { createJpegBytes } from '../support/testDevice';

const openEditorWithPhotos = (photoCount) => openSavedRigEditor({ photoCount }, { isPremium: true });
const getStoredPhotos = async ({ services, seeded }) => (await services.rigs.getRig(seeded.id)).photos;

/** Makes the library return one cached file for each item of fileContents. Returns their URIs. */
async function scriptLibrary({ device }, fileContents) {
  const { files, photoPicker } = device.adapters;
  const uris = fileContents.map((bytes, index) => `${files.getCacheDirectory()}picked-${index}`);
  await Promise.all(uris.map((uri, index) => files.writeBytes(uri, fileContents[index])));
  jest.spyOn(photoPicker, 'pickFromLibrary').mockResolvedValue({ isDenied: false, uris });
  return uris;
}

test('renaming a rig keeps both of its photos', async () => {
  const app = await openEditorWithPhotos(2);
  const photos = await getStoredPhotos(app);
  await enterText('Name', 'Renamed');
  expect(await saveAndGetRig(app)).toMatchObject({ rig: { name: 'Renamed' }, photos });
});

test('a moved photo keeps its caption', async () => {
  const app = await openEditorWithPhotos(2);
  const [first, second] = await getStoredPhotos(app);
  await enterText('Caption of photo 2', 'Knot');
  await pressButton('Move photo 2 up');
  expect((await saveAndGetRig(app)).photos).toMatchObject([
    { id: second.id, caption: 'Knot' },
    { id: first.id, caption: null },
  ]);
});

test('the free plan can replace its one photo', async () => {
  const app = await openSavedRigEditor({ photoCount: 1 });
  await pressButton('Remove photo 1');
  await pressButton('Camera');
  await enterText('Caption of photo 1', 'New');
  expect((await saveAndGetRig(app)).photos).toMatchObject([{ caption: 'New' }]);
});

test('Save is disabled until the picker has returned its photos', async () => {
  const app = await openEditorWithPhotos(0);
  jest.spyOn(app.device.adapters.photoPicker, 'pickFromLibrary').mockReturnValue(new Promise(() => {}));
  await pressButton('Library');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an unreadable photo is reported, and the others are added', async () => {
  const app = await openEditorWithPhotos(0);
  await scriptLibrary(app, [createJpegBytes(), new Uint8Array(), createJpegBytes()]);

  await pressButton('Library');
  expect(await screen.findByText('1 photo was not added')).toBeOnTheScreen();
  await pressButton('OK');

  expect((await saveAndGetRig(app)).photos).toHaveLength(2);
});

test('photos past the 20th are refused with the limit', async () => {
  const app = await openEditorWithPhotos(19);
  await scriptLibrary(app, [createJpegBytes(), createJpegBytes()]);

  await pressButton('Library');
  expect(await screen.findByText('A rig holds at most 20 photos.')).toBeOnTheScreen();
  await pressButton('OK');

  expect((await saveAndGetRig(app)).photos).toHaveLength(20);
});

test('the picker’s copy, which has EXIF data, does not stay in the cache', async () => {
  const app = await openEditorWithPhotos(0);
  const { files } = app.device.adapters;
  const [uri] = await scriptLibrary(app, [createJpegBytes()]);
  await pressButton('Library');
  await screen.findByLabelText('Caption of photo 1');
  await waitFor(async () => expect(await files.resolveUri(uri)).toBeNull());
});
