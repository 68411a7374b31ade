import type { Clock } from '@urjapath/functions/adapters/index';
import type { Hono } from 'hono';
import { SimulatedNetwork } from '../network';
import { chargersPanel } from './chargers';
import { clockPanel } from './clock';
import { faultsPanel, type Faulty } from './faults';
import { pageOf } from './page';
import type { Panel } from './panel';
import { sessionsPanel } from './sessions';

interface Controlled {
  baseUrl: string;
  clock: Clock;
  /** All that the hub hosts. Networks, faults and panels are found among them. */
  hosted: ReadonlyMap<string, Faulty & { panel?: Panel }>;
  /** Moves the clock on, and does what falls due. */
  advance(duration: number): unknown;
}

/** The page on which a developer plays the outside world. */
export function controlPage({ baseUrl, clock, hosted, advance }: Controlled): Hono {
  const networks = () => [...hosted.values()].filter((one) => one instanceof SimulatedNetwork);
  const standard = [sessionsPanel(networks), chargersPanel(networks), clockPanel(clock, advance)];
  const added = () => [...hosted.values()].flatMap(({ panel }) => panel ?? []);
  return pageOf(baseUrl, () => [...standard, ...added(), faultsPanel(hosted)]);
}
