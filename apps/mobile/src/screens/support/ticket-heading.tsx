import type { TicketStatus, TicketSummary } from '@urjapath/domain/support';
import type { Tone } from '@urjapath/tokens';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/icon-tile';
import { Row, Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { formatDateTime } from '@/i18n';
import { categoryIcons } from './categories';

const tones: Record<TicketStatus, Tone> = { open: 'blue', answered: 'green', closed: 'grey' };

export function TicketHeading({ ticket }: { ticket: Omit<TicketSummary, 'preview'> }) {
  const { t } = useTranslation();
  const { category, status, updatedAt } = ticket;
  return (
    <Row gap="md">
      <IconTile icon={categoryIcons[category]} />
      <Row gap="xs" grow spread wrap>
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text bold>{t(`support.categories.${category}`)}</Text>
          <Text variant="note" color="quiet">
            {formatDateTime(updatedAt)}
          </Text>
        </Stack>
        <StatusPill dot tone={tones[status]} label={t(`support.statuses.${status}`)} />
      </Row>
    </Row>
  );
}
