import { isBookingDisabled } from '@urjapath/domain/flags';
import type { Cursor } from '@urjapath/domain/requests';
import { task } from '../core/outbox';
import { readPage } from '../core/paging';
import { Work } from '../core/work';
import { operators } from '../settings/flags';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';

const STATIONS_PER_COMMIT = 200;

async function updateStations(work: Work, operatorId: string, stationIds: string[]): Promise<void> {
  const [operator, ...found] = await Promise.all([
    work.get(operators, operatorId),
    ...stationIds.map((id) => work.get(stations, id)),
  ]);
  for (const station of found.filter((candidate) => candidate !== null)) {
    const bookingDisabled = isBookingDisabled(operator, station.kind);
    // A network's feed names the operator of its own stations.
    const operatorName =
      operator && station.source === 'staff' ? operator.name : station.operatorName;
    if (
      bookingDisabled !== (station.bookingDisabled ?? false) ||
      operatorName !== station.operatorName
    ) {
      markStation(work, work.put(stations, { ...station, bookingDisabled, operatorName }));
    }
  }
}

/** Copies an operator's name, and its booking and swap switches, to each of its stations. */
export const syncOperatorStations = task<{ operatorId: string }>({
  name: 'office.syncBookingSwitch',
  retry: true,
  async run(server, { operatorId }) {
    const query = stations.in(server.db).where('operatorId', '==', operatorId);
    let cursor: Cursor | undefined;
    do {
      const page = await readPage(query, 'name', 'asc', cursor, STATIONS_PER_COMMIT);
      const stationIds = page.items.map(({ id }) => id);
      await Work.run(server, (work) => updateStations(work, operatorId, stationIds));
      cursor = page.next ?? undefined;
    } while (cursor);
    return 'done';
  },
});
