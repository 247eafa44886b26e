import { waitFor } from '@testing-library/react-native';
import { addRig } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

test.each(['Camera', 'Library'])('%s opens Upgrade for a second photo on the free plan', async (buttonName) => {
  const app = await renderApp({ seed: (services) => addRig(services, { photoCount: 1 }) });
  await app.openScreen('RigEditor', { rigId: app.seeded.id });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'photoLimit' } }),
  );
  expect(await app.services.photos.listFileHashes()).toHaveLength(1);
});
