import { holdProblem, prepaidFor, siteProblem } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import { flatBill } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { ownVehicle } from '../accounts/records';
import type { Handlers } from '../core/call';
import { callerKey } from '../core/caller';
import { limitGuestAddress, spend } from '../core/limits';
import { buy } from '../purchases/buy';
import type { Product } from '../purchases/product';
import { sessionDeadline } from './deadline';
import { dropUnpaidSession, failSession } from './end';
import { holdOf, holdWhilePaying } from './holds';
import { readCharger, readTariffAt } from './offers';
import { sessions } from './records';
import { openSession, startSession } from './start';

export const buyCharge: Handlers['charge.buy'] = async (call, input) => {
  const { server, caller } = call;
  const buyer = callerKey(caller) ?? '';
  const { station, connector } = await readCharger(server, input);
  const tariff = await readTariffAt(server, connector, server.clock.now());

  return buy(
    call,
    input,
    async (work, id) => {
      const [hold] = await Promise.all([
        holdOf(work, connector.evseKey),
        spend(work, `charges ${buyer}`, chargingPolicy.purchasesPerCaller),
        limitGuestAddress(work, 'charges', caller, chargingPolicy.guestPurchasesPerAddress),
      ]);
      const problem =
        siteProblem(station, connector, work.now) ?? holdProblem(hold, buyer, work.now);
      if (problem) throw new Refusal(problem);
      if (!tariff) throw new Refusal('charger_unpriced');

      const plan = { startAt: work.now, powerKw: connector.powerKw };
      const prepaidPaise = prepaidFor(tariff, input.amount, plan, station.timeZone);
      const { userId } = caller;
      const { vehicleId } = input;
      const vehicle = userId && vehicleId ? await ownVehicle(work, userId, vehicleId) : null;
      const { perKwhPaise } = openSession(work, {
        id,
        userId,
        station,
        connector,
        tariff,
        prepaidPaise,
      });
      if (perKwhPaise !== null && perKwhPaise > (input.shownPerKwhPaise ?? Infinity)) {
        throw new Refusal('price_changed', { perKwhPaise });
      }
      holdWhilePaying(work, hold, id, buyer);
      return {
        product: 'charge',
        kind: 'charge',
        operatorId: station.operatorId,
        stationId: station.id,
        title: station.name,
        vehicle,
        quote: flatBill('prepaid_charging', prepaidPaise, chargingPolicy.gstPercent),
      };
    },
    { product: 'charge', lockKey: connector.evseKey },
  );
};

export const walkUpCharge: Product = {
  async deliver(work, purchase) {
    const session = await work.need(sessions, purchase.id);
    // The hold is shorter than the time to pay, so someone else may have the charger by now.
    const hold = await holdOf(work, session.connector.evseKey);
    const stillOurs = hold.holder?.purchaseId === purchase.id;
    const problem = holdProblem(
      stillOurs ? { ...hold, holder: null } : hold,
      callerKey(purchase),
      work.now,
    );
    if (!problem) return startSession(work, session);
    return failSession(work, session, problem === 'charger_broken' ? 'inoperative' : 'occupied');
  },
  release: (work, { id }) => dropUnpaidSession(work, id),
  // A session is closed before it settles its purchase.
  onSettled: () => Promise.resolve(),
  deadlines: [sessionDeadline],
};
