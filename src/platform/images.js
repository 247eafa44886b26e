import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Image encoding and resizing. */
export const images = {
  /** Saves an upright JPEG copy without EXIF in the cache directory, and returns its URI. It is never enlarged. */
  async saveAsJpeg(uri, { maxEdgePixels, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const sharedObjects = [context];
    try {
      let image = await context.renderAsync();
      sharedObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePixels) {
        context.resize(image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels });
        image = await context.renderAsync();
        sharedObjects.push(image);
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      // A decoded camera image holds tens of megabytes until it is released.
      sharedObjects.forEach((sharedObject) => sharedObject.release());
    }
  },
};
