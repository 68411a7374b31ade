import { Refusal } from '@urjapath/domain/errors';
import { photoPolicy } from '@urjapath/domain/policy';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { flattenPng } from './flatten-png';

export type PhotoSource = 'camera' | 'library';

const { maxBytes, maxSide, maxPickedBytes } = photoPolicy;

/** Tried in turn until the photo fits. Gravel and foliage can need the last. */
const SIZES = [
  { side: maxSide, compress: 0.7 },
  { side: maxSide * 0.8, compress: 0.5 },
  { side: maxSide * 0.5, compress: 0.4 },
];

/** What cameras produce. These skip the slow check for transparency. */
const OPAQUE_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

function refuseAsUnreadable(): never {
  throw new Refusal('photo_not_image');
}

/** Below Android 10 the picker itself prompts for storage, which the driver can deny. */
function refusePickerError({ code }: { code?: string }): never {
  if (code === 'ERR_USER_REJECTED_PERMISSIONS') throw new Refusal('photo_camera_denied');
  refuseAsUnreadable();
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
  return (await picking.catch(refusePickerError)).assets ?? [];
}

/** Encodes `original` in base64, scaled down to at most `side` pixels along its longer side. */
async function encodeScaled(original: ImageRef, side: number, options: SaveOptions) {
  const { width, height } = original;
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const context = ImageManipulator.manipulate(original);
  const image = await context
    .resize({ width: scaled(width), height: scaled(height) })
    .renderAsync();
  const { base64 } = await image.saveAsync({ ...options, base64: true });
  context.release();
  image.release();
  return base64 ?? refuseAsUnreadable();
}

/** Decodes the image at `uri` for `encode`, and then releases its native memory. */
async function convertImage(uri: string, encode: (image: ImageRef) => Promise<string>) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().catch(refuseAsUnreadable);
  try {
    return await encode(image);
  } finally {
    context.release();
    image.release();
  }
}

function encodePng(image: ImageRef): Promise<string> {
  return encodeScaled(image, maxSide, { format: SaveFormat.PNG });
}

async function encodeJpeg(image: ImageRef): Promise<string> {
  for (const { side, compress } of SIZES) {
    const jpeg = await encodeScaled(image, side, { format: SaveFormat.JPEG, compress });
    if ((jpeg.length * 3) / 4 <= maxBytes) return jpeg;
  }
  throw new Refusal('photo_too_large');
}

/** A small JPEG in base64. Only the pixels are carried over, so the location stays behind. */
export async function shrinkPhoto({ uri, mimeType = '', fileSize = 0 }: ImagePickerAsset) {
  if (fileSize > maxPickedBytes) throw new Refusal('photo_too_large');
  const flattened = OPAQUE_TYPES.includes(mimeType)
    ? null
    : flattenPng(await convertImage(uri, encodePng));
  return convertImage(flattened ? `data:image/png;base64,${flattened}` : uri, encodeJpeg);
}
