import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { findComponentRestriction } from '../../src/domain/plan';
import { createRigValues, parseRigValues } from '../../src/domain/rigForm';
import { createTemplateValues, listLockedTypes, RIG_TEMPLATES } from '../../src/domain/templates/rigTemplates';
import { addRig, buildRig } from '../support/builders';
import { enterText, pressButton, pressByRole, renderApp } from '../support/renderApp';
import { openNewRigEditor, saveAndGetRig, waitForRoute } from '../support/rigEditor';

const FREE_TEMPLATES = RIG_TEMPLATES.filter((template) => listLockedTypes(false, template).length === 0);
const listStyles = (templates) => [...new Set(templates.map(({ style }) => style))].sort();

function parseTemplate(template, isPremium) {
  const values = createRigValues({ rig: buildRig({ name: '' }), photos: [] }, 'm');
  const templateValues = createTemplateValues(template, values, { isPremium, createUuid: randomUUID });
  return parseRigValues({ ...values, ...templateValues }, []);
}

test('there are at least 12 templates with distinct ids', () => {
  expect(new Set(RIG_TEMPLATES.map(({ id }) => id)).size).toBe(RIG_TEMPLATES.length);
  expect(RIG_TEMPLATES.length).toBeGreaterThanOrEqual(12);
});

test('each style has a template that the free plan can use', () => {
  expect(listStyles(FREE_TEMPLATES)).toEqual(['bait', 'fly', 'jig', 'spin', 'troll']);
});

test.each(RIG_TEMPLATES)('$name passes validation with all its components', (template) => {
  const { rig, issues } = parseTemplate(template, true);
  expect(issues).toEqual([]);
  expect(rig.components).toMatchObject(template.components);
});

test.each(FREE_TEMPLATES)('$name fills only free fields on the free plan', (template) => {
  const { rig } = parseTemplate(template, false);
  expect(rig.components).toHaveLength(template.components.length);
  expect(findComponentRestriction(false, rig.components, [])).toBeNull();
});

test('a template from the empty state prefills the editor and saves nothing by itself', async () => {
  const app = await renderApp();
  await pressButton(/classic rig/);
  await pressButton(/^Texas rig/);
  expect(await screen.findByLabelText(/^6 of 7: Hook, Offset worm hook/)).toBeOnTheScreen();

  await pressButton('Use this rig');
  await screen.findByDisplayValue('Texas rig');
  expect(await app.services.rigs.getUsage()).toMatchObject({ rigCount: 0 });

  expect((await saveAndGetRig(app)).rig.components).toHaveLength(7);
});

test('a template from the editor keeps what was already typed', async () => {
  const app = await openNewRigEditor();
  await enterText('Name', 'My worm');
  await pressButton('Start from a classic rig');
  await pressButton(/^Texas rig/);
  await pressButton('Use this rig');
  await screen.findByDisplayValue('Largemouth bass');

  expect((await saveAndGetRig(app)).rig).toMatchObject({ name: 'My worm', style: 'spin' });
});

test('Undo restores a removed component after a template has replaced the list', async () => {
  const app = await openNewRigEditor();
  await pressButton('Add knot');
  await enterText('Description', 'Snell');
  await pressButton('Remove knot');
  await act(async () => app.navigation.setParams({ templateId: 'texas-rig' }));

  await pressButton('Undo');

  expect((await saveAndGetRig(app)).rig.components).toHaveLength(8);
});

test('a template with a float is locked on the free plan', async () => {
  const app = await renderApp();
  await app.openScreen('Templates');
  await pressButton(/^Slip bobber, .*Premium/);
  await pressButton('Use this rig');
  expect(await waitForRoute(app, 'Upgrade')).toEqual({ reason: 'componentType' });
});

test('a template opens Upgrade when the free plan has three rigs', async () => {
  const app = await renderApp({
    seed: (services) => Promise.all([addRig(services), addRig(services), addRig(services)]),
  });
  await app.openScreen('TemplatePreview', { templateId: 'texas-rig' });
  await pressButton('Use this rig');
  expect(await waitForRoute(app, 'Upgrade')).toEqual({ reason: 'rigLimit' });
});

test('the style filter hides the other templates', async () => {
  const app = await renderApp();
  await app.openScreen('Templates');
  await pressByRole('radio', 'Fly');
  expect(screen.getByText('Euro nymph')).toBeOnTheScreen();
  expect(screen.queryByText('Texas rig')).toBeNull();
});
