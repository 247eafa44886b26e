import { screen } from '@testing-library/react-native';
import { addRig } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

const createComponents = (lureColor) => [
  { type: 'mainLine', description: 'Braid', size: '30 lb' },
  { type: 'lure', description: 'Paddle-tail shad', color: lureColor },
];

test('two rigs that differ only in lure color have only that row marked as changed', async () => {
  await renderApp({
    isPremium: true,
    async seed(services) {
      await addRig(services, { name: 'White shad', components: createComponents('Pearl white') });
      await addRig(services, { name: 'Bright shad', components: createComponents('Chartreuse') });
    },
  });

  await pressButton(/White shad/);
  await pressButton('More actions');
  await pressButton(/Compare with/);
  await pressButton('Choose a rig');
  await pressButton(/Bright shad/);

  expect(await screen.findByText('1 difference')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem').map((row) => row.props['aria-label'])).toEqual([
    'Main line, same: Braid',
    'Main line size, same: 30 lb',
    'Lure, same: Paddle-tail shad',
    'Lure color, changed: Pearl white to Chartreuse',
    'Style, same: Other',
  ]);
});
