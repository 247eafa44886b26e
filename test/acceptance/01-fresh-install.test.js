import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../support/renderApp';

test('a fresh install shows the empty state with the create button, and holds no data', async () => {
  const { services } = await renderApp();

  await openTab('Rigs');

  expect(await screen.findByRole('heading', { name: 'Never lose a rig that worked' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create your first rig' })).toBeOnTheScreen();
  expect(await services.rigs.getUsage()).toEqual({ rigCount: 0, sessionCount: 0 });
});
