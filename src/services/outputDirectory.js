/** Returns the URI of the directory for export and backup files. Android shares files only from the cache directory. */
export function getOutputDirectory(files) {
  return `${files.getCacheDirectory()}output/`;
}
