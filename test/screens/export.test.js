import { screen, waitFor } from '@testing-library/react-native';
import { addRig } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

const addRigWithPhoto = (services) => addRig(services, { photoCount: 1 });

async function openExport({ isPremium }) {
  const app = await renderApp({ isPremium, seed: addRigWithPhoto });
  await app.openScreen('Export');
  return app;
}

test('an export on the free plan opens Upgrade', async () => {
  const app = await openExport({ isPremium: false });
  await pressButton('Export PDF');
  expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'export' } });
});

test('Export PDF shares one file', async () => {
  const app = await openExport({ isPremium: true });
  await pressButton('Export PDF');
  await waitFor(() => expect(app.device.shares).toEqual([{ uris: [expect.stringMatching(/Retie-rigs-.*\.pdf$/)] }]));
});

test('a photo that is left out is reported', async () => {
  const { services, seeded: rig } = await openExport({ isPremium: true });
  await services.photos.writeFile((await services.rigs.getRig(rig.id)).photos[0].contentHash, new Uint8Array());
  await pressButton('Export PDF');
  expect(await screen.findByText('1 photo left out')).toBeTruthy();
});

test('a full disk is explained', async () => {
  const app = await openExport({ isPremium: true });
  app.device.adapters.files.openWriter = () => Promise.reject(new Error('ENOSPC'));
  await pressButton('Export CSV');
  expect(await screen.findByText(/out of storage/)).toBeTruthy();
});
