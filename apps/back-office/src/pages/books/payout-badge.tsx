import type { PayoutStatus } from '@urjapath/domain/books';
import type { Tone } from '@urjapath/tokens';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';

const STATUS_TONES: Record<PayoutStatus | 'none', Tone> = {
  due: 'amber',
  sent: 'blue',
  paid: 'green',
  failed: 'red',
  none: 'grey',
};

/** Without a `status`, the statement had nothing to pay. */
export function PayoutBadge({ status = 'none' }: { status?: PayoutStatus | 'none' }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`books.payouts.statuses.${status}`)}</Badge>;
}
