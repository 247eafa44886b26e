import { formatLocalDate, getCurrentStart, getLocalTime } from '../domain/sessionTime';
import { getOutputDirectory } from './outputDirectory';

/**
 * @typedef {object} OutputFiles files that are ready for the share sheet
 * @property {string[]} uris
 * @property {string} mimeType
 * @property {number} missingPhotoCount photos whose image is left out, because it is unreadable or not on this phone
 */

/**
 * Empties the output directory and runs task(createUri), which writes its files there. A failed or cancelled task leaves
 * no file. createUri('rigs', 'csv') returns the URI of "Retie-rigs-2027-01-10.csv".
 */
export async function writeOutputFiles({ clock, files }, task) {
  const directoryUri = getOutputDirectory(files);
  const dateText = formatLocalDate(getLocalTime(getCurrentStart(clock)), 'yyyy-MM-dd');
  await files.remove(directoryUri);
  try {
    return await task((name, extension) => `${directoryUri}Retie-${name}-${dateText}.${extension}`);
  } catch (error) {
    await files.remove(directoryUri);
    throw error;
  }
}

/** Runs task(handle) with an open file reader or writer, and closes it afterwards. */
export async function runWithFile(handle, task) {
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}
