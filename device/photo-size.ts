export interface PhotoSize {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;

const MAXIMUM_LONG_EDGE_PIXELS = 2560;
// A long till receipt narrower than this is no longer legible.
const MINIMUM_SHORT_EDGE_PIXELS = 1000;

/** Returns the size at which a photo is stored. It never exceeds the original. */
export function getDownscaledSize({ width, height }: PhotoSize): PhotoSize {
  const longEdgeScale = MAXIMUM_LONG_EDGE_PIXELS / Math.max(width, height);
  const shortEdgeScale = MINIMUM_SHORT_EDGE_PIXELS / Math.min(width, height);
  const scale = Math.min(1, Math.max(longEdgeScale, shortEdgeScale));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
