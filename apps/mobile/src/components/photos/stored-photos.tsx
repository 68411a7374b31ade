import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { Sheet } from '@/components/sheet';
import { Row } from '@/components/stack';
import { useRequest } from '@/hooks/use-request';
import { photoSource, PhotoTile } from './photo-tile';

function StoredPhoto({ photoId, number }: { photoId: string; number: number }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const { data, error, retry } = useRequest('photo.get', { photoId });
  const name = t('photos.name', { number });

  if (!data) {
    return (
      <PhotoTile
        icon={error ? 'refresh' : 'image-outline'}
        label={t('photos.load', { number })}
        onPress={retry}
      />
    );
  }
  return (
    <>
      <PhotoTile
        jpegBase64={data.jpegBase64}
        icon="expand-outline"
        label={t('photos.view', { number })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={name} onClose={() => setOpen(false)}>
        <Image
          aria-label={name}
          source={photoSource(data.jpegBase64)}
          resizeMode="contain"
          style={{ width: '100%', height: height * 0.6 }}
        />
      </Sheet>
    </>
  );
}

/** Private photos, which only the server hands out. */
export function StoredPhotos({ photoIds }: { photoIds: string[] }) {
  if (photoIds.length === 0) return null;
  return (
    <Row wrap>
      {photoIds.map((photoId, index) => (
        <StoredPhoto key={photoId} photoId={photoId} number={index + 1} />
      ))}
    </Row>
  );
}
