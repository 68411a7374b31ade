import { randomBytes } from 'node:crypto';
import { MINUTE } from '@urjapath/domain/time';
import type { SwapCabinet, SwapOrder } from '@urjapath/functions/adapters/swap-cabinet';
import { describe, expect, test } from 'vitest';

/** A test cabinet, and the driver's and the attendant's actions at it. */
interface CabinetSandbox {
  cabinets: SwapCabinet;
  /** As printed on the cabinet. */
  code: string;
  stationId: string;
  /** The cabinet holds at least two charged packs of it. */
  packType: string;
  /** Resolves once the driver has put their packs in and taken the charged ones. */
  insertPacks(order: SwapOrder): Promise<unknown>;
  /** Resolves once the station has counted `readyCount` charged packs of `packType`. */
  setStock(readyCount: number): Promise<unknown>;
}

export function testSwapCabinet(name: string, getSandbox: () => CabinetSandbox): void {
  const getCabinets = () => getSandbox().cabinets;

  async function buildOrder(overrides: Partial<SwapOrder> = {}): Promise<SwapOrder> {
    const { code, packType } = getSandbox();
    const { cabinetId } = (await getCabinets().identify(code))!;
    const swapId = randomBytes(10).toString('hex');
    const expiresAt = Date.now() + 5 * MINUTE;
    return { swapId, cabinetId, packType, packCount: 1, expiresAt, ...overrides };
  }

  async function completeSwap(order: SwapOrder) {
    await getCabinets().swap(order);
    await getSandbox().insertPacks(order);
    return getCabinets().swap(order);
  }

  async function listStationReports(since: number) {
    const reports = await getCabinets().listStockReports(since);
    return reports.filter(({ stationId }) => stationId === getSandbox().stationId);
  }

  describe(name, () => {
    test("identify resolves a printed code to our station's id", async () => {
      const { code, stationId } = getSandbox();
      expect(await getCabinets().identify(code)).toMatchObject({ stationId });
    });

    test('identify returns null for an unknown code', async () => {
      expect(await getCabinets().identify('NO-SUCH-CABINET')).toBeNull();
    });

    test('a swap is working until the driver has inserted their packs', async () => {
      const order = await buildOrder();
      const progress = await getCabinets().swap(order);
      await getSandbox().insertPacks(order);
      expect(progress).toEqual({ status: 'working' });
    });

    test('a finished swap lists every pack taken and given', async () => {
      const pack = { packId: expect.any(String), chargePercent: expect.any(Number) };
      expect(await completeSwap(await buildOrder({ packCount: 2 }))).toEqual({
        status: 'done',
        taken: [pack, pack],
        given: [pack, pack],
      });
    });

    test('swap is idempotent on swapId', async () => {
      const order = await buildOrder();
      const progress = await completeSwap(order);
      expect(await getCabinets().swap(order)).toEqual(progress);
    });

    test('an expired order fails and keeps no pack', async () => {
      const order = await buildOrder({ expiresAt: Date.now() - MINUTE });
      expect(await getCabinets().swap(order)).toEqual({ status: 'failed', kept: [] });
    });

    test("listStockReports has only a station's latest count", async () => {
      const { setStock, packType } = getSandbox();
      await setStock(4);
      await setStock(3);
      expect(await listStationReports(0)).toMatchObject([
        { readyCountByPackType: { [packType]: 3 } },
      ]);
    });

    test('listStockReports treats since as an inclusive bound', async () => {
      await getSandbox().setStock(5);
      const { countedAt } = (await listStationReports(0))[0]!;
      expect(await listStationReports(countedAt)).toHaveLength(1);
      expect(await listStationReports(countedAt + 1)).toEqual([]);
    });
  });
}
