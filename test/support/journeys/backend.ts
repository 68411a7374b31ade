import { remote, type Remote } from '@urjapath/dev-server/hub/remote';
import { pointAtEmulators } from '@urjapath/dev-server/launch/emulators';
import type { JourneyControls } from '@urjapath/dev-server/launch/journey-controls';
import type { SimulatedNetwork } from '@urjapath/dev-server/network/index';
import { HOST } from '@urjapath/dev-server/ports';
import { showcase } from '@urjapath/dev-server/sample/index';
import { addressesOf, devServerParts } from '@urjapath/dev-server/server-parts';
import { standIns, type Services } from '@urjapath/dev-server/stand-ins/index';
import { DAY, istDate } from '@urjapath/domain/time';
import { combine } from '@urjapath/functions/core/feature';
import { features } from '@urjapath/functions/features';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { assertBooksBalance } from '../books';
import { callersOf } from '../callers';
import { documentsIn } from '../documents';
import { base, hubUrl, ports, projectId } from './settings';

export const controls = remote<JourneyControls>(hubUrl, 'journeys');

/** This worker's backend, from behind the scenes. */
export function openBackend() {
  pointAtEmulators(process.env.FIRESTORE_EMULATOR_HOST!, `${HOST}:${ports.auth}`);
  const app = initializeApp({ projectId });
  const [auth, db] = [getAuth(app), getFirestore(app)];
  const addresses = addressesOf(base, projectId);
  const parts = devServerParts(addresses, { now: Date.now });
  const server = { ...parts, auth, db, log: console, registry: combine(features) };
  const url = addresses.publicUrl;
  const { now, advance, settle, setFaults, addNetwork, serveNetwork, takeErrors } = controls;
  const network = (planId: string) => remote<SimulatedNetwork>(hubUrl, planId);
  const services = Object.fromEntries(
    Object.keys(standIns).map((name) => [name, remote(hubUrl, name)]),
  ) as { [Name in keyof Services]: Remote<Services[Name]> };

  return {
    ...services,
    ...callersOf({ server, projectId, url }),
    ...documentsIn(db),
    projectId,
    url,
    hubUrl,
    auth,
    db,
    now,
    advance,
    settle,
    setFaults,
    takeErrors,
    addNetwork,
    serveNetwork,
    restorePartners: controls.restorePartners,
    network,
    networks: {
      '2.2.1': network(showcase['2.2.1'].hostedAs),
      '2.3.0': network(showcase['2.3.0'].hostedAs),
    },

    /** Advances the clock to the next occurrence of `time` (HH:mm, IST) and returns that instant. */
    async advanceTo(time: string, options?: { jobs?: boolean }): Promise<number> {
      const from = await now();
      const today = Date.parse(`${istDate(from)}T${time}+05:30`);
      const duration = (today - from + DAY) % DAY;
      await advance(duration, options);
      return from + duration;
    },

    async expectBooksToBalance(): Promise<void> {
      await settle();
      const backendTime = await now();
      await assertBooksBalance({ ...server, clock: { now: () => backendTime } });
    },
  };
}

export type Backend = ReturnType<typeof openBackend>;
