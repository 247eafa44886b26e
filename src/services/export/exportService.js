import { selectRigIdsByName } from '../../database/exportQueries';
import { UserFacingError } from '../../domain/errors';
import { assertUnrestricted, findFeatureRestriction, UPGRADE_REASONS } from '../../domain/plan';
import { formatRigName } from '../../domain/rigs';
import { normalizeText } from '../../domain/text';
import { writeOutputFiles } from '../outputFiles';
import { writeCsvFiles } from './csvExport';
import { writePdfFiles } from './pdfExport';

const MAX_FILE_NAME_LENGTH = 60;

/** Returns a rig's name in characters that every file system and URI accepts: "river-shad". */
function createFileName(rig) {
  const words = normalizeText(formatRigName(rig)).match(/[a-z0-9]+/g) ?? ['rig'];
  return words.join('-').slice(0, MAX_FILE_NAME_LENGTH);
}

/**
 * Exports the notebook as CSV and PDF, on the premium plan. Each `options` is a TaskOptions of taskProgress.js, and
 * each method returns an OutputFiles of outputFiles.js.
 */
export function createExportService(services) {
  const { adapters, notebook, rigs } = services;

  async function runExport(task) {
    assertUnrestricted(findFeatureRestriction(notebook.isPremium(), UPGRADE_REASONS.export));
    return writeOutputFiles(adapters, task);
  }

  async function printRigs(rigIds, createUri, options) {
    const output = await writePdfFiles(services, { rigIds, createUri }, options);
    if (output.uris.length === 0) throw new UserFacingError('There is no rig to export.');
    return { ...output, mimeType: 'application/pdf' };
  }

  return {
    createCsvFiles: (options = {}) =>
      runExport(async (createUri) => ({
        uris: await notebook.read((connection) => writeCsvFiles(connection, adapters.files, createUri, options)),
        mimeType: 'text/csv',
        missingPhotoCount: 0,
      })),

    createNotebookPdf: (options = {}) =>
      runExport(async (createUri) =>
        printRigs(await notebook.read(selectRigIdsByName), (suffix) => createUri(`rigs${suffix}`, 'pdf'), options),
      ),

    createRigPdf: (rigId, options = {}) =>
      runExport(async (createUri) => {
        const rigDetails = await rigs.getRig(rigId);
        if (!rigDetails) throw new UserFacingError('This rig has been deleted.');
        return printRigs([rigId], () => createUri(createFileName(rigDetails.rig), 'pdf'), options);
      }),
  };
}
