import {
  createRigPredicates,
  selectLiveRigsById,
  selectPeriodTotals,
  selectSessionPage,
} from '../database/sessionListQueries';
import { findNewSessionDraft, SESSION_DRAFT_PREFIX } from '../domain/sessionDrafts';
import { getCurrentStart, getLocalTime, listRecentMonths } from '../domain/sessionTime';

const CHART_MONTH_COUNT = 12;

/** Lists and counts sessions and their drafts. A null rigId stands for every rig. */
export function createSessionListService({ adapters, notebook, drafts }) {
  return {
    /** Returns `{ items: [{ session, rig }], nextCursor }`, latest first. A cursor is null at both ends. */
    listSessions: ({ rigId = null, cursor = null } = {}) =>
      notebook.read((connection) => selectSessionPage(connection, createRigPredicates(rigId), cursor)),

    /** Returns `{ startTime, sessionCount, catchCount }` for each of the last 12 months, the current one last. */
    listMonthlyTotals: ({ rigId = null } = {}) =>
      notebook.read((connection) =>
        Promise.all(
          listRecentMonths(getLocalTime(getCurrentStart(adapters.clock)), CHART_MONTH_COUNT).map(async (month) => ({
            startTime: month.startTime,
            ...(await selectPeriodTotals(connection, createRigPredicates(rigId), month)),
          })),
        ),
      ),

    /** Returns the draft of a rig's new session, or null. */
    getNewSessionDraft: async (rigId) => findNewSessionDraft(await drafts.listDrafts(SESSION_DRAFT_PREFIX), rigId),

    /** Returns `{ draft, rig }` for each session draft, latest first. rig is null if it has been deleted. */
    async listSessionDrafts() {
      const sessionDrafts = await drafts.listDrafts(SESSION_DRAFT_PREFIX);
      const rigIds = sessionDrafts.map(({ content }) => content.values.rigId);
      const rigsById = await notebook.read((connection) => selectLiveRigsById(connection, rigIds));
      return sessionDrafts.map((draft, index) => ({ draft, rig: rigsById.get(rigIds[index]) ?? null }));
    },
  };
}
