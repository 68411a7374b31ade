import type { Values } from '@urjapath/domain/errors';
import type { MobilityAlertCode } from '@urjapath/domain/message-codes';
import {
  mobilityBill,
  mobilityTransitions,
  orderStatusOf,
  timeAllowed,
  type JobFailure,
  type MobilityRequest,
  type openJobStatuses,
} from '@urjapath/domain/mobility';
import { emptyBill } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import { move } from '@urjapath/domain/states';
import { readPushTokens } from '../alerts/push-tokens';
import { sendAlert } from '../alerts/send';
import { clearAttention } from '../core/attention';
import type { Work } from '../core/work';
import { endingOf } from '../hubs/orders';
import { changeVehicle, hubs } from '../hubs/records';
import { readInvoiceParties } from '../invoices/issue';
import { readLatestPayment } from '../purchases/payment-record';
import { settle } from '../purchases/settle';
import { setOrderStatus } from '../purchases/status';
import { areRewardsEnabled } from '../rewards';
import { stations } from '../stations/records';
import { listCrewOnDuty } from './duty';
import { crewPositions, jobContacts, mobilityRequests } from './records';

export function tellDriver(
  work: Work,
  job: MobilityRequest,
  code: MobilityAlertCode,
  more?: Values,
) {
  const values = { hub: job.hub.name, plate: job.supportVehicle?.id ?? '', ...more };
  return sendAlert(work, job.userId, { type: 'booking', code, values, purchaseId: job.id });
}

function tellCrew(work: Work, crewId: string, job: MobilityRequest, code: MobilityAlertCode) {
  const values = { hub: job.hub.name };
  return sendAlert(work, crewId, { type: 'booking', code, values, jobId: job.id });
}

/** For when a job leaves its crew member's hands without their asking. */
export async function standDown(work: Work, job: MobilityRequest): Promise<void> {
  if (job.crewId) await tellCrew(work, job.crewId, job, 'job_withdrawn');
}

/** Takes a job to a step that is not its last, and starts that step's clock. */
export async function moveJob(
  work: Work,
  job: MobilityRequest,
  to: (typeof openJobStatuses)[number],
): Promise<MobilityRequest> {
  const moved = { ...job, status: move(mobilityTransitions, job.status, to), overdue: false };
  if (job.overdue) clearAttention(work, 'job_stuck', job.id);
  await setOrderStatus(work, job.id, orderStatusOf(moved));
  return work.put(mobilityRequests, { ...moved, dueAt: work.now + timeAllowed(moved) });
}

async function releaseCrew(work: Work, { crewId, hubId, supportVehicle }: MobilityRequest) {
  if (!crewId || !supportVehicle) return;
  work.remove(crewPositions, crewId);
  await changeVehicle(work, hubId, 'supportVehicles', { id: supportVehicle.id, taken: false });
}

/** Puts a job before the hub's crew: for the first time, or because it was handed back. */
export async function offerJob(work: Work, job: MobilityRequest, handedBack: JobFailure | null) {
  const [crewIds] = await Promise.all([
    listCrewOnDuty(work.server, job.hubId, job.userId),
    releaseCrew(work, job),
  ]);
  const unassigned = { ...job, crewId: null, supportVehicle: null, handedBack };
  const offered = await moveJob(work, unassigned, 'requested');
  const otherCrewIds = crewIds.filter((crewId) => crewId !== job.crewId);
  await Promise.all([
    tellDriver(work, offered, handedBack ? 'mobility_handed_back' : 'mobility_requested'),
    ...otherCrewIds.map((crewId) => tellCrew(work, crewId, job, 'job_offered')),
  ]);
  return offered;
}

/** Reads concurrently what the settlement's steps would read in sequence. */
function prefetchSettlement(work: Work, job: MobilityRequest) {
  return Promise.all([
    readLatestPayment(work, job.id),
    work.get(hubs, job.hubId),
    work.get(stations, job.hubId),
    readPushTokens(work, job.userId),
    readInvoiceParties(work, { ...job, stationId: job.hubId }),
    areRewardsEnabled(work, job.operatorId),
  ]);
}

export async function completeJob(work: Work, job: MobilityRequest, delivered: number) {
  await prefetchSettlement(work, job);
  work.put(mobilityRequests, { ...job, delivered });
  const bill = mobilityBill(job, delivered);
  await settle(work, job.id, { bill, status: 'completed', reason: 'unused' });
  return work.need(mobilityRequests, job.id);
}

export async function failJob(work: Work, job: MobilityRequest, failure: JobFailure) {
  work.put(mobilityRequests, { ...job, failure });
  await settle(work, job.id, { bill: emptyBill, status: 'failed', reason: 'not_delivered' });
  return work.need(mobilityRequests, job.id);
}

/** Ends a job as its purchase has ended, and forgets the phone number and the position. */
export async function closeJob(work: Work, purchase: Purchase): Promise<MobilityRequest> {
  const job = await work.need(mobilityRequests, purchase.id);
  const status = move(mobilityTransitions, job.status, endingOf(purchase));
  await releaseCrew(work, job);
  work.remove(jobContacts, job.id);
  if (job.overdue) clearAttention(work, 'job_stuck', job.id);
  return work.put(mobilityRequests, { ...job, status, overdue: false, dueAt: null });
}

function lastWord({ status, failure }: MobilityRequest): MobilityAlertCode {
  if (status === 'completed' || status === 'cancelled') return `mobility_${status}`;
  return failure === 'no_crew' ? 'mobility_no_crew' : 'mobility_failed';
}

export async function closeSettledJob(work: Work, purchase: Purchase): Promise<void> {
  const job = await closeJob(work, purchase);
  const { keptPaise, funding } = purchase;
  // A fleet order's refund is not the driver's.
  const refundedPaise = funding ? 0 : purchase.refundedPaise;
  await tellDriver(work, job, lastWord(job), { keptPaise, refundedPaise });
}
