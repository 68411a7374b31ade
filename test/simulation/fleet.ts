import type { CreditUsage, Fleet } from '@urjapath/domain/fleets';
import type { Discrepancy } from '@urjapath/functions/reconcile/discrepancy';
import type { TestUser } from '../support/callers';
import { createFleet } from '../support/fleets';
import type { World } from '../support/world';

/** Low enough that the credit and the day limits both refuse some orders. */
const CREDIT_LIMIT_PAISE = 2500_00;
const DAY_LIMIT_PAISE = 900_00;

/** Makes `drivers` a fleet that has a copy of each of their vehicles. */
export async function createFleetFixture(world: World, drivers: TestUser[]) {
  const fleet = await createFleet(world, { creditLimitPaise: CREDIT_LIMIT_PAISE });
  const manager = await fleet.addMember('manager');
  /** By the driver's user id, and then by the id of their own vehicle. */
  const vehicleIds: Record<string, Record<string, string>> = {};
  for (const driver of drivers) {
    const { memberId } = await fleet.enrolUser(driver);
    await fleet.setLimits(memberId, { dayPaise: DAY_LIMIT_PAISE });
    const copies = driver.vehicles.map((own) => ({
      ...own,
      plate: '',
      tankCapacity: null,
      memberId,
    }));
    const ids = await fleet.addVehicles(...copies);
    vehicleIds[driver.userId] = Object.fromEntries(
      copies.map(({ id }, index) => [id, ids[index]!]),
    );
  }
  return { fleetId: fleet.fleetId, managers: [fleet.owner, manager], vehicleIds };
}

export async function checkFleetLimits(world: World, fleetId: string): Promise<Discrepancy[]> {
  const path = `fleets/${fleetId}`;
  const { owedPaise, reservedPaise } = await world.read<Fleet>(path);
  const usage = await world.list<CreditUsage>(`${path}/usage`);
  const dayTotals = usage
    .filter(({ id }) => !id.includes(fleetId))
    .flatMap(({ days }) => Object.values(days));
  const excessPaise = Math.max(
    owedPaise + reservedPaise - CREDIT_LIMIT_PAISE,
    ...dayTotals.map((totalPaise) => totalPaise - DAY_LIMIT_PAISE),
  );
  if (excessPaise <= 0) return [];
  const detail = `a limit was exceeded by ${excessPaise} paise`;
  return [{ kind: 'ledger_mismatch', path, detail, amountPaise: excessPaise }];
}
