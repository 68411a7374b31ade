import {
  getNextBookedSlot,
  quoteCharge,
  siteProblem,
  type Session,
} from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import { isFleetChoice } from '@urjapath/domain/pay-choice';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import { ownVehicle } from '../accounts/records';
import type { Handlers } from '../core/call';
import { callerKey } from '../core/caller';
import { limitGuestAddress, readLimitCounter, spend } from '../core/limits';
import type { Work } from '../core/work';
import { readPurchaseToken } from '../networks/reservations';
import { buy } from '../purchases/buy';
import { readHoldHistory } from '../purchases/hold-history';
import type { Product } from '../purchases/product';
import { sessionDeadline } from './deadline';
import { dropUnconfirmedSession, dropUnpaidSession, failSession } from './end';
import { holdOf } from './holds';
import { chargerInventory, findHoldProblem } from './inventory';
import { readCharger, readTariffAt } from './offers';
import { sessions } from './records';
import { openSession, requestConfirmation, startSession } from './start';

export const buyCharge: Handlers['charge.buy'] = async (call, input) => {
  const { server, caller } = call;
  const { userId } = caller;
  const { vehicleId } = input;
  const limitKey = `charges ${callerKey(caller)}`;
  const { station, connector } = await readCharger(server, input);
  const resource = { key: `charger ${connector.evseKey}` };
  const readTariff = (work: Work) =>
    work.cacheRead('charge tariff', () => readTariffAt(server, connector, work.now));
  const readVehicle = (work: Work) =>
    userId && vehicleId ? ownVehicle(work, userId, vehicleId) : null;

  return buy(
    call,
    input,
    async (work, id) => {
      const [hold, tariff] = await Promise.all([
        holdOf(work, connector.evseKey),
        readTariff(work),
        spend(work, limitKey, chargingPolicy.purchasesPerCaller),
        limitGuestAddress(work, 'charges', caller, chargingPolicy.guestPurchasesPerAddress),
      ]);
      if (!tariff) throw new Refusal('charger_unpriced');
      const bookedFrom = getNextBookedSlot(hold, work.now);
      const { shownBookedFrom = bookedFrom } = input;
      if ((bookedFrom ?? Infinity) < (shownBookedFrom ?? Infinity)) {
        throw new Refusal('charger_just_booked');
      }

      const plan = { startAt: work.now, powerKw: connector.powerKw };
      const { bill, target } = quoteCharge(tariff, input.amount, plan, station.timeZone);
      const vehicle = await readVehicle(work);
      const { perKwhPaise } = openSession(work, {
        id,
        userId,
        station,
        connector,
        tariff,
        prepaidPaise: bill.totalPaise,
        target,
        vehicle,
        batteryKwh: 'batteryKwh' in input.amount ? input.amount.batteryKwh : null,
        bookedFrom,
      });
      if (perKwhPaise !== null && perKwhPaise > (input.shownPerKwhPaise ?? Infinity)) {
        throw new Refusal('price_changed', { perKwhPaise });
      }
      return {
        product: 'charge',
        kind: 'charge',
        operatorId: station.operatorId,
        stationId: station.id,
        title: station.name,
        vehicle,
        quote: bill,
        resources: [resource],
      };
    },
    {
      product: 'charge',
      lockKey: connector.evseKey,
      prefetch: (work, purchaseId) => [
        holdOf(work, connector.evseKey),
        readTariff(work),
        readVehicle(work),
        readLimitCounter(work, limitKey, chargingPolicy.purchasesPerCaller),
        readHoldHistory(work, resource),
        // A fleet's credit starts the charge in the same transaction.
        isFleetChoice(input.pay) && readPurchaseToken(work, purchaseId),
      ],
      validate(work) {
        const problem = siteProblem(station, connector, work.now, input);
        if (problem) throw new Refusal(problem);
      },
    },
  );
};

/** After a late or a manager's payment, the driver may have left the charger to another vehicle. */
function needsConfirmation(purchase: Purchase, now: Instant): boolean {
  const isLate = now > purchase.createdAt + chargingPolicy.payingHold;
  return isLate || purchase.funding?.source === 'manager';
}

/** The charger may have been taken since its hold lapsed. */
async function findStartFailure(work: Work, purchase: Purchase) {
  const problem = await findHoldProblem(work, purchase);
  return problem && (problem === 'charger_broken' ? 'inoperative' : 'occupied');
}

export async function startPaidCharge(work: Work, session: Session, purchase: Purchase) {
  const failure = await findStartFailure(work, purchase);
  return failure ? failSession(work, session, failure) : startSession(work, session);
}

export const walkUpCharge: Product = {
  async deliver(work, purchase) {
    const session = await work.need(sessions, purchase.id);
    const shouldAsk =
      needsConfirmation(purchase, work.now) && !(await findStartFailure(work, purchase));
    return shouldAsk
      ? requestConfirmation(work, session)
      : startPaidCharge(work, session, purchase);
  },
  release: (work, { id }) => dropUnpaidSession(work, id),
  onSettled: (work, { id }) => dropUnconfirmedSession(work, id),
  deadlines: [sessionDeadline],
  inventory: chargerInventory,
};
