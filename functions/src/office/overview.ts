import { Refusal } from '@urjapath/domain/errors';
import { groupBy, sumBy } from '@urjapath/domain/groups';
import {
  compareWorstFirst,
  getUtilisationPercent,
  sumTotals,
  type OpenOutage,
  type Totals,
  type TotalsRow,
} from '@urjapath/domain/office';
import { getRangeBounds, listDates, type DateRange } from '@urjapath/domain/periods';
import { officePolicy } from '@urjapath/domain/policy';
import type { totalsRequests } from '@urjapath/domain/requests';
import type { Instant } from '@urjapath/domain/time';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import { requireManaged, resolveOperatorId, scopeQuery } from '../access/scope';
import type { Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { refunds } from '../purchases/records';
import { connectorsOf, stations } from '../stations/records';
import { buildOpenOutage, listChargers, openOutages } from './outages';
import { readTotalsProgress } from './totals';
import {
  getOperatorTotalsId,
  operatorTotals,
  parseMonthContent,
  stationTotals,
  type StationMonth,
  type TotalsByDate,
} from './totals-store';

/** One source's share of a station's or an EVSE's row. */
interface RowPart extends Pick<TotalsRow, 'id' | 'name'> {
  chargerCount: number;
  totals: Partial<Totals>;
}

/** The time in `range` between `since` and `now`. */
function getElapsedMs(range: DateRange, now: Instant, since = 0): number {
  const { startAt, endAt } = getRangeBounds(range);
  return Math.max(0, Math.min(endAt, now) - Math.max(startAt, since));
}

/** The stored totals count an outage only once it has ended. */
function getOpenDowntime(chargers: OpenOutage['chargers'], range: DateRange, now: Instant) {
  return { downtimeMs: sumBy(chargers, ({ startedAt }) => getElapsedMs(range, now, startedAt)) };
}

function sumDays(days: TotalsByDate, { from, to }: DateRange): Totals {
  const inRange = Object.entries(days).filter(([date]) => date >= from && date <= to);
  return sumTotals(inRange.map(([, totals]) => totals));
}

function filterByMonths(query: Query<StationMonth>, { from, to }: DateRange) {
  return query.where('month', '>=', from.slice(0, 7)).where('month', '<=', to.slice(0, 7));
}

/** A row takes the name of its first part. */
function buildRows(parts: RowPart[], range: DateRange, now: Instant): TotalsRow[] {
  const elapsedMs = getElapsedMs(range, now);
  const rows = [...groupBy(parts, ({ id }) => id)].map(([id, rowParts]) => {
    const totals = sumTotals(rowParts.map((part) => part.totals));
    const chargerCount = Math.max(...rowParts.map((part) => part.chargerCount));
    const utilisationPercent = getUtilisationPercent(totals, chargerCount * elapsedMs);
    return { id, name: rowParts[0]?.name ?? id, ...totals, utilisationPercent };
  });
  return rows.sort(compareWorstFirst);
}

export const overviewHandlers: Handlers<keyof typeof totalsRequests> = {
  async 'staff.totals'({ server: { db }, caller }, { operatorId: requestedId, range }) {
    const operatorId = resolveOperatorId(caller, requestedId);
    const dates = listDates(range);
    const references = dates.map((date) =>
      operatorTotals.in(db).doc(getOperatorTotalsId(operatorId, date)),
    );
    const [stored, progress, failedRefunds] = await Promise.all([
      db.getAll(...references),
      readTotalsProgress(db),
      scopeQuery(refunds.in(db), caller, requestedId)
        .where('status', '==', 'failed')
        .aggregate({ owedPaise: AggregateField.sum('amountPaise') })
        .get(),
    ]);
    return {
      days: dates.map((date, index) => ({ date, ...sumTotals([stored[index]?.data() ?? {}]) })),
      owedPaise: failedRefunds.data().owedPaise,
      aggregatedUntil: progress?.aggregatedUntil ?? null,
    };
  },

  async 'staff.totals.stations'({ server: { db, clock }, caller }, input) {
    const { operatorId: requestedId, range } = input;
    const operatorId = resolveOperatorId(caller, requestedId);
    const monthQuery = filterByMonths(scopeQuery(stationTotals.in(db), caller, requestedId), range);
    const monthCount = (await monthQuery.count().get()).data().count;
    if (monthCount > officePolicy.maxStationMonths) throw new Refusal('too_many_stations');

    const [months, open, ownStations] = await Promise.all([
      readAll(monthQuery),
      readAll(scopeQuery(openOutages.in(db), caller, requestedId)),
      // A station that sold nothing has no totals, and its operator must still see it.
      operatorId ? readAll(stations.in(db).where('operatorId', '==', operatorId)) : [],
    ]);
    const now = clock.now();
    const parts: RowPart[] = [
      ...ownStations.map(({ id, name, kind }) => ({
        id,
        name,
        chargerCount: kind === 'charging' ? 1 : 0,
        totals: {},
      })),
      ...open.map(({ id, stationName, chargerCount, chargers }) => ({
        id,
        name: stationName,
        chargerCount,
        totals: getOpenDowntime(chargers, range, now),
      })),
      ...months.map((month) => ({
        id: month.stationId,
        name: month.stationName,
        chargerCount: month.chargerCount,
        totals: sumDays(parseMonthContent(month).days, range),
      })),
    ];
    return buildRows(parts, range, now);
  },

  async 'staff.totals.chargers'({ server: { db, clock }, caller }, { stationId, range }) {
    const [station, months, connectors] = await Promise.all([
      stations.read(db, stationId),
      readAll(filterByMonths(stationTotals.in(db).where('stationId', '==', stationId), range)),
      readAll(connectorsOf(stationId).in(db)),
    ]);
    // A removed station retains its totals.
    requireManaged(caller, station ?? months[0] ?? null);
    const now = clock.now();
    const brokenChargers = (station && buildOpenOutage(station, connectors)?.chargers) ?? [];
    const createPart = (id: string, name: string, totals: Partial<Totals>): RowPart => ({
      id,
      name,
      chargerCount: 1,
      totals,
    });
    const parts = [
      ...listChargers(connectors).map(({ evseKey, label }) => createPart(evseKey, label, {})),
      ...brokenChargers.map((charger) =>
        createPart(charger.evseKey, charger.label, getOpenDowntime([charger], range, now)),
      ),
      ...months
        .flatMap((month) => Object.entries(parseMonthContent(month).chargers))
        .map(([evseKey, { label, days }]) => createPart(evseKey, label, sumDays(days, range))),
    ];
    return buildRows(parts, range, now);
  },
};
