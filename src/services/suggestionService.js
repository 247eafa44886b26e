/** Suggests the angler's earlier entries. */
export function createSuggestionService() {
  return {};
}
