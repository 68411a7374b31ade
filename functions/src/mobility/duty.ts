import { hubPolicy } from '@urjapath/domain/policy';
import { access } from '../core/caller';
import { readAll } from '../core/collection';
import type { Server } from '../core/server';

/**
 * The ids of a hub's crew who are on duty, without the customer, who cannot take their own job.
 * It takes no lock, because a request that nobody accepts is refunded anyway.
 */
export async function listCrewOnDuty({ db }: Server, hubId: string, customerId: string) {
  const crew = await readAll(
    access.in(db).where('hubId', '==', hubId).limit(hubPolicy.staffListSize),
  );
  return crew.filter(({ id, offDuty }) => !offDuty && id !== customerId).map(({ id }) => id);
}
