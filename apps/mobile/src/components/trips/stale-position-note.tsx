import { isPositionStale } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import type { CurrentTrip } from './use-current-trip';

/** Warns that a replan starts from an extrapolated position. */
export function StalePositionNote({ trip: { progress, now } }: { trip: CurrentTrip }) {
  const { t } = useTranslation();
  if (!progress || !isPositionStale(progress, now)) return null;
  return <Note tone="amber" icon="locate" message={t('trips.live.guessedPosition')} />;
}
