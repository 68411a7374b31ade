import type { TicketStatus, TicketSummary } from '@urjapath/domain/support';
import type { Tone } from '@urjapath/tokens';
import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/components/item-row';
import { StatusPill } from '@/components/status-pill';
import { formatDateTime } from '@/i18n';
import { categoryIcons } from './categories';

const tones: Record<TicketStatus, Tone> = { open: 'blue', answered: 'green', closed: 'grey' };

export function TicketHeading({ ticket }: { ticket: Omit<TicketSummary, 'preview'> }) {
  const { t } = useTranslation();
  const { category, status, updatedAt } = ticket;
  return (
    <ItemRow
      icon={categoryIcons[category]}
      title={t(`support.categories.${category}`)}
      detail={formatDateTime(updatedAt)}
    >
      <StatusPill dot tone={tones[status]} label={t(`support.statuses.${status}`)} />
    </ItemRow>
  );
}
