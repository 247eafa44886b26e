import { screen, waitFor } from '@testing-library/react-native';
import { addRig } from './builders';
import { pressButton, pressByRole, renderApp } from './renderApp';

/**
 * Launches the app with one rig, and opens the form for a new session of it. Returns the app with `rig`.
 * @param {object} [options] those of renderApp, whose `seed` also receives the rig
 * @param {object} [options.rigFields]
 */
export async function openNewSessionForm({ rigFields, seed, ...options } = {}) {
  const app = await renderApp({
    ...options,
    async seed(services) {
      const rig = await addRig(services, rigFields);
      await seed?.(services, rig);
      return rig;
    },
  });
  await app.openScreen('SessionLog', { rigId: app.seeded.id });
  await screen.findByLabelText('Catches');
  return { ...app, rig: app.seeded };
}

export const chooseConfidence = (starCount) => pressByRole('radio', new RegExp(`^${starCount} star`));

/** Presses Save, and waits until the form has closed. */
export async function saveSessionForm() {
  await pressButton('Save session');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save session' })).toBeNull());
}

/** Returns the first page of stored sessions, latest first. */
export async function listStoredSessions(services) {
  return (await services.sessionList.listSessions()).items.map(({ session }) => session);
}
