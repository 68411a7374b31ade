import type { OfferStatus } from '@urjapath/domain/pins';
import type { SiteStatus } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/stack';
import { statusLooks } from '@/components/station/words';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';

export interface OfferTagProps {
  status: OfferStatus;
  /** 'closed' overrides an available `status`, since the offer cannot be used. */
  stationStatus: SiteStatus;
  label: string;
  price: string;
}

export function OfferPill({ status, stationStatus, label }: Omit<OfferTagProps, 'price'>) {
  const { t } = useTranslation();
  const isClosed = stationStatus === 'closed' && status === 'available';
  const appearance = statusLooks[isClosed ? 'closed' : status];
  return <StatusPill {...appearance} label={isClosed ? t('station.status.closed') : label} />;
}

/** The end of a connector's row: its status over its price. */
export function OfferTag({ price, ...offer }: OfferTagProps) {
  return (
    <Stack gap="xs" style={{ alignItems: 'flex-end', maxWidth: '55%' }}>
      <OfferPill {...offer} />
      <Text bold style={{ textAlign: 'right' }}>
        {price}
      </Text>
    </Stack>
  );
}
