import { Refusal } from '@urjapath/domain/errors';
import { photoPolicy } from '@urjapath/domain/policy';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const { maxBytes, maxSide, maxPickedBytes } = photoPolicy;

/** Tried in turn until the photo fits. Gravel and foliage can need the last. */
const SIZES = [
  { side: maxSide, compress: 0.7 },
  { side: maxSide * 0.8, compress: 0.5 },
  { side: maxSide * 0.5, compress: 0.4 },
];

function refuseAsUnreadable(): never {
  throw new Refusal('photo_not_image');
}

/** Empty when the driver backs out. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<ImagePickerAsset[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal('photo_camera_denied');
  }
  const picking =
    source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most });
  return (await picking.catch(refuseAsUnreadable)).assets ?? [];
}

async function asJpeg(original: ImageRef, side: number, compress: number) {
  const { width, height } = original;
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const context = ImageManipulator.manipulate(original);
  const image = await context
    .resize({ width: scaled(width), height: scaled(height) })
    .renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
  context.release();
  image.release();
  return base64;
}

/** A small JPEG in base64. Only the pixels are carried over, so the location stays behind. */
export async function shrinkPhoto({ uri, fileSize = 0 }: ImagePickerAsset): Promise<string> {
  if (fileSize > maxPickedBytes) throw new Refusal('photo_too_large');
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync().catch(refuseAsUnreadable);
  try {
    for (const { side, compress } of SIZES) {
      const jpeg = await asJpeg(original, side, compress);
      if (jpeg && (jpeg.length * 3) / 4 <= maxBytes) return jpeg;
    }
    throw new Refusal('photo_too_large');
  } finally {
    context.release();
    original.release();
  }
}
