// A record is the stored and synced form of a rig, a session or a photo: a version around a `content` object.
// An entity is the same data in one flat object, as the screens use it.
import { millisecondsInDay } from 'date-fns/constants';
import { ValidationError } from './errors';
import { TOMBSTONE_RETENTION_DAYS } from './limits';
import { CONTENT_SCHEMAS } from './schemas';

/**
 * @typedef {'rig' | 'session' | 'photo'} RecordType
 * @typedef {{ updatedAt: number, writeId: string }} Version
 * @typedef {Version & { id: string, deletedAt: number | null, content: object }} NotebookRecord
 */

/** Parents come before their children. */
export const RECORD_TYPES = ['rig', 'session', 'photo'];
/** The record types that have a rigId. */
export const CHILD_RECORD_TYPES = ['session', 'photo'];

/** Returns the rule violations in the content of an entity, as `{ path, message }` objects. */
export function findContentIssues(type, entity) {
  return convertToIssues(CONTENT_SCHEMAS[type].safeParse(entity).error);
}

/** Returns the content fields of an entity in schema order, or throws ValidationError. */
export function parseContent(type, entity) {
  const { data, error } = CONTENT_SCHEMAS[type].safeParse(entity);
  if (error) throw new ValidationError(convertToIssues(error));
  return data;
}

function convertToIssues(zodError) {
  return (zodError?.issues ?? []).map(({ path, message }) => ({ path: path.join('.'), message }));
}

/** Returns whether two valid entities have equal content, whatever their versions. */
export function hasSameContent(type, left, right) {
  return JSON.stringify(parseContent(type, left)) === JSON.stringify(parseContent(type, right));
}

/** Returns the flat form of a record. */
export function convertToEntity({ id, updatedAt, writeId, deletedAt, content }) {
  return { id, ...content, updatedAt, writeId, deletedAt };
}

/** Returns the `updatedAt` of a new write, which is later than the previous one even if the clock is behind. */
export function calculateNextUpdatedAt(now, previousUpdatedAt) {
  return Math.max(now, (previousUpdatedAt ?? 0) + 1);
}

/** Returns the `deletedAt` before which a tombstone has expired. */
export function calculateTombstoneCutoff(now) {
  return now - TOMBSTONE_RETENTION_DAYS * millisecondsInDay;
}
