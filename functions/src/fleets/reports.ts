import {
  assessOdometer,
  exceedsCapacity,
  getDelivery,
  type Delivery,
} from '@urjapath/domain/fleets';
import type { Paise } from '@urjapath/domain/money';
import type { FleetAnomaly, FleetFunding, Purchase } from '@urjapath/domain/purchases';
import { monthOf } from '@urjapath/domain/spending';
import { istDate } from '@urjapath/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import type { Work } from '../core/work';
import { purchaseCredited, purchases, purchaseSettled } from '../purchases/records';
import { readFleetVehicle } from '../roster/records';
import { alertManagers } from './alerts';
import { getOdometerCollection, getReportCollection } from './records';

type OrderVehicle = NonNullable<Purchase['vehicle']>;

interface ReportChange {
  spentPaise: Paise;
  orderCount: number;
  distanceKm: number;
  delivery: Delivery | null;
}

function addToReport(
  work: Work,
  funding: FleetFunding,
  vehicle: OrderVehicle,
  change: ReportChange,
) {
  const { spentPaise, delivery } = change;
  const row = {
    spentPaise: FieldValue.increment(spentPaise),
    orderCount: FieldValue.increment(change.orderCount),
    distanceKm: FieldValue.increment(change.distanceKm),
    measuredPaise: FieldValue.increment(funding.distanceKm === null ? 0 : spentPaise),
    ...(delivery && { quantities: { [delivery.unit]: FieldValue.increment(delivery.quantity) } }),
  };
  work.merge(getReportCollection(funding.fleetId), monthOf(work.now), {
    days: { [istDate(work.now)]: FieldValue.increment(spentPaise) },
    vehicles: { [vehicle.id]: { ...row, label: vehicle.label, plate: vehicle.plate } },
    members: { [funding.memberId]: row },
  });
}

/** Advances the vehicle's odometer log, and returns `funding` with the distance and anomalies. */
async function assessOrder(
  work: Work,
  funding: FleetFunding,
  vehicleId: string,
  fill: Delivery & { orderedAt: number },
): Promise<FleetFunding> {
  const { fleetId, odometerKm } = funding;
  const odometers = getOdometerCollection(fleetId);
  const [vehicle, previousLog] = await Promise.all([
    readFleetVehicle(work.server.db, fleetId, vehicleId),
    work.get(odometers, vehicleId),
  ]);
  const { log, distanceKm, anomaly } = assessOdometer(previousLog, { ...fill, odometerKm });
  if (log) work.put(odometers, { ...log, id: vehicleId });

  const anomalies: FleetAnomaly[] = anomaly ? [anomaly] : [];
  if (vehicle && exceedsCapacity(vehicle, fill)) anomalies.push('over_capacity');
  return { ...funding, distanceKm, anomalies, isFlagged: anomalies.length > 0 };
}

export const reportOrder = purchaseSettled.listen(async (work, purchase) => {
  const { id, vehicle, title, keptPaise } = purchase;
  if (!purchase.funding || !vehicle || keptPaise === 0) return;
  const delivery = getDelivery(purchase.bill);
  const fill = delivery && { ...delivery, orderedAt: purchase.createdAt };
  const funding = fill
    ? await assessOrder(work, purchase.funding, vehicle.id, fill)
    : purchase.funding;
  await work.patch(purchases, id, { funding });

  const distanceKm = funding.distanceKm ?? 0;
  addToReport(work, funding, vehicle, {
    spentPaise: keptPaise,
    orderCount: 1,
    distanceKm,
    delivery,
  });
  if (!funding.isFlagged) return;
  await alertManagers(work, funding.fleetId, {
    code: 'fleet_order_flagged',
    values: { vehicle: vehicle.plate || vehicle.label, title },
    purchaseId: id,
  });
});

export const reportCorrection = purchaseCredited.listen((work, { purchase, refund, before }) => {
  const { funding, vehicle, bill } = purchase;
  if (!funding || !vehicle) return;
  const previous = getDelivery(before);
  const quantity = getDelivery(bill ?? before)?.quantity ?? 0;
  addToReport(work, funding, vehicle, {
    spentPaise: -refund.amountPaise,
    orderCount: 0,
    distanceKm: 0,
    delivery: previous && { unit: previous.unit, quantity: quantity - previous.quantity },
  });
});
