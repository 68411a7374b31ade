import type { Dice } from '@urjapath/dev-server/sample/dice';
import type { HttpReply } from '@urjapath/functions/core/http';
import type { World } from '../support/world';
import type { FaultInjector } from './fault-injector';
import type { Fixtures } from './fixtures';
import type { Scheduler } from './scheduler';

export interface Message {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string;
}

/** What scenarios and message transports can reach. */
export interface SimulationContext {
  world: World;
  fixtures: Fixtures;
  random: Dice;
  scheduler: Scheduler;
  faults: FaultInjector;
  /** The number of purchases that scenarios may still make. */
  remainingPurchases: number;
  /** The purchases that belonged to a guest when they were settled. */
  guestSettledIds: Set<string>;
  /** The purchases that a customer left unpaid and then replaced. */
  replacedIds: Set<string>;
  /** Invokes the HTTP function at `message.url`. Resolves to null if it crashed. */
  sendMessage(message: Message): Promise<HttpReply | null>;
}

/** One customer's behavior, and that of the staff who serve them. */
export type Scenario = (context: SimulationContext) => Promise<void>;
