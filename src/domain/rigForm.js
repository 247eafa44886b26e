// Converts between a rig with its photos and the values of the Rig Editor's form.
import { createConditionsValues, parseConditionsValues } from './conditions';
import { createKeyedList, listItems } from './keyedList';
import { COMPONENT_FIELD_LABELS } from './labels';
import { assignPhotoPositions } from './photos';
import { isComponentFieldLocked } from './plan';
import { findContentIssues } from './records';
import { createEmptyComponent } from './rigs';
import { rigContentSchema } from './schemas';
import { cleanText, removeDuplicateTexts } from './text';

/** The start of the key of every rig draft. */
export const RIG_DRAFT_KEY_PREFIX = 'rig:';
/** The issue of a variant whose name is blank. */
export const MISSING_VARIANT_NAME_MESSAGE = 'Give this variant a name.';

const COMPONENT_FIELDS = Object.keys(COMPONENT_FIELD_LABELS);
/** A comma between digits is a decimal separator, as in "1,5 m". */
const TAG_SEPARATOR = /,(?!\d)/;
/** The top-level form fields that can have an issue, in screen order. */
const FIELD_ORDER = 'name variantName species tagText components conditions photos placeLabel notes'.split(' ');

/** Returns the key of a rig's draft. A new rig has its id from the moment its form opens. */
export function getRigDraftKey(rigId) {
  return `${RIG_DRAFT_KEY_PREFIX}${rigId}`;
}

/** Returns the form values of a rig. `tagText` is a tag that is typed but not yet confirmed. */
export function createRigValues({ rig, photos }, depthUnit) {
  return {
    ...rig,
    tagText: '',
    conditions: createConditionsValues(rig.conditions, depthUnit),
    components: createKeyedList(rig.components),
    photos: createKeyedList(photos),
  };
}

/**
 * Appends the comma-separated tags in tagText to tags, without duplicates.
 * @returns {{ tags: string[], error: string | undefined }}
 */
export function appendTags(tags, tagText) {
  const allTags = removeDuplicateTexts([...tags, ...tagText.split(TAG_SEPARATOR).map(cleanText)]);
  return { tags: allTags, error: rigContentSchema.shape.tags.safeParse(allTags).error?.issues[0].message };
}

const hasSameFields = (left, right) => COMPONENT_FIELDS.every((field) => left[field] === right[field]);

const cleanComponent = (component) => ({
  ...component,
  description: cleanText(component.description) ?? '',
  color: cleanText(component.color),
  size: cleanText(component.size),
  material: cleanText(component.material),
  lengthText: cleanText(component.lengthText),
});

/** Returns whether every field of a form's component has its default value. */
export function isComponentEmpty(component) {
  return hasSameFields(cleanComponent(component), createEmptyComponent());
}

function parseComponents(componentList, savedComponents) {
  const isSaved = ({ id }) => savedComponents.some((savedComponent) => savedComponent.id === id);
  return listItems(componentList)
    .filter((component) => isSaved(component) || !isComponentEmpty(component))
    .map((component, position) => ({ ...cleanComponent(component), position }));
}

function findRigIssues(rig) {
  const issues = findContentIssues('rig', rig).map(({ path, message }) => ({
    path: path
      .replace(/^tags.*/, 'tagText')
      .replace(/^components\.(\d+)/, (match, index) => `components.byId.${rig.components[index].id}`),
    message,
  }));
  const lacksVariantName = rig.parentRigId && !rig.variantName;
  return lacksVariantName ? [...issues, { path: 'variantName', message: MISSING_VARIANT_NAME_MESSAGE }] : issues;
}

function findPhotoIssues(photos, rigId) {
  return assignPhotoPositions(photos).flatMap((photo) =>
    findContentIssues('photo', { ...photo, rigId }).map(({ path, message }) => ({
      path: `photos.byId.${photo.id}.${path}`,
      message,
    })),
  );
}

/**
 * Converts form values to a rig and its photos. An empty component is left out unless savedComponents has it.
 * @returns {{ rig: object, photos: object[], issues: { path: string, message: string }[] }} each path names a form field
 */
export function parseRigValues({ tagText, photos: photoList, ...values }, savedComponents) {
  const { conditions, issues: conditionIssues } = parseConditionsValues(values.conditions);
  const rig = {
    ...values,
    name: cleanText(values.name) ?? '',
    variantName: cleanText(values.variantName),
    species: cleanText(values.species),
    tags: appendTags(values.tags, tagText).tags,
    placeLabel: cleanText(values.placeLabel),
    notes: cleanText(values.notes),
    conditions,
    components: parseComponents(values.components, savedComponents),
  };
  const photos = listItems(photoList).map((photo) => ({ ...photo, caption: cleanText(photo.caption) }));

  const getScreenIndex = ({ path }) => FIELD_ORDER.indexOf(path.split('.')[0]);
  const issues = [...findRigIssues(rig), ...conditionIssues, ...findPhotoIssues(photos, rig.id)];
  return { rig, photos, issues: issues.sort((left, right) => getScreenIndex(left) - getScreenIndex(right)) };
}

/** Returns whether a saved component was edited, removed or reordered. An added component does not count. */
export function hasChangedSavedComponent(savedComponents, components) {
  const keptComponents = components.filter(({ id }) => savedComponents.some((saved) => saved.id === id));
  return savedComponents.some(
    (saved, index) => keptComponents[index]?.id !== saved.id || !hasSameFields(saved, keptComponents[index]),
  );
}

/** Returns the fields of sourceComponent that have a value and that the plan allows in savedComponent or a new one. */
export function pickUnlockedFields(isPremium, sourceComponent, savedComponent) {
  const fields = COMPONENT_FIELDS.filter(
    (field) =>
      sourceComponent[field] && !isComponentFieldLocked(isPremium, sourceComponent.type, field, savedComponent),
  );
  return Object.fromEntries(fields.map((field) => [field, sourceComponent[field]]));
}
