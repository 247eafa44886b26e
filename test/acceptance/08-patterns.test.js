import { screen } from '@testing-library/react-native';
import { addRig, addSession } from '../support/builders';
import { openTab, renderApp } from '../support/renderApp';

test('3 stained and 3 clear sessions give statements with counts, averages and the disclaimer', async () => {
  await renderApp({
    isPremium: true,
    async seed(services) {
      const rig = await addRig(services, { species: 'Pike' });
      for (const catches of [2, 2, 3])
        await addSession(services, rig.id, { catches, conditions: { clarity: 'stained' } });
      for (const catches of [0, 1, 1])
        await addSession(services, rig.id, { catches, conditions: { clarity: 'clear' } });
    },
  });

  await openTab('Patterns');

  expect(
    await screen.findByText(
      'With stained water, your Pike sessions averaged 2.3 catches (3 sessions) vs 0.7 otherwise.',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('With clear water, your Pike sessions averaged 0.7 catches (3 sessions) vs 2.3 otherwise.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(
      'These summaries come from your own entries. They do not predict conditions or guarantee catches.',
    ),
  ).toBeOnTheScreen();
});
