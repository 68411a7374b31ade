import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useAdapters } from '@/hooks/use-adapters';
import { useTask } from '@/hooks/use-task';

/** `run(fileName)` offers a picture of the view to save or share. */
export function useSharePicture(view: RefObject<View | null>) {
  const { files } = useAdapters();
  return useTask(async (name: string) => {
    const { captureRef } = await import('react-native-view-shot');
    await files.shareImage({
      name,
      base64: await captureRef(view, { format: 'png', result: 'base64' }),
    });
  });
}
