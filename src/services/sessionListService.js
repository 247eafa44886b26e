/** Lists and counts sessions. */
export function createSessionListService() {
  return {};
}
