import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addRig } from './builders';
import { pressButton, renderApp } from './renderApp';

/** Launches the app and opens the editor of a new rig. The options are those of renderApp. */
export async function openNewRigEditor(options) {
  const app = await renderApp(options);
  await app.openScreen('RigEditor');
  await screen.findByLabelText('Name');
  return app;
}

/** Launches the app with one rig, which is `seeded`, and opens its editor. rigFields are the fields of addRig. */
export async function openSavedRigEditor(rigFields, options) {
  const app = await renderApp({ ...options, seed: (services) => addRig(services, rigFields) });
  await app.openScreen('RigEditor', { rigId: app.seeded.id });
  await screen.findByLabelText('Name');
  return app;
}

/** Waits until the screen with this route name is in front, and returns its parameters. */
export async function waitForRoute({ navigation }, name) {
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));
  return navigation.getCurrentRoute().params;
}

/** Presses Save, waits for Rig Detail, and returns the result of getRig for the rig that it shows. */
export async function saveAndGetRig(app, buttonName = 'Save') {
  await pressButton(buttonName);
  const { rigId } = await waitForRoute(app, 'RigDetail');
  return app.services.rigs.getRig(rigId);
}

/** Sends an event such as "focus" or "submitEditing" to the text field with this label. */
export async function fireFieldEvent(label, eventName) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent(field, eventName));
}
