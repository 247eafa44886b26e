/** Summarizes the angler's sessions. */
export function createPatternService() {
  return {};
}
