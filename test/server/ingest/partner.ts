import type { NetworkPlan } from '@urjapath/dev-server/network/plan';
import { syncNetwork } from '@urjapath/functions/ingest/sync';
import { connectNetwork } from '@urjapath/functions/networks/connection';
import { evseChanged, type EvseChange } from '@urjapath/functions/stations/events';
import { layerPins } from '@urjapath/functions/tiles/pins';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import { onTestFinished } from 'vitest';
import { aTariff } from '../../support/locations';
import { startWorld } from '../../support/world';

/** A world for one test, in which partners serve lists that the test may edit in place. */
export async function startIngest() {
  const events: EvseChange[] = [];
  const listener = evseChanged.listen((work, event) =>
    work.afterCommit(async () => void events.push(event)),
  );
  const world = await startWorld({ features: [{ listeners: [listener] }] });
  onTestFinished(world.close);

  async function connect(locations: any[], overrides: Partial<NetworkPlan> = {}) {
    const name = overrides.id ?? 'alpha';
    const plan: NetworkPlan = {
      id: name,
      name,
      partyId: 'ABC',
      version: '2.2.1',
      tariffs: [aTariff(20)],
      locations,
      ...overrides,
    };
    const cpo = await world.addNetwork(plan, { connect: false });
    const { id } = await connectNetwork(world.server, { name, ...cpo.invitation() });
    const stationId = (locationId: string) => `${id}~IN~${plan.partyId}~${locationId}`;
    const connectors = (locationId: string) =>
      world.list(`stations/${stationId(locationId)}/connectors`);
    return {
      id,
      cpo,
      stationId,
      connectors,
      station: (locationId: string) => world.read(`stations/${stationId(locationId)}`),
      statuses: async (locationId: string) =>
        (await connectors(locationId)).map(({ status }) => status),
      pull: async (options: Parameters<typeof syncNetwork>[2] = { full: true }) =>
        (await syncNetwork(world.server, id, options)).locations!,
      push(method: string, path: string, body?: unknown) {
        const [module = '', ...ids] = path.split('/');
        return cpo.sender.call({
          module,
          method: method as 'PUT',
          url: `${cpo.sender.endpoint(module, 'RECEIVER')}/${ids.join('/')}`,
          body,
        });
      },
    };
  }

  return {
    world,
    events,
    connect,
    stamp: (offset = 0) => new Date(world.clock.now() + offset).toISOString(),
    names: async () => (await world.list('stations')).map(({ name }) => name).sort(),
    async pins() {
      await writeTiles(world.server);
      return (await layerPins(world.db, 'electric')).sort((a, b) => a.name.localeCompare(b.name));
    },
  };
}
