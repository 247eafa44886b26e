import { screen } from '@testing-library/react-native';
import { addRig, addSession } from '../support/builders';
import { enterText, openTab, pressButton, renderApp } from '../support/renderApp';
import { chooseConfidence, listStoredSessions, openNewSessionForm, saveSessionForm } from '../support/sessionForm';

const NEW_YORK_START = { startedAt: Date.parse('2026-03-07T15:00-05:00'), utcOffsetMinutes: -300 };

function setClock({ adapters }, timeZone, time) {
  adapters.clock.setTimeZone(timeZone);
  adapters.clock.setTime(time);
}

async function openNewYorkSession(timeZone) {
  const app = await renderApp({
    async seed(services) {
      setClock(services, timeZone, '2026-04-01T12:00Z');
      return addSession(services, (await addRig(services)).id, NEW_YORK_START);
    },
  });
  await app.openScreen('SessionDetail', { sessionId: app.seeded.id });
  return app;
}

async function pickStart(mode, text) {
  await pressButton(new RegExp(`^${mode}, `, 'i'));
  await enterText(`New ${mode}`, text);
}

test('a session at 13:30 in Denver, viewed at 18:55 that day, is listed under today', async () => {
  const { services } = await openNewSessionForm({
    seed: (seedServices) => setClock(seedServices, 'America/Denver', '2026-06-30T13:30-06:00'),
  });
  await chooseConfidence(3);
  await saveSessionForm();
  services.adapters.clock.setTime('2026-06-30T18:55-06:00');

  await openTab('Sessions');

  expect(await screen.findByRole('button', { name: /^Today 30, River shad, .* 1:30 PM$/ })).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('June 2026')).toBeOnTheScreen();
});

test('a session at 15:00 in New York shows 15:00 in Chicago', async () => {
  await openNewYorkSession('America/Chicago');

  expect(await screen.findByText('3:00 PM')).toBeOnTheScreen();
});

test('a session at 15:00 in New York is still at 15:00 after an edit in Chicago', async () => {
  const { services } = await openNewYorkSession('America/Chicago');
  await pressButton('Edit session');
  await screen.findByRole('button', { name: 'Time, 3:00 PM' });

  await pressButton('Increase bites');
  await saveSessionForm();

  expect(await listStoredSessions(services)).toMatchObject([{ ...NEW_YORK_START, bites: 1 }]);
});

test('changing only the date across a daylight-saving change keeps the time of day', async () => {
  const { services } = await openNewYorkSession('America/New_York');
  await pressButton('Edit session');

  await pickStart('date', '2026-03-09');
  await saveSessionForm();

  expect(await listStoredSessions(services)).toMatchObject([
    { startedAt: Date.parse('2026-03-09T15:00-04:00'), utcOffsetMinutes: -240 },
  ]);
});

test('changing only the time keeps the date', async () => {
  const { services } = await openNewYorkSession('America/Chicago');
  await pressButton('Edit session');

  await pickStart('time', '23:45');
  await saveSessionForm();

  expect(await listStoredSessions(services)).toMatchObject([{ startedAt: Date.parse('2026-03-07T23:45-05:00') }]);
});

test('a date more than one day in the future is refused beside the field', async () => {
  await openNewYorkSession('America/New_York');
  await pressButton('Edit session');
  await pickStart('date', '2026-04-03');

  await pressButton('Save session');

  expect(await screen.findByText('The date cannot be more than 1 day in the future.')).toBeOnTheScreen();
});
