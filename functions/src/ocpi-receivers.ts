import { locationsReceiver, tariffsReceiver } from './ingest/receivers';
import { bookingsReceiver } from './networks/bookings';
import { cdrsReceiver } from './networks/cdrs';
import { commandResultsReceiver } from './networks/command-results';
import type { Receivers } from './networks/receiver';
import { sessionsReceiver } from './networks/sessions';
import { tokensReceiver } from './networks/token-checks';

/** What answers at `/receiver/MODULE`. */
export const ocpiReceivers: Receivers = {
  locations: locationsReceiver,
  tariffs: tariffsReceiver,
  sessions: sessionsReceiver,
  cdrs: cdrsReceiver,
  commands: commandResultsReceiver,
  tokens: tokensReceiver,
  bookings: bookingsReceiver,
};
