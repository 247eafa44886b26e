import { createOrderRow, isDifferent, matchComponents } from './compare';
import { describeComponent } from './diagram/rows';
import { COMPONENT_FIELD_LABELS } from './labels';
import { formatRigName, formatSpeciesAndStyle } from './rigs';

function describeDifference({ left, rows }) {
  if (!left) return 'New in this variant';
  return rows
    .filter(isDifferent)
    .map(({ field, leftValue }) => `${COMPONENT_FIELD_LABELS[field]} was ${leftValue ?? 'not set'}`)
    .join(' · ');
}

/**
 * Returns what to watch for when tying a variant instead of its parent.
 * @returns {{ markersByComponentId: Map<string, string>, notes: string[] }} a marker is "" for an unchanged component,
 *   and notes hold the differences that have no row in the checklist
 */
export function findChecklistDifferences(parentRig, variantRig) {
  const matches = matchComponents(parentRig, variantRig);
  const omittedParts = matches.filter(({ right }) => !right).map(({ left, label }) => left.description || label);
  return {
    markersByComponentId: new Map(
      matches.filter(({ right }) => right).map((match) => [match.right.id, describeDifference(match)]),
    ),
    notes: [
      omittedParts.length > 0 && `Left out: ${omittedParts.join('; ')}.`,
      createOrderRow(matches) && 'The parts are in a different order.',
    ].filter(Boolean),
  };
}

/** Returns a rig's parts as plain text, numbered from the rod to the end of the line. */
export function formatPartsList(rig) {
  const heading = [formatRigName(rig), formatSpeciesAndStyle(rig)].filter(Boolean).join('\n');
  const parts = rig.components.map((component, index) => `${index + 1}. ${describeComponent(component)}`).join('\n');
  return [heading, parts, rig.notes].filter(Boolean).join('\n\n');
}
