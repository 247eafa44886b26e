import { screen } from '@testing-library/react-native';
import { addRig, addSessions } from '../support/builders';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const COMPONENTS = [
  { type: 'mainLine', description: 'Braid', size: '30 lb' },
  { type: 'swivel', description: 'Rolling swivel' },
  { type: 'leader', description: 'Fluorocarbon', color: 'Clear', lengthText: '45 cm' },
  { type: 'lure', description: 'Paddle-tail shad', color: 'Pearl white' },
];

const removeIds = (components) => components.map(({ id, ...fields }) => fields);

async function addRigWithSessions(services) {
  const rig = await addRig(services, { name: 'River shad', components: COMPONENTS });
  await addSessions(services, rig.id, 2);
  return rig;
}

test('duplicating a rig as "Darker leader" gives a rig with the same components, the parent link and 0 sessions', async () => {
  const { navigation, seeded: parent, services } = await renderApp({ isPremium: true, seed: addRigWithSessions });

  await pressButton(/^River shad/);
  await pressButton('More actions');
  await pressButton('Duplicate as variant');
  await enterText('Variant name', 'Darker leader');
  await pressButton('Create variant');

  expect(await screen.findByRole('heading', { name: 'Darker leader' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^River shad, .*2 sessions/ })).toBeOnTheScreen();
  expect(screen.getByText('Same setup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions: 0')).toBeOnTheScreen();
  const { rig: variant } = await services.rigs.getRig(navigation.getCurrentRoute().params.rigId);
  expect(variant.parentRigId).toBe(parent.id);
  expect(removeIds(variant.components)).toEqual(removeIds(parent.components));
});
