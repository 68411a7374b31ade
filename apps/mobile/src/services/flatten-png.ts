import UPNG from '@pdf-lib/upng';
import { fromByteArray, toByteArray } from 'base64-js';

const MAX_CHANNEL = 255;
const LOSSLESS = 0;

/** Blends RGBA `pixels` onto white, in place. Returns whether any of them was transparent. */
function blendOntoWhite(pixels: Uint8ClampedArray): boolean {
  let hasTransparency = false;
  for (let alphaIndex = 3; alphaIndex < pixels.length; alphaIndex += 4) {
    const opacity = (pixels[alphaIndex] ?? 0) / MAX_CHANNEL;
    if (opacity === 1) continue;
    hasTransparency = true;
    for (let index = alphaIndex - 3; index < alphaIndex; index += 1) {
      pixels[index] = (pixels[index] ?? 0) * opacity + MAX_CHANNEL * (1 - opacity);
    }
    pixels[alphaIndex] = MAX_CHANNEL;
  }
  return hasTransparency;
}

/**
 * The PNG on a white background, in base64, or null if it is already opaque. JPEG encoders turn
 * transparent pixels black, and expo-image-manipulator can fill a background only on the web.
 */
export function flattenPng(pngBase64: string): string | null {
  const image = UPNG.decode(toByteArray(pngBase64).slice().buffer);
  const [rgba] = UPNG.toRGBA8(image);
  if (!rgba || !blendOntoWhite(new Uint8ClampedArray(rgba))) return null;
  return fromByteArray(new Uint8Array(UPNG.encode([rgba], image.width, image.height, LOSSLESS)));
}
