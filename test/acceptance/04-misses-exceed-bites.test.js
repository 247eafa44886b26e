import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/renderApp';
import { chooseConfidence, listStoredSessions, openNewSessionForm } from '../support/sessionForm';

test('a session with 2 bites and 3 misses is blocked with a message', async () => {
  const { services } = await openNewSessionForm();
  await enterText('Bites', '2');
  await enterText('Misses', '3');
  await chooseConfidence(3);

  await pressButton('Save session');

  expect(await screen.findByText('Misses cannot exceed bites.')).toBeOnTheScreen();
  expect(await listStoredSessions(services)).toEqual([]);
});
