/** Lists, searches and filters rigs. */
export function createRigListService() {
  return {};
}
