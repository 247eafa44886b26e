import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addRig, addSession, addSessions } from '../support/builders';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const LURE = { type: 'lure', description: 'Paddle-tail shad', color: 'Pearl white' };

/** Opens Rig Detail for the rig that seed returns. */
async function renderRigDetail(seed, options) {
  const app = await renderApp({ seed, ...options });
  await app.openScreen('RigDetail', { rigId: app.seeded.id });
  await screen.findByRole('button', { name: 'More actions' });
  return app;
}

async function addRigWithChildren(services) {
  const rig = await addRig(services, { photoCount: 1 });
  await addSessions(services, rig.id, 2);
  return rig;
}

async function addChartreuseVariant(services) {
  const parent = await addRig(services, { components: [LURE] });
  const source = { rig: { ...parent, components: [{ ...parent.components[0], color: 'Chartreuse' }] }, photos: [] };
  const id = await services.rigs.createVariant({ parentRigId: parent.id, variantName: 'Bright', source });
  await addSession(services, id, { catches: 4 });
  return { id, parent };
}

const addParentOfVariant = async (services) => (await addChartreuseVariant(services)).parent;

async function chooseAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

async function deleteShownRig() {
  await chooseAction('Delete');
  await pressButton('Delete rig');
  await screen.findByText('Never lose a rig that worked');
}

describe('content', () => {
  test('every field of the rig is shown', async () => {
    await renderRigDetail((services) =>
      addRig(services, {
        species: 'Pike',
        style: 'spin',
        tags: ['weeds'],
        placeLabel: 'Mill basin',
        notes: 'Count it down.',
        conditions: { clarity: 'stained', wind: 'strong', depthM: 3.048, timeOfDay: 'dusk' },
        components: [LURE],
      }),
    );

    for (const text of ['Pike · Spin', 'weeds', 'Mill basin', 'Count it down.', 'Stained', 'Strong', '10 ft', 'Dusk']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText(/^1 of 1: .*Paddle-tail shad.*Pearl white/)).toBeOnTheScreen();
  });

  test('sessions with 0, 0 and 3 catches show 1.0 per session, and catches per hour of the timed one', async () => {
    await renderRigDetail(async (services) => {
      const rig = await addRig(services);
      await addSessions(services, rig.id, 2, { catches: 0 });
      await addSession(services, rig.id, { catches: 3, bites: 5, misses: 2, durationMinutes: 120 });
      return rig;
    });

    for (const label of ['Catches per session: 1.0', 'Catches per hour: 1.5', 'Catches: 3', 'Bites: 5', 'Misses: 2']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('a rig deleted while it is open shows the deleted state', async () => {
    const { seeded, services } = await renderRigDetail(addRig);

    await act(() => services.deletion.deleteRig(seeded.id));

    expect(await screen.findByRole('heading', { name: /deleted/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log session' })).toBeNull();
  });
});

describe('deletion', () => {
  test('the dialog names what is deleted and how to restore it', async () => {
    await renderRigDetail(addRigWithChildren);

    await chooseAction('Delete');

    expect(screen.getByText(/its 2 sessions and 1 photo.*30 days from Recently deleted/)).toBeOnTheScreen();
  });

  test('Cancel keeps the rig', async () => {
    const { services } = await renderRigDetail(addRigWithChildren);

    await chooseAction('Delete');
    await pressButton('Cancel');

    expect(await services.rigs.getUsage()).toEqual({ rigCount: 1, sessionCount: 2 });
  });

  test('Undo restores the rig with its sessions and photo', async () => {
    const { seeded, services } = await renderRigDetail(addRigWithChildren);
    await deleteShownRig();

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^River shad, 2 sessions/ })).toBeOnTheScreen();
    expect((await services.rigs.getRig(seeded.id)).photos).toHaveLength(1);
  });

  test('Undo opens Upgrade when the free plan has no room left', async () => {
    const { navigation, services } = await renderRigDetail(addRig);
    await deleteShownRig();
    await act(() => Promise.all(['One', 'Two', 'Three'].map((name) => addRig(services, { name }))));

    await pressButton('Undo');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason: 'rigLimit' } }),
    );
  });

  test('a failed Undo gives its cause', async () => {
    const { services } = await renderRigDetail(addRig);
    await deleteShownRig();
    jest.spyOn(services.deletion, 'restoreRig').mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Undo');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('variants', () => {
  test('a parent lists its variant with the changes and the results', async () => {
    await renderRigDetail(addParentOfVariant, { isPremium: true });

    const name = /^Bright, Lure color: Chartreuse, 4\.0 catches per session, 1 session/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('a double tap on a variant opens it once', async () => {
    const { navigation } = await renderRigDetail(addParentOfVariant, { isPremium: true });
    const row = screen.getByRole('button', { name: /^Bright/ });

    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'RigDetail', 'RigDetail']);
  });

  test('a variant of a deleted parent says so', async () => {
    const { seeded, services } = await renderRigDetail(addChartreuseVariant, { isPremium: true });

    await act(() => services.deletion.deleteRig(seeded.parent.id));

    expect(await screen.findByText(/The original is no longer in your notebook/)).toBeOnTheScreen();
  });

  test('the name of a sibling is refused beside the field, and the text stays', async () => {
    await renderRigDetail(addParentOfVariant, { isPremium: true });
    await chooseAction('Duplicate as variant');

    await enterText('Variant name', ' BRIGHT');
    await pressButton('Create variant');

    expect(await screen.findByText('This rig already has a variant with that name.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Variant name')).toHaveDisplayValue(' BRIGHT');
  });

  test('a double tap on Create variant submits once', async () => {
    const { services } = await renderRigDetail(addRig, { isPremium: true });
    const createVariant = jest.spyOn(services.rigs, 'createVariant');
    await chooseAction('Duplicate as variant');
    await enterText('Variant name', 'Darker leader');
    const button = screen.getByRole('button', { name: 'Create variant' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByRole('heading', { name: 'Darker leader' });
    expect(createVariant).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Duplicate as variant, Premium', 'variants'],
    ['Compare with…, Premium', 'compare'],
    ['Share as PDF, Premium', 'export'],
  ])('on the free plan "%s" opens Upgrade', async (name, reason) => {
    const { navigation } = await renderRigDetail(addRig);

    await chooseAction(name);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Upgrade', params: { reason } });
  });
});

test('Compare opens a variant beside its parent', async () => {
  await renderRigDetail(addChartreuseVariant, { isPremium: true });

  await chooseAction('Compare with…');

  expect(await screen.findByLabelText('Lure color, changed: Pearl white to Chartreuse')).toBeOnTheScreen();
});

describe('photo viewer', () => {
  const addRigWithPhotos = (services) => addRig(services, { photoCount: 3 });

  test('it opens at the pressed photo and pages on', async () => {
    await renderRigDetail(addRigWithPhotos, { isPremium: true });

    await pressButton('Open photo 2 of 3');
    await screen.findByRole('heading', { name: 'Photo 2 of 3' });
    await pressButton('Next photo');

    expect(await screen.findByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
  });

  test('it shows a remaining photo when the open one is removed', async () => {
    const { seeded, services } = await renderRigDetail(addRigWithPhotos, { isPremium: true });
    await pressButton('Open photo 3 of 3');
    await screen.findByRole('heading', { name: 'Photo 3 of 3' });
    const initial = await services.rigs.getRig(seeded.id);

    await act(() => services.rigs.saveRig({ rig: initial.rig, photos: initial.photos.slice(0, 1), initial }));

    expect(await screen.findByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});
