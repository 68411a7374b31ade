import { showcase } from '@urjapath/dev-server/sample/showcase';
import {
  createDriverExample,
  createGuestExample,
  createPurchaseExample,
  type ExampleTable,
} from './example';
import { bookFuel, completeCharge, createCharger, startCharge } from './fixtures';
import { createStaffExample } from './staff-example';

const { stationId, connectorId } = showcase['2.2.1'];
const target = { type: 'charger', plug: 'ccs2', minPowerKw: 30 } as const;
const queueReport = { fuel: 'petrol', report: { type: 'queue', value: 20 } } as const;

export const waitingExamples = {
  'station.outlook': createGuestExample({ stationId, connectorId }),
  'station.watch': {
    isScoped: false,
    prepare: async (world) => ({
      caller: await world.driver(),
      input: { stationId: (await startCharge(world)).stationId, target },
    }),
  },
  'station.unwatch': createDriverExample({ stationId, target }),
  'station.reportFuel': {
    isScoped: false,
    async prepare(world) {
      const { driver, stationId } = await bookFuel(world);
      const { lat, lng } = await world.read(`stations/${stationId}`);
      return { caller: driver, input: { stationId, ...queueReport, position: { lat, lng } } };
    },
  },
  'station.tag': createPurchaseExample(completeCharge, { tags: ['restroom'] }),
  'staff.fuel.report': createStaffExample('attendant', bookFuel, ({ stationId }) => ({
    stationId,
    ...queueReport,
  })),
  'staff.station.describe': createStaffExample('operator', createCharger, ({ stationId }) => ({
    stationId,
    addedAmenities: ['restroom'],
    directions: { en: 'Basement 2, by the lifts' },
  })),
} satisfies ExampleTable;
