import { deleteOrphanedDraftPhotos } from '../database/draftQueries';

/** Runs the cleanup at launch and on each return to the foreground. */
export function createMaintenanceService({ adapters, notebook, photos, deletion }) {
  const logFailure = (error) => console.warn(`Notebook cleanup failed: ${error.message}`);

  return {
    /** Returns the function that stops the service. */
    start() {
      photos.removeCachedImages().catch(logFailure);
      notebook.transact(deleteOrphanedDraftPhotos).then(deletion.purgeExpiredTombstones).catch(logFailure);
      return adapters.appState.subscribeToForeground(() => deletion.purgeExpiredTombstones().catch(logFailure));
    },
  };
}
