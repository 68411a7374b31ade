import type { OfferStatus } from '@urjapath/domain/pins';
import type { SiteStatus } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { statusLooks } from '../words';

interface Props {
  status: OfferStatus;
  /** 'closed' overrides an available `status`, since the offer cannot be used. */
  stationStatus: SiteStatus;
  label: string;
  price: string;
}

/** The end of a connector's, pack's or fuel's row: its status over its price. */
export function OfferTag({ status, stationStatus, label, price }: Props) {
  const { t } = useTranslation();
  const isClosed = stationStatus === 'closed' && status === 'available';
  const appearance = statusLooks[isClosed ? 'closed' : status];
  return (
    <Stack gap="xs" style={{ alignItems: 'flex-end', maxWidth: '45%' }}>
      <StatusPill {...appearance} label={isClosed ? t('station.status.closed') : label} />
      <Text bold style={{ textAlign: 'right' }}>
        {price}
      </Text>
    </Stack>
  );
}
