import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/renderApp';
import { openNewSessionForm } from '../support/sessionForm';

const mockRenderedTexts = [];

// Every field, card and screen renders an AppText, so its renders show which of them rendered.
jest.mock('../../src/components/AppText', () => {
  const { AppText } = jest.requireActual('../../src/components/AppText');
  return {
    AppText(props) {
      mockRenderedTexts.push(props.children);
      return AppText(props);
    },
  };
});

test('a counter tap renders only that field again', async () => {
  await openNewSessionForm({ rigFields: { conditions: { clarity: 'stained' } } });
  await screen.findByText('From this rig');
  await enterText('Bites', '5');
  mockRenderedTexts.length = 0;

  await pressButton('Increase catches');

  expect(screen.getByLabelText('Catches')).toHaveDisplayValue('1');
  expect(mockRenderedTexts).toEqual(['Catches']);
});
