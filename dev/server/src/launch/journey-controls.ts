import type { Instant } from '@urjapath/domain/time';
import type { HubState } from '../hub';
import { hostNetwork, putOnMap } from '../hub/networks';
import { seedLogins } from '../logins';
import type { NetworkPlan } from '../network';
import { clearAccounts, snapshotDocuments } from './emulator-admin';
import type { Stack } from './stack';

interface JourneyBackend extends Stack {
  functions: { takeErrors(): string[]; restart?(): void };
}

/** What browser journeys can ask of a backend that has just been seeded. */
export async function journeyControls(backend: JourneyBackend) {
  const { projectId, hub, clock, server, functions, time } = backend;
  const restoreDocuments = await snapshotDocuments(projectId);
  const seeded = hub.save();
  const addedNetworks: string[] = [];

  return {
    ...time,
    takeErrors: functions.takeErrors,

    /** Puts documents, accounts, stand-ins, faults and the clock back as they were when seeded. */
    async reset(): Promise<void> {
      await hub.settled();
      for (const id of addedNetworks.splice(0)) hub.hosted.delete(id);
      for (const { faults = {} } of hub.hosted.values()) {
        for (const name of Object.keys(faults)) Reflect.set(faults, name, false);
      }
      hub.restore(seeded);
      clock.setLead(0);
      await Promise.all([restoreDocuments(), clearAccounts(projectId)]);
      await seedLogins(server);
      functions.restart?.();
      functions.takeErrors();
    },

    /** Loads a saved state into the stand-ins and networks, and sets the clock to `now`. */
    restorePartners(state: HubState, now: Instant): void {
      hub.restore(state);
      clock.setLead(now - Date.now());
    },

    /** Switches faults of a stand-in (by its name in `standIns`) or a network (by its plan's id). */
    setFaults(name: string, faults: Record<string, boolean>): void {
      const switches = hub.hosted.get(name)?.faults;
      if (!switches) throw new Error(`The hub has nothing with faults called ${name}`);
      Object.assign(switches, faults);
    },

    /** Serves a network without connecting it, until the next reset. Returns its versions URL and token. */
    serveNetwork(plan: NetworkPlan) {
      addedNetworks.push(plan.id);
      return hostNetwork(hub, plan).invitation();
    },

    /** Serves, connects and pulls one more network, until the next reset. */
    addNetwork(plan: NetworkPlan) {
      addedNetworks.push(plan.id);
      return putOnMap(server, hostNetwork(hub, plan));
    },
  };
}

export type JourneyControls = Awaited<ReturnType<typeof journeyControls>>;
