import { screen, waitFor } from '@testing-library/react-native';
import { addRig, addSession } from '../support/builders';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { chooseConfidence, saveSessionForm } from '../support/sessionForm';

const SHAD_ROW = /^Sat 2, River shad/;
const JIG_ROW = /^Mon 28, Dock jig/;

const findRow = (name) => screen.findByRole('button', { name });
const waitUntilRowIsGone = (name) => waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());

async function openSessionsTab() {
  const app = await renderApp({
    async seed(services) {
      services.adapters.clock.setTime('2027-01-10T12:00Z');
      const [shad, jig] = [await addRig(services), await addRig(services, { name: 'Dock jig' })];
      await addSession(services, shad.id, {
        startedAt: Date.parse('2027-01-02T06:40Z'),
        durationMinutes: 150,
        catches: 3,
        bites: 12,
        misses: 7,
        confidence: 4,
        conditions: { clarity: 'stained', wind: 'light', depthM: 3.81, timeOfDay: 'dawn' },
        catchNotes: '3 pike',
        notes: 'Slow retrieve',
      });
      await addSession(services, jig.id, { startedAt: Date.parse('2026-12-28T12:00Z'), catches: 1 });
      return { shad, jig };
    },
  });
  await openTab('Sessions');
  await findRow(SHAD_ROW);
  return app;
}

async function filterByDockJig() {
  await pressButton('Filter by rig, All rigs');
  await pressButton(/^Dock jig/);
  await waitUntilRowIsGone(SHAD_ROW);
}

test('without a rig, the empty state leads to the rig editor', async () => {
  const { navigation } = await renderApp();
  await openTab('Sessions');

  await pressButton('Create a rig');

  expect(navigation.getCurrentRoute().name).toBe('RigEditor');
});

test('sessions are listed by month under the chart', async () => {
  await openSessionsTab();

  expect(screen.getAllByRole('heading', { name: /20\d\d/ }).map(({ props }) => props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
  expect(await screen.findByLabelText(/November 0 catches, December 1 catch, January 3 catches$/)).toBeOnTheScreen();
});

test('the rig filter applies to the list and the chart', async () => {
  await openSessionsTab();

  await filterByDockJig();

  expect(await findRow(JIG_ROW)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/December 1 catch, January 0 catches$/)).toBeOnTheScreen();
});

test('the rig filter ends when its rig is deleted', async () => {
  const { seeded, services } = await openSessionsTab();
  await filterByDockJig();

  await services.deletion.deleteRig(seeded.jig.id);

  expect(await findRow(SHAD_ROW)).toBeOnTheScreen();
});

test('the add button asks for a rig, and Save returns to the list with the new session', async () => {
  await openSessionsTab();

  await pressButton('Add session');
  await pressButton(/^Dock jig/);
  await chooseConfidence(2);
  await saveSessionForm();

  expect(await findRow(/^Today 10, Dock jig/)).toBeOnTheScreen();
});

test('Session Detail shows every field', async () => {
  await openSessionsTab();

  await pressButton(SHAD_ROW);

  await screen.findByText('Sat, Jan 2, 2027');
  const resultTexts = ['6:40 AM', '3', '12', '7', '4 · Good', '25%', '2 h 30 min'];
  const otherTexts = ['River shad', 'Stained', 'Light', '12.5 ft', 'Dawn', '3 pike', 'Slow retrieve'];
  [...resultTexts, ...otherTexts].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('a deleted session leaves the list, and Undo restores it', async () => {
  await openSessionsTab();
  await pressButton(SHAD_ROW);
  await pressButton('Delete session');
  expect(await screen.findByText(/Recently deleted for 30 days/)).toBeOnTheScreen();

  await pressButton('Delete');
  await findRow(JIG_ROW);
  await waitUntilRowIsGone(SHAD_ROW);
  await pressButton('Undo');

  expect(await findRow(SHAD_ROW)).toBeOnTheScreen();
});

test('Session Detail says so when its session is deleted elsewhere', async () => {
  const { seeded, services } = await openSessionsTab();
  await pressButton(SHAD_ROW);
  await screen.findByText('Slow retrieve');

  await services.deletion.deleteRig(seeded.shad.id);

  expect(await screen.findByText('This session was deleted')).toBeOnTheScreen();
});
