import { screen } from '@testing-library/react-native';
import { Card } from '../../src/components/Card';
import { ComponentGlyph } from '../../src/components/diagram/ComponentGlyph';
import { InputBox } from '../../src/components/InputBox';
import { enterText, pressButton } from '../support/renderApp';
import { openSavedRigEditor } from '../support/rigEditor';

// Each of these components keeps its implementation, and records its renders.
function mockWithSpy(modulePath, exportName) {
  return { [exportName]: jest.fn(jest.requireActual(modulePath)[exportName]) };
}
jest.mock('../../src/components/Card', () => mockWithSpy('../../src/components/Card', 'Card'));
jest.mock('../../src/components/InputBox', () => mockWithSpy('../../src/components/InputBox', 'InputBox'));
jest.mock('../../src/components/diagram/ComponentGlyph', () =>
  mockWithSpy('../../src/components/diagram/ComponentGlyph', 'ComponentGlyph'),
);

async function recordKeystrokeRenders(label) {
  const components = Array.from({ length: 60 }, (item, index) => ({ type: 'hook', description: `Hook ${index}` }));
  await openSavedRigEditor({ components }, { isPremium: true });
  await pressButton('Hook 30');
  await enterText('Description', 'Circle');
  await screen.findByText('Circle hook');
  jest.clearAllMocks();

  await enterText(label, 'Circle h');

  return {
    inputLabels: InputBox.mock.calls.map(([props]) => props['aria-label']),
    glyphDescriptions: ComponentGlyph.mock.calls.map(([props]) => props.component.description),
    cardCount: Card.mock.calls.length,
  };
}

test('with 60 components, a keystroke in the name renders only that field', async () => {
  expect(await recordKeystrokeRenders('Name')).toEqual({ inputLabels: ['Name'], glyphDescriptions: [], cardCount: 0 });
});

test('with 60 components, a keystroke in a description renders only that field and its glyph', async () => {
  expect(await recordKeystrokeRenders('Description')).toEqual({
    inputLabels: ['Description'],
    glyphDescriptions: ['Circle h'],
    cardCount: 0,
  });
});
