import { Refusal } from '@urjapath/domain/errors';
import { standingOf } from '@urjapath/domain/pins';
import { watchPolicy } from '@urjapath/domain/policy';
import { getTargetFilter, getTargetKey, type WatchTarget } from '@urjapath/domain/waiting';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { digest } from '../core/ids';
import { spend } from '../core/limits';
import { stations } from '../stations/records';
import { readStatusPin, stationWatches, watchReviewTask } from './review';

function getWatchId(userId: string, stationId: string, target: WatchTarget): string {
  return digest(userId, stationId, getTargetKey(target));
}

const handlers: Handlers<'station.watch' | 'station.unwatch'> = {
  'station.watch': ({ server, caller: { userId }, commit }, { stationId, target }) =>
    commit(async (work) => {
      // Every change of status locks the station too, so none can fall between this read and the marker.
      const station = await work.need(stations, stationId);
      const pin = await readStatusPin(server, station);
      const { offers, status } = standingOf(pin, getTargetFilter(target), work.now);
      if (pin.listed || offers === 0) throw new Refusal('invalid_input', { field: 'target' });
      if (status === 'available') throw new Refusal('already_available');
      await spend(work, `watches ${userId}`, watchPolicy.watchesPerDriver);

      const id = getWatchId(userId, stationId, target);
      const expiresAt = work.now + watchPolicy.lifetime;
      const deleteAt = new Date(expiresAt);
      work.put(stationWatches, { id, userId, stationId, target, expiresAt, deleteAt });
      work.put(stations, { ...station, watchedUntil: expiresAt });
      return null;
    }, stationId),

  'station.unwatch': ({ caller, commit }, { stationId, target }) =>
    commit(async (work) => {
      work.remove(stationWatches, getWatchId(caller.userId, stationId, target));
      return null;
    }),
};

export const availabilityWatches: Feature = { handlers, tasks: [watchReviewTask] };
