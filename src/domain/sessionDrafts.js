// The content of a session draft is `{ values, initial }`: the form values, and the stored session or null for a new one.

/** The start of the key of every session draft. */
export const SESSION_DRAFT_PREFIX = 'session:';

/** Returns the key of a session's draft. A new session has its id from the moment its form opens. */
export function getSessionDraftKey(sessionId) {
  return `${SESSION_DRAFT_PREFIX}${sessionId}`;
}

/** Returns the first of drafts that holds a new session of this rig, or null. */
export function findNewSessionDraft(drafts, rigId) {
  return drafts.find(({ content }) => content.initial === null && content.values.rigId === rigId) ?? null;
}
