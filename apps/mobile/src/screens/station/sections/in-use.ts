import { MINUTE, type Instant } from '@urjapath/domain/time';
import type { ConnectorChoice } from '@/hooks/use-station';
import { formatDuration, i18n } from '@/i18n';

/** "In use for 25 min", from when any gun of the choice's EVSE was reported in use. Otherwise null. */
export function formatTimeInUse(
  choice: ConnectorChoice,
  choices: ConnectorChoice[],
  now: Instant,
): string | null {
  const gunInUse = choices
    .map(({ connector }) => connector)
    .find(({ evseKey, status }) => evseKey === choice.connector.evseKey && status === 'charging');
  if (choice.status !== 'charging' || !gunInUse) return null;
  const minutes = Math.max(1, Math.floor((now - gunInUse.statusAt) / MINUTE));
  return i18n.t('outlook.inUseFor', { duration: formatDuration(minutes * MINUTE) });
}
