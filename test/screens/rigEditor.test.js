import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { addRig, addSession } from '../support/builders';
import { enterText, pressButton, pressByRole, renderApp } from '../support/renderApp';
import {
  fireFieldEvent,
  openNewRigEditor,
  openSavedRigEditor,
  saveAndGetRig,
  waitForRoute,
} from '../support/rigEditor';

const HOOK = { type: 'hook', description: 'Octopus', size: '#6' };
const LEADER = { type: 'leader', description: 'Trace' };

const getDescriptions = ({ rig }) => rig.components.map(({ description }) => description);

async function addComponent(buttonName, description) {
  await pressButton(buttonName);
  await enterText('Description', description);
}

describe('saving', () => {
  test('a rig needs only a name', async () => {
    const app = await openNewRigEditor();
    await enterText('Name', 'Ned');
    await pressButton('Add hook');
    expect((await saveAndGetRig(app)).rig).toMatchObject({ name: 'Ned', style: 'other', components: [] });
  });

  test('a missing name blocks the save with a message', async () => {
    const app = await openNewRigEditor();
    await pressButton('Save');
    expect(await screen.findByText('Give this rig a name.')).toBeOnTheScreen();
    expect(await app.services.rigs.getUsage()).toMatchObject({ rigCount: 0 });
  });

  test('Save expands the collapsed component that has an error, with all its text', async () => {
    await openNewRigEditor();
    await enterText('Name', 'Ned');
    await addComponent('Add hook', 'x'.repeat(121));
    await pressButton('Add lure');

    await pressButton('Save');

    expect(await screen.findByText('Use at most 120 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('x'.repeat(121));
  });

  test('a tag that is typed but not confirmed is saved', async () => {
    const app = await openSavedRigEditor({});
    await enterText('Tags', 'river');
    await fireFieldEvent('Tags', 'submitEditing');
    await enterText('Tags', 'weeds');
    expect((await saveAndGetRig(app)).rig.tags).toEqual(['river', 'weeds']);
  });

  test('a double tap saves once', async () => {
    const app = await openNewRigEditor();
    const saveRig = jest.spyOn(app.services.rigs, 'saveRig');
    await enterText('Name', 'Ned');
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

    await waitForRoute(app, 'RigDetail');
    expect(saveRig).toHaveBeenCalledTimes(1);
  });

  test('a full disk keeps the form, says why, and allows another try', async () => {
    const app = await openNewRigEditor();
    const setMaxPageCount = (count) =>
      app.services.notebook.read((connection) => connection.execute(`PRAGMA max_page_count = ${count}`));
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await setMaxPageCount(1);
    await enterText('Name', 'Ned');
    await enterText('Notes', '🎣'.repeat(2000));

    await pressButton('Save');
    expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen();
    await pressButton('OK');
    await setMaxPageCount(10000);
    warn.mockRestore();

    expect((await saveAndGetRig(app)).rig).toMatchObject({ name: 'Ned', notes: '🎣'.repeat(2000) });
  });
});

describe('depth', () => {
  test.each([
    ['3,5', 1.0668],
    ['4m', 4],
    ['2 1/2', 0.762],
  ])('%j in a field in feet is saved as %d m', async (text, expectedDepthM) => {
    const app = await openSavedRigEditor({});
    await pressButton(/^Conditions/);
    await enterText('Depth', text);
    expect((await saveAndGetRig(app)).rig.conditions.depthM).toBe(expectedDepthM);
  });

  test.each([
    ['3-5', 'Enter one depth, not a range.'],
    ['-2', 'Depth cannot be negative.'],
    ['501 m', /at most 500 m/],
    ['1,250', /ambiguous/],
  ])('%j is refused beside its field, which Save reveals', async (text, message) => {
    await openSavedRigEditor({});
    await pressButton(/^Conditions/);
    await enterText('Depth', text);
    await pressButton(/^Conditions/);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Depth')).toHaveDisplayValue(text);
  });

  test('12.5 ft stays 12.5 ft when it is reopened and saved ten times', async () => {
    const app = await openSavedRigEditor({ conditions: { depthM: 3.81 } });
    for (let saveCount = 0; saveCount < 10; saveCount++) {
      await enterText('Name', `Save ${saveCount}`);
      await saveAndGetRig(app);
      await app.openScreen('RigEditor', { rigId: app.seeded.id });
    }
    await pressButton(/^Conditions/);
    expect(screen.getByLabelText('Depth')).toHaveDisplayValue('12.5');
  });
});

describe('components', () => {
  test('a new component takes the usual position for its type', async () => {
    const app = await openSavedRigEditor({});
    await addComponent('Add lure', 'Shad');
    await addComponent('Add rod', 'Rod');
    await addComponent('Add leader', 'Trace');
    expect(getDescriptions(await saveAndGetRig(app))).toEqual(['Rod', 'Trace', 'Shad']);
  });

  test('Move up changes the order on the line', async () => {
    const app = await openSavedRigEditor({ components: [LEADER, HOOK] });
    await pressButton(/^Order on the line/);
    await pressByRole('radio', /^2 of 2/);
    await pressButton('Move up');
    await pressButton('Close');
    expect(getDescriptions(await saveAndGetRig(app))).toEqual(['Octopus', 'Trace']);
  });

  test('an edit from Order on the line shows in its diagram', async () => {
    await openSavedRigEditor({ components: [HOOK] });
    await pressButton(/^Order on the line/);
    await pressByRole('radio', /^1 of 1/);
    await pressButton('Edit');
    await enterText('Description', 'Circle');
    await pressButton('Done');
    expect(await screen.findByText('Circle')).toBeOnTheScreen();
  });

  test('Undo puts a removed component back at its index', async () => {
    const app = await openSavedRigEditor({ components: [LEADER, HOOK] });
    await pressButton('Trace');
    await pressButton('Remove leader');
    await pressButton('Undo');
    expect((await saveAndGetRig(app)).rig.components).toEqual(app.seeded.components);
  });

  test('a 61st component is refused with the limit', async () => {
    await openSavedRigEditor({ components: Array(60).fill(HOOK) });
    await pressButton('Add knot');
    expect(await screen.findByText(/at most 60 parts/)).toBeOnTheScreen();
  });

  test.each([
    [true, { size: '#6', material: 'Steel' }],
    [false, { size: '#6', material: null }],
  ])('with isPremium=%s, an earlier component fills %j', async (isPremium, expectedFields) => {
    const seed = (services) => addRig(services, { components: [{ ...HOOK, material: 'Steel' }] });
    const app = await openNewRigEditor({ isPremium: true, seed });
    await act(() => setPremium(app.services, isPremium));
    await enterText('Name', 'Second rig');
    await addComponent('Add hook', 'oct');

    await pressButton('Use Octopus');
    await screen.findByDisplayValue('#6');

    expect((await saveAndGetRig(app)).rig.components).toMatchObject([{ description: 'Octopus', ...expectedFields }]);
  });
});

describe('the free plan', () => {
  test('a swivel opens Upgrade', async () => {
    const app = await openNewRigEditor();
    await pressButton('Add swivel, Premium');
    expect(await waitForRoute(app, 'Upgrade')).toEqual({ reason: 'componentType' });
  });

  test('a locked field opens Upgrade, and the form returns intact and unlocked', async () => {
    const app = await openNewRigEditor();
    await enterText('Name', 'Ned');
    await addComponent('Add weight', 'Split shot');

    await pressButton('Material, Premium');
    await waitForRoute(app, 'Upgrade');
    await act(() => setPremium(app.services, true));
    await act(async () => app.navigation.goBack());
    await enterText('Material', 'Tin');

    const { rig } = await saveAndGetRig(app);
    expect(rig).toMatchObject({ name: 'Ned', components: [{ description: 'Split shot', material: 'Tin' }] });
  });
});

describe('drafts', () => {
  async function relaunchApp({ services, device }) {
    await waitFor(async () => expect(await services.drafts.listDrafts('rig:')).toHaveLength(1));
    screen.unmount();
    return renderApp({ device });
  }

  test('after a process kill, Continue restores a new rig with its photo', async () => {
    const firstApp = await openNewRigEditor();
    await pressButton('Camera');
    await enterText('Caption of photo 1', 'Knot');
    await enterText('Name', 'Ned');
    await addComponent('Add hook', 'Jig head');

    const app = await relaunchApp(firstApp);
    await pressButton('Continue');

    const { rig, photos } = await saveAndGetRig(app);
    expect(rig).toMatchObject({ name: 'Ned', components: [{ description: 'Jig head' }] });
    expect(await app.services.photos.readFile(photos[0].contentHash)).not.toBeNull();
    expect(await app.services.drafts.listDrafts('rig:')).toEqual([]);
  });

  test('discarding resumed changes shows the stored rig', async () => {
    const firstApp = await openSavedRigEditor({ name: 'Stored' });
    await enterText('Name', 'Unsaved');
    const app = await relaunchApp(firstApp);
    await app.openScreen('RigEditor', { rigId: firstApp.seeded.id });
    await screen.findByDisplayValue('Unsaved');

    await pressButton('Discard these changes');
    await pressButton('Discard draft');

    expect(await screen.findByDisplayValue('Stored')).toBeOnTheScreen();
  });

  test('closing a changed form asks first', async () => {
    await openNewRigEditor();
    await enterText('Name', 'Ned');
    await pressButton('Close');
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('closing a form whose groups were only expanded does not ask', async () => {
    const app = await openSavedRigEditor({ components: [HOOK], photoCount: 1 });
    await pressButton('Octopus');
    await pressButton(/^Conditions/);
    await pressButton('Close');
    await waitForRoute(app, 'Rigs');
    expect(await app.services.drafts.listDrafts('rig:')).toEqual([]);
  });
});

describe('a notebook change while the form is open', () => {
  test('an edit from elsewhere gives a warning and leaves the fields', async () => {
    const app = await openSavedRigEditor({ name: 'Stored' });
    await enterText('Species', 'Pike');

    await act(() => app.services.rigs.saveRig({ rig: { ...app.seeded, name: 'Synced', species: 'Perch' } }));

    expect(await screen.findByText(/This rig has changed since you began/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stored');
    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Pike');
  });

  test('after a deletion from elsewhere, Save brings back the rig and its photo', async () => {
    const app = await openSavedRigEditor({ photoCount: 1 });
    await act(() => app.services.deletion.deleteRig(app.seeded.id));
    await screen.findByText(/Saving brings it back/);
    expect((await saveAndGetRig(app)).photos).toHaveLength(1);
  });
});

describe('a rig that has sessions', () => {
  async function changeHookOfFishedRig(options) {
    const app = await openSavedRigEditor({ components: [HOOK], photoCount: 1 }, options);
    await act(() => addSession(app.services, app.seeded.id));
    await pressButton('Octopus');
    await enterText('Size', '#2');
    await pressButton('Save');
    await screen.findByText(/1 session will count for the changed setup/);
    return app;
  }

  test('Save changes updates the rig', async () => {
    const app = await changeHookOfFishedRig();
    const { rig } = await saveAndGetRig(app, 'Save changes');
    expect(rig).toMatchObject({ id: app.seeded.id, components: [{ size: '#2' }] });
  });

  test('Save as variant puts the change in a new rig and leaves the parent', async () => {
    const app = await changeHookOfFishedRig({ isPremium: true });
    await pressButton('Save as variant');
    await enterText('Variant name', 'Bigger hook');

    expect(await saveAndGetRig(app, 'Create variant')).toMatchObject({
      rig: { parentRigId: app.seeded.id, variantName: 'Bigger hook', components: [{ size: '#2' }] },
      photos: [{ caption: null }],
      totals: { sessionCount: 0 },
    });
    expect((await app.services.rigs.getRig(app.seeded.id)).rig).toEqual(app.seeded);
  });

  test('Save as variant opens Upgrade on the free plan', async () => {
    const app = await changeHookOfFishedRig();
    await pressButton('Save as variant');
    expect(await waitForRoute(app, 'Upgrade')).toEqual({ reason: 'variants' });
  });
});

describe('a variant name', () => {
  async function openVariantEditor() {
    async function seed(services) {
      const { id: parentRigId } = await addRig(services);
      await services.rigs.createVariant({ parentRigId, variantName: 'Dark' });
      return services.rigs.createVariant({ parentRigId, variantName: 'Light' });
    }
    const app = await renderApp({ isPremium: true, seed });
    await app.openScreen('RigEditor', { rigId: app.seeded });
    return app;
  }

  test('can be changed', async () => {
    const app = await openVariantEditor();
    await enterText('Variant name', 'Pale');
    expect((await saveAndGetRig(app)).rig.variantName).toBe('Pale');
  });

  test('that a sibling has is refused beside its field', async () => {
    await openVariantEditor();
    await enterText('Variant name', ' DARK');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('This rig already has a variant with that name.');
  });
});
