import { Refusal } from '@urjapath/domain/errors';
import {
  freeSupportVehicle,
  getPreviousStep,
  isDeliveryPlausible,
  isWorking,
  listJobSteps,
  type MobilityRequest,
} from '@urjapath/domain/mobility';
import type { RequestName } from '@urjapath/domain/requests';
import { accessChanged } from '../access/roles';
import type { Handlers, SignedInCall } from '../core/call';
import { access } from '../core/caller';
import type { Work } from '../core/work';
import { changeVehicle, hearFrom, hubOf } from '../hubs/records';
import { purchases } from '../purchases/records';
import { jobDeadline } from './deadline';
import { completeJob, failJob, moveJob, offerJob, standDown, tellDriver } from './progress';
import { crewPositions, mobilityRequests } from './records';

type Change = (work: Work, job: MobilityRequest) => Promise<MobilityRequest>;

/** Another hub's job gets the same answer as one that does not exist. */
function atOwnHub({ caller, commit }: SignedInCall, id: string, change: Change) {
  return commit(async (work) => {
    const [job] = await Promise.all([jobDeadline.current(work, id), work.get(purchases, id)]);
    if (job.hubId !== caller.hubId) throw new Refusal('not_found');
    return change(work, job);
  }, id);
}

/** `isDone` says that the job already shows this change, as it does after a lost reply. */
function changeOwn(
  call: SignedInCall,
  id: string,
  isDone: (job: MobilityRequest) => boolean,
  change: Change,
) {
  return atOwnHub(call, id, async (work, job) => {
    if (job.crewId !== call.caller.userId) throw new Refusal('job_taken');
    if (isDone(job)) return job;
    if (!isWorking(job)) throw new Refusal('job_over');
    return change(work, job);
  });
}

export const crewHandlers: Handlers<RequestName & `crew.${string}`> = {
  'crew.setDuty': ({ caller, commit }, { onDuty }) =>
    commit(async (work) => {
      await work.patch(access, caller.userId, { offDuty: !onDuty });
      return null;
    }, caller.userId),

  'crew.accept': (call, { purchaseId: jobId, position }) =>
    atOwnHub(call, jobId, async (work, job) => {
      const { userId } = call.caller;
      if (job.userId === userId) throw new Refusal('job_is_own');
      if (isWorking(job) && job.crewId === userId) return job;
      if (job.status !== 'requested') throw new Refusal(isWorking(job) ? 'job_taken' : 'job_over');
      if (await work.get(crewPositions, userId)) throw new Refusal('crew_busy');
      const van = freeSupportVehicle(await hubOf(work, job.hubId), job.help);
      if (!van) throw new Refusal('no_support_vehicle');

      await changeVehicle(work, job.hubId, 'supportVehicles', { id: van.id, taken: true });
      await hearFrom(work, job.hubId);
      const customerId = job.userId;
      work.put(crewPositions, { ...position, id: userId, userId, jobId, customerId, at: work.now });
      const supportVehicle = { id: van.id, label: van.label };
      const assigned = await moveJob(work, { ...job, crewId: userId, supportVehicle }, 'assigned');
      await tellDriver(work, assigned, 'mobility_assigned');
      return assigned;
    }),

  'crew.advance': (call, { purchaseId, to }) =>
    changeOwn(
      call,
      purchaseId,
      (job) => job.status === to,
      async (work, job) => {
        const steps = listJobSteps(job.mode);
        if (steps.indexOf(to) < steps.indexOf(job.status)) {
          throw new Refusal('wrong_state', { state: job.status });
        }
        await tellDriver(work, job, `mobility_${to}`);
        return moveJob(work, job, to);
      },
    ),

  'crew.undoStep': (call, { purchaseId, step }) =>
    changeOwn(
      call,
      purchaseId,
      (job) => job.status === getPreviousStep(job.mode, step),
      async (work, job) => {
        if (job.status !== step) throw new Refusal('wrong_state', { state: job.status });
        const previousStep = getPreviousStep(job.mode, step);
        await tellDriver(work, job, `mobility_${previousStep}`);
        return moveJob(work, job, previousStep);
      },
    ),

  'crew.complete': (call, { purchaseId, delivered }) =>
    changeOwn(
      call,
      purchaseId,
      (job) => job.delivered === delivered,
      async (work, job) => {
        if (!isDeliveryPlausible(job.help, delivered)) {
          throw new Refusal('invalid_input', { field: 'delivered' });
        }
        return completeJob(work, job, delivered);
      },
    ),

  'crew.handBack': (call, { purchaseId, failure }) =>
    changeOwn(
      call,
      purchaseId,
      () => false,
      (work, job) => offerJob(work, job, failure),
    ),

  'crew.fail': (call, { purchaseId, failure }) =>
    changeOwn(
      call,
      purchaseId,
      (job) => job.failure === failure,
      (work, job) => failJob(work, job, failure),
    ),
};

/** A job whose crew member has lost the role or the hub is offered again, or refunded if started. */
export const releaseJobOnAccessChange = accessChanged.listen(async (work, member) => {
  const position = await work.get(crewPositions, member.id);
  if (!position) return;
  const job = await work.need(mobilityRequests, position.jobId);
  if (member.roles.includes('crew') && member.hubId === job.hubId) return;
  await standDown(work, job);
  if (job.status === 'charging') await failJob(work, job, 'unfinished');
  else await offerJob(work, job, 'unfinished');
});
