import { HOUR } from '@urjapath/domain/time';
import type { World } from '../world';
import { createPurchaseExample, type ExampleTable } from './example';
import { bookCharge, bookSwap, createCharger, getBookingOrder } from './fixtures';

const cabinetScan = {
  isScoped: true,
  async prepare(world: World) {
    const { driver, purchaseId, cabinetCode } = await bookSwap(world);
    return { caller: driver, input: { purchaseId, code: cabinetCode } };
  },
};

export const bookingExamples = {
  'booking.buy': {
    isScoped: false,
    async prepare(world) {
      const { stationId, connectorId } = await createCharger(world);
      return {
        caller: await world.driver({ vehicles: [{}] }),
        input: getBookingOrder(world, stationId, { type: 'charge', connectorId }),
      };
    },
  },
  'booking.checkIn': createPurchaseExample(bookCharge),
  'booking.startCharge': createPurchaseExample(bookCharge),
  'booking.cancelTerms': createPurchaseExample(bookCharge),
  'booking.cancel': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchaseId } = await bookCharge(world);
      const { refundPaise } = await driver.call('booking.cancelTerms', { purchaseId });
      return { caller: driver, input: { purchaseId, refundPaise } };
    },
  },
  'booking.move': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchaseId, slotStart } = await bookCharge(world);
      return { caller: driver, input: { purchaseId, slotStart: slotStart + 3 * HOUR } };
    },
  },
  'booking.changeBay': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchaseId } = await bookCharge(world);
      const { connector } = await world.read(`bookings/${purchaseId}`);
      return { caller: driver, input: { purchaseId, connectorId: connector.id } };
    },
  },
  'booking.moveTrip': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchaseId, slotStart } = await bookCharge(world);
      await world.db.doc(`bookings/${purchaseId}`).update({ tripId: 'trip' });
      const moves = [{ purchaseId, arriveAt: slotStart + 3 * HOUR }];
      return { caller: driver, input: { tripId: 'trip', moves } };
    },
  },
  'station.alternatives': createPurchaseExample(bookCharge),
  'swap.findCabinet': {
    isScoped: false,
    async prepare(world) {
      const { driver, cabinetCode } = await bookSwap(world);
      return { caller: driver, input: { code: cabinetCode } };
    },
  },
  'swap.lookUp': cabinetScan,
  'swap.start': cabinetScan,
} satisfies ExampleTable;
