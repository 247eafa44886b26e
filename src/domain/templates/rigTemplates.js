import { createKeyedList } from '../keyedList';
import { isComponentTypeLocked } from '../plan';
import { pickUnlockedFields } from '../rigForm';
import { createEmptyComponent } from '../rigs';
import { cleanText } from '../text';
import { BAIT_TEMPLATES } from './baitTemplates';
import { FLY_TEMPLATES } from './flyTemplates';
import { LURE_TEMPLATES } from './lureTemplates';

/** The classic rigs: `{ id, name, species, style, summary, notes, components }`. */
export const RIG_TEMPLATES = [...LURE_TEMPLATES, ...FLY_TEMPLATES, ...BAIT_TEMPLATES];

/** Returns the template with this id. */
export function getRigTemplate(templateId) {
  return RIG_TEMPLATES.find(({ id }) => id === templateId);
}

/** Returns the distinct component types of a template that the plan forbids. The template is locked if there is one. */
export function listLockedTypes(isPremium, template) {
  const types = new Set(template.components.map(({ type }) => type));
  return [...types].filter((type) => isComponentTypeLocked(isPremium, type));
}

/**
 * Returns the form values that a template sets: its components, with the fields that the plan allows, and each other
 * field that the angler has not set.
 * @param {object} values the current values of a rig form without components
 */
export function createTemplateValues(template, values, { isPremium, createUuid }) {
  const components = template.components.map((component, position) => ({
    ...createEmptyComponent(createUuid(), component.type, position),
    ...pickUnlockedFields(isPremium, component),
  }));
  return {
    name: cleanText(values.name) ?? template.name,
    species: cleanText(values.species) ?? template.species,
    style: values.style === 'other' ? template.style : values.style,
    notes: cleanText(values.notes) ?? template.notes,
    components: createKeyedList(components),
  };
}
