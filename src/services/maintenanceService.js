import { deleteOrphanedDraftPhotos } from '../database/draftQueries';

/** Runs the cleanup at launch and on each return to the foreground. */
export function createMaintenanceService({ adapters, notebook, deletion }) {
  const logFailure = (error) => console.warn(`Notebook cleanup failed: ${error.message}`);

  return {
    /** Returns the function that stops the service. */
    start() {
      notebook.transact(deleteOrphanedDraftPhotos).then(deletion.purgeExpiredTombstones).catch(logFailure);
      return adapters.appState.subscribeToForeground(() => deletion.purgeExpiredTombstones().catch(logFailure));
    },
  };
}
