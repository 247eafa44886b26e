import { screen } from '@testing-library/react-native';
import { addRig, addSessions } from '../support/builders';
import { enterText, openTab, pressButton, renderApp } from '../support/renderApp';

async function seedNotebook(services) {
  const rig = await addRig(services, { name: 'River shad', photoCount: 1 });
  await addSessions(services, rig.id, 2);
}

async function openConfirmation() {
  const app = await renderApp({ isPremium: true, seed: seedNotebook });
  await openTab('Settings');
  await pressButton('Delete all data');
  await screen.findByText(/1 rig and 2 sessions/);
  return app;
}

async function confirmDeletion(text) {
  await enterText('Type DELETE to confirm', text);
  await pressButton('Delete everything');
}

test('Delete all data empties the lists and keeps the entitlement', async () => {
  const { services } = await openConfirmation();
  const { purchaseRef } = services.stores.entitlement.getState();

  await confirmDeletion('DELETE');

  expect(await screen.findByText('Premium plan')).toBeOnTheScreen();
  expect(services.stores.entitlement.getState()).toMatchObject({ plan: 'premium', purchaseRef });
  await openTab('Rigs');
  expect(await screen.findByRole('button', { name: 'Create your first rig' })).toBeOnTheScreen();
  await openTab('Sessions');
  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

test('the confirmation ignores letter case and spaces', async () => {
  const { services } = await openConfirmation();

  await confirmDeletion(' delete ');

  await screen.findByText('All data deleted');
  expect(await services.rigs.getUsage()).toEqual({ rigCount: 0, sessionCount: 0 });
});

test('any other text deletes nothing', async () => {
  const { services } = await openConfirmation();

  await confirmDeletion('DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  expect(await services.rigs.getUsage()).toEqual({ rigCount: 1, sessionCount: 2 });
});
