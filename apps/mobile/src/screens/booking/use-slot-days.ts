import { countSlot, type SlotDay } from '@urjapath/domain/bookings';
import { getSlotResourceKey, type Resource } from '@urjapath/domain/purchases';
import { DAY, istDate, istMidnight, MINUTE } from '@urjapath/domain/time';
import { useLiveDocs } from '@/hooks/use-live';
import { useOwnHolds } from '@/hooks/use-orders';
import { getSlotDayPath } from '@/services/paths';

function subtractHold(day: SlotDay, stationId: string, { key, span }: Resource): SlotDay {
  if (!span) return day;
  const names = Object.keys(day.taken).filter(
    (name) => getSlotResourceKey(stationId, name) === key,
  );
  const slot = { slotStart: span.from, slotMinutes: (span.until - span.from) / MINUTE };
  return countSlot(day, names, slot, -1);
}

/** What others have booked on `date`, and on the next day, into which late slots run. */
export function useSlotDays(stationId: string, date: string | null) {
  const ownHolds = useOwnHolds();
  const dates = date === null ? null : [date, istDate(istMidnight(date) + DAY)];
  const days = useLiveDocs<SlotDay>(dates && dates.map((id) => getSlotDayPath(stationId, id)));
  const data = days.data?.map((stored) =>
    ownHolds.reduce((day, hold) => subtractHold(day, stationId, hold), stored),
  );
  return { ...days, data };
}
