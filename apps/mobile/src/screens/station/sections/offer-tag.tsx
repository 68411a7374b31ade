import type { OfferStatus } from '@urjapath/domain/pins';
import { Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { statusLooks } from '../words';

/** The end of a connector's, pack's or fuel's row: its status over its price. */
export function OfferTag({
  status,
  label,
  price,
}: {
  status: OfferStatus;
  label: string;
  price: string;
}) {
  return (
    <Stack gap="xs" style={{ alignItems: 'flex-end', maxWidth: '45%' }}>
      <StatusPill {...statusLooks[status]} label={label} />
      <Text bold style={{ textAlign: 'right' }}>
        {price}
      </Text>
    </Stack>
  );
}
