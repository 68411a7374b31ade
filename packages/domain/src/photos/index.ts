import { Refusal } from '../errors';
import { photoPolicy } from '../policy';
import { readJpeg } from './jpeg';

/** A photo as it may be stored: a JPEG within our limits, with nothing in it but the picture. */
export function cleanPhoto(file: Uint8Array): Uint8Array {
  if (file.length > photoPolicy.maxBytes) throw new Refusal('photo_too_large');
  const jpeg = readJpeg(file);
  if (!jpeg) throw new Refusal('photo_not_image');
  if (jpeg.longerSide > photoPolicy.maxSide) throw new Refusal('photo_too_large');
  return jpeg.picture;
}
