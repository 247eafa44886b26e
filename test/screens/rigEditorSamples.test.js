import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createSampleRig } from '../../dev/sampleNotebook';
import sampleRigs from '../../dev/sampleRigs.json';
import {
  ATTACHMENT_LABELS,
  COMPONENT_FIELD_LABELS,
  COMPONENT_TYPE_LABELS,
  STYLE_LABELS,
} from '../../src/domain/labels';
import { enterText, pressButton, pressByRole } from '../support/renderApp';
import { openNewRigEditor, saveAndGetRig } from '../support/rigEditor';

const omitId = ({ id, ...fields }) => fields;

async function enterComponentFields({ type, attachmentType, ...textFields }) {
  for (const [field, text] of Object.entries(textFields)) await enterText(COMPONENT_FIELD_LABELS[field], text);
  if (attachmentType) await pressByRole('radio', ATTACHMENT_LABELS[attachmentType]);
}

/** Adds the first component in its section, and inserts each other one below the one before it. */
async function enterRig({ name, species, style, tags, notes, components: [firstComponent, ...otherComponents] }) {
  await enterText('Name', name);
  await enterText('Species', species);
  await pressByRole('radio', STYLE_LABELS[style]);
  await enterText('Tags', tags.join(', '));
  await enterText('Notes', notes);
  await pressButton('Add rod');
  await enterComponentFields(firstComponent);

  await pressButton(/^Order on the line/);
  await pressByRole('radio', /^1 of 1/);
  for (const component of otherComponents) {
    await pressButton('Insert below');
    await pressButton(COMPONENT_TYPE_LABELS[component.type]);
    await enterComponentFields(component);
    await pressButton('Done');
  }
  await pressButton('Close');
}

test.each(sampleRigs)('$name is entered through the editor and reopens unchanged', async (sampleRig) => {
  const expectedComponents = createSampleRig(sampleRig, randomUUID, 0).components.map(omitId);
  const app = await openNewRigEditor({ isPremium: true });

  await enterRig(sampleRig);
  const { rig } = await saveAndGetRig(app);
  expect(rig).toMatchObject({ ...sampleRig, components: expectedComponents });

  await app.openScreen('RigEditor', { rigId: rig.id });
  await screen.findByDisplayValue(sampleRig.name);
  expect((await saveAndGetRig(app)).rig).toEqual(rig);
});
