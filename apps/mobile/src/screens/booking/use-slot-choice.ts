import {
  bookableDates,
  cellAt,
  countSlot,
  shortageIn,
  slotsOn,
  type Booking,
  type SlotDay,
} from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import { DAY, istDate, istMidnight, type Instant } from '@urjapath/domain/time';
import { useMemo, useState } from 'react';
import { useLiveDocs } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { getSlotDayPath } from '@/services/paths';

interface Wish {
  station: Station;
  resources: string[];
  minutes: number;
  /** The first free slot from here on starts out chosen. */
  startAt?: Instant;
  /** A booking that is being moved, whose own cells count as free. */
  moving?: Booking;
}

/** A day's slots with their live availability, and the one that is chosen. */
export function useSlotChoice({ station, resources, minutes, startAt = 0, moving }: Wish) {
  const now = useNow();
  const [picked, setPicked] = useState<{ date: string; slotStart?: Instant }>();
  const earliest = Math.max(cellAt(startAt), now + bookingPolicy.defaultLead);
  const pickedDate = picked?.date;

  const { dates, date, offered } = useMemo(() => {
    const all = bookableDates(now);
    const on = (day: string) => slotsOn(station, day, minutes, now);
    const shown =
      all.find((day) => day === pickedDate) ??
      all.find((day) => on(day).some(({ slotStart }) => slotStart >= earliest)) ??
      istDate(now);
    return { dates: all, date: shown, offered: on(shown) };
  }, [station, minutes, now, earliest, pickedDate]);

  // Late slots run into the next day.
  const days = useLiveDocs<SlotDay>(
    [date, istDate(istMidnight(date) + DAY)].map((id) => getSlotDayPath(station.id, id)),
  );
  const counts = days.data?.map((day) => (moving ? countSlot(day, resources, moving, -1) : day));
  const slots =
    counts &&
    offered
      .filter(({ slotStart }) => slotStart !== moving?.slotStart)
      .map((slot) => ({ slot, shortage: shortageIn(counts, station, resources, slot) }));

  const free = slots?.flatMap(({ slot, shortage }) => (shortage ? [] : slot)) ?? [];
  // A time that the driver picked is never quietly replaced by another.
  const chosen = picked?.slotStart
    ? free.find(({ slotStart }) => slotStart === picked.slotStart)
    : (free.find(({ slotStart }) => slotStart >= earliest) ?? free[0]);

  return {
    now,
    dates,
    date,
    slots: { ...days, data: slots },
    chosen: chosen ?? null,
    pickDate: (day: string) => setPicked({ date: day }),
    pickTime: (slotStart: Instant) => setPicked({ date, slotStart }),
  };
}

export type SlotChoice = ReturnType<typeof useSlotChoice>;
