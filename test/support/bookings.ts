import { randomUUID } from 'node:crypto';
import { cellAt, type Booking } from '@urjapath/domain/bookings';
import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf } from '@urjapath/domain/requests';
import type { Station } from '@urjapath/domain/stations';
import { HOUR, type Instant } from '@urjapath/domain/time';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { afterAll, beforeAll } from 'vitest';
import type { TestUser } from './callers';
import { freshCharger } from './charges';
import { stationFacts } from './stations';
import { startWorld, type World, type WorldOptions } from './world';

type Order = Partial<InputOf<'booking.buy'>>;

export const PACK = 'lfp-48v-2kwh';

/** One world for a test file, in which each test books at a site of its own. */
export function bookingWorld(options?: WorldOptions) {
  let world: World;
  beforeAll(async () => void (world = await startWorld(options)));
  afterAll(async () => {
    await world.expectBooksToBalance();
    await world.close();
  });

  function follow(driver: TestUser, purchaseId: string) {
    const input = { purchaseId };
    return {
      ...input,
      driver,
      booking: () => world.read<Booking>(`bookings/${purchaseId}`),
      purchase: () => world.read<Purchase>(`purchases/${purchaseId}`),
      async alerts(type?: string) {
        const all = await world.list(`users/${driver.userId}/alerts`);
        return all.filter((one) => !type || one.type === type).map(({ code }) => code);
      },
      async attention() {
        const all = await world.list('attention');
        return all.filter((entry) => entry.purchaseId === purchaseId);
      },
      checkIn: () => driver.call('booking.checkIn', input),
      async start(options: { pluggedIn?: boolean } = {}) {
        await driver.call('booking.startCharge', { ...input, ...options });
        await world.hub.settled();
      },
      refund: async () => (await driver.call('booking.cancelTerms', input)).refundPaise,
      cancel: (refundPaise: number) => driver.call('booking.cancel', { ...input, refundPaise }),
      move: (slotStart: Instant) => driver.call('booking.move', { ...input, slotStart }),
    };
  }

  /** The usual order is for 30 minutes, about three hours from now. */
  function site(
    stationId: string,
    wanted: InputOf<'booking.buy'>['wanted'],
    car: Partial<Vehicle>,
  ) {
    const slotStart = cellAt(world.now()) + 3 * HOUR;
    const newDriver = (own?: Partial<Vehicle>) => world.driver({ vehicles: [{ ...car, ...own }] });
    const usual = { stationId, wanted, slotStart, slotMinutes: 30, vehicleId: 'vehicle-1' };
    const buy = async (order: Order = {}, driver?: TestUser, id?: string) =>
      (driver ?? (await newDriver())).call(
        'booking.buy',
        { ...usual, pay: { providerId: world.upi.id }, ...order },
        { id },
      );
    return {
      stationId,
      slotStart,
      newDriver,
      buy,
      station: () => world.read<Station>(`stations/${stationId}`),
      change: (fields: Partial<Station>) => world.db.doc(`stations/${stationId}`).update(fields),
      attendant: () => world.staff('attendant', { stationIds: [stationId] }),
      /** Buys and pays. */
      async book(order: Order = {}, who?: TestUser) {
        const driver = who ?? (await newDriver());
        const booked = follow(driver, (await world.pay(await buy(order, driver))).id);
        return { ...booked, code: (await booked.booking()).code };
      },
    };
  }

  async function staffed(fields: Partial<Station>): Promise<string> {
    const own = { id: randomUUID(), source: 'staff' as const, slotCapacity: 2, ...fields };
    await world.db.doc(`stations/${own.id}`).set(stationFacts(own, []).station);
    return own.id;
  }

  return {
    world: () => world,
    /** Moves the clock and sweeps. */
    reach: (at: Instant) => world.advance(at - world.now()),
    /** Moves the clock alone, so that only a request can notice. */
    skipTo: (at: Instant) => world.clock.advance(at - world.now()),

    /** ₹200 of charging at ₹20 per kWh. */
    charger(version?: '2.2.1' | '2.3.0') {
      const { buy: walkUp, ...charger } = freshCharger(world, version);
      const { stationId, connectorId, network, locationId, evseUid } = charger;
      const bay = site(stationId, { type: 'charge', connectorId, amountPaise: 200_00 }, {});
      return {
        ...charger,
        ...bay,
        walkUp,
        /** Books as if no other bay at the site had the same plug. */
        async bookOnlyBay(order?: Order) {
          const booked = await bay.book(order);
          await world.db.doc(`bookings/${booked.purchaseId}`).update('connector.standard', 'gbt');
          return booked;
        },
        report: (status: Parameters<typeof network.setEvse>[2]) =>
          network.setEvse(locationId, evseUid, status),
      };
    },

    /** ₹500 of petrol at ₹100 a litre, where parking is ₹30. */
    async pump(fields: Partial<Station> = {}) {
      const offer = { available: true, updatedAt: 0 };
      const stationId = await staffed({
        kind: 'fuel',
        parking: { feePaise: 30_00, capacity: 1 },
        fuels: [
          { ...offer, fuel: 'petrol', pricePerUnit: '100', unit: 'litre' },
          { ...offer, fuel: 'cng', pricePerUnit: '80', unit: 'kg' },
        ],
        ...fields,
      });
      const wanted = { type: 'fuel', fuel: 'petrol', amount: { paise: 500_00 } } as const;
      return site(stationId, wanted, { kind: 'cng', connectorTypes: [] });
    },

    /** One pack at ₹90. */
    async swapSite(ready = 3, fields: Partial<Station> = {}) {
      const packs = [{ packType: PACK, pricePaise: 90_00, ready, held: 0 }];
      const stationId = await staffed({ kind: 'swap', slotCapacity: 20, packs, ...fields });
      const scooter = { body: 'two_wheeler', swapPackType: PACK, swapPackCount: 1 } as const;
      return site(stationId, { type: 'swap' }, scooter);
    },
  };
}

/** The code of each refusal, or `won`, sorted. */
export async function outcomesOf(attempts: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(attempts);
  return results.map((one) => (one.status === 'fulfilled' ? 'won' : one.reason.code)).sort();
}

export async function refusalOf(attempt: Promise<unknown>): Promise<string | undefined> {
  return (await outcomesOf([attempt]))[0];
}
