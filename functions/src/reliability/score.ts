import { reliabilityPolicy } from '@urjapath/domain/policy';
import {
  brokenShareOf,
  newTally,
  scoreOf,
  tallyAt,
  type Tally,
} from '@urjapath/domain/reliability';
import { isReliable } from '@urjapath/domain/bookings';
import type { Instant } from '@urjapath/domain/time';
import { reviewBookings } from '../bookings/trouble';
import { collection, readAll } from '../core/collection';
import { deadline, type Due } from '../core/deadlines';
import { task } from '../core/outbox';
import { Work } from '../core/work';
import { connectorsOf, stations } from '../stations/records';
import { markStation } from '../tiles/changes';

/** The tally is missing until the site's first scoring. */
export const siteTallies = collection<Due & { tally?: Tally }>('siteTallies');

export interface Happening {
  stationId: string;
  counts: 'starts' | 'failedStarts' | 'reports';
  at: Instant;
}

async function rescore(work: Work, id: string, happening?: Happening): Promise<void> {
  const [station, last] = await Promise.all([work.get(stations, id), work.get(siteTallies, id)]);
  const tally = { ...tallyAt(last?.tally ?? newTally(work.now), work.now) };
  if (happening) tally[happening.counts] += 1;
  let dueAt = last?.dueAt ?? work.now;
  if (dueAt <= work.now) {
    const connectors = station?.unseen ? [] : await readAll(connectorsOf(id).in(work.server.db));
    tally.brokenShare = brokenShareOf(connectors);
    dueAt = work.now + reliabilityPolicy[tally.brokenShare ? 'rescoreFaulty' : 'rescoreHealthy'];
  }
  work.put(siteTallies, { id, tally, dueAt: station && dueAt });
  if (!station) return;

  const reliabilityScore = scoreOf(tally);
  const charged = happening?.counts === 'starts';
  if (!charged && reliabilityScore === station.reliabilityScore) return;
  const lastChargeAt = charged
    ? Math.max(happening.at, station.lastChargeAt ?? 0)
    : station.lastChargeAt;
  const scored = work.put(stations, { ...station, reliabilityScore, lastChargeAt });
  if (reliabilityScore !== station.reliabilityScore) markStation(work, scored);
  if (isReliable(scored) !== isReliable(station)) reviewBookings(work, id);
}

export const rescoring = deadline(siteTallies, (work, { id }) => rescore(work, id));

/** Deferred by its callers, so that sessions at one site never queue on the site's documents. */
export const countHappening = task<Happening>({
  name: 'reliability.count',
  // A repeat would count twice, and a score can spare one event.
  retry: false,
  async run(server, happening) {
    const { stationId } = happening;
    await Work.run(server, (work) => rescore(work, stationId, happening), stationId);
    return 'done';
  },
});
