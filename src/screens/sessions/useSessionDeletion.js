import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { TOMBSTONE_RETENTION_DAYS } from '../../domain/limits';
import { getSessionDraftKey } from '../../domain/sessionDrafts';
import { useErrorHandler } from '../../hooks/useErrorHandler';

const DELETE_DIALOG = {
  title: 'Delete this session?',
  message: `It stays in Recently deleted for ${TOMBSTONE_RETENTION_DAYS} days, where you can restore it.`,
  actions: [
    { label: 'Delete', value: true, variant: 'danger' },
    { label: 'Cancel', value: false, variant: 'text' },
  ],
};

/** Returns confirmDeletion(), which asks, deletes the session with its draft, leaves the screen and offers Undo. */
export function useSessionDeletion(sessionId) {
  const navigation = useNavigation();
  const { deletion, drafts } = useServices();
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const handleError = useErrorHandler();

  const restoreSession = () =>
    deletion.restoreSession(sessionId).catch((error) => handleError(error, 'The session was not restored'));

  return async function confirmDeletion() {
    if (!(await showDialog(DELETE_DIALOG))) return;
    // Leaving first keeps the screen's deleted state out of the transition.
    navigation.goBack();
    try {
      await drafts.discardDraft(getSessionDraftKey(sessionId));
      await deletion.deleteSession(sessionId);
      showToast({ message: 'Session deleted', actionLabel: 'Undo', onAction: restoreSession });
    } catch (error) {
      handleError(error, 'The session was not deleted');
    }
  };
}
