import { z } from 'zod';
import { languages } from '../languages';
import type { Match } from '../pins';
import { id, text } from '../schemas';
import { faultKinds } from '../support';
import { purchaseInput, returns, type RequestTable } from './spec';

export const reliabilityRequests = {
  'station.reportFault': {
    who: 'buyer',
    input: z.object({ stationId: id, connectorId: id, kind: z.enum(faultKinds).default('other') }),
    result: returns<null>(),
  },
  /** The nearest other stations that can give what a booking was for. */
  'station.alternatives': {
    who: 'driver',
    input: purchaseInput,
    result: returns<Match[]>(),
  },
} as const satisfies RequestTable;

const phone = z.object({ token: text(4096) });

export const pushRequests = {
  'push.register': {
    who: 'driver',
    input: phone.extend({ deviceLanguage: z.enum(languages).optional() }),
    result: returns<null>(),
  },
  /** Sent after signing out, so knowing the token is all the proof there is. */
  'push.forget': { who: 'anyone', input: phone, result: returns<null>() },
} as const satisfies RequestTable;
