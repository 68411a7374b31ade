import { z } from 'zod';
import { photoPolicy, requestPolicy } from '../policy';
import { id } from '../schemas';
import { returns, type RequestTable } from './spec';
import { admin } from './staff';

/** JPEG files in base64. They travel with their message, so both are stored or neither is. */
export const attachedPhotos = z.array(z.string()).max(photoPolicy.maxCount).default([]);

export const BYTES_WITH_PHOTOS =
  requestPolicy.maxBytes + Math.ceil((photoPolicy.maxCount * photoPolicy.maxBytes * 4) / 3);

const onePhoto = { input: z.object({ photoId: id }), result: returns<{ jpegBase64: string }>() };

export const photoRequests = {
  'photo.get': { who: 'buyer', ...onePhoto },
  'staff.photo.get': { who: admin, ...onePhoto },
} as const satisfies RequestTable;
