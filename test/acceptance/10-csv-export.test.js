import { waitFor } from '@testing-library/react-native';
import { addRig, addSession } from '../support/builders';
import { readCsvRows } from '../support/csvFiles';
import { pressButton, renderApp } from '../support/renderApp';

async function addTwoRigs(services) {
  const shad = await addRig(services, {
    name: 'River shad',
    components: [{ type: 'lure', description: 'Paddle tail' }],
  });
  await addRig(services, { name: 'Drop shot', species: 'Perch' });
  await addSession(services, shad.id, { catches: 2, bites: 3, misses: 1 });
}

test('a premium user exports two CSV files in one share sheet, whose rows match the records', async () => {
  const app = await renderApp({ isPremium: true, seed: addTwoRigs });
  await app.openScreen('Export');

  await pressButton('Export CSV');

  await waitFor(() => expect(app.device.shares).toHaveLength(1));
  expect(app.device.shares[0].uris.map(readCsvRows)).toMatchObject([
    [
      { Name: 'Drop shot', Species: 'Perch', Lure: '', Sessions: '0' },
      { Name: 'River shad', Species: '', Lure: 'Paddle tail', Sessions: '1' },
    ],
    [{ Rig: 'River shad', Catches: '2', Bites: '3', Misses: '1' }],
  ]);
});
