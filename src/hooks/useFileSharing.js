import { useDialog } from '../components/DialogProvider';
import { useServices } from '../context/ServicesContext';
import { formatCount } from '../domain/text';
import { useErrorHandler } from './useErrorHandler';
import { useLongTask } from './useLongTask';

/**
 * Extends useLongTask with `createAndShare(titles, task)`, for a task that returns an OutputFiles of
 * services/outputFiles.js. It offers the files in one share sheet, and never rejects.
 */
export function useFileSharing() {
  const { adapters } = useServices();
  const { showDialog } = useDialog();
  const handleError = useErrorHandler();
  const { runTask, progressDialog } = useLongTask();

  async function createAndShare(titles, task) {
    const output = await runTask(titles, task);
    if (!output) return;
    const { uris, mimeType, missingPhotoCount } = output;
    try {
      await (uris.length > 1 ? adapters.shareFiles(uris, mimeType) : adapters.sharing.shareFile(uris[0], mimeType));
    } catch (error) {
      await handleError(error, 'Couldn’t open the share sheet');
      return;
    }
    if (missingPhotoCount > 0) {
      await showDialog({
        title: `${formatCount(missingPhotoCount, 'photo')} left out`,
        message:
          'A photo is left out when it is damaged or has not reached this phone yet. Everything else is included.',
        actions: [{ label: 'OK', value: true }],
      });
    }
  }

  return { createAndShare, runTask, progressDialog };
}
