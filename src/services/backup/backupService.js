import { selectVisibleCounts } from '../../database/backupQueries';
import { getOutputDirectory } from '../outputDirectory';
import { runWithFile, writeOutputFiles } from '../outputFiles';
import { openBackup } from './backupReader';
import { writeBackup } from './backupWriter';
import { mergeBackup } from './restoreMerge';
import { createRestorePreview } from './restorePreview';

/** Writes and restores backup files, on every plan. Each `options` is a TaskOptions of taskProgress.js. */
export function createBackupService(services) {
  const { adapters, notebook } = services;
  const { crypto, documentPicker, files } = adapters;

  const getPickedFileUri = () => `${getOutputDirectory(files)}picked-backup.zip`;

  const runWithBackup = async (uri, task) =>
    runWithFile(await files.openReader(uri), async (fileReader) => task(await openBackup(fileReader, crypto)));

  return {
    /** Returns `{ rig, session, photo }`: the counts of the records that a backup or an export would hold. */
    getCounts: () => notebook.read(selectVisibleCounts),

    /** Returns `{ uri, counts, missingPhotoCount }`. A photo whose file is unreadable is saved without that file. */
    createBackup: (options = {}) =>
      writeOutputFiles(adapters, async (createUri) => {
        const uri = createUri('backup', 'zip');
        const fileWriter = await files.openWriter(uri);
        return { uri, ...(await runWithFile(fileWriter, () => writeBackup(services, fileWriter, options))) };
      }),

    /** Opens the document picker, and returns the URI of a copy of the chosen file, or null after a cancellation. */
    async pickFile() {
      const uri = await documentPicker.pickFile();
      if (!uri) return null;
      // In the output directory, Delete all data also removes a copy that a process kill left behind.
      await files.move(uri, getPickedFileUri());
      return getPickedFileUri();
    },

    removePickedFile: () => files.remove(getPickedFileUri()),

    /** @returns {Promise<import('./restorePreview').RestorePreview>} */
    previewRestore: (uri, options = {}) =>
      runWithBackup(uri, (backup) => createRestorePreview(notebook, backup, options)),

    /**
     * Merges a backup into the notebook, whatever the plan limits. Returns `{ restoredCounts, missingPhotoCount }`.
     * @param {{ recoveredIds?: string[] }} [options] also holds the ids of the chosen recoverableItems of the preview
     */
    restoreBackup: (uri, options = {}) => runWithBackup(uri, (backup) => mergeBackup(services, backup, options)),
  };
}
