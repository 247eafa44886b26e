import { screen } from '@testing-library/react-native';
import { addRig, addSessions } from '../support/builders';
import { openTab, pressButton, pressByRole, renderApp } from '../support/renderApp';

async function openPatternsTab(options) {
  const app = await renderApp(options);
  await openTab('Patterns');
  return app;
}

const openWithBareSessions = (sessionCount) =>
  openPatternsTab({
    isPremium: true,
    seed: async (services) => addSessions(services, (await addRig(services)).id, sessionCount),
  });

async function addTwoSpecies(services) {
  const pikeRig = await addRig(services, { species: 'Pike' });
  const perchRig = await addRig(services, { name: 'Dock jig', species: 'Perch' });
  await addSessions(services, pikeRig.id, 3, { catches: 2, conditions: { clarity: 'stained' } });
  await addSessions(services, pikeRig.id, 1, { conditions: { clarity: 'clear' } });
  await addSessions(services, perchRig.id, 3, { catches: 5, conditions: { clarity: 'stained' } });
}

test('the free plan shows a labelled example and links to Upgrade', async () => {
  const { navigation } = await openPatternsTab();
  expect(await screen.findByText('Example, not your data')).toBeOnTheScreen();

  await pressButton('Unlock Patterns');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'patterns' } });
});

test('2 sessions give the empty state', async () => {
  await openWithBareSessions(2);

  expect(await screen.findByText('Log at least 3 sessions to see patterns')).toBeOnTheScreen();
});

test('3 sessions that form no group explain what is missing', async () => {
  await openWithBareSessions(3);

  expect(await screen.findByText('No patterns yet')).toBeOnTheScreen();
  expect(screen.getByText(/3 sessions for one species share the same water/)).toBeOnTheScreen();
});

test('a species chip hides the other species', async () => {
  await openPatternsTab({ isPremium: true, seed: addTwoSpecies });

  await pressByRole('radio', 'Perch');

  expect(screen.getByText(/your Perch sessions averaged 5.0 catches/)).toBeOnTheScreen();
  expect(screen.queryByText(/your Pike sessions/)).toBeNull();
});

test('a statement opens exactly the sessions behind it', async () => {
  await openPatternsTab({ isPremium: true, seed: addTwoSpecies });

  await pressButton(/^With stained water, your Pike sessions/);

  expect(await screen.findAllByRole('button', { name: /River shad, Stained, 2 catches/ })).toHaveLength(3);
  expect(screen.getAllByRole('button', { name: /\d catches, / })).toHaveLength(3);
});
