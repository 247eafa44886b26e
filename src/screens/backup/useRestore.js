import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';

const PREVIEW_TASK_TITLES = { title: 'Opening the backup', errorTitle: 'Couldn’t open this file' };
const RESTORE_TASK_TITLES = { title: 'Restoring your notebook', errorTitle: 'Nothing was restored' };

const removePickedFile = (backup) =>
  backup.removePickedFile().catch((error) => console.warn(`removePickedFile failed: ${error.message}`));

/**
 * The steps of a restore: pickBackup sets `preview`, and restoreBackup(recoveredIds) replaces it with `result`.
 * @param {Function} runTask from useLongTask
 */
export function useRestore(runTask) {
  const { adapters, backup } = useServices();
  const handleError = useErrorHandler();
  const [isPicking, setIsPicking] = useState(false);
  const [pickedBackup, setPickedBackup] = useState(null);
  const [result, setResult] = useState(null);

  const closePreview = () => setPickedBackup(null);

  useEffect(() => (pickedBackup ? () => void removePickedFile(backup) : undefined), [backup, pickedBackup]);
  // The system's back gesture closes the preview, as its Close button does.
  usePreventRemove(pickedBackup !== null, closePreview);

  async function pickBackup() {
    setIsPicking(true);
    const uri = await backup.pickFile().catch((error) => void handleError(error, PREVIEW_TASK_TITLES.errorTitle));
    setIsPicking(false);
    if (!uri) return;

    setResult(null);
    const preview = await runTask(PREVIEW_TASK_TITLES, (options) => backup.previewRestore(uri, options));
    if (preview) setPickedBackup({ uri, preview });
    else await removePickedFile(backup);
  }

  async function restoreBackup(recoveredIds) {
    const restoreResult = await runTask(RESTORE_TASK_TITLES, (options) =>
      backup.restoreBackup(pickedBackup.uri, { ...options, recoveredIds }),
    );
    if (!restoreResult) return;
    adapters.haptics.notifySuccess();
    setResult(restoreResult);
    closePreview();
  }

  return { preview: pickedBackup?.preview, result, isPicking, pickBackup, restoreBackup, closePreview };
}
