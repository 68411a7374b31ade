import { Refusal } from '@urjapath/domain/errors';
import { helpOffered } from '@urjapath/domain/hubs';
import { isWorking, openJobStatuses } from '@urjapath/domain/mobility';
import type { mobilityRequests as requestTable } from '@urjapath/domain/requests';
import { readManagedRecord } from '../access/scope';
import { findUser } from '../accounts/logins';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { hubsOffering } from '../hubs/nearby';
import { ordersAt } from '../hubs/orders';
import { hubs } from '../hubs/records';
import { crewHandlers, releaseJobOnAccessChange } from './crew';
import { jobDeadline } from './deadline';
import { listCrewOnDuty } from './duty';
import { completeJob, failJob, standDown } from './progress';
import { mobilityRequests } from './records';
import { buyHelp, cancelHelp } from './sell';

const handlers: Handlers<keyof typeof requestTable> = {
  async 'mobility.hubs'({ server, caller }, { near }) {
    const sites = (await hubsOffering(server, near, 'crew')).map(async (station) => {
      const hub = await hubs.read(server.db, station.id);
      if (!hub || !helpOffered(hub).any) return [];
      if ((await listCrewOnDuty(server, hub.id, caller.userId)).length === 0) return [];
      return { station, hub: { ...hub, sharedVehicles: [], sharedIds: [] } };
    });
    return (await Promise.all(sites)).flat();
  },

  'mobility.buy': buyHelp,

  'mobility.cancel': cancelHelp,

  async 'mobility.crewPhone'({ server, caller }, { purchaseId, crewId }) {
    const job = await mobilityRequests.read(server.db, purchaseId);
    if (job?.userId !== caller.userId) throw new Refusal('not_found');
    if (!isWorking(job) || job.crewId !== crewId) return { phone: null };
    return { phone: (await findUser(server.auth, { uid: crewId }))?.phoneNumber ?? null };
  },

  ...crewHandlers,

  'staff.job.list': (call, { hubId }) => ordersAt(call, hubId, mobilityRequests, openJobStatuses),

  async 'staff.job.close'(call, { purchaseId, delivered }) {
    await readManagedRecord(call, mobilityRequests, purchaseId);
    return call.commit(async (work) => {
      const job = await work.need(mobilityRequests, purchaseId);
      await standDown(work, job);
      return delivered ? completeJob(work, job, delivered) : failJob(work, job, 'unfinished');
    }, purchaseId);
  },
};

export const mobility: Feature = {
  handlers,
  deadlines: [jobDeadline],
  listeners: [releaseJobOnAccessChange],
};
