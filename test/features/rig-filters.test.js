import { act, screen, waitFor } from '@testing-library/react-native';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { addRig, addSession, addSessions } from '../support/builders';
import { enterText, pressButton, pressByRole, renderApp } from '../support/renderApp';

const CAPTION = /do not predict conditions or guarantee catches/;
const STAINED_DUSK = { clarity: 'stained', timeOfDay: 'dusk' };

async function addThreeRigs(services) {
  const dropShot = await addRig(services, { name: 'Drop shot', species: 'Perch', style: 'jig', tags: ['finesse'] });
  const shad = await addRig(services, { name: 'River shad', species: 'Pike', style: 'spin', tags: ['river'] });
  const spoon = await addRig(services, {
    name: 'Spoon',
    species: 'pike',
    style: 'troll',
    components: [{ type: 'lure', description: 'Wobbler', color: 'Firetiger' }],
  });
  await addSessions(services, shad.id, 2, { catches: 1, conditions: STAINED_DUSK });
  await addSession(services, shad.id, { catches: 10, conditions: { clarity: 'clear' } });
  await addSession(services, spoon.id, { catches: 3, conditions: STAINED_DUSK });
  await services.stores.settings.setState({ rigSort: 'name' });
  return { dropShot, shad, spoon };
}

const renderRigs = (options) => renderApp({ seed: addThreeRigs, ...options });
const getCard = (name) => screen.queryByRole('button', { name: new RegExp(`^${name},`) });

function waitForCards(expectedNames) {
  return waitFor(() => expect(['Drop shot', 'River shad', 'Spoon'].filter(getCard)).toEqual(expectedNames));
}

async function chooseFilters(...labels) {
  await pressButton('Filters');
  for (const label of labels) await pressByRole('radio', label);
  await pressButton('Close');
}

test('search finds a rig by the text of a component', async () => {
  await renderRigs();

  await enterText('Search rigs', 'firetiger');

  await waitForCards(['Spoon']);
});

test('a tag chip shows only the rigs with that tag', async () => {
  await renderRigs();

  await pressByRole('radio', 'finesse');

  await waitForCards(['Drop shot']);
});

test('species and style filter together on the free plan', async () => {
  await renderRigs();

  await chooseFilters('Pike', 'Troll');

  await waitForCards(['Spoon']);
});

test('a condition filter shows catches per session in the matching sessions, the sample size and the caption', async () => {
  await renderRigs({ isPremium: true });

  await chooseFilters('Stained', 'Dusk', 'Catch rate');

  await waitForCards(['River shad', 'Spoon']);
  expect(getCard('Spoon')).toHaveTextContent(/3\.0 catches per session.*1 matching session/);
  expect(getCard('River shad')).toHaveTextContent(/1\.0 catches per session.*2 matching sessions/);
  expect(screen.getByText(CAPTION)).toBeOnTheScreen();
});

test('on the free plan the condition filters lead to Upgrade', async () => {
  const { navigation } = await renderRigs();

  await pressButton('Filters');
  expect(screen.queryByRole('radio', { name: 'Stained' })).toBeNull();
  await pressButton('See Premium');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'conditionFilter' } });
});

test('a lapse removes the condition filter', async () => {
  const { services } = await renderRigs({ isPremium: true });
  await chooseFilters('Clear');
  await waitForCards(['River shad']);

  await act(() => setPremium(services, false));

  await waitForCards(['Drop shot', 'River shad', 'Spoon']);
  expect(screen.queryByText(CAPTION)).toBeNull();
});

test('a selected tag is removed with its last rig, and does not return when the rig is restored', async () => {
  const { seeded, services } = await renderRigs();
  await pressByRole('radio', 'finesse');
  await waitForCards(['Drop shot']);

  await act(() => services.deletion.deleteRig(seeded.dropShot.id));
  await waitForCards(['River shad', 'Spoon']);
  await act(() => services.deletion.restoreRig(seeded.dropShot.id));

  await waitForCards(['Drop shot', 'River shad', 'Spoon']);
});

test('the list counts a new rig that a filter hides, and Show all reveals it', async () => {
  const { services } = await renderRigs({ isPremium: true });
  await pressByRole('radio', 'finesse');

  await act(() => addRig(services, { name: 'Ledger' }));
  await screen.findByText('Showing 1 of 4 rigs');
  await pressButton('Show all');

  await waitFor(() => expect(getCard('Ledger')).toBeOnTheScreen());
});

test('the no-results state clears the search', async () => {
  await renderRigs();
  await enterText('Search rigs', 'marlin');

  await pressButton('Clear search and filters');

  await waitForCards(['Drop shot', 'River shad', 'Spoon']);
});

test('the chosen sort survives a relaunch', async () => {
  const { device } = await renderRigs();
  await pressButton('Sort: Name');
  await pressButton(/^Catch rate/);

  screen.unmount();
  await renderApp({ device });

  expect(await screen.findByRole('button', { name: 'Sort: Catch rate' })).toBeOnTheScreen();
});
