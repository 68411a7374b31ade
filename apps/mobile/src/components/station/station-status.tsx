import type { Match } from '@urjapath/domain/pins';
import type { Instant } from '@urjapath/domain/time';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { useHeardAt } from '@/hooks/use-heard-at';
import { formatAge } from '@/i18n';
import { statusLooks, statusWords } from './words';

/** A station's status, always with its age. */
export function StationStatus({ match, now }: { match: Match; now: Instant }) {
  const { statusAt } = match.pin;
  const heardAt = useHeardAt(match.pin);
  return (
    <Row wrap style={{ flexShrink: 1, rowGap: 2 }}>
      <StatusPill {...statusLooks[match.standing.status]} label={statusWords(match)} />
      {statusAt !== null && (
        <Text variant="note" color="quiet">
          {formatAge(Math.max(statusAt, heardAt), now)}
        </Text>
      )}
    </Row>
  );
}
