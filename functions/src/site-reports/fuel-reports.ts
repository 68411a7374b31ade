import { Refusal } from '@urjapath/domain/errors';
import { distanceKm } from '@urjapath/domain/geo';
import { queuePolicy } from '@urjapath/domain/policy';
import type { ParsedInputOf } from '@urjapath/domain/requests';
import { canReplaceReport, isGas, type Report, type Station } from '@urjapath/domain/stations';
import { wasJustServed } from '@urjapath/domain/waiting';
import { requireServed } from '../access/scope';
import type { Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import { purchases } from '../purchases/records';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';

/** A driver may have booked later slots there since ordering the one that was just served. */
const RECENT_PURCHASE_COUNT = 5;

async function hasJustServed(work: Work, stationId: string, userId: string): Promise<boolean> {
  const recent = await readAll(
    purchases
      .in(work.server.db)
      .where('userId', '==', userId)
      .where('stationId', '==', stationId)
      .orderBy('createdAt', 'desc')
      .limit(RECENT_PURCHASE_COUNT),
  );
  return recent.some((purchase) => wasJustServed(purchase, work.now));
}

/** Returns false, and writes nothing, if the stored report takes precedence. */
function storeReport(
  work: Work,
  station: Station,
  { fuel, report: { type, value } }: ParsedInputOf<'staff.fuel.report'>,
  source: Report<unknown>['source'],
): boolean {
  const isSold = station.fuels.some((offer) => offer.fuel === fuel);
  if (!isSold || (type === 'pressure' && !isGas(fuel))) {
    throw new Refusal('invalid_input', { field: 'fuel' });
  }
  const stored = station.fuelReports?.[fuel];
  const report = { value, source, reportedAt: work.now };
  if (!canReplaceReport(stored?.[type], report)) return false;

  const fuelReports = { ...station.fuelReports, [fuel]: { ...stored, [type]: report } };
  markStation(work, work.put(stations, { ...station, fuelReports }));
  return true;
}

export const fuelReportHandlers: Handlers<'station.reportFuel' | 'staff.fuel.report'> = {
  'station.reportFuel': ({ caller: { userId }, commit }, { position, ...input }) =>
    commit(async (work) => {
      const station = await work.need(stations, input.stationId);
      const isNear = position && distanceKm(position, station) <= queuePolicy.maxReporterKm;
      if (!isNear && !(await hasJustServed(work, station.id, userId))) {
        throw new Refusal('not_at_station');
      }
      await spend(work, `fuel reports ${userId}`, queuePolicy.reportsPerDriver);
      return { isShown: storeReport(work, station, input, 'driver') };
    }, input.stationId),

  'staff.fuel.report': ({ caller, commit }, input) =>
    commit(async (work) => {
      const station = requireServed(caller, await work.get(stations, input.stationId));
      storeReport(work, station, input, 'staff');
      return null;
    }, input.stationId),
};
