import { groupBy } from '@urjapath/domain/groups';
import { sumTotals, type Totals } from '@urjapath/domain/office';
import { FieldValue } from 'firebase-admin/firestore';
import { collection, readAll, type Stored } from '../core/collection';
import type { Work } from '../core/work';
import { connectorsOf, stations } from '../stations/records';
import { listChargers } from './outages';

/** What one record adds to the totals of one day. */
export interface Contribution {
  date: string;
  operatorId: string;
  station: { id: string; name: string } | null;
  charger: { evseKey: string; label: string } | null;
  totals: Partial<Totals>;
}

export type TotalsByDate = Record<string, Partial<Totals>>;

interface MonthContent {
  days: TotalsByDate;
  /** By EVSE key. */
  chargers: Record<string, { label: string; days: TotalsByDate }>;
}

/** `stationTotals/{stationId}~{month}` */
export interface StationMonth {
  id: string;
  operatorId: string;
  stationId: string;
  stationName: string;
  /** YYYY-MM */
  month: string;
  /** The station's EVSEs when the month's first record was counted. */
  chargerCount: number;
  /** `MonthContent` as JSON, exempt from indexing. */
  content: string;
}

export const operatorTotals = collection<Totals & Stored>('operatorTotals');
export const stationTotals = collection<StationMonth>('stationTotals');

/** A null `operatorId` stands for all operators. */
export const getOperatorTotalsId = (operatorId: string | null, date: string) =>
  `${operatorId ?? '~all'}~${date}`;

export const parseMonthContent = ({ content }: StationMonth) => JSON.parse(content) as MonthContent;

function listNonZeroSums(parts: Partial<Totals>[]) {
  return Object.entries(sumTotals(parts)).filter(([, amount]) => amount !== 0);
}

function addToDay(days: TotalsByDate, { date, totals }: Contribution): void {
  days[date] = Object.fromEntries(listNonZeroSums([days[date] ?? {}, totals]));
}

function addToOperators(work: Work, contributions: Contribution[]): void {
  const shares = contributions.flatMap(({ operatorId, date, totals }) =>
    [null, operatorId].map((scope) => ({ id: getOperatorTotalsId(scope, date), ...totals })),
  );
  for (const [id, parts] of groupBy(shares, (share) => share.id)) {
    const sums = listNonZeroSums(parts);
    const increments = sums.map(([metric, amount]) => [metric, FieldValue.increment(amount)]);
    if (sums.length > 0) work.merge(operatorTotals, id, Object.fromEntries(increments));
  }
}

type MonthKey = Omit<StationMonth, 'chargerCount' | 'content'>;

async function createStationMonth(work: Work, key: MonthKey): Promise<StationMonth> {
  const station = await work.getUnlocked(stations, key.stationId);
  const connectors =
    station?.kind === 'charging' ? await readAll(connectorsOf(station.id).in(work.server.db)) : [];
  return {
    ...key,
    stationName: station?.name ?? key.stationName,
    chargerCount: listChargers(connectors).length,
    content: JSON.stringify({ days: {}, chargers: {} } satisfies MonthContent),
  };
}

async function addToStationMonth(work: Work, key: MonthKey, contributions: Contribution[]) {
  const stored = (await work.get(stationTotals, key.id)) ?? (await createStationMonth(work, key));
  const content = parseMonthContent(stored);
  for (const contribution of contributions) {
    addToDay(content.days, contribution);
    if (!contribution.charger) continue;
    const { evseKey, label } = contribution.charger;
    const charger = (content.chargers[evseKey] ??= { label, days: {} });
    addToDay(charger.days, contribution);
  }
  work.put(stationTotals, { ...stored, content: JSON.stringify(content) });
}

export async function addToTotals(work: Work, contributions: Contribution[]): Promise<void> {
  addToOperators(work, contributions);
  const months = new Map<string, { key: MonthKey; contributions: Contribution[] }>();
  for (const contribution of contributions) {
    const { station, operatorId, date, totals } = contribution;
    if (!station || Object.keys(totals).length === 0) continue;
    const month = date.slice(0, 7);
    const id = `${station.id}~${month}`;
    const key = { id, operatorId, stationId: station.id, stationName: station.name, month };
    const group = months.get(id) ?? { key, contributions: [] };
    group.contributions.push(contribution);
    months.set(id, group);
  }
  await Promise.all(
    [...months.values()].map((group) => addToStationMonth(work, group.key, group.contributions)),
  );
}
