import { cellAt, type Booking } from '@urjapath/domain/bookings';
import type { InputOf } from '@urjapath/domain/requests';
import { MINUTE } from '@urjapath/domain/time';
import type { TestUser } from '../../support/callers';
import { buyAndPay } from '../checkout';
import { sendRequest, waitMinutes } from '../client';
import type { Scenario, SimulationContext } from '../context';
import { finishCharging } from './charging';

const SLOT_MINUTES = 15;

type Order = Pick<InputOf<'booking.buy'>, 'stationId' | 'vehicleId' | 'wanted' | 'parking'>;

async function cancelBooking(context: SimulationContext, driver: TestUser, purchaseId: string) {
  const terms = await sendRequest(context, driver, 'booking.cancelTerms', { purchaseId });
  if (!terms) return;
  const { refundPaise } = terms;
  await sendRequest(context, driver, 'booking.cancel', { purchaseId, refundPaise });
}

/** Books the next slot. Resolves when the driver arrives, or to null if they do not. */
async function bookAndArrive(context: SimulationContext, order: Order) {
  const { random, fixtures, world, scheduler } = context;
  const driver = random.pick(fixtures.drivers);
  let slotStart = cellAt(world.now()) + SLOT_MINUTES * MINUTE;
  const input = { ...order, slotStart, slotMinutes: SLOT_MINUTES };
  const purchaseId = await buyAndPay(context, driver, 'booking.buy', input);
  if (!purchaseId) return null;

  if (random.chance(0.1)) {
    const move = { purchaseId, slotStart: slotStart + SLOT_MINUTES * MINUTE };
    slotStart = (await sendRequest(context, driver, 'booking.move', move))?.slotStart ?? slotStart;
  }
  const isNoShow = random.chance(0.1);
  if (isNoShow) return null;
  await scheduler.sleep(slotStart + random.between(-9, 2) * MINUTE - world.now());
  // The cancellation races with the service.
  if (random.chance(0.2)) scheduler.spawnTask(() => cancelBooking(context, driver, purchaseId));
  await sendRequest(context, driver, 'booking.checkIn', { purchaseId });
  return { driver, purchaseId };
}

async function redeemCode(context: SimulationContext, purchaseId: string): Promise<void> {
  const { world, scheduler, fixtures } = context;
  const { stationId, code } = await scheduler.scheduleOperation(() =>
    world.read<Booking>(`bookings/${purchaseId}`),
  );
  await sendRequest(context, fixtures.admin, 'staff.booking.redeem', { stationId, code });
}

export const bookCharger: Scenario = async (context) => {
  const { random, fixtures, scheduler } = context;
  const charger = random.pick(fixtures.chargers);
  const { stationId, connectorId, network, locationId, evseUid } = charger;
  const wanted = { type: 'charge', connectorId, amountPaise: 120_00 } as const;
  const arrival = await bookAndArrive(context, { stationId, vehicleId: 'car', wanted });
  if (!arrival) return;
  const { driver, purchaseId } = arrival;
  if (random.chance(0.1)) {
    await scheduler.scheduleOperation(() => network.cancelHolds(locationId, evseUid));
  }
  await sendRequest(context, driver, 'booking.startCharge', { purchaseId });
  await finishCharging(context, driver, charger, purchaseId);
};

export const bookFuel: Scenario = async (context) => {
  const { random, fixtures } = context;
  const arrival = await bookAndArrive(context, {
    stationId: fixtures.fuelStationId,
    vehicleId: 'fuel-car',
    wanted: { type: 'fuel', fuel: 'cng', amount: { paise: 500_00 } },
    parking: random.chance(0.2),
  });
  if (!arrival) return;
  const { purchaseId } = arrival;
  await redeemCode(context, purchaseId);
  const isForgottenByStaff = random.chance(0.1);
  if (isForgottenByStaff) return;
  if (random.chance(0.15)) {
    const input = { purchaseId, failure: 'out_of_fuel' } as const;
    await sendRequest(context, fixtures.admin, 'staff.booking.fail', input);
  } else {
    // 499_50 leaves less than the providers' minimum refund.
    const input = {
      purchaseId,
      finalPaise: random.pick([120_35, 499_50, 500_00, 620_00]),
      isConfirmed: true,
    };
    await sendRequest(context, fixtures.admin, 'staff.booking.recordFill', input);
  }
};

export const bookParking: Scenario = async (context) => {
  const stationId = context.fixtures.fuelStationId;
  await bookAndArrive(context, { stationId, vehicleId: 'car', wanted: { type: 'parking' } });
};

export const bookSwap: Scenario = async (context) => {
  const { random, fixtures, world } = context;
  const arrival = await bookAndArrive(context, {
    stationId: fixtures.swapStationId,
    vehicleId: 'scooter',
    wanted: { type: 'swap' },
  });
  if (!arrival) return;
  const { driver, purchaseId } = arrival;
  const usesCabinet = random.chance(0.8);
  if (usesCabinet) {
    await sendRequest(context, driver, 'swap.start', { purchaseId, code: fixtures.cabinetCode });
    await waitMinutes(context, 0, 6);
    world.cabinets.insertPack(purchaseId);
  } else {
    await redeemCode(context, purchaseId);
    await sendRequest(context, fixtures.admin, 'staff.booking.recordSwap', {
      purchaseId,
      oldPacks: [{ packId: 'OLD-1', chargePercent: 10 }],
      newPacks: [{ packId: 'NEW-1', chargePercent: 95 }],
    });
  }
};
