import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestQuery } from '../hooks/requests';
import { Toolbar } from './layout';
import { Modal } from './modal';
import { QueryState } from './query-state';

const toDataUrl = (jpegBase64: string) => `data:image/jpeg;base64,${jpegBase64}`;

function Photo({ photoId, label }: { photoId: string; label: string }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const query = useRequestQuery('staff.photo.get', { photoId }, { staleTime: 'static' });
  return (
    <div className="min-w-24">
      <QueryState query={query}>
        {({ jpegBase64 }) => (
          <>
            <button type="button" className="block rounded-xl" onClick={() => setIsEnlarged(true)}>
              <img
                src={toDataUrl(jpegBase64)}
                alt={label}
                className="size-24 rounded-xl border object-cover"
              />
            </button>
            {isEnlarged && (
              <Modal title={label} onClose={() => setIsEnlarged(false)}>
                <img src={toDataUrl(jpegBase64)} alt={label} className="w-full rounded-xl" />
              </Modal>
            )}
          </>
        )}
      </QueryState>
    </div>
  );
}

export function Photos({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  return (
    <Toolbar>
      {photoIds.map((photoId, index) => (
        <Photo key={photoId} photoId={photoId} label={t('common.photo', { number: index + 1 })} />
      ))}
    </Toolbar>
  );
}
