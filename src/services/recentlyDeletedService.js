/** Lists the records that can be restored. */
export function createRecentlyDeletedService() {
  return {};
}
