import { cellAt, isEquivalentBay, shortageIn } from '@urjapath/domain/bookings';
import { getStartBlocker, type Connector } from '@urjapath/domain/stations';
import { istDate, type Instant } from '@urjapath/domain/time';
import type { Vehicle } from '@urjapath/domain/vehicles';
import type { ConnectorChoice, StationDetails } from '@/hooks/use-station';
import { useSlotDays } from './use-slot-days';

export function isBookable({ connector, status, price }: ConnectorChoice): boolean {
  return price !== null && status !== 'outoforder' && getStartBlocker(connector) === null;
}

interface BayQuery {
  preferred: Connector | null;
  vehicle: Vehicle | null;
  startAt: Instant | undefined;
  slotMinutes: number;
}

/** Returns `preferred`, unless it is broken or booked at `startAt` and an equivalent bay is not. */
export function useFreeBay({ station, choices }: StationDetails, query: BayQuery) {
  const { preferred, vehicle, startAt, slotMinutes } = query;
  const days = useSlotDays(station.id, preferred && startAt ? istDate(startAt) : null).data;
  if (!preferred || !startAt || !days) return preferred;

  const slot = { slotStart: cellAt(startAt), slotMinutes };
  const equivalents = choices
    .filter(isBookable)
    .map(({ connector }) => connector)
    .filter((connector) => isEquivalentBay(preferred, connector, vehicle));
  const isFree = ({ evseKey }: Connector) => !shortageIn(days, station, [evseKey], slot);
  const free = equivalents.filter(isFree);
  return free.includes(preferred) ? preferred : (free[0] ?? preferred);
}
