import { screen } from '@testing-library/react-native';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { addRig, addSessions } from '../support/builders';
import { enterText, pressButton, pressByRole, renderApp } from '../support/renderApp';
import { saveAndGetRig, waitForRoute } from '../support/rigEditor';

const PREMIUM_COMPONENTS = [
  { type: 'float', description: 'Waggler', color: 'Orange', size: '4 g', material: 'Balsa' },
  { type: 'swivel', description: 'Micro swivel', size: '#12' },
  { type: 'hook', description: 'Spade end', material: 'Carbon steel' },
];

/** Fills the notebook with Premium: 5 rigs, of which 2 are variants, and 15 sessions. Then ends the subscription. */
async function seedLapsedNotebook(services) {
  const rig = await addRig(services, { name: 'Canal float', components: PREMIUM_COMPONENTS, photoCount: 3 });
  await addRig(services, { name: 'Ned rig' });
  await addRig(services, { name: 'Streamer' });
  await services.rigs.createVariant({ parentRigId: rig.id, variantName: 'Heavier' });
  const variantId = await services.rigs.createVariant({ parentRigId: rig.id, variantName: 'Lighter' });
  const sessions = await addSessions(services, rig.id, 15);
  await setPremium(services, false);
  return { ...(await services.rigs.getRig(rig.id)), variantId, sessions };
}

const launchLapsedApp = () => renderApp({ isPremium: true, seed: seedLapsedNotebook });

async function openLapsedRigScreen(routeName) {
  const app = await launchLapsedApp();
  await app.openScreen(routeName, { rigId: app.seeded.rig.id });
  return app;
}

describe('everything stays readable', () => {
  test('Rigs lists all five rigs', async () => {
    await launchLapsedApp();
    for (const name of ['Canal float', 'Ned rig', 'Streamer', 'Heavier', 'Lighter']) {
      expect(await screen.findByText(name)).toBeOnTheScreen();
    }
  });

  test('Rig Detail shows the premium fields', async () => {
    await openLapsedRigScreen('RigDetail');
    expect(await screen.findByLabelText(/Float, Waggler, 4 g, Orange, Balsa/)).toBeOnTheScreen();
  });
});

describe('everything stays editable', () => {
  test('saving a rig removes no component, field, photo or session', async () => {
    const app = await openLapsedRigScreen('RigEditor');
    const { rig, photos } = app.seeded;
    await enterText('Name', 'Renamed');
    expect(await saveAndGetRig(app)).toMatchObject({
      rig: { name: 'Renamed', components: rig.components },
      photos,
      totals: { sessionCount: 15 },
    });
  });

  test('a premium field that has a value can be changed', async () => {
    const app = await openLapsedRigScreen('RigEditor');
    await pressButton('Waggler');
    await enterText('Material', 'Peacock quill');
    await pressButton('Save');
    expect((await saveAndGetRig(app, 'Save changes')).rig.components[0].material).toBe('Peacock quill');
  });

  test('the third photo can get a caption', async () => {
    const app = await openLapsedRigScreen('RigEditor');
    await enterText('Caption of photo 3', 'Shotting');
    expect((await saveAndGetRig(app)).photos.map(({ caption }) => caption)).toEqual([null, null, 'Shotting']);
  });

  test('a variant can be renamed', async () => {
    const app = await launchLapsedApp();
    await app.openScreen('RigEditor', { rigId: app.seeded.variantId });
    await enterText('Variant name', 'Lightest');
    expect((await saveAndGetRig(app)).rig.variantName).toBe('Lightest');
  });

  test('the 15th session can be changed', async () => {
    const app = await launchLapsedApp();
    const sessionId = app.seeded.sessions.at(-1).id;
    await app.openScreen('SessionDetail', { sessionId });
    await pressButton('Edit session');
    await enterText('Session notes', 'Windy');
    await pressButton(/^Save/);
    await waitForRoute(app, 'SessionDetail');
    expect((await app.services.sessions.getSession(sessionId)).session.notes).toBe('Windy');
  });
});

describe('each addition opens Upgrade', () => {
  test.each([
    ['rigLimit', 'Tabs', ['Add rig']],
    ['photoLimit', 'RigEditor', ['Library']],
    ['componentType', 'RigEditor', ['Add float, Premium']],
    ['componentField', 'RigEditor', ['Micro swivel', 'Material, Premium']],
  ])('%s', async (reason, routeName, buttonNames) => {
    const app = await openLapsedRigScreen(routeName);
    for (const name of buttonNames) await pressButton(name);
    expect(await waitForRoute(app, 'Upgrade')).toEqual({ reason });
    expect(await app.services.rigs.getUsage()).toEqual({ rigCount: 5, sessionCount: 15 });
  });

  test('sessionLimit', async () => {
    const app = await openLapsedRigScreen('SessionLog');
    await pressByRole('radio', /^3 stars/);
    await pressButton('Save session');
    expect(await waitForRoute(app, 'Upgrade')).toEqual({ reason: 'sessionLimit' });
    expect(await app.services.rigs.getUsage()).toEqual({ rigCount: 5, sessionCount: 15 });
  });
});
