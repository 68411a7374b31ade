import { randomUUID } from 'node:crypto';
import { sampleOperators } from '@urjapath/dev-server/sample/operators';
import { newOperator, PLATFORM } from '@urjapath/domain/flags';
import { getRangeBounds, getWeekRange } from '@urjapath/domain/periods';
import { officePolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import { istDate, MINUTE } from '@urjapath/domain/time';
import { ledgerPosting } from '@urjapath/functions/books/posting';
import { beforeAll } from 'vitest';
import { bookingWorld } from '../../support/bookings';
import type { TestUser } from '../../support/callers';
import { KARNATAKA_SELLER } from '../../support/invoices';
import type { WorldOptions } from '../../support/world';

export const reason = 'Agreed with the operator';

const BENGALURU = { lat: 12.97, lng: 77.59, city: 'Bengaluru', address: 'Sample Road' };

/** One world for a test file, in which each test has a seller of its own. */
export function setUpBooksWorld(options?: WorldOptions) {
  const { world, pump, skipTo } = bookingWorld(options);
  let admin: TestUser;
  beforeAll(async () => {
    admin = await world().staff('admin');
    const platform = sampleOperators.find(({ id }) => id === PLATFORM)!;
    await world().db.doc(`operators/${PLATFORM}`).set(platform);
  });

  async function postLedger(): Promise<void> {
    world().clock.advance(officePolicy.aggregationLag);
    await ledgerPosting.run(world().server, () => true);
  }

  function skipToWeekEnd(): void {
    skipTo(getRangeBounds(getWeekRange(istDate(world().now()))).endAt);
  }

  async function closeWeek(): Promise<void> {
    await postLedger();
    skipToWeekEnd();
    await postLedger();
  }

  /** A fuel operator that is registered in Karnataka, with one station. */
  async function createSeller(commissionPercent = 0, location: Partial<Station> = BENGALURU) {
    const operatorId = randomUUID();
    const operator = { ...newOperator(operatorId, 'Sample Fuels'), legal: KARNATAKA_SELLER };
    await world().db.doc(`operators/${operatorId}`).set(operator);
    const offer = { pricePerUnit: '100', unit: 'litre', available: true, updatedAt: 0 } as const;
    const fuels = (['petrol', 'biodiesel'] as const).map((fuel) => ({ ...offer, fuel }));
    const stationId = randomUUID();

    async function setTerms(percent: number, cycle: 'week' | 'month' = 'week') {
      world().clock.advance(MINUTE);
      const terms = { operatorId, commissionPercent: percent, cycle, reason };
      await admin.call('staff.account.setTerms', terms);
    }

    /** Biodiesel bears 18% GST, and petrol none. */
    async function book(paise: number, fuel: 'petrol' | 'biodiesel' = 'biodiesel') {
      const site = await pump({ id: stationId, operatorId, fuels, ...location });
      const driver = await site.newDriver({ kind: fuel });
      const booking = await site.book(
        { wanted: { type: 'fuel', fuel, amount: { paise } } },
        driver,
      );
      const { purchaseId, code } = booking;
      async function fill() {
        skipTo(site.slotStart);
        await admin.call('staff.booking.redeem', { stationId, code });
        await admin.call('staff.booking.recordFill', { purchaseId, finalPaise: paise });
        return booking;
      }
      return { ...booking, slotStart: site.slotStart, fill };
    }

    if (commissionPercent > 0) await setTerms(commissionPercent);
    return {
      operatorId,
      stationId,
      setTerms,
      book,
      sell: async (...order: Parameters<typeof book>) => (await book(...order)).fill(),
      getAccount: async () => (await admin.call('staff.account.get', { operatorId })).account,
      getStatement: (sequence: number) =>
        admin.call('staff.statement.get', { statementId: `${operatorId}~${sequence}` }),
    };
  }

  async function refund(purchaseId: string, amountPaise: number): Promise<void> {
    await admin.call('staff.order.refund', { purchaseId, amountPaise, reason });
  }

  return { world, admin: () => admin, createSeller, postLedger, skipToWeekEnd, closeWeek, refund };
}
