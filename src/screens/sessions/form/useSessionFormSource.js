import { useServices } from '../../../context/ServicesContext';
import { getSessionDraftKey } from '../../../domain/sessionDrafts';
import { createEmptySession, createSessionValues } from '../../../domain/sessionForm';
import { getCurrentStart } from '../../../domain/sessionTime';
import { useNotebookQuery } from '../../../hooks/useNotebookQuery';
import { useDepthUnit } from '../../../hooks/useStores';

/**
 * Loads `{ values, initial, isResumed }` for a session form, or null if its record is deleted. A loaded source stays
 * until formKey changes, so that no notebook change replaces an open form.
 */
export function useSessionFormSource({ rigId, sessionId, formKey }) {
  const { adapters, drafts, rigs, sessionList, sessions } = useServices();
  const depthUnit = useDepthUnit();
  const createSource = (session, initial) => ({
    values: createSessionValues(session, depthUnit),
    initial,
    isResumed: false,
  });

  async function loadSource() {
    const draft = await (sessionId
      ? drafts.getDraft(getSessionDraftKey(sessionId))
      : sessionList.getNewSessionDraft(rigId));
    if (draft) return { ...draft.content, isResumed: true };

    if (sessionId) {
      const stored = await sessions.getSession(sessionId);
      return stored && createSource(stored.session, stored.session);
    }
    const stored = await rigs.getRig(rigId);
    const start = getCurrentStart(adapters.clock);
    return stored && createSource(createEmptySession(adapters.crypto.createUuid(), stored.rig, start), null);
  }

  return useNotebookQuery(['sessionFormSource', rigId, sessionId, formKey], loadSource, {
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}
