import { useServices } from '../context/ServicesContext';
import { useNotebookQuery } from './useNotebookQuery';

/** Returns the draft of a rig's new session, or null. The route SessionLog `{ rigId }` resumes it. */
export function useSessionDraft(rigId) {
  const { sessionList } = useServices();
  return useNotebookQuery(['sessionDraft', rigId], () => sessionList.getNewSessionDraft(rigId)).data ?? null;
}
