/** Wraps a photo picker so that `setDenied` scripts a refused permission. */
export function createScriptedPhotoPicker(photoPicker) {
  let isDenied = false;
  const pickUnlessDenied = (pick) => async (maxCount) => (isDenied ? { isDenied, uris: [] } : pick(maxCount));

  return {
    takePhoto: pickUnlessDenied(photoPicker.takePhoto),
    pickFromLibrary: pickUnlessDenied(photoPicker.pickFromLibrary),
    setDenied(value) {
      isDenied = value;
    },
  };
}
