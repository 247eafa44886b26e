import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/renderApp';
import { openNewRigEditor, saveAndGetRig } from '../support/rigEditor';

async function openEditorWithDeniedPermission() {
  const app = await openNewRigEditor();
  app.device.adapters.photoPicker.setDenied(true);
  return app;
}

test.each([
  ['Camera', 'Retie can’t use your camera'],
  ['Library', 'Retie can’t use your photos'],
])('a denied %s permission is explained, and the rig saves without a photo', async (buttonName, title) => {
  const app = await openEditorWithDeniedPermission();
  await enterText('Name', 'Dock drop shot');

  await pressButton(buttonName);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await pressButton('Not now');

  expect(await saveAndGetRig(app)).toMatchObject({ rig: { name: 'Dock drop shot' }, photos: [] });
});

test('the explanation links to the system settings', async () => {
  const app = await openEditorWithDeniedPermission();
  const openSettings = jest.spyOn(app.device.adapters, 'openSettings');

  await pressButton('Library');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
