import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addRig } from '../support/builders';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

const LEADER = { type: 'leader', description: 'Wire trace', lengthText: '45 cm' };
const KNOT = { type: 'knot', description: 'Palomar' };
const LURE = { type: 'lure', description: 'Shad', color: 'white' };

const addShadRig = (services, fields) =>
  addRig(services, { species: 'Pike', notes: 'Wet the knot.', components: [LEADER, KNOT, LURE], ...fields });

async function openChecklist({ seed = addShadRig, ...options } = {}) {
  const app = await renderApp({ seed, ...options });
  await app.openScreen('Rebuild', { rigId: app.seeded.id });
  await screen.findByRole('heading', { name: 'Rebuild' });
  return app;
}

const findStepLabels = async () =>
  (await screen.findAllByRole('checkbox')).map((step) => step.props.accessibilityLabel);

test('Rig Detail opens the parts in tying order on the free plan', async () => {
  await renderApp({ seed: addShadRig });
  await pressButton(/River shad/);
  await pressButton('Rebuild');
  expect(await findStepLabels()).toEqual([
    'Step 1: Leader, Wire trace, 45 cm',
    'Step 2: Knot, Palomar',
    'Step 3: Lure, Shad, white',
  ]);
});

test('the notes and photos are on the checklist', async () => {
  await openChecklist({ seed: (services) => addShadRig(services, { photoCount: 1 }) });
  expect(await screen.findByText('Wet the knot.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('the screen stays awake', async () => {
  const useKeepAwake = jest.fn();
  await openChecklist({ device: createTestDevice({ useKeepAwake }) });
  expect(useKeepAwake).toHaveBeenCalled();
});

test('progress survives a relaunch', async () => {
  const { device, seeded } = await openChecklist();
  await pressByRole('checkbox', /Palomar/);
  screen.unmount();

  await openChecklist({ device, seed: async () => seeded });

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(/Palomar/);
});

test('Start over clears the progress', async () => {
  await openChecklist();
  await pressButton('Mark step done');
  await pressButton('Start over');
  expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
});

test('the last step offers Log session', async () => {
  await openChecklist();
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await pressButton('Mark step done');
  await pressButton('Log session');
  expect(await screen.findByRole('button', { name: 'Save session' })).toBeOnTheScreen();
});

describe('a variant', () => {
  async function addVariant(services) {
    const parent = await addShadRig(services);
    const components = [{ type: 'swivel', description: 'Snap' }, KNOT, { ...LURE, color: 'red' }];
    return addRig(services, { parentRigId: parent.id, variantName: 'Red', components });
  }

  test('marks its new and changed parts', async () => {
    await openChecklist({ isPremium: true, seed: addVariant });
    expect(await findStepLabels()).toEqual([
      'Step 1: Swivel, Snap. New in this variant',
      'Step 2: Knot, Palomar',
      'Step 3: Lure, Shad, red. Color was white',
    ]);
  });

  test('names the parts that it leaves out', async () => {
    await openChecklist({ isPremium: true, seed: addVariant });
    expect(await screen.findByText(/Left out: Wire trace\./)).toBeOnTheScreen();
  });
});

test('the parts list is shared as plain text', async () => {
  const { device } = await openChecklist();
  await pressButton('Share parts list');
  expect(device.shares).toEqual([
    {
      text: 'River shad\nPike\n\n1. Leader, Wire trace, 45 cm\n2. Knot, Palomar\n3. Lure, Shad, white\n\nWet the knot.',
    },
  ]);
});

test('a rig without parts offers to add them', async () => {
  await openChecklist({ seed: addRig });
  expect(await screen.findByRole('button', { name: 'Add parts' })).toBeOnTheScreen();
});

test('the progress is announced to screen readers after a step', async () => {
  await openChecklist();
  await pressButton('Mark step done');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 of 3 done');
});
