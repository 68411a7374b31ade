import { toOutcome } from '@urjapath/api';
import { Refusal } from '@urjapath/domain/errors';
import { photoPolicy } from '@urjapath/domain/policy';
import type { Failure } from '@urjapath/domain/wire';
import { useState } from 'react';
import { pickPhotos, shrinkPhoto, type PhotoSource } from '@/services/photos';
import { useTask } from './use-task';

/** The photos of a form, ready to send. Hand it to `PhotoPicker`. */
export function useAttachments() {
  const [photos, setPhotos] = useState<string[]>([]);
  const room = photoPolicy.maxCount - photos.length;

  const adding = useTask(async (source: PhotoSource) => {
    const picked = await pickPhotos(source, room);
    let failure: Failure | null =
      picked.length > room ? { code: 'photo_count', values: { max: photoPolicy.maxCount } } : null;
    // One at a time, since each takes tens of megabytes. A bad one does not lose the good ones.
    for (const file of picked.slice(0, room)) {
      const outcome = await toOutcome(shrinkPhoto(file));
      if ('error' in outcome) failure = outcome.error;
      else setPhotos((kept) => [...kept, outcome.result]);
    }
    if (failure) throw new Refusal(failure.code, failure.values);
  });

  return {
    photos,
    room,
    adding,
    remove(index: number) {
      adding.reset();
      setPhotos((kept) => kept.filter((_photo, at) => at !== index));
    },
    removeAll(removed: string[]) {
      adding.reset();
      setPhotos((current) => current.filter((photo) => !removed.includes(photo)));
    },
  };
}

export type Attachments = ReturnType<typeof useAttachments>;
