import { isDeepStrictEqual } from 'node:util';
import { bookingPolicy } from '@urjapath/domain/policy';
import { MINUTE } from '@urjapath/domain/time';
import pLimit from 'p-limit';
import type { StockReport } from '../adapters/swap-cabinet';
import type { Job } from '../core/server';
import { answerWithin } from '../core/timeout';
import { Work } from '../core/work';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';
import { isLowStock } from './packs';
import { reviewBookings } from './trouble';

const MAX_CONCURRENT_TRANSACTIONS = 8;

async function applyStockReport(work: Work, report: StockReport): Promise<void> {
  const station = await work.get(stations, report.stationId);
  // A staff update after `countedAt` is more recent than the report.
  if (!station || station.updatedAt > report.countedAt) return;

  const packs = station.packs.map((stock) => ({
    ...stock,
    ready: report.readyCountByPackType[stock.packType] ?? 0,
  }));
  const hasChanged = !isDeepStrictEqual(packs, station.packs);
  const isRefreshDue = report.countedAt - station.updatedAt >= bookingPolicy.stockRefreshInterval;
  if (!hasChanged && !isRefreshDue) return;

  markStation(
    work,
    work.put(stations, { ...station, packs, unseen: false, updatedAt: report.countedAt }),
  );
  if (hasChanged && [...station.packs, ...packs].some(isLowStock)) reviewBookings(work, station.id);
}

export const cabinetStockJob: Job = {
  name: 'cabinetStock',
  every: MINUTE,
  async run(server) {
    if (!server.cabinets) return 'done';
    const reports = await answerWithin(
      bookingPolicy.cabinetTimeout,
      'SwapCabinet.listStockReports',
      server.cabinets.listStockReports(server.clock.now() - bookingPolicy.stockReportMaxAge),
    );
    const limit = pLimit(MAX_CONCURRENT_TRANSACTIONS);
    await Promise.all(
      reports.map((report) =>
        limit(() => Work.run(server, (work) => applyStockReport(work, report))),
      ),
    );
    return 'done';
  },
};
