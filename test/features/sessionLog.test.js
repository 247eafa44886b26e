import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addRig, addSession } from '../support/builders';
import { enterText, openTab, pressButton, pressByRole, renderApp } from '../support/renderApp';
import { chooseConfidence, listStoredSessions, openNewSessionForm, saveSessionForm } from '../support/sessionForm';

const getField = (label) => screen.getByLabelText(label);

async function keepAsDraft() {
  await pressButton('Close');
  await pressButton('Keep as draft');
  await waitFor(() => expect(screen.queryByLabelText('Catches')).toBeNull());
}

async function openEditForm(sessionFields) {
  const app = await renderApp({
    async seed(services) {
      await addRig(services, { name: 'Dock jig' });
      return addSession(services, (await addRig(services)).id, sessionFields);
    },
  });
  await app.openScreen('SessionDetail', { sessionId: app.seeded.id });
  await pressButton('Edit session');
  await screen.findByLabelText('Catches');
  return app;
}

test('from launch, a session is logged in four taps plus its counts', async () => {
  const { navigation, services } = await renderApp({ seed: (seedServices) => addRig(seedServices) });

  await pressButton(/^River shad/);
  await pressButton('Log session');
  await pressButton('Increase catches');
  await pressButton('Increase bites');
  await chooseConfidence(4);
  await saveSessionForm();

  expect(await listStoredSessions(services)).toMatchObject([{ catches: 1, bites: 1, misses: 0, confidence: 4 }]);
  expect(navigation.getCurrentRoute().name).toBe('RigDetail');
});

test('every typed field is saved', async () => {
  const { services } = await openNewSessionForm();
  await enterText('Catches', ' 02');
  await enterText('Bites', '12');
  await enterText('Misses', '');
  await chooseConfidence(5);
  await pressByRole('radio', 'Muddy');
  await pressByRole('radio', 'Strong');
  await enterText('Depth', '3,5 m');
  await enterText('Hours', '1,5');
  await enterText('Species and sizes caught', '2 pike ');
  await enterText('Session notes', 'Slow retrieve');

  await saveSessionForm();

  expect(await listStoredSessions(services)).toMatchObject([
    {
      catches: 2,
      bites: 12,
      misses: 0,
      confidence: 5,
      conditions: { clarity: 'muddy', wind: 'strong', depthM: 3.5, timeOfDay: null },
      durationMinutes: 90,
      catchNotes: '2 pike',
      notes: 'Slow retrieve',
    },
  ]);
});

test('a double tap on Save stores one session and leaves one screen', async () => {
  const { navigation, services } = await openNewSessionForm();
  await chooseConfidence(3);
  const saveButton = screen.getByRole('button', { name: 'Save session' });

  await act(() => Promise.all([fireEvent.press(saveButton), fireEvent.press(saveButton)]));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Rigs'));
  expect(await listStoredSessions(services)).toHaveLength(1);
});

