import { Refusal } from '@urjapath/domain/errors';
import type { photoRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { ownedBy } from '../purchases/owner';
import { photos } from './store';

const handlers: Handlers<keyof typeof photoRequests> = {
  async 'photo.get'({ server, caller }, { photoId }) {
    const { jpegBase64 } = ownedBy(caller, await photos.read(server.db, photoId));
    return { jpegBase64 };
  },

  async 'staff.photo.get'({ server }, { photoId }) {
    const photo = await photos.read(server.db, photoId);
    if (!photo) throw new Refusal('not_found');
    return { jpegBase64: photo.jpegBase64 };
  },
};

export const privatePhotos: Feature = { handlers };
