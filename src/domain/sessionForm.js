// Converts between a session and the values of its form, in which numbers are texts as typed.
import { createConditionsValues, parseConditionsValues } from './conditions';
import { parseCount } from './counts';
import { createDurationValue, parseDurationValue } from './duration';
import { findContentIssues } from './records';
import { cleanText } from './text';

/**
 * Returns an unsaved session with the conditions of its rig. It has no confidence, since a default would bias the mean.
 * @param {{ startedAt: number, utcOffsetMinutes: number }} start
 */
export function createEmptySession(id, rig, start) {
  return {
    id,
    rigId: rig.id,
    ...start,
    durationMinutes: null,
    catches: 0,
    bites: 0,
    misses: 0,
    catchNotes: null,
    confidence: null,
    conditions: rig.conditions,
    notes: null,
  };
}

/** Returns the form values for a session. */
export function createSessionValues(session, depthUnit) {
  return {
    id: session.id,
    rigId: session.rigId,
    startedAt: session.startedAt,
    utcOffsetMinutes: session.utcOffsetMinutes,
    duration: createDurationValue(session.durationMinutes),
    catches: String(session.catches),
    bites: String(session.bites),
    misses: String(session.misses),
    catchNotes: session.catchNotes ?? '',
    confidence: session.confidence,
    conditions: createConditionsValues(session.conditions, depthUnit),
    notes: session.notes ?? '',
  };
}

/**
 * Converts form values to a session.
 * @returns {{ session: object, issues: { path: string, message: string }[] }} each path names a form field
 */
export function parseSessionValues({ duration, ...values }) {
  const { conditions, issues: conditionsIssues } = parseConditionsValues(values.conditions);
  const { durationMinutes = null, error: durationError } = parseDurationValue(duration);
  const session = {
    ...values,
    durationMinutes,
    catches: parseCount(values.catches),
    bites: parseCount(values.bites),
    misses: parseCount(values.misses),
    catchNotes: cleanText(values.catchNotes),
    conditions,
    notes: cleanText(values.notes),
  };
  const contentIssues = findContentIssues('session', session).map(({ path, message }) => ({
    path: path === 'durationMinutes' ? 'duration' : path,
    message,
  }));
  const durationIssues = durationError ? [{ path: 'duration', message: durationError }] : [];
  return { session, issues: [...conditionsIssues, ...durationIssues, ...contentIssues] };
}

/** Returns whether the form value `conditions` is what a new session of this rig starts with. */
export function hasRigConditions(conditionsValues, rig) {
  const rigValues = createConditionsValues(rig.conditions, conditionsValues.depthUnit);
  return ['clarity', 'wind', 'depthText', 'timeOfDay'].every((name) => conditionsValues[name] === rigValues[name]);
}
