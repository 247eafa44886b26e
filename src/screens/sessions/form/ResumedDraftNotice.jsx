import { useDialog } from '../../../components/DialogProvider';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { getSessionDraftKey } from '../../../domain/sessionDrafts';
import { useErrorHandler } from '../../../hooks/useErrorHandler';

const RESTART_DIALOG = {
  title: 'Start over?',
  message: 'What you entered in this draft will be discarded.',
  actions: [
    { label: 'Discard draft', value: true, variant: 'danger' },
    { label: 'Keep editing', value: false, variant: 'text' },
  ],
};

/**
 * Says that the form continues a draft, and offers to discard it.
 * @param {{ form: object, isNew: boolean, onRestart: (routeParameters: object) => void }} props
 */
export function ResumedDraftNotice({ form, isNew, onRestart }) {
  const { drafts } = useServices();
  const { showDialog } = useDialog();
  const handleError = useErrorHandler();

  async function confirmRestart() {
    if (!(await showDialog(RESTART_DIALOG))) return;
    const { id, rigId } = form.getValues();
    try {
      await drafts.discardDraft(getSessionDraftKey(id));
      onRestart(isNew ? { rigId } : { sessionId: id });
    } catch (error) {
      handleError(error, 'The draft was not discarded');
    }
  }

  return (
    <Notice
      icon="create-outline"
      message="You are continuing a draft."
      actionLabel="Start over"
      onAction={confirmRestart}
    />
  );
}
