import { hasSameContent } from './records';

/** Gives photos ascending positions in their order. A position that already ascends stays, so its record is unchanged. */
export function assignPhotoPositions(photos) {
  let previousPosition = -1;
  return photos.map((photo) => {
    previousPosition = Math.max(photo.position ?? 0, previousPosition + 1);
    return { ...photo, position: previousPosition };
  });
}

/** Returns the photos that a form added or changed, and the ids of those that it removed. */
export function findPhotoChanges(initialPhotos, photos) {
  const isUnchanged = (photo) =>
    initialPhotos.some((initial) => initial.id === photo.id && hasSameContent('photo', initial, photo));
  return {
    changedPhotos: photos.filter((photo) => !isUnchanged(photo)),
    removedIds: initialPhotos.map(({ id }) => id).filter((id) => !photos.some((photo) => photo.id === id)),
  };
}
