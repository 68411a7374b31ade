import { cleanPhoto } from '@urjapath/domain/photos';
import type { Instant } from '@urjapath/domain/time';
import { collection } from '../core/collection';
import { newId } from '../core/ids';
import type { Work } from '../core/work';
import type { Owner } from '../purchases/owner';

interface Photo extends Owner {
  id: string;
  jpegBase64: string;
  createdAt: Instant;
}

export const photos = collection<Photo>('photos');

/** Checks what a phone sent, and returns the new ids. One bad photo refuses the whole request. */
export function storePhotos(work: Work, { userId, guestKey }: Owner, sent: string[]): string[] {
  return sent.map((file) => {
    const jpegBase64 = Buffer.from(cleanPhoto(Buffer.from(file, 'base64'))).toString('base64');
    return work.create(photos, { id: newId(), userId, guestKey, jpegBase64, createdAt: work.now })
      .id;
  });
}
