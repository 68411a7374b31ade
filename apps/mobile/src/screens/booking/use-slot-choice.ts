import {
  bookableDates,
  cellAt,
  countSlot,
  findSlotAtTimeOfDay,
  shortageIn,
  slotsOn,
  type Booking,
} from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { Connector, Station } from '@urjapath/domain/stations';
import { istDate, type Instant } from '@urjapath/domain/time';
import { useMemo, useState } from 'react';
import { useNow } from '@/hooks/use-now';
import { useRequest } from '@/hooks/use-request';
import { useSlotDays } from './use-slot-days';

interface SlotQuery {
  station: Station;
  connector: Connector | null;
  resources: string[];
  minutes: number;
  /** The first free slot from here on starts out chosen. */
  startAt?: Instant;
  /** A booking that is being moved, whose own cells count as free. */
  moving?: Booking;
}

/** When a charge of ours on the connector is expected to end, or 0. */
function useBusyUntil(connector: Connector | null): Instant {
  const isBusy = connector?.status === 'charging';
  const input = isBusy ? { stationId: connector.stationId, connectorId: connector.id } : null;
  return useRequest('charge.offer', input).data?.offers[0]?.busyUntil ?? 0;
}

/** A day's slots with their live availability, and the one that is chosen. */
export function useSlotChoice(query: SlotQuery) {
  const { station, connector, resources, minutes, startAt = 0, moving } = query;
  const now = useNow();
  const busyUntil = useBusyUntil(connector);
  const [picked, setPicked] = useState<{ date: string; slotStart?: Instant }>();
  const earliest = Math.max(cellAt(startAt), now + bookingPolicy.defaultLead);
  const opensAt = earliest - bookingPolicy.horizon;
  const pickedDate = picked?.date;

  const { dates, date, offered } = useMemo(() => {
    const all = bookableDates(now);
    const on = (day: string) => slotsOn(station, day, minutes, now);
    const shown =
      all.find((day) => day === pickedDate) ??
      all.find((day) => on(day).some(({ slotStart }) => slotStart >= earliest)) ??
      istDate(Math.min(earliest, now + bookingPolicy.horizon));
    return { dates: all, date: shown, offered: on(shown) };
  }, [station, minutes, now, earliest, pickedDate]);

  const days = useSlotDays(station.id, date);
  const counts = days.data?.map((day) => (moving ? countSlot(day, resources, moving, -1) : day));
  const slots =
    counts &&
    offered
      .filter(({ slotStart }) => slotStart !== moving?.slotStart)
      .map((slot) => ({
        slot,
        shortage:
          slot.slotStart < busyUntil
            ? ('slot_taken' as const)
            : shortageIn(counts, station, resources, slot),
      }));

  function findChosen() {
    const free = slots?.flatMap(({ slot, shortage }) => (shortage ? [] : slot)) ?? [];
    // A time that the driver picked is never quietly replaced by another.
    if (picked?.slotStart) return free.find(({ slotStart }) => slotStart === picked.slotStart);
    if (opensAt > now) return undefined;
    if (picked && date !== istDate(earliest)) return findSlotAtTimeOfDay(free, earliest);
    return free.find(({ slotStart }) => slotStart >= earliest);
  }

  return {
    now,
    dates,
    date,
    /** When booking opens for `startAt`, if it has not yet. */
    opensAt: opensAt > now ? opensAt : null,
    slots: { ...days, data: slots },
    chosen: findChosen() ?? null,
    pickDate: (day: string) => setPicked({ date: day }),
    pickTime: (slotStart: Instant) => setPicked({ date, slotStart }),
  };
}

export type SlotChoice = ReturnType<typeof useSlotChoice>;
