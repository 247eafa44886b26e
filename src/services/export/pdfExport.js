import { strFromU8 } from 'fflate';
import { formatLocalDate, getCurrentStart, getLocalTime } from '../../domain/sessionTime';
import { startStage } from '../taskProgress';
import { renderDocument, renderPage } from './pdf/markup';
import { drawRigPage } from './pdf/rigPage';

/** Photos are reduced to their printed size, so this also bounds the HTML that is in memory. */
const RIGS_PER_VOLUME = 50;
const PHOTO_QUALITY = 0.7;

/** Returns the count of PDF files for rigCount rigs. */
export const countVolumes = (rigCount) => Math.ceil(rigCount / RIGS_PER_VOLUME);

/**
 * Prints one page for each rig, in volumes. A rig that is deleted meanwhile is left out.
 * @param {{ rigIds: string[], createUri: (suffix: string) => string }} request suffix numbers the volumes, if several
 * @returns {Promise<{ uris: string[], missingPhotoCount: number }>}
 */
export async function writePdfFiles({ adapters, photos, rigs, stores }, { rigIds, createUri }, options) {
  const volumeCount = countVolumes(rigIds.length);
  const advance = startStage(options, 'Drawing pages', rigIds.length + volumeCount);
  const { depthUnit } = stores.settings.getState();
  const dateText = formatLocalDate(getLocalTime(getCurrentStart(adapters.clock)), 'MMMM d, yyyy');
  const uris = [];
  let missingPhotoCount = 0;

  // expo-print on iOS loads no file URL.
  async function loadPhotoUrl(contentHash, maxEdgePixels) {
    const uri = await photos.getLocalUri(contentHash);
    const bytes = uri && (await photos.encodeJpeg(uri, maxEdgePixels, PHOTO_QUALITY));
    if (!bytes) missingPhotoCount += 1;
    await advance(0);
    return bytes && `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`;
  }

  for (let volumeIndex = 0; volumeIndex < volumeCount; volumeIndex++) {
    const pages = [];
    for (const rigId of rigIds.slice(volumeIndex * RIGS_PER_VOLUME, (volumeIndex + 1) * RIGS_PER_VOLUME)) {
      const rigDetails = await rigs.getRig(rigId);
      if (rigDetails) pages.push(renderPage(await drawRigPage(rigDetails, { depthUnit, dateText, loadPhotoUrl })));
      await advance();
    }
    if (pages.length > 0) {
      const uri = createUri(volumeCount > 1 ? `-${volumeIndex + 1}-of-${volumeCount}` : '');
      await adapters.files.move(await adapters.printer.printToFile(renderDocument(pages)), uri);
      uris.push(uri);
    }
    await advance();
  }
  return { uris, missingPhotoCount };
}
