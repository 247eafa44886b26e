/** Syncs the notebook with the server. */
export function createSyncService() {
  return { start: () => () => {}, signOut: async () => {} };
}
