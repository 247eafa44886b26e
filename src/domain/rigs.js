import { EMPTY_CONDITIONS } from './conditions';
import { STYLE_LABELS } from './labels';
import { normalizeText } from './text';

/** Returns a rig entity with every field at its default. */
export function createEmptyRig(id, createdAt) {
  return {
    id,
    parentRigId: null,
    name: '',
    variantName: null,
    species: null,
    style: 'other',
    tags: [],
    placeLabel: null,
    notes: null,
    conditions: EMPTY_CONDITIONS,
    createdAt,
    components: [],
  };
}

/** Returns a component with every field at its default. */
export function createEmptyComponent(id, type, position) {
  return {
    id,
    type,
    description: '',
    color: null,
    size: null,
    material: null,
    lengthText: null,
    attachmentType: 'fixed',
    position,
  };
}

/** Returns a rig's full name: "River shad", or "River shad · Chartreuse" for a variant. */
export function formatRigName({ name, variantName }) {
  return variantName ? `${name} · ${variantName}` : name;
}

/** Returns the species and style in one line: "Pike · Spin". The default style is left out. */
export function formatSpeciesAndStyle({ species, style }) {
  return [species, style !== 'other' && STYLE_LABELS[style]].filter(Boolean).join(' · ');
}

/** Returns the normalized text that a search looks in, one field a line so that no match spans two fields. */
export function createSearchText(rig) {
  const componentTexts = rig.components.flatMap(({ description, color, size, material, lengthText }) => [
    description,
    color,
    size,
    material,
    lengthText,
  ]);
  const texts = [rig.name, rig.variantName, rig.species, ...rig.tags, rig.placeLabel, rig.notes, ...componentTexts];
  return texts.filter(Boolean).map(normalizeText).join('\n');
}

/**
 * Returns the texts by which a rig is filtered and grouped, and which the editor suggests again.
 * The kind of a component description is `description:<type>`.
 * @returns {{ kind: string, key: string, label: string }[]}
 */
export function listRigTerms(rig) {
  const kindsAndLabels = [
    ['species', rig.species],
    ['placeLabel', rig.placeLabel],
    ...rig.tags.map((tag) => ['tag', tag]),
    ...rig.components.flatMap(({ type, description, color, material }) => [
      [`description:${type}`, description],
      [type === 'lure' ? 'lureColor' : 'color', color],
      ['material', material],
    ]),
  ];
  return kindsAndLabels.map(([kind, label]) => ({ kind, key: normalizeText(label), label })).filter(({ key }) => key);
}
