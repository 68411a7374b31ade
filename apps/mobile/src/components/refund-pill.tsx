import type { RefundProgress } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { StatusPill } from './status-pill';

const looks = {
  started: { tone: 'blue', icon: 'time-outline' },
  succeeded: { tone: 'green', icon: 'checkmark-circle' },
  failed: { tone: 'amber', icon: 'warning-outline' },
} as const;

export function RefundPill({ status }: Pick<RefundProgress, 'status'>) {
  const { t } = useTranslation();
  return <StatusPill {...looks[status]} label={t(`refund.${status}.label`)} />;
}
