import { SimulatedNetwork, type NetworkPlan } from '@urjapath/dev-server/network/index';
import { authorization } from '@urjapath/dev-server/network/transport';
import type { Connector } from '@urjapath/domain/stations';
import { newId } from '@urjapath/functions/core/ids';
import { Work } from '@urjapath/functions/core/work';
import { requestStart } from '@urjapath/functions/networks/commands';
import { connectNetwork, networkIdOf } from '@urjapath/functions/networks/connection';
import * as topics from '@urjapath/functions/networks/reports';
import { startWorld } from '../../support/world';

const last_updated = '2025-01-01T00:00:00Z';

export const location = {
  country_code: 'IN',
  party_id: 'AAA',
  id: 'L1',
  publish: true,
  name: 'Depot',
  address: '1 Depot Road',
  city: 'Pune',
  country: 'IND',
  coordinates: { latitude: '18.520400', longitude: '73.856700' },
  time_zone: 'Asia/Kolkata',
  last_updated,
  evses: ['E1', 'E2'].map((uid) => ({
    uid,
    status: 'AVAILABLE',
    capabilities: ['REMOTE_START_STOP_CAPABLE', 'RESERVABLE'],
    last_updated,
    connectors: [
      {
        id: '1',
        standard: 'IEC_62196_T2',
        format: 'SOCKET',
        power_type: 'AC_3_PHASE',
        max_voltage: 230,
        max_amperage: 32,
        last_updated,
      },
    ],
  })),
};

/** A world in which what networks report is only recorded, so that no purchase need exist. */
export async function startPartners() {
  const world = await startWorld();
  const { registry } = world.server;
  const heard: { name: string; event: any }[] = [];
  for (const [name, topic] of Object.entries(topics)) {
    registry.listeners = registry.listeners.filter((listener) => listener.topic !== topic.name);
    registry.listeners.push(
      topic.listen((work, event) => work.afterCommit(async () => void heard.push({ name, event }))),
    );
  }

  async function act<Result>(steps: (work: Work) => Promise<Result>) {
    const result = await Work.run(world.server, steps);
    await world.hub.settled();
    return result;
  }

  /** `path` is below our OCPI endpoint, or a full address that we gave out. */
  async function send(header: string, method: string, path: string, body?: unknown) {
    const response = await fetch(path.startsWith(world.url) ? path : `${world.url}/ocpi${path}`, {
      method,
      headers: { authorization: header, 'x-request-id': 'r1', 'x-correlation-id': 'c1' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return {
      http: response.status,
      headers: response.headers,
      ...((await response.json()) as any),
    };
  }

  /** Every partner claims the same party and ids, which must still keep them apart. */
  function host(plan: Partial<NetworkPlan> = {}) {
    const name = newId();
    const cpo = world.hub.host(
      name,
      (at) =>
        new SimulatedNetwork({
          id: name,
          name,
          version: '2.2.1',
          partyId: 'AAA',
          locations: [location],
          ...plan,
          ...at,
        }),
    );
    const networkId = networkIdOf(name);
    const header = () => authorization(cpo.plan, cpo.state.link!.sends);
    const got = (ending: string): any[] =>
      cpo.received
        .filter(({ method, path }) => method === 'POST' && path.endsWith(ending))
        .map(({ body }) => body);

    function order(evseUid = 'E1', purchaseId = newId()) {
      const ocpi = {
        networkId,
        countryCode: 'IN',
        partyId: 'AAA',
        locationId: 'L1',
        evseUid,
        connectorId: '1',
      };
      const told = (topic: keyof typeof topics) =>
        heard
          .filter(({ name, event }) => name === topic && event.purchaseId === purchaseId)
          .map(({ event }) => event);
      return { purchaseId, userId: null, connector: { ocpi } as Connector, told };
    }

    return {
      cpo,
      networkId,
      header,
      got,
      order,
      push: (method: string, path: string, body?: unknown) => send(header(), method, path, body),
      connect: (overrides = {}) =>
        connectNetwork(world.server, {
          name,
          ...cpo.invitation(),
          plainToken: plan.plainTokens,
          ...overrides,
        }),
      async start(charge = order()) {
        await act((work) => requestStart(work, charge));
        return {
          ...charge,
          command: got('START_SESSION').at(-1),
          sessionId: cpo.sessions().at(-1)?.id ?? '',
        };
      },
    };
  }

  async function partner(plan?: Partial<NetworkPlan>) {
    const hosted = host(plan);
    await hosted.connect();
    return hosted;
  }

  return { world, act, send, host, partner };
}
