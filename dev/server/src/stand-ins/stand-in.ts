import type { Adapters, Clock } from '@urjapath/functions/adapters/index';
import type { Hono } from 'hono';
import type { Panel } from '../control/panel';
import type { Remote } from '../hub/remote';

export interface Surroundings {
  clock: Clock;
  /** Where the stand-in's own `app` is served. */
  baseUrl: string;
  /** The functions' base address, for webhooks. */
  publicUrl: string;
}

/** What the hub does with anything that it hosts. Each part is optional. */
export interface Hosted {
  /** Pages and routes, below `baseUrl`. */
  app?: Hono;
  /** Switches, which the control page shows and tests set. */
  faults?: object;
  faultNotes?: Record<string, string>;
  /** Its own part of the control page. */
  panel?: Panel;
  /** Does what has fallen due. Called every second, and after each jump of the clock. */
  tick?(): unknown;
  /** Resolves when nothing that it sent is still on its way. */
  settled?(): Promise<unknown>;
  /** JSON that `restore` gets at the next `npm run dev`. */
  save?(): unknown;
  restore?(saved: never): void;
}

export interface StandIn<Service extends Hosted = Hosted> {
  /** The outside service. There is one, in the hub, and it holds all the state. */
  create(surroundings: Surroundings): Service;
  /** Its client, in each function process. Arguments and results travel as JSON. */
  adapters(service: Remote<Service>): Partial<Adapters>;
}

/** A switch for each described fault. */
export function allOff<Fault extends string>(notes: Record<Fault, string>) {
  const switches = Object.keys(notes).map((fault) => [fault, false]);
  return Object.fromEntries(switches) as Record<Fault, boolean>;
}
