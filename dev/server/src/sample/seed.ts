import { flagNames, PLATFORM } from '@urjapath/domain/flags';
import type { Station } from '@urjapath/domain/stations';
import { HOUR } from '@urjapath/domain/time';
import type { Collection, Stored } from '@urjapath/functions/core/collection';
import type { Server } from '@urjapath/functions/core/server';
import { settings } from '@urjapath/functions/core/settings';
import { Work } from '@urjapath/functions/core/work';
import { hubs } from '@urjapath/functions/hubs/records';
import { syncNetwork } from '@urjapath/functions/ingest/sync';
import {
  connectNetwork,
  forgetConnection,
  networkIdOf,
} from '@urjapath/functions/networks/connection';
import { networks } from '@urjapath/functions/networks/records';
import { roadsFrom } from '@urjapath/functions/roads/file';
import { currentEdition, storeRoads } from '@urjapath/functions/roads/store';
import { writeSearchIndex } from '@urjapath/functions/search/writer';
import { operators } from '@urjapath/functions/settings/flags';
import { products } from '@urjapath/functions/shop/records';
import { stations } from '@urjapath/functions/stations/records';
import { publishStations } from '@urjapath/functions/tiles/changes';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import type { SimulatedNetwork } from '../network';
import { sampleHubs } from './hubs';
import { seedOccupancy } from './occupancy';
import { sampleOperators } from './operators';
import { sampleProducts } from './products';
import { showcase } from './showcase';
import { sampleRoads } from './roads';
import type { WorldSize } from './sites';
import { staffedStations } from './staffed';

const STAFF_VISIT_EVERY = 12 * HOUR;

interface Seeding {
  /** Already being served. */
  networks: SimulatedNetwork[];
  size: WorldSize;
}

interface SeedStep {
  /** Shown as progress. */
  doing: string;
  /** Runs at every start, so it adds what is missing and undoes nothing that a developer did. */
  run(server: Server, seeding: Seeding): Promise<unknown>;
}

async function addMissing<Doc extends Stored>(
  work: Work,
  into: Collection<Doc>,
  docs: NoInfer<Doc>[],
) {
  const stored = await Promise.all(docs.map(({ id }) => work.get(into, id)));
  return docs.filter((_doc, index) => !stored[index]).map((doc) => work.put(into, doc));
}

const pinChange = (station: Station) => ({
  before: station,
  after: { station, connectors: [], tariffs: [] },
});

/** Connects a network as an operator would, unless both sides remember each other, and syncs it. */
export async function joinNetwork(server: Server, network: SimulatedNetwork) {
  const { name } = network;
  const networkId = networkIdOf(name);
  const known = await networks.read(server.db, networkId);
  const connected = known?.status === 'connected';
  if (!connected || !network.state.link || !known.versionsUrl.startsWith(network.baseUrl)) {
    // Forgotten without a word, since its old address may now be another program's.
    if (connected) await Work.run(server, (work) => forgetConnection(work, networkId));
    const { versionsUrl, token, plainTokens } = network.invitation();
    await connectNetwork(server, { name, versionsUrl, token, plainToken: plainTokens });
  }
  const reports = await syncNetwork(server, networkId, { full: true });
  const failed = Object.values(reports).find((report) => report?.outcome === 'failed');
  if (failed) throw new Error(`${name} could not be synced: ${failed.error}`);
  return { networkId, ...reports };
}

/** Stands in for the staff whose updates keep a station from turning unknown after a day. */
export async function visitStaffedStations(server: Server): Promise<void> {
  // By id, because the emulator answers a query by going through every imported station.
  const sample = staffedStations('full', 0).map(({ id }) => stations.in(server.db).doc(id));
  const visitedBy = server.clock.now() - STAFF_VISIT_EVERY;
  const stale = (await server.db.getAll(...sample, { fieldMask: ['updatedAt'] })).filter(
    (doc) => doc.get('updatedAt') <= visitedBy,
  );
  if (stale.length === 0) return;
  await Work.run(server, async (work) => {
    const due = await Promise.all(stale.map(({ id }) => work.need(stations, id)));
    const visited = due.map((station) => {
      const fuels = station.fuels.map((offer) => ({ ...offer, updatedAt: work.now }));
      return work.put(stations, { ...station, fuels, unseen: false, updatedAt: work.now });
    });
    publishStations(work, visited.map(pinChange));
  });
}

const platform = {
  id: PLATFORM,
  flags: Object.fromEntries(flagNames.map((flag) => [flag, true])),
  // No made-up number is safe to dial.
  helpline: null,
  grievanceContact: 'grievances@urjapath.example',
};

/** In order. Steps that add stations go before the one that draws the map. */
const steps: SeedStep[] = [
  {
    doing: 'Adding operators and settings',
    run: (server) =>
      Work.run(server, async (work) => {
        await addMissing(work, settings, [platform]);
        await addMissing(work, operators, sampleOperators);
      }),
  },
  {
    doing: 'Adding fuel stations, swap stations and hubs',
    async run(server, { size }) {
      await Work.run(server, async (work) => {
        const added = await addMissing(work, stations, staffedStations(size, work.now));
        publishStations(work, added.map(pinChange));
        const fleets = sampleHubs(size, work.now).map(({ hub }) => hub);
        await addMissing(work, hubs, fleets);
      });
      await visitStaffedStations(server);
    },
  },
  {
    doing: 'Stocking the marketplace',
    run: (server) => Work.run(server, (work) => addMissing(work, products, sampleProducts)),
  },
  {
    doing: 'Connecting the charging networks',
    async run(server, seeding) {
      for (const network of seeding.networks) await joinNetwork(server, network);
    },
  },
  {
    doing: 'Adding parking to a charging station',
    run: (server) =>
      Work.run(server, async (work) => {
        const station = await work.get(stations, showcase['2.3.0'].stationId);
        const parking = { feePaise: 40_00, capacity: 4 };
        if (station && !station.parking) work.put(stations, { ...station, parking });
      }),
  },
  {
    doing: 'Laying the roads',
    async run(server, { size }) {
      if (size === 'showcase' || (await currentEdition(server.db))) return;
      await storeRoads(server, roadsFrom(sampleRoads));
    },
  },
  { doing: 'Adding busy hours', run: seedOccupancy },
  { doing: 'Drawing the map', run: (server) => writeTiles(server) },
  { doing: 'Indexing the stations', run: (server) => writeSearchIndex(server) },
];

export async function seedWorld(
  server: Server,
  { onStep, ...seeding }: Seeding & { onStep?(doing: string): void },
): Promise<void> {
  for (const step of steps) {
    onStep?.(step.doing);
    await step.run(server, seeding);
  }
}
