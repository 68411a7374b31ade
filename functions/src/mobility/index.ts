import { helpOffered } from '@urjapath/domain/hubs';
import { openJobStatuses } from '@urjapath/domain/mobility';
import type { mobilityRequests as requestTable } from '@urjapath/domain/requests';
import { readManagedRecord } from '../access/scope';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { hubsOffering } from '../hubs/nearby';
import { ordersAt } from '../hubs/orders';
import { hubs } from '../hubs/records';
import { crewHandlers, releaseJobOnAccessChange } from './crew';
import { jobDeadline } from './deadline';
import { completeJob, failJob, standDown } from './progress';
import { mobilityRequests } from './records';
import { buyHelp, cancelHelp } from './sell';

const handlers: Handlers<keyof typeof requestTable> = {
  async 'mobility.hubs'({ server }, { near }) {
    const sites = (await hubsOffering(server, near, 'crew')).map(async (station) => {
      const hub = await hubs.read(server.db, station.id);
      if (!hub || !helpOffered(hub).any) return [];
      return { station, hub: { ...hub, sharedVehicles: [], sharedIds: [] } };
    });
    return (await Promise.all(sites)).flat();
  },

  'mobility.buy': buyHelp,

  'mobility.cancel': cancelHelp,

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
