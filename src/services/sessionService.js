import { deleteDraft } from '../database/draftQueries';
import { selectLiveEntity } from '../database/recordQueries';
import { ValidationError } from '../domain/errors';
import { hasSameContent } from '../domain/records';
import { findStartIssues } from '../domain/sessionTime';

/** Reads and writes single sessions. */
export function createSessionService({ adapters, notebook }) {
  async function saveSessionRecord(transaction, session, initialSession) {
    const storedSession = await selectLiveEntity(transaction, 'session', session.id);
    if (storedSession && hasSameContent('session', session, initialSession ?? storedSession)) return;

    if (session.startedAt !== storedSession?.startedAt) {
      const issues = findStartIssues(session.startedAt, adapters.clock.now());
      if (issues.length > 0) throw new ValidationError(issues);
    }
    if (!(await selectLiveEntity(transaction, 'rig', session.rigId))) {
      throw new ValidationError([{ path: 'rigId', message: 'This rig has been deleted. Choose another rig.' }]);
    }
    if (!storedSession) await notebook.assertCapacity(transaction, { sessionCount: 1 });
    await notebook.saveEntities(transaction, 'session', [session]);
  }

  return {
    /** Returns `{ session, rig }`, or null if either is absent or deleted. */
    getSession: (sessionId) =>
      notebook.read(async (connection) => {
        const session = await selectLiveEntity(connection, 'session', sessionId);
        const rig = session && (await selectLiveEntity(connection, 'rig', session.rigId));
        return rig && { session, rig };
      }),

    /** Creates or updates a session and deletes its draft. A session equal to initialSession is not written. */
    saveSession: ({ session, initialSession = null, draftKey = null }) =>
      notebook.write(async (transaction) => {
        await saveSessionRecord(transaction, session, initialSession);
        if (draftKey) await deleteDraft(transaction, draftKey);
      }),
  };
}
