import type { NetworkPlan, SimulatedNetwork } from '@urjapath/dev-server/network/index';
import { sampleNetworks, showcase } from '@urjapath/dev-server/sample/index';
import { locationFrom } from '@urjapath/dev-server/sample/locations';
import type { Connector } from '@urjapath/domain/stations';
import type { World } from './world';

const CHARGERS_PER_STATION = 2;

export interface TestCharger {
  network: SimulatedNetwork;
  stationId: string;
  connectorId: string;
  locationId: string;
  evseUid: string;
}

/** Connects a sample network with `chargerCount` reservable 60 kW chargers at ₹20 per kWh plus GST. */
export async function addChargerNetwork(
  world: World,
  version: NetworkPlan['version'],
  chargerCount: number,
) {
  const plan = sampleNetworks('showcase').find((candidate) => candidate.version === version);
  const { networkId, sketches } = showcase[version];
  const [template] = sketches;
  if (!plan || !template) throw new Error(`No sample network has version ${version}`);
  const bays = template.bays.slice(0, CHARGERS_PER_STATION);
  const locations = Array.from(
    { length: Math.ceil(chargerCount / CHARGERS_PER_STATION) },
    (_, index) => locationFrom({ ...template, serial: index + 1, bays }),
  );
  const network = await world.addNetwork({ ...plan, locations });

  const { docs } = await world.db.collectionGroup('connectors').get();
  const chargers = docs.flatMap((document): TestCharger[] => {
    const { id: connectorId, stationId, ocpi } = document.data() as Connector;
    if (ocpi?.networkId !== networkId) return [];
    const { locationId, evseUid } = ocpi;
    return [{ network, stationId, connectorId, locationId, evseUid }];
  });
  return { network, chargers: chargers.slice(0, chargerCount) };
}
