import { Refusal } from '@urjapath/domain/errors';
import { groupBy } from '@urjapath/domain/groups';
import {
  applyStationChanges,
  getNextRevisionAt,
  getPriceKey,
  pricedKinds,
  toPricedStation,
  toStationChanges,
  type AuditChange,
  type PriceChange,
  type PriceEntry,
  type PriceSchedule,
} from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import type { priceRequests } from '@urjapath/domain/requests';
import type { Station } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { requireManager } from '../access/scope';
import { reviewBookings } from '../bookings/trouble';
import { describeChange } from '../core/audit';
import type { Handlers } from '../core/call';
import { collection, readAll } from '../core/collection';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';

const priceSchedules = collection<PriceSchedule>('priceSchedules');

function applyPrices(station: Station, entries: PriceEntry[], now: Instant): Station {
  return entries.reduce(
    (edited, entry) => applyStationChanges(edited, toStationChanges(entry), now),
    station,
  );
}

function readStationGroups<Entry extends PriceEntry>(work: Work, allEntries: Entry[]) {
  const groups = [...groupBy(allEntries, ({ stationId }) => stationId)];
  return Promise.all(
    groups.map(async ([id, entries]) => ({ station: await work.get(stations, id), entries })),
  );
}

export const priceScheduleDeadline = deadline(priceSchedules, async (work, schedule) => {
  for (const { station, entries } of await readStationGroups(work, schedule.entries)) {
    if (!station) continue;
    // A scheduled change does not show that anyone is at the station.
    const { unseen, updatedAt } = station;
    markStation(
      work,
      work.put(stations, { ...applyPrices(station, entries, work.now), unseen, updatedAt }),
    );
  }
  work.put(priceSchedules, { id: schedule.id, entries: [], dueAt: null });
});

/** Applies a schedule that is due, so that the sweep cannot later overwrite a newer price with it. */
async function readPendingEntries(work: Work, operatorId: string): Promise<PriceEntry[]> {
  if (!(await work.get(priceSchedules, operatorId))) return [];
  return (await priceScheduleDeadline.current(work, operatorId)).entries;
}

function describePrices(
  work: Work,
  station: Station,
  entries: PriceChange[],
  scheduledAt: Instant | null,
) {
  const changes = entries.map(({ product, previousPaise, pricePaise }): AuditChange => ({
    field: `${product}.pricePaise`,
    before: previousPaise,
    after: pricePaise,
  }));
  if (scheduledAt) changes.unshift({ field: 'effectiveAt', before: null, after: scheduledAt });
  const { id: subjectId, name: subjectName, operatorId } = station;
  describeChange(work, { operatorId, subjectType: 'station', subjectId, subjectName, changes });
}

function schedulePrices(
  work: Work,
  operatorId: string,
  changes: PriceEntry[],
  dueAt: Instant,
): void {
  const latestByKey = new Map(changes.map((change) => [getPriceKey(change), change]));
  const entries = [...latestByKey.values()].map(({ stationId, product, pricePaise }) => ({
    stationId,
    product,
    pricePaise,
  }));
  const maxCount = officePolicy.maxScheduledPrices;
  if (entries.length > maxCount) throw new Refusal('too_many_prices', { maxCount });
  work.put(priceSchedules, { id: operatorId, entries, dueAt });
}

export const priceHandlers: Handlers<keyof typeof priceRequests> = {
  async 'staff.prices.get'({ server: { db }, caller }, { operatorId }) {
    requireManager(caller, operatorId);
    const [found, schedule] = await Promise.all([
      readAll(
        stations.in(db).where('operatorId', '==', operatorId).where('kind', 'in', pricedKinds),
      ),
      priceSchedules.read(db, operatorId),
    ]);
    return {
      stations: found
        .map(toPricedStation)
        .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true })),
      schedule,
    };
  },

  'staff.prices.apply': ({ caller, commit }, { operatorId, changes, effectiveAt }) =>
    commit(async (work) => {
      requireManager(caller, operatorId);
      // A revision time that passed while the preview was open means now.
      const scheduledAt = effectiveAt && effectiveAt > work.now ? effectiveAt : null;
      if (scheduledAt && scheduledAt !== getNextRevisionAt(work.now)) {
        throw new Refusal('invalid_input', { field: 'effectiveAt' });
      }
      const pending = await readPendingEntries(work, operatorId);
      for (const { station, entries } of await readStationGroups(work, changes)) {
        if (station?.operatorId !== operatorId) throw new Refusal('not_found');
        const { prices } = toPricedStation(station);
        if (
          entries.some(({ product, previousPaise }) => (prices[product] ?? null) !== previousPaise)
        ) {
          throw new Refusal('station_price_changed', { station: station.name });
        }
        // Built for a scheduled change too, because it refuses a product that the station cannot sell.
        const edited = applyPrices(station, entries, work.now);
        describePrices(work, station, entries, scheduledAt);
        if (scheduledAt) continue;
        markStation(work, work.put(stations, edited));
        if (station.unseen) reviewBookings(work, station.id);
      }
      if (scheduledAt) schedulePrices(work, operatorId, [...pending, ...changes], scheduledAt);
      return null;
    }, operatorId),

  'staff.prices.cancel': ({ caller, commit }, { operatorId }) =>
    commit(async (work) => {
      requireManager(caller, operatorId);
      if ((await readPendingEntries(work, operatorId)).length === 0)
        throw new Refusal('wrong_state');
      work.remove(priceSchedules, operatorId);
      return null;
    }, operatorId),
};
