import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../../components/DialogProvider';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../context/ServicesContext';
import { TOMBSTONE_RETENTION_DAYS } from '../../../domain/limits';
import { formatRecordCounts } from '../../../domain/recordCounts';
import { formatRigName } from '../../../domain/rigs';
import { useErrorHandler } from '../../../hooks/useErrorHandler';

function describeDeletion({ photos, totals, variants }) {
  const childrenText = formatRecordCounts({ rig: 0, session: totals.sessionCount, photo: photos.length });
  return [
    childrenText && `This also deletes its ${childrenText}.`,
    variants.length > 0 && (variants.length === 1 ? 'Its variant stays.' : 'Its variants stay.'),
    `You can restore it for ${TOMBSTONE_RETENTION_DAYS} days from Recently deleted, in Settings.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns confirmAndDeleteRig(details): it asks, deletes, leaves the screen and offers Undo. */
export function useRigDeletion() {
  const navigation = useNavigation();
  const { deletion } = useServices();
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const handleError = useErrorHandler();

  async function restoreRig(rigId) {
    try {
      await deletion.restoreRig(rigId);
      showToast({ message: 'Rig restored.' });
    } catch (error) {
      await handleError(error, 'Couldn’t restore this rig');
    }
  }

  return async function confirmAndDeleteRig(details) {
    const { rig } = details;
    const isConfirmed = await showDialog({
      title: `Delete “${formatRigName(rig)}”?`,
      message: describeDeletion(details),
      actions: [{ label: 'Delete rig', value: true, variant: 'danger' }, { label: 'Cancel' }],
    });
    if (!isConfirmed) return;
    try {
      await deletion.deleteRig(rig.id);
      navigation.goBack();
      showToast({ message: 'Rig deleted.', actionLabel: 'Undo', onAction: () => restoreRig(rig.id) });
    } catch (error) {
      await handleError(error, 'Couldn’t delete this rig');
    }
  };
}
