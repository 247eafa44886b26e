/** Exports the notebook as CSV and PDF. */
export function createExportService() {
  return {};
}
