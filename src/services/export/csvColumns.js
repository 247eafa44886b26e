// Each table maps a column's header to the function that returns its cell. docs/file-formats.md describes them.
import { minutesInHour } from 'date-fns/constants';
import { formatComponentKind } from '../../domain/diagram/rows';
import { COMPONENT_TYPE_LABELS, CONDITION_LABELS } from '../../domain/labels';
import { getLocalTime } from '../../domain/sessionTime';

const formatUtcTime = (time) => new Date(time).toISOString().replace('.000', '');

function formatUtcOffset(offsetMinutes) {
  const magnitude = Math.abs(offsetMinutes);
  const parts = [Math.floor(magnitude / minutesInHour), magnitude % minutesInHour];
  return `${offsetMinutes < 0 ? '-' : '+'}${parts.map((part) => String(part).padStart(2, '0')).join(':')}`;
}

const formatSessionStart = (session) =>
  formatUtcTime(getLocalTime(session)).replace('Z', formatUtcOffset(session.utcOffsetMinutes));

function formatComponentValues({ description, size, color, material, lengthText }) {
  return [description, size, color, material, lengthText].filter(Boolean).join(' · ');
}

function formatComponentsOfType(components, type) {
  return components
    .filter((component) => component.type === type)
    .map((component) => formatComponentValues(component) || COMPONENT_TYPE_LABELS[type])
    .join('\n');
}

function formatLineOrder(components) {
  const formatStep = (component) => [formatComponentKind(component), component.description].filter(Boolean).join(': ');
  return components.map((component, index) => `${index + 1}. ${formatStep(component)}`).join('\n');
}

const createConditionColumns = (getConditions) => ({
  [CONDITION_LABELS.clarity]: (row) => getConditions(row).clarity,
  [CONDITION_LABELS.wind]: (row) => getConditions(row).wind,
  [`${CONDITION_LABELS.depthM} (m)`]: (row) => getConditions(row).depthM,
  [CONDITION_LABELS.timeOfDay]: (row) => getConditions(row).timeOfDay,
});

const COMPONENT_COLUMNS = Object.fromEntries(
  Object.entries(COMPONENT_TYPE_LABELS).map(([type, label]) => [
    label,
    ({ rig }) => formatComponentsOfType(rig.components, type),
  ]),
);

/** A row is `{ rig, photos, totals }`. The JSON columns hold the lists exactly, whatever separators their text has. */
export const RIG_COLUMNS = {
  Name: ({ rig }) => rig.name,
  Variant: ({ rig }) => rig.variantName,
  Species: ({ rig }) => rig.species,
  Style: ({ rig }) => rig.style,
  Tags: ({ rig }) => rig.tags.join(', '),
  Place: ({ rig }) => rig.placeLabel,
  ...COMPONENT_COLUMNS,
  'Order on the line': ({ rig }) => formatLineOrder(rig.components),
  ...createConditionColumns(({ rig }) => rig.conditions),
  Notes: ({ rig }) => rig.notes,
  Sessions: ({ totals }) => totals.sessionCount,
  Catches: ({ totals }) => totals.catchCount,
  Bites: ({ totals }) => totals.biteCount,
  Misses: ({ totals }) => totals.missCount,
  Photos: ({ photos }) => photos.length,
  Created: ({ rig }) => formatUtcTime(rig.createdAt),
  Updated: ({ rig }) => formatUtcTime(rig.updatedAt),
  'Rig ID': ({ rig }) => rig.id,
  'Parent rig ID': ({ rig }) => rig.parentRigId,
  'Tags (JSON)': ({ rig }) => JSON.stringify(rig.tags),
  'Components (JSON)': ({ rig }) => JSON.stringify(rig.components),
  'Photos (JSON)': ({ photos }) => JSON.stringify(photos, ['id', 'contentHash', 'caption', 'position']),
};

/** A row is `{ session, rig }`, where rig has `name`, `variantName` and `species`. */
export const SESSION_COLUMNS = {
  // Spreadsheets read this column as a date, which they do not for a time with an offset.
  Date: ({ session }) => formatSessionStart(session).split('T')[0],
  Started: ({ session }) => formatSessionStart(session),
  Rig: ({ rig }) => rig.name,
  Variant: ({ rig }) => rig.variantName,
  Species: ({ rig }) => rig.species,
  'Duration (min)': ({ session }) => session.durationMinutes,
  Catches: ({ session }) => session.catches,
  Bites: ({ session }) => session.bites,
  Misses: ({ session }) => session.misses,
  Confidence: ({ session }) => session.confidence,
  ...createConditionColumns(({ session }) => session.conditions),
  'Catch notes': ({ session }) => session.catchNotes,
  Notes: ({ session }) => session.notes,
  Updated: ({ session }) => formatUtcTime(session.updatedAt),
  'Session ID': ({ session }) => session.id,
  'Rig ID': ({ session }) => session.rigId,
};
