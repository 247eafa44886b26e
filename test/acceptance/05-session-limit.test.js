import { act, screen, waitFor } from '@testing-library/react-native';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { addSessions } from '../support/builders';
import { enterText, pressButton } from '../support/renderApp';
import { chooseConfidence, listStoredSessions, openNewSessionForm, saveSessionForm } from '../support/sessionForm';

async function saveEleventhSession() {
  const app = await openNewSessionForm({ seed: (services, rig) => addSessions(services, rig.id, 10) });
  await enterText('Catches', '7');
  await chooseConfidence(4);
  await pressButton('Save session');
  await waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe('Upgrade'));
  return app;
}

test('saving an 11th session on the free plan opens Upgrade and stores nothing', async () => {
  const { navigation, services } = await saveEleventhSession();

  expect(navigation.getCurrentRoute().params).toEqual({ reason: 'sessionLimit' });
  expect(await listStoredSessions(services)).toHaveLength(10);
});

test('the form is intact after the upgrade, and then saves', async () => {
  const { navigation, services } = await saveEleventhSession();

  await act(async () => navigation.goBack());
  await act(() => setPremium(services, true));

  expect(await screen.findByLabelText('Catches')).toHaveDisplayValue('7');
  await saveSessionForm();
  expect((await listStoredSessions(services))[0]).toMatchObject({ catches: 7, confidence: 4 });
});