describe('validation', () => {
  test('confidence has no default', async () => {
    await openNewSessionForm();

    await pressButton('Save session');

    expect(await screen.findByText('Choose your confidence, from 1 to 5 stars.')).toBeOnTheScreen();
  });

  test('the misses error ends when bites are raised', async () => {
    await openNewSessionForm();
    await pressButton('Increase misses');
    await pressButton('Save session');
    await screen.findByText('Misses cannot exceed bites.');

    await pressButton('Increase bites');

    await waitFor(() => expect(screen.queryByText('Misses cannot exceed bites.')).toBeNull());
  });

  test('1,500 pasted characters stay in the notes, with a message that gives the limit', async () => {
    const { services } = await openNewSessionForm();
    await chooseConfidence(3);
    await enterText('Session notes', 'x'.repeat(1500));

    await pressButton('Save session');

    expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
    expect(getField('Session notes')).toHaveDisplayValue('x'.repeat(1500));
    expect(await listStoredSessions(services)).toEqual([]);
  });

  test('a depth range is refused with its cause', async () => {
    await openNewSessionForm();
    await chooseConfidence(3);
    await enterText('Depth', '10-12');

    await pressButton('Save session');

    expect(await screen.findByText('Enter one depth, not a range.')).toBeOnTheScreen();
  });

  test('a failed save says why and keeps the form', async () => {
    const { services } = await openNewSessionForm();
    jest.spyOn(services.notebook, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
    await enterText('Catches', '4');
    await chooseConfidence(3);

    await pressButton('Save session');

    expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen();
    await pressButton('OK');
    await saveSessionForm();
    expect(await listStoredSessions(services)).toMatchObject([{ catches: 4 }]);
  });
});

describe('hints', () => {
  test('bites rise only when the hint is accepted', async () => {
    await openNewSessionForm();
    await enterText('Catches', '2');
    await pressButton('Increase misses');
    expect(getField('Bites')).toHaveDisplayValue('0');

    await pressButton('Raise bites to 3');

    expect(getField('Bites')).toHaveDisplayValue('3');
    expect(screen.queryByText(/Raise bites/)).toBeNull();
  });

  test('a time of day that contradicts the clock gets the matching one offered', async () => {
    await openNewSessionForm({
      rigFields: { conditions: { timeOfDay: 'dawn' } },
      seed: ({ adapters }) => adapters.clock.setTime('2027-01-10T15:00Z'),
    });

    await pressButton('Change to Afternoon');

    expect(screen.getByRole('radio', { name: 'Afternoon' })).toBeChecked();
  });

  test('conditions are marked as those of the rig until one changes', async () => {
    await openNewSessionForm({ rigFields: { conditions: { clarity: 'stained' } } });
    expect(await screen.findByText('From this rig')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Stained' })).toBeChecked();

    await pressByRole('radio', 'Clear');

    expect(screen.queryByText('From this rig')).toBeNull();
  });

  test('untouched conditions of a new session follow a change of rig', async () => {
    await openNewSessionForm({
      rigFields: { conditions: { clarity: 'stained' } },
      seed: (services) => addRig(services, { name: 'Dock jig', conditions: { clarity: 'muddy', depthM: 3.048 } }),
    });

    await pressButton('River shad, Change rig');
    await pressButton(/^Dock jig/);

    expect(screen.getByRole('radio', { name: 'Muddy' })).toBeChecked();
    expect(getField('Depth')).toHaveDisplayValue('10');
  });
});

describe('drafts', () => {
  test('after a process kill, the Sessions tab continues the session', async () => {
    const { device } = await openNewSessionForm();
    await enterText('Catches', '6');
    screen.unmount();

    await renderApp({ device });
    await openTab('Sessions');
    await pressButton(/^Continue session, River shad/);

    expect(await screen.findByLabelText('Catches')).toHaveDisplayValue('6');
  });

  test('a rig resumes its own draft after a session on another rig', async () => {
    const { openScreen, rig, services } = await openNewSessionForm();
    await enterText('Catches', '6');
    await keepAsDraft();
    const otherRig = await addRig(services, { name: 'Dock jig' });
    await openScreen('SessionLog', { rigId: otherRig.id });
    await enterText('Catches', '1');
    await keepAsDraft();

    await openScreen('RigDetail', { rigId: rig.id });
    await pressButton('Continue session');

    expect(await screen.findByLabelText('Catches')).toHaveDisplayValue('6');
  });

  test('Start over replaces a draft with an empty form', async () => {
    const { services } = await openNewSessionForm();
    await enterText('Catches', '6');
    await keepAsDraft();
    await openTab('Sessions');
    await pressButton(/^Continue session/);

    await pressButton('Start over');
    await pressButton('Discard draft');

    await waitFor(() => expect(getField('Catches')).toHaveDisplayValue('0'));
    expect(await services.sessionList.listSessionDrafts()).toEqual([]);
  });

  test('saving deletes the draft', async () => {
    const { services } = await openNewSessionForm();
    await chooseConfidence(3);

    await saveSessionForm();

    expect(await services.sessionList.listSessionDrafts()).toEqual([]);
  });

  test('an edit resumes its draft', async () => {
    await openEditForm({ catches: 1 });
    await enterText('Catches', '6');
    await keepAsDraft();

    await pressButton('Edit session');

    expect(await screen.findByLabelText('Catches')).toHaveDisplayValue('6');
  });
});

describe('editing', () => {
  test('a saved session moves to another rig', async () => {
    await openEditForm();

    await pressButton('River shad, Change rig');
    await pressButton(/^Dock jig/);
    await saveSessionForm();

    expect(await screen.findByRole('button', { name: 'Dock jig' })).toBeOnTheScreen();
  });

  test('a depth of 12.5 ft is unchanged after the session is reopened and saved ten times', async () => {
    const { services } = await openEditForm({ conditions: { depthM: 3.81 } });

    for (let saveCount = 0; saveCount < 10; saveCount++) {
      await pressButton('Increase bites');
      await saveSessionForm();
      await pressButton('Edit session');
    }

    expect(await screen.findByLabelText('Depth')).toHaveDisplayValue('12.5');
    expect(await listStoredSessions(services)).toMatchObject([{ bites: 10, conditions: { depthM: 3.81 } }]);
  });

  test('a notebook change does not overwrite the open form', async () => {
    const { seeded: session, services } = await openEditForm({ catches: 1 });
    await enterText('Bites', '9');

    await services.sessions.saveSession({ session: { ...session, catches: 5, bites: 5 } });
    await services.deletion.deleteRig(session.rigId);

    await screen.findByText('Deleted rig');
    expect(getField('Catches')).toHaveDisplayValue('1');
    expect(getField('Bites')).toHaveDisplayValue('9');
  });

  test('a session whose rig was deleted meanwhile asks for another rig', async () => {
    const { rig, services } = await openNewSessionForm({
      seed: (seedServices) => addRig(seedServices, { name: 'Dock jig' }),
    });
    await chooseConfidence(3);
    await services.deletion.deleteRig(rig.id);

    await pressButton('Save session');

    expect(await screen.findByText('This rig has been deleted. Choose another rig.')).toBeOnTheScreen();
    await pressButton(/Change rig$/);
    await pressButton(/^Dock jig/);
    await saveSessionForm();
    expect(await listStoredSessions(services)).toHaveLength(1);
  });
});

test('a change during Discard does not write the draft again', async () => {
  const { services, rig } = await openNewSessionForm();
  const { discardDraft } = services.drafts;
  jest.spyOn(services.drafts, 'discardDraft').mockImplementation(async (key) => {
    await discardDraft(key);
    fireEvent.changeText(getField('Catches'), '3');
  });
  await enterText('Catches', '2');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Catches')).toBeNull());
  expect(await services.sessionList.getNewSessionDraft(rig.id)).toBeNull();
});
