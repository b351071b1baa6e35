import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { getDownscaledSize, JPEG_QUALITY } from "../photo-size";

/** Writes an upright, downscaled JPEG to the cache directory, and resolves to its URI. */
export async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const sharedObjects: { release(): void }[] = [context];
  try {
    // Decoding applies the EXIF orientation, so these dimensions are upright.
    const original = await context.renderAsync();
    sharedObjects.push(original);
    const downscaled = await context
      .resize(getDownscaledSize(original))
      .renderAsync();
    sharedObjects.push(downscaled);
    const { uri } = await downscaled.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    // Left to the garbage collector, a batch of 20 bitmaps would hold about 1 GB.
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}
