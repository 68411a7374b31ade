import { crewFailures, type CrewStep } from '@urjapath/domain/mobility';
import { HOUR } from '@urjapath/domain/time';
import type { World } from '../world';
import { createPurchaseExample, type ExampleTable } from './example';
import {
  acceptJob,
  createHub,
  getHelpOrder,
  getPayChoice,
  requestHelp,
  startRide,
} from './fixtures';
import { createStaffExample, reason } from './staff-example';

type Hub = Awaited<ReturnType<typeof createHub>>;

function createHubExample<Input>(getInput: (world: World, hub: Hub) => Input) {
  return {
    isScoped: false,
    prepare: async (world: World) => ({
      caller: await world.driver({ vehicles: [{}] }),
      input: getInput(world, await createHub(world)),
    }),
  };
}

function createCrewExample<const Fields>(completedSteps: CrewStep[], fields: Fields) {
  return {
    isScoped: true,
    async prepare(world: World) {
      const { crew, purchaseId } = await acceptJob(world, completedSteps);
      return { caller: crew, input: { purchaseId, ...fields } };
    },
  };
}

async function createDebt(world: World) {
  const ride = await startRide(world);
  const { driver, purchaseId } = ride;
  // Backdating `startedAt` exceeds the deposit without moving the shared clock.
  await world.db.doc(`rides/${purchaseId}`).update({ startedAt: world.now() - 2 * HOUR });
  await driver.call('ride.end', { purchaseId });
  return ride;
}

export const hubExamples = {
  'mobility.hubs': createHubExample((_world, hub) => ({ near: hub.position })),
  'mobility.buy': createHubExample(getHelpOrder),
  'mobility.cancel': createPurchaseExample(requestHelp, { feePaise: 0 }),
  'mobility.crewPhone': createPurchaseExample(requestHelp, { crewId: 'crew-1' }),

  'crew.setDuty': {
    isScoped: false,
    prepare: async (world) => ({ caller: await world.staff('crew'), input: { onDuty: false } }),
  },
  'crew.accept': {
    isScoped: true,
    async prepare(world) {
      const { purchaseId, operatorId, hubId, position } = await requestHelp(world);
      const crew = await world.staff('crew', { operatorId, hubId });
      return { caller: crew, input: { purchaseId, position } };
    },
  },
  'crew.advance': createCrewExample([], { to: 'en_route' }),
  'crew.undoStep': createCrewExample(['en_route'], { step: 'en_route' }),
  'crew.complete': createCrewExample(['arrived', 'charging'], { delivered: 8000 }),
  'crew.handBack': createCrewExample([], { failure: crewFailures[0] }),
  'crew.fail': createCrewExample(['arrived'], { failure: crewFailures[0] }),

  'ride.hubs': createHubExample((_world, hub) => ({ near: hub.position })),
  'ride.lookUp': createHubExample((_world, hub) => ({ code: hub.bikeCode })),
  'ride.buy': {
    isScoped: false,
    async prepare(world) {
      const [{ bikeCode: code }, driver] = await Promise.all([createHub(world), world.driver()]);
      // As in the app, a lookup comes first. It stores the battery level.
      const { hub } = await driver.call('ride.lookUp', { code });
      return { caller: driver, input: { code, hubId: hub.id, pay: getPayChoice(world) } };
    },
  },
  'ride.returnHubs': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchaseId, position } = await startRide(world);
      return { caller: driver, input: { purchaseId, near: position } };
    },
  },
  'ride.end': createPurchaseExample(startRide),
  'ride.payDebt': {
    isScoped: true,
    async prepare(world) {
      const { driver, purchaseId } = await createDebt(world);
      return { caller: driver, input: { rideId: purchaseId, pay: getPayChoice(world) } };
    },
  },
  'staff.ride.listDebts': createStaffExample('operator', createDebt, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.ride.waiveDebt': createStaffExample('operator', createDebt, ({ purchaseId }) => ({
    purchaseId,
    reason,
  })),
} satisfies ExampleTable;
