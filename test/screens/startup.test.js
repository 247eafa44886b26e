import fs from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

test.each(['Rigs', 'Sessions', 'Patterns', 'Settings'])('the %s tab opens its screen', async (name) => {
  await renderApp();
  await openTab(name);
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a corrupt database shows an error screen and keeps its bytes', async () => {
  const device = createTestDevice();
  const content = 'not a database'.repeat(100);
  fs.writeFileSync(device.databasePath, content);

  render(<App adapters={device.adapters} />);

  expect(await screen.findByText('Your notebook could not be opened')).toBeOnTheScreen();
  expect(fs.readFileSync(device.databasePath, 'utf8')).toBe(content);
});

test('a database from a newer version asks for an update', async () => {
  const device = createTestDevice();
  await (await device.adapters.openDatabase()).execute('PRAGMA user_version = 999');

  render(<App adapters={device.adapters} />);

  expect(await screen.findByText('Update Retie to continue')).toBeOnTheScreen();
});

test('Try again opens the notebook after a transient failure', async () => {
  const device = createTestDevice();
  jest.spyOn(device.adapters, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App adapters={device.adapters} />);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: /rules/i })).toBeOnTheScreen();
});
