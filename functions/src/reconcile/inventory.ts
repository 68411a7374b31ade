import {
  capacityOf,
  cellAt,
  countSlot,
  openStates,
  resourcesOf,
  withoutParking,
  type Booking,
  type SlotDay,
} from '@urjapath/domain/bookings';
import type { ChargerHold, Session } from '@urjapath/domain/charging';
import { sumBy } from '@urjapath/domain/groups';
import type { Hub } from '@urjapath/domain/hubs';
import { workingStatuses } from '@urjapath/domain/mobility';
import { openRideStatuses } from '@urjapath/domain/rides';
import type { ShopProduct } from '@urjapath/domain/shop';
import type { Station } from '@urjapath/domain/stations';
import { DAY, istMidnight } from '@urjapath/domain/time';
import { bookings } from '../bookings/records';
import { chargerHolds } from '../charging/records';
import { mobilityRequests } from '../mobility/records';
import { purchases } from '../purchases/records';
import { rides } from '../rides/records';
import { stations } from '../stations/records';
import { type Discrepancy } from './discrepancy';
import { omitUnheld } from './unheld';
import type { Snapshot } from './snapshot';

const holdingStates = ['pending_payment', ...openStates];

interface Allocation {
  resource: string;
  /** Units that open orders account for. */
  sold: number;
  /** Units that the stored counter or flag marks as taken. */
  held: number;
  capacity: number;
}

function checkAllocations(path: string, allocations: Allocation[]): Discrepancy[] {
  return allocations.flatMap(({ resource, sold, held, capacity }): Discrepancy[] => {
    const detail = `${resource} has ${sold} sold and ${held} held, of a capacity of ${capacity}`;
    // A unit that is sold but not held is on sale a second time.
    if (sold > capacity || sold > held) return [{ kind: 'double_sold', path, detail }];
    return held > sold ? [{ kind: 'leaked_hold', path, detail }] : [];
  });
}

/** A completed booking keeps only its parking space. */
function getHeldResources(booking: Booking): string[] {
  const resources = resourcesOf(booking);
  const released = booking.state === 'completed' ? withoutParking(resources) : [];
  return resources.filter((resource) => !released.includes(resource));
}

/** Past cells are skipped, because a booking that closes after its slot does not release them. */
export async function checkSlots(snapshot: Snapshot, stationId: string, stored: SlotDay) {
  const dayStart = istMidnight(stored.id);
  if (dayStart + DAY <= snapshot.now) return [];
  const [station, dayBookings] = await Promise.all([
    snapshot.getDocument(stations, stationId),
    snapshot.runQuery(
      bookings
        .in(snapshot.db)
        .where('stationId', '==', stationId)
        .where('state', 'in', [...holdingStates, 'completed'])
        // A slot of the previous day can run past midnight.
        .where('slotStart', '>=', dayStart - DAY)
        .where('slotStart', '<', dayStart + DAY),
    ),
  ]);
  if (!station) return [];
  const expected = (await omitUnheld(snapshot, dayBookings)).reduce<SlotDay>(
    (day, booking) => countSlot(day, getHeldResources(booking), booking, 1),
    { id: stored.id, taken: {} },
  );
  const allocations = Object.keys({ ...stored.taken, ...expected.taken }).flatMap((resource) =>
    Object.keys({ ...stored.taken[resource], ...expected.taken[resource] })
      .map(Number)
      .filter((cell) => cell >= cellAt(snapshot.now))
      .map((cell) => ({
        resource: `${resource} at ${new Date(cell).toISOString()}`,
        sold: expected.taken[resource]?.[cell] ?? 0,
        held: stored.taken[resource]?.[cell] ?? 0,
        capacity: capacityOf(station, resource),
      })),
  );
  return checkAllocations(`stations/${stationId}/slots/${stored.id}`, allocations);
}

export async function checkPacks(snapshot: Snapshot, station: Station) {
  if (station.packs.length === 0) return [];
  const openBookings = await snapshot.runQuery(
    bookings
      .in(snapshot.db)
      .where('stationId', '==', station.id)
      .where('state', 'in', holdingStates),
  );
  const swaps = (await omitUnheld(snapshot, openBookings)).filter(
    (booking) => booking.type === 'swap',
  );
  const allocations = station.packs.map(({ packType, held, ready }) => ({
    resource: packType,
    sold: sumBy(swaps, (swap) =>
      swap.packType === packType && swap.packHold !== 'none' ? swap.packCount : 0,
    ),
    held,
    capacity: ready,
  }));
  return checkAllocations(`stations/${station.id}`, allocations);
}

export async function checkVehicles(snapshot: Snapshot, hub: Hub) {
  const { db } = snapshot;
  const rideStatuses = ['pending_payment', ...openRideStatuses];
  const [openRides, openJobs] = await Promise.all([
    snapshot.runQuery(
      rides.in(db).where('hubId', '==', hub.id).where('status', 'in', rideStatuses),
    ),
    snapshot.runQuery(
      mobilityRequests.in(db).where('hubId', '==', hub.id).where('status', 'in', workingStatuses),
    ),
  ]);
  const soldIds = [
    ...(await omitUnheld(snapshot, openRides)).map(({ vehicle }) => vehicle.id),
    ...openJobs.map(({ supportVehicle }) => supportVehicle?.id),
  ];
  const allocations = [...hub.sharedVehicles, ...hub.supportVehicles].map(({ id, taken }) => ({
    resource: id,
    sold: soldIds.filter((soldId) => soldId === id).length,
    held: taken ? 1 : 0,
    capacity: 1,
  }));
  return checkAllocations(`hubs/${hub.id}`, allocations);
}

/** A charger's holder and reservations must belong to open purchases. */
export async function checkChargerHold(snapshot: Snapshot, hold: ChargerHold) {
  const purchaseIds = hold.reservations.map(({ bookingId }) => bookingId);
  if (hold.holder) purchaseIds.push(hold.holder.purchaseId);
  const discrepancies: Discrepancy[] = [];
  for (const purchaseId of purchaseIds) {
    const purchase = await snapshot.getDocument(purchases, purchaseId);
    if (purchase?.closedAt === null) continue;
    const detail = `it is held for purchase ${purchaseId}, which is not open`;
    const path = `chargerHolds/${hold.id}`;
    discrepancies.push({ kind: 'leaked_hold', path, detail, purchaseId });
  }
  return discrepancies;
}

/** A running session must be its charger's only holder. */
export async function checkRunningSession(
  snapshot: Snapshot,
  { id, connector, awaitingRecord }: Session,
): Promise<Discrepancy[]> {
  if (awaitingRecord) return [];
  const hold = await snapshot.getDocument(chargerHolds, connector.evseKey);
  const holderId = hold?.holder?.purchaseId ?? null;
  if (holderId === id) return [];
  const detail = `it runs on ${connector.evseKey}, whose holder is ${holderId}`;
  return [{ kind: 'double_sold', path: `sessions/${id}`, detail, purchaseId: id }];
}

export function checkStock({ id, stock }: ShopProduct): Discrepancy[] {
  if (stock >= 0) return [];
  return [{ kind: 'double_sold', path: `products/${id}`, detail: `stock is ${stock}` }];
}
