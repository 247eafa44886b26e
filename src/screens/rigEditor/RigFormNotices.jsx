import { useDialog } from '../../components/DialogProvider';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { hasSameContent } from '../../domain/records';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { DISCARD_DRAFT_DIALOG } from './discardDraftDialog';

function describeConflict(initialRig, stored) {
  if (stored === null) return 'This rig has been deleted. Saving brings it back, without its sessions.';
  if (stored && !hasSameContent('rig', initialRig, stored.rig)) {
    return 'This rig has changed since you began. Saving your edits replaces that version.';
  }
  return null;
}

/**
 * Says where the form differs from the stored rig: it came from a draft, or the rig changed meanwhile.
 * @param {{ initialRig: object, isResumed: boolean, isSaving: boolean, onDiscardDraft: () => void }} props
 */
export function RigFormNotices({ initialRig, isResumed, isSaving, onDiscardDraft }) {
  const { rigs } = useServices();
  const { showDialog } = useDialog();
  const { data: stored } = useNotebookQuery(['editedRig', initialRig.id], () => rigs.getRig(initialRig.id), {
    enabled: !isSaving,
  });
  const conflictMessage = describeConflict(initialRig, stored);

  async function confirmDiscard() {
    if (await showDialog(DISCARD_DRAFT_DIALOG)) onDiscardDraft();
  }

  return (
    <>
      {isResumed && (
        <Notice
          icon="document-text-outline"
          message="You’re continuing changes that you haven’t saved yet."
          actionLabel="Discard these changes"
          onAction={confirmDiscard}
        />
      )}
      {conflictMessage && <Notice tone="warning" message={conflictMessage} />}
    </>
  );
}
