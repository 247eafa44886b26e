import { act, screen } from '@testing-library/react-native';
import { setPremium } from '../../dev/fakes/fakeBilling';
import { addRig, addSession } from '../support/builders';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

async function openCompare() {
  const app = await renderApp({
    isPremium: true,
    async seed(services) {
      const left = await addRig(services, { name: 'Plain', components: [{ type: 'hook', description: 'Octopus' }] });
      const right = await addRig(services, {
        name: 'Beaded',
        components: [
          { type: 'other', description: 'Bead' },
          { type: 'hook', description: 'Octopus' },
        ],
      });
      await addSession(services, left.id, { catches: 1, bites: 4, confidence: 2 });
      await addSession(services, left.id, { catches: 2, bites: 4, confidence: 5 });
      return { leftRigId: left.id, rightRigId: right.id };
    },
  });
  await app.openScreen('Compare', app.seeded);
  await screen.findByText('1 difference');
  return app;
}

test('the Changes filter hides the rows that are the same', async () => {
  await openCompare();
  await pressByRole('radio', 'Changes');
  expect(screen.getAllByRole('listitem')).toEqual([screen.getByLabelText('Other part, added: none to Bead')]);
});

test('swapping the sides turns an added part into a removed one', async () => {
  await openCompare();
  await pressButton('Swap sides');
  expect(await screen.findByLabelText('Other part, removed: Bead to none')).toBeOnTheScreen();
});

test('the results show the figures of both rigs', async () => {
  await openCompare();
  for (const label of [
    'Sessions: Plain 2, Beaded 0',
    'Per session: Plain 1.5, Beaded –',
    'Hook rate: Plain 38%, Beaded –',
    'Confidence: Plain 3.5, Beaded –',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a rig that is deleted meanwhile leaves its side open', async () => {
  const { services, seeded } = await openCompare();
  await act(() => services.deletion.deleteRig(seeded.rightRigId));
  expect(await screen.findByText('Choose a rig to compare')).toBeOnTheScreen();
});

test('a lapse locks the screen', async () => {
  const { services } = await openCompare();
  await act(() => setPremium(services, false));
  expect(await screen.findByText('Compare is part of Premium')).toBeOnTheScreen();
});
