// `build…` functions return valid entities. `add…` functions save them through the services.
import { randomUUID } from 'node:crypto';
import { EMPTY_CONDITIONS } from '../../src/domain/conditions';
import { createEmptyComponent, createEmptyRig } from '../../src/domain/rigs';
import { createJpegBytes } from './testDevice';

const DEFAULT_TIME = Date.UTC(2026, 5, 1, 12);

/** Each item of `components` needs only a type, and `conditions` may be partial. */
export function buildRig({ components = [], conditions, ...fields } = {}) {
  return {
    ...createEmptyRig(randomUUID(), DEFAULT_TIME),
    name: 'River shad',
    conditions: { ...EMPTY_CONDITIONS, ...conditions },
    components: components.map((component, position) => ({
      ...createEmptyComponent(randomUUID(), component.type, position),
      ...component,
    })),
    ...fields,
  };
}

/** `conditions` may be partial. */
export function buildSession(rigId, { conditions, ...fields } = {}) {
  return {
    id: randomUUID(),
    rigId,
    startedAt: DEFAULT_TIME,
    utcOffsetMinutes: 0,
    durationMinutes: null,
    catches: 0,
    bites: 0,
    misses: 0,
    catchNotes: null,
    confidence: 3,
    conditions: { ...EMPTY_CONDITIONS, ...conditions },
    notes: null,
    ...fields,
  };
}

/** Stores a new photo file for a draft, and returns the photo as the editor holds it. */
export async function addDraftPhoto(services, draftKey, bytes = createJpegBytes()) {
  return { id: randomUUID(), contentHash: await services.photos.storeForDraft(draftKey, bytes), caption: null };
}

/** Saves a rig with photoCount photos, and returns the stored rig. */
export async function addRig(services, { photoCount = 0, ...fields } = {}) {
  const rig = buildRig(fields);
  const photos = [];
  while (photos.length < photoCount) photos.push(await addDraftPhoto(services, rig.id));
  await services.rigs.saveRig({ rig, photos, draftKey: rig.id });
  return (await services.rigs.getRig(rig.id)).rig;
}

/** Saves a session, and returns the stored session. */
export async function addSession(services, rigId, fields) {
  const session = buildSession(rigId, { startedAt: Math.min(DEFAULT_TIME, services.adapters.clock.now()), ...fields });
  await services.sessions.saveSession({ session });
  return (await services.sessions.getSession(session.id)).session;
}

/** Saves count sessions with the same fields. */
export async function addSessions(services, rigId, count, fields) {
  const sessions = [];
  while (sessions.length < count) sessions.push(await addSession(services, rigId, fields));
  return sessions;
}
