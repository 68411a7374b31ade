import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf } from '@urjapath/domain/requests';
import { beforeAll } from 'vitest';
import { bookingWorld } from '../../support/bookings';
import type { TestUser } from '../../support/callers';
import { createCharger } from '../../support/examples/fixtures';
import { createFleet, type FleetOptions } from '../../support/fleets';
import { setFlags } from '../../support/shop';

type ChargeOrder = Partial<InputOf<'charge.buy'>>;

/** One world for a test file, in which each test has a fleet, a driver and a charger of its own. */
export function createFleetWorld() {
  const sites = bookingWorld({ networks: ['2.2.1'] });
  const { world } = sites;
  beforeAll(async () => void (await setFlags(world().db)));

  const readPurchase = (id: string) => world().read<Purchase>(`purchases/${id}`);

  async function setUpFleet(options?: FleetOptions) {
    const fleet = await createFleet(world(), options);
    const driver = await fleet.addMember('driver', { vehicles: [{}] });
    const { stationId, connectorId, evseUid } = await createCharger(world());
    const network = world().networks['2.2.1'];

    /** ₹200 on credit for the electric cab, at ₹23.60 a kWh. */
    async function buyCharge(order: ChargeOrder = {}, buyer: TestUser = driver) {
      const purchase = await buyer.call('charge.buy', {
        stationId,
        connectorId,
        vehicleId: fleet.electricCabId,
        amount: { paise: 200_00 },
        pay: fleet.onCredit,
        ...order,
      });
      await world().hub.settled();
      return purchase;
    }

    async function finishCharge({ id }: Purchase, kwh = 5) {
      const session = network.sessions().findLast(({ evse_uid }) => evse_uid === evseUid)!;
      await network.deliver(session.id, kwh);
      await driver.call('charge.stop', { purchaseId: id });
      await world().settle();
      return readPurchase(id);
    }

    const completeCharge = async (order?: ChargeOrder, kwh?: number) =>
      finishCharge(await buyCharge(order), kwh);

    return { ...fleet, driver, buyCharge, finishCharge, completeCharge };
  }

  async function listAlertCodes({ userId }: TestUser) {
    return (await world().list(`users/${userId}/alerts`)).map(({ code }) => code);
  }

  return { ...sites, setUpFleet, readPurchase, listAlertCodes };
}
