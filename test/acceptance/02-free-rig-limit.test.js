import { screen, waitFor } from '@testing-library/react-native';
import { addRig } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

const createRigSeed = (names) => (services) => Promise.all(names.map((name) => addRig(services, { name })));

test('with 3 rigs on the free plan, the add button opens Upgrade and no fourth rig is created', async () => {
  const { navigation, services } = await renderApp({ seed: createRigSeed(['One', 'Two', 'Three']) });

  await pressButton('Add rig');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'rigLimit' } }),
  );
  expect((await services.rigs.getUsage()).rigCount).toBe(3);
});

test('with 2 rigs on the free plan, the add button opens the editor', async () => {
  const { navigation } = await renderApp({ seed: createRigSeed(['One', 'Two']) });
  await screen.findByText('2 of 3 free rigs used.');

  await pressButton('Add rig');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('RigEditor'));
});
