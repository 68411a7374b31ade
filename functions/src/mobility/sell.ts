import { Refusal } from '@urjapath/domain/errors';
import { roundPosition } from '@urjapath/domain/geo';
import { hubPlace } from '@urjapath/domain/hubs';
import {
  cancellationBill,
  mobilityBill,
  mobilityTransitions,
  openJobStatuses,
  quoteMobility,
} from '@urjapath/domain/mobility';
import { mobilityPolicy } from '@urjapath/domain/policy';
import { canMove, isFinal } from '@urjapath/domain/states';
import { ownVehicle } from '../accounts/records';
import type { Handlers } from '../core/call';
import { readLimitCounter, spend } from '../core/limits';
import type { Work } from '../core/work';
import { ordersOf } from '../hubs/orders';
import { siteOf } from '../hubs/records';
import { buy, type Offer } from '../purchases/buy';
import { ownPurchase } from '../purchases/owner';
import { readLatestPayment } from '../purchases/payment-record';
import type { Product } from '../purchases/product';
import { settle } from '../purchases/settle';
import { voidPurchase } from '../purchases/unpaid';
import { requireService } from '../settings/flags';
import { jobDeadline } from './deadline';
import { listCrewOnDuty } from './duty';
import { closeJob, closeSettledJob, offerJob, standDown } from './progress';
import { jobContacts, mobilityRequests } from './records';

const getLimitKey = (userId: string) => `mobility ${userId}`;

function readOpenJobs(work: Work, userId: string) {
  return work.cacheRead('open jobs', () =>
    ordersOf(work, userId, mobilityRequests, openJobStatuses),
  );
}

/** A vehicle has one request at a time. One that this transaction ended still matches the query. */
async function admitRequest(work: Work, userId: string, vehicleId: string): Promise<void> {
  await spend(work, getLimitKey(userId), mobilityPolicy.requestsPerDriver);
  for (const { id } of await readOpenJobs(work, userId)) {
    const { vehicle, status } = await work.need(mobilityRequests, id);
    if (vehicle.id === vehicleId && !isFinal(mobilityTransitions, status)) {
      throw new Refusal('help_already_asked');
    }
  }
}

export const buyHelp: Handlers['mobility.buy'] = (call, order) => {
  const { userId } = call.caller;
  const { hubId, pin, landmark, phone, shownPaise = Infinity } = order;

  const readCrewIds = (work: Work) =>
    work.cacheRead('crew on duty', () => listCrewOnDuty(call.server, hubId, userId));

  /** Runs for a resumed order too, since the crew may have gone off duty meanwhile. */
  async function requireCrew(work: Work): Promise<void> {
    const { station } = await siteOf(work, hubId);
    const [crewIds] = await Promise.all([
      readCrewIds(work),
      requireService(call.server, station.operatorId, 'crew'),
    ]);
    if (crewIds.length === 0) throw new Refusal('no_crew_on_duty', { hub: station.name });
  }

  async function quoteHelp(work: Work, id: string): Promise<Offer> {
    const [vehicle, site] = await Promise.all([
      ownVehicle(work, userId, order.vehicleId),
      siteOf(work, hubId),
    ]);
    const { operatorId, name: title } = site.station;
    const terms = quoteMobility(site, vehicle, order, work.now);
    const quote = mobilityBill(terms);
    if (quote.totalPaise > shownPaise) throw new Refusal('help_price_changed');
    await admitRequest(work, userId, vehicle.id);

    work.create(jobContacts, { id, userId, phone });
    work.create(mobilityRequests, {
      ...terms,
      ...roundPosition(pin ?? site.station),
      id,
      userId,
      operatorId,
      hubId,
      hub: hubPlace(site.station),
      mode: pin ? 'on_call' : 'on_spot',
      landmark,
      vehicle: { id: vehicle.id, label: vehicle.label, plate: vehicle.plate },
      status: 'pending_payment',
      crewId: null,
      supportVehicle: null,
      overdue: false,
      delivered: null,
      failure: null,
      handedBack: null,
      createdAt: work.now,
      dueAt: null,
    });
    const kind = `mobility_${terms.help.type}` as const;
    return { product: 'mobility', kind, operatorId, stationId: hubId, title, quote, vehicle };
  }

  return buy(call, order, quoteHelp, {
    product: 'mobility',
    prefetch: (work) => [
      siteOf(work, hubId),
      readCrewIds(work),
      readOpenJobs(work, userId),
      ownVehicle(work, userId, order.vehicleId),
      readLimitCounter(work, getLimitKey(userId), mobilityPolicy.requestsPerDriver),
    ],
    validate: requireCrew,
  });
};

export const cancelHelp: Handlers['mobility.cancel'] = (call, { purchaseId, feePaise }) =>
  call.commit(async (work) => {
    const [{ state }] = await Promise.all([
      ownPurchase(work, call.caller, purchaseId),
      work.get(mobilityRequests, purchaseId),
    ]);
    if (state === 'unpaid') await voidPurchase(work, purchaseId, 'cancelled');
    const job = await jobDeadline.current(work, purchaseId);
    if (job.status === 'charging' || job.status === 'completed') throw new Refusal('job_started');
    // It has ended unserved already, which is all that the driver wants.
    if (!canMove(mobilityTransitions, job.status, 'cancelled')) return job;

    const bill = cancellationBill(job);
    if (bill.totalPaise > feePaise) {
      throw new Refusal('call_out_fee_due', { feePaise: bill.totalPaise });
    }
    await Promise.all([standDown(work, job), readLatestPayment(work, purchaseId)]);
    await settle(work, purchaseId, { bill, status: 'cancelled', reason: 'cancelled' });
    return work.need(mobilityRequests, purchaseId);
  }, purchaseId);

export const roadsideHelp: Product = {
  deliver: async (work, { id }) => offerJob(work, await work.need(mobilityRequests, id), null),
  release: closeJob,
  onSettled: closeSettledJob,
  deadlines: [jobDeadline],
};
