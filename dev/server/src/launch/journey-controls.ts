import { hostNetwork, putOnMap } from '../hub/networks';
import { seedLogins } from '../logins';
import type { NetworkPlan } from '../network';
import { PROJECT_ID } from '../ports';
import type { Backend } from './backend';
import { clearAccounts, loadRules, snapshotDocuments } from './emulator-admin';
import { fingerprint } from './fingerprint';
import { inRepository } from './paths';

const ownSources = () => fingerprint(['dev/server/src']);

/** What browser journeys can ask of a backend that has just been seeded. */
export async function journeyControls({ hub, clock, server, functions, time }: Backend) {
  const restoreDocuments = await snapshotDocuments(PROJECT_ID);
  const seeded = hub.save();
  const startedWith = ownSources();
  const addedNetworks: string[] = [];

  return {
    ...time,
    takeErrors: functions.takeErrors,

    /** Catches up with edits to the functions and the rules. It cannot with edits to itself. */
    async refresh() {
      await Promise.all([functions.upToDate(), loadRules(PROJECT_ID)]);
      return { checkout: inRepository(), stale: ownSources() !== startedWith };
    },

    /** Puts documents, accounts, stand-ins, faults and the clock back as they were when seeded. */
    async reset(): Promise<void> {
      await hub.settled();
      for (const id of addedNetworks.splice(0)) hub.hosted.delete(id);
      for (const { faults = {} } of hub.hosted.values()) {
        for (const name of Object.keys(faults)) Reflect.set(faults, name, false);
      }
      hub.restore(seeded);
      clock.setLead(0);
      await Promise.all([restoreDocuments(), clearAccounts(PROJECT_ID)]);
      await seedLogins(server);
      functions.takeErrors();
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
