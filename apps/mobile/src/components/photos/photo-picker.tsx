import { photoPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FieldFrame } from '@/components/field-frame';
import { Row, Stack } from '@/components/stack';
import type { Attachments } from '@/hooks/use-attachments';
import { describeFailure } from '@/i18n';
import { PhotoTile } from './photo-tile';

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

export function PhotoPicker({
  attachments,
  disabled,
}: {
  attachments: Attachments;
  disabled?: boolean;
}) {
  const { t } = useTranslation();
  const { photos, room, adding, remove } = attachments;
  return (
    <FieldFrame
      label={t('photos.label')}
      hint={t('photos.hint', { max: photoPolicy.maxCount })}
      error={adding.error ? describeFailure(adding.error) : undefined}
    >
      <Stack gap="sm">
        {photos.length > 0 && (
          <Row wrap>
            {photos.map((photo, index) => (
              <PhotoTile
                key={index}
                jpegBase64={photo}
                icon="close"
                label={t('photos.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            ))}
          </Row>
        )}
        {room > 0 && (
          <Row wrap>
            {sources.map(({ source, icon }) => (
              <Button
                key={source}
                kind="outline"
                small
                grow
                icon={icon}
                label={t(`photos.${source}`)}
                busy={adding.busy}
                disabled={disabled}
                onPress={() => void adding.run(source)}
              />
            ))}
          </Row>
        )}
      </Stack>
    </FieldFrame>
  );
}
