import { locationsReceiver, tariffsReceiver } from '../ingest/receivers';
import { bookingsReceiver } from './bookings';
import { cdrsReceiver } from './cdrs';
import { commandResultsReceiver } from './command-results';
import type { Receiver } from './receiver';
import type { Module } from './records';
import { sessionsReceiver } from './sessions';
import { tokensReceiver } from './token-checks';

/** What answers at `/receiver/MODULE`. */
export const receivers: Record<Module, Receiver> = {
  locations: locationsReceiver,
  tariffs: tariffsReceiver,
  sessions: sessionsReceiver,
  cdrs: cdrsReceiver,
  commands: commandResultsReceiver,
  tokens: tokensReceiver,
  bookings: bookingsReceiver,
};
