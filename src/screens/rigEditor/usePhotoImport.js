import { useDialog } from '../../components/DialogProvider';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../domain/errors';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { findPhotoRestriction, FREE_LIMITS } from '../../domain/plan';
import { formatCount } from '../../domain/text';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useIsPremium } from '../../hooks/useStores';

const SOURCES = {
  camera: { pickerMethod: 'takePhoto', subject: 'your camera' },
  library: { pickerMethod: 'pickFromLibrary', subject: 'your photos' },
};

const createDeniedDialog = (subject) => ({
  title: `Retie can’t use ${subject}`,
  message: `To add a photo, allow Retie to use ${subject} in your phone’s settings. You can save the rig without one.`,
  actions: [
    { label: 'Open settings', value: true },
    { label: 'Not now', value: false },
  ],
});

/**
 * Returns addPhotos(sourceName), which picks photos from the "camera" or the "library" and appends them to photoList.
 * @param {{ photoList: object, draftKey: string, onImportingChange: (isImporting: boolean) => void }} options
 */
export function usePhotoImport({ photoList, draftKey, onImportingChange }) {
  const { adapters, photos } = useServices();
  const { showDialog } = useDialog();
  const { checkRestriction } = usePlanGate();
  const handleError = useErrorHandler();
  const isPremium = useIsPremium();
  const maxCount = isPremium ? MAX_PHOTO_COUNT : FREE_LIMITS.photoCount;
  const remainingCount = maxCount - photoList.ids.length;
  const limitMessage = `A rig holds at most ${formatCount(maxCount, 'photo')}${isPremium ? '' : ' on the free plan'}.`;

  /** Returns one message for each photo that was not added. */
  async function importPhotos(uris) {
    const failureMessages = uris.slice(remainingCount).map(() => limitMessage);
    for (const uri of uris.slice(0, remainingCount)) {
      try {
        photoList.insertItem(await photos.importPhoto(draftKey, uri));
      } catch (error) {
        failureMessages.push(describeError(error));
      }
    }
    return failureMessages;
  }

  /** The picker's copies in the cache still have their EXIF data, GPS tags included. */
  function removePickerCopies(uris) {
    const { files } = adapters;
    return Promise.all(uris.filter((uri) => uri.startsWith(files.getCacheDirectory())).map((uri) => files.remove(uri)));
  }

  async function importPickedPhotos(uris) {
    const failureMessages = await importPhotos(uris);
    await removePickerCopies(uris);
    if (failureMessages.length === 0) return;
    const title = `${formatCount(failureMessages.length, 'photo was', 'photos were')} not added`;
    await showDialog({ title, message: [...new Set(failureMessages)].join(' ') });
  }

  return async function addPhotos(sourceName) {
    if (!checkRestriction(findPhotoRestriction(isPremium, photoList.ids.length, 1))) return;
    if (remainingCount <= 0) {
      await showDialog({ title: 'No room for another photo', message: `${limitMessage} Remove one to add another.` });
      return;
    }
    const { pickerMethod, subject } = SOURCES[sourceName];
    // The picker can take seconds to copy the photos after it has closed. Save must wait for them.
    onImportingChange(true);
    try {
      const { isDenied, uris } = await adapters.photoPicker[pickerMethod](remainingCount);
      if (!isDenied) await importPickedPhotos(uris);
      else if (await showDialog(createDeniedDialog(subject))) await adapters.openSettings();
    } catch (error) {
      await handleError(error, `Couldn’t open ${subject}`);
    } finally {
      onImportingChange(false);
    }
  };
}
