import type { Connector } from '@urjapath/domain/stations';
import { collection, type Stored } from '../../core/collection';
import { buildOpenOutage, openOutages } from '../../office/outages';
import { connectorsOf, stations } from '../../stations/records';
import type { MigrationStep } from '../step';

const openExistingOutages: MigrationStep<Connector> = {
  id: 'open-outages',
  collection: connectorsOf('*'),
  async migrate(work, { stationId, status }, parent) {
    if (status !== 'outoforder' || (await work.get(openOutages, stationId))) return;
    const station = await work.get(stations, stationId);
    const outage = station && buildOpenOutage(station, await work.find(parent, (query) => query));
    if (outage) work.put(openOutages, outage);
  },
};

// These totals had no stations or fuels. The totals job counts every record again, into new collections.
const removeOldTotals = [
  collection<Stored>('dailyTotals'),
  collection<Stored>('totalsCursors'),
].map((records): MigrationStep => ({
  id: `remove-${records.path}`,
  collection: records,
  migrate: (work, { id }) => work.remove(records, id),
}));

export const overviewSteps: MigrationStep[] = [openExistingOutages, ...removeOldTotals];
