import { showcase } from '@urjapath/dev-server/sample/showcase';
import {
  createDriverExample,
  createGuestExample,
  createPurchaseExample,
  type ExampleTable,
} from './example';
import { buyCharge, createCharger, getPayChoice, startCharge } from './fixtures';
import type { World } from '../world';

const { stationId, connectorId, code, position } = showcase['2.2.1'];

async function createChargeOrder(world: World) {
  const { stationId, connectorId } = await createCharger(world);
  return { stationId, connectorId, amount: { paise: 200_00 }, pay: getPayChoice(world) };
}

export const chargingExamples = {
  'search.localities': createGuestExample({ text: 'kasturba', near: position }),
  'search.stations': createGuestExample({ text: 'cubbon', mode: 'electric', near: position }),
  'trip.plan': createDriverExample({
    origin: { name: 'Bengaluru', ...position },
    destination: { name: 'Mysuru', lat: 12.2958, lng: 76.6394 },
    vehicleId: 'vehicle-1',
  }),
  'trip.watch': createDriverExample({ tripId: 'trip', stops: [] }),
  'station.reportFault': createGuestExample({ stationId, connectorId }),

  'charge.lookUp': createGuestExample({ code, near: position }),
  'charge.offer': createGuestExample({ stationId, connectorId }),
  'charge.buy': {
    isScoped: false,
    prepare: async (world) => ({
      caller: await world.driver(),
      input: await createChargeOrder(world),
    }),
  },
  'charge.confirmStart': createPurchaseExample(startCharge),
  'charge.get': createPurchaseExample(buyCharge),
  'charge.stop': createPurchaseExample(startCharge),

  'purchase.providers': createGuestExample({}),
  'purchase.get': createPurchaseExample(buyCharge),
  'purchase.ofGuest': createGuestExample({}),
  'purchase.check': createPurchaseExample(buyCharge),
  'purchase.abandon': createPurchaseExample(buyCharge),
  'purchase.pay': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchase, purchaseId } = await buyCharge(world);
      await world.pay(purchase, 'fail');
      return { caller: driver, input: { purchaseId, pay: getPayChoice(world) } };
    },
  },
  'purchase.adopt': {
    isScoped: false,
    async prepare(world) {
      const guest = world.guest();
      await guest.call('charge.buy', await createChargeOrder(world));
      const driver = await world.driver();
      return { caller: world.caller({ ...driver.headers, ...guest.headers }), input: {} };
    },
  },
} satisfies ExampleTable;
