import { groupBy } from '@urjapath/domain/groups';
import { occupancyPolicy } from '@urjapath/domain/policy';
import { istDate, type Instant } from '@urjapath/domain/time';
import {
  calculateBusyHours,
  getHistoryStartDate,
  splitIntoHours,
  type BusyHours,
  type BusyMinutesByDate,
} from '@urjapath/domain/waiting';
import { FieldValue } from 'firebase-admin/firestore';
import { collection } from '../core/collection';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { connectorsReplaced } from '../stations/events';

/** One document per station and month. `deleteAt` is for Firestore's time-to-live policy. */
export const stationOccupancy = collection<{ id: string; days: BusyMinutesByDate; deleteAt: Date }>(
  'stationOccupancy',
);

export const getOccupancyId = (stationId: string, date: string) =>
  `${stationId}~${date.slice(0, 7)}`;

function recordUse(work: Work, stationId: string, startedAt: Instant): void {
  const parts = splitIntoHours(startedAt, work.now).filter(({ minutes }) => minutes > 0);
  for (const [date, hours] of groupBy(parts, (part) => part.date)) {
    const increments = hours.map(({ hour, minutes }) => [hour, FieldValue.increment(minutes)]);
    work.merge(stationOccupancy, getOccupancyId(stationId, date), {
      days: { [date]: Object.fromEntries(increments) },
      deleteAt: new Date(work.now + occupancyPolicy.retention),
    });
  }
}

/** Counts every driver's use, not only ours. It reads nothing, and writes once when a use ends. */
export const occupancyListener = connectorsReplaced.listen((work, { station, before, after }) => {
  const inUse = before.filter(({ status }) => status === 'charging');
  for (const [evseKey, guns] of groupBy(inUse, (gun) => gun.evseKey)) {
    const status = after.find((gun) => gun.evseKey === evseKey)?.status ?? 'unknown';
    const hasEnded = status !== 'charging' && status !== 'unknown';
    const startedAt = Math.min(...guns.map(({ statusAt }) => statusAt));
    if (hasEnded && work.now - startedAt <= occupancyPolicy.maxUseDuration) {
      recordUse(work, station.id, startedAt);
    }
  }
});

export async function readBusyHours(
  { db, clock }: Server,
  stationId: string,
): Promise<BusyHours | null> {
  const now = clock.now();
  const dates = [getHistoryStartDate(now), istDate(now)];
  const ids = new Set(dates.map((date) => getOccupancyId(stationId, date)));
  const months = await Promise.all([...ids].map((id) => stationOccupancy.read(db, id)));
  const days = months.flatMap((month) => Object.entries(month?.days ?? {}));
  return calculateBusyHours(Object.fromEntries(days), now);
}
