import { Refusal } from '@urjapath/domain/errors';
import { tagPolicy } from '@urjapath/domain/policy';
import { getAgreedTags } from '@urjapath/domain/stations';
import { canTagVisit, type StationTags } from '@urjapath/domain/waiting';
import { isDeepStrictEqual } from 'node:util';
import { requireManaged } from '../access/scope';
import type { Handlers } from '../core/call';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import { spend } from '../core/limits';
import { purchases } from '../purchases/records';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';

const stationTags = collection<StationTags>('stationTags');

export const amenityHandlers: Handlers<'station.tag' | 'staff.station.describe'> = {
  'station.tag': ({ caller: { userId }, commit }, { purchaseId, tags }) =>
    commit(async (work) => {
      const purchase = await work.getUnlocked(purchases, purchaseId);
      if (purchase?.userId !== userId) throw new Refusal('not_found');
      const { stationId } = purchase;
      if (!stationId || !canTagVisit(purchase, work.now)) throw new Refusal('visit_not_taggable');
      await spend(work, `tags ${userId}`, tagPolicy.updatesPerDriver);

      const station = await work.need(stations, stationId);
      const latest = await work.find(stationTags, (all) =>
        all
          .where('stationId', '==', stationId)
          .orderBy('taggedAt', 'desc')
          .limit(tagPolicy.driverCount),
      );
      const id = digest(userId, stationId);
      const own = work.put(stationTags, { id, userId, stationId, tags, taggedAt: work.now });
      const counted = [own, ...latest.filter((other) => other.id !== id)].slice(
        0,
        tagPolicy.driverCount,
      );
      const taggedAmenities = getAgreedTags(counted.map((each) => each.tags));
      if (!isDeepStrictEqual(taggedAmenities, station.taggedAmenities ?? [])) {
        markStation(work, work.put(stations, { ...station, taggedAmenities }));
      }
      return null;
    }),

  'staff.station.describe': (
    { caller, commit },
    { stationId, addedAmenities, directions: texts },
  ) =>
    commit(async (work) => {
      const station = requireManaged(caller, await work.get(stations, stationId));
      // The next import would overwrite both fields.
      if (station.source === 'listed') throw new Refusal('station_not_editable');
      const directions = texts.en ? { ...texts, en: texts.en } : null;
      markStation(work, work.put(stations, { ...station, addedAmenities, directions }));
      return null;
    }, stationId),
};
