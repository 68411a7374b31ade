import type { Pack } from '@urjapath/domain/bookings';
import type { Clock } from '@urjapath/functions/adapters/index';
import type {
  Cabinet,
  StockReport,
  SwapOrder,
  SwapProgress,
} from '@urjapath/functions/adapters/swap-cabinet';
import { html } from 'hono/html';
import { z } from 'zod';
import { renderDeviceCard } from '../control/device-card';
import { action, button, nothing, pill, type Panel } from '../control/panel';
import { packPrices, staffedStations } from '../sample/staffed';
import { runWithReplyFaults } from './reply-faults';
import { allOff, type StandIn } from './stand-in';

const MOST_SHOWN = 4;
const FULL_STOCK_COUNT = 12;
const EMPTY_PERCENT = 18;
const FULL_PERCENT = 97;

const faultNotes = {
  waitForDriver: 'A swap stays open until “Put the pack in” is pressed on this page',
  doorStuck: 'No door opens, and the driver keeps their pack',
  keepPack: 'The cabinet takes the old pack and gives none',
  noReply: 'Swaps get no answer, and nothing is done',
  lostReply: 'Swaps get no answer, but are carried out',
};

const tones = { working: 'blue', done: 'green', failed: 'red' } as const;

/** One at each sample swap station. The first is at the well-known one. */
export const sampleCabinets = staffedStations('full', 0)
  .filter(({ kind }) => kind === 'swap')
  .map(({ id, name, city }, index) => ({ code: `SWAP-${101 + index}`, stationId: id, name, city }));

type Swaps = Record<string, { order: SwapOrder; progress: SwapProgress }>;

function packs({ swapId, packCount }: SwapOrder, mark: string, chargePercent: number): Pack[] {
  return Array.from({ length: packCount }, (_, index) => ({
    packId: `PK-${swapId.slice(0, 5).toUpperCase()}-${mark}${index + 1}`,
    chargePercent,
  }));
}

function stickers(query: string) {
  const wanted = query.toLowerCase();
  const found = sampleCabinets
    .filter(({ code, name, city }) => `${code} ${name} ${city}`.toLowerCase().includes(wanted))
    .slice(0, query ? MOST_SHOWN : 1);
  if (found.length === 0) return nothing('No cabinet matches.');
  const cards = found.map(({ code, stationId, name, city }) =>
    renderDeviceCard(
      code,
      html`<h3>${name}</h3>
        <p>${city}</p>
        ${button('Report full stock', 'reportStock', { stationId, readyCount: FULL_STOCK_COUNT })}
        ${button('Report no stock', 'reportStock', { stationId, readyCount: 0 })}`,
    ),
  );
  return html`<div class="cards">${cards}</div>`;
}

class Cabinets {
  readonly name = 'Swap cabinets';
  readonly faultNotes = faultNotes;
  readonly faults = allOff(faultNotes);
  private swaps: Swaps = {};
  private readonly stockReports = new Map<string, StockReport>();

  readonly panel: Panel = {
    id: 'cabinets',
    title: this.name,
    hint: 'Book a swap at the station, then scan its cabinet from the booking.',
    column: 'main',
    search: 'Search cabinets by station, city or code',
    render: (query) =>
      html`${stickers(query)}
      ${Object.values(this.swaps)
        .slice(-MOST_SHOWN)
        .map(
          ({ order: { swapId, cabinetId, packCount, packType }, progress: { status } }) =>
            html`<p>${pill(tones[status], status)} ${cabinetId} · ${packCount} × ${packType}</p>
              ${status === 'working' && button('Put the pack in', 'insert', { swapId })}`,
        )}`,
    actions: {
      insert: action({ swapId: z.string() }, ({ swapId }) => this.insertPack(swapId)),
      reportStock: action(
        { stationId: z.string(), readyCount: z.coerce.number() },
        ({ stationId, readyCount }) => this.reportStock(stationId, readyCount),
      ),
    },
  };

  constructor(private readonly clock: Clock) {}

  identify(code: string): Cabinet | null {
    const bare = (text: string) => text.replace(/[\s-]/g, '').toUpperCase();
    const found = sampleCabinets.find((cabinet) => bare(cabinet.code) === bare(code));
    return found ? { cabinetId: found.code, stationId: found.stationId, label: found.code } : null;
  }

  swap(order: SwapOrder): SwapProgress {
    return runWithReplyFaults('cabinet', this.faults, () => {
      const swap = (this.swaps[order.swapId] ??= { order, progress: { status: 'working' } });
      const expired = this.clock.now() >= order.expiresAt;
      if (expired || !this.faults.waitForDriver) this.insertPack(order.swapId);
      return swap.progress;
    });
  }

  listStockReports(since: number): StockReport[] {
    return [...this.stockReports.values()].filter(({ countedAt }) => countedAt >= since);
  }

  /** Reports `readyCount` charged packs of each sample pack type. */
  reportStock(stationId: string, readyCount: number): void {
    const counts = Object.keys(packPrices).map((packType) => [packType, readyCount] as const);
    this.stockReports.set(stationId, {
      stationId,
      readyCountByPackType: Object.fromEntries(counts),
      countedAt: this.clock.now(),
    });
  }

  /** The driver's part of a swap. */
  insertPack(swapId: string): void {
    const swap = this.swaps[swapId];
    if (swap?.progress.status === 'working') swap.progress = this.outcomeOf(swap.order);
  }

  save(): Swaps {
    return this.swaps;
  }

  restore(saved: Swaps): void {
    this.swaps = saved;
    this.stockReports.clear();
  }

  private outcomeOf(order: SwapOrder): SwapProgress {
    const { doorStuck, keepPack } = this.faults;
    if (doorStuck || this.clock.now() >= order.expiresAt) return { status: 'failed', kept: [] };
    const taken = packs(order, 'A', EMPTY_PERCENT);
    if (keepPack) return { status: 'failed', kept: taken };
    return { status: 'done', taken, given: packs(order, 'B', FULL_PERCENT) };
  }
}

export const swapCabinets: StandIn<Cabinets> = {
  create: ({ clock }) => new Cabinets(clock),
  adapters: ({ identify, swap, listStockReports }) => ({
    cabinets: { identify, swap, listStockReports },
  }),
};
