/** Writes and restores backup files. */
export function createBackupService() {
  return {};
}
