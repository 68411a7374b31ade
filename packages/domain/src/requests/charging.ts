import { z } from 'zod';
import type { ChargerMatch, Session } from '../charging';
import type { Purchase } from '../purchases';
import { id, paise, position, text } from '../schemas';
import { payChoice } from './purchases';
import { purchaseInput, returns, type RequestTable } from './spec';

const connector = z.object({ stationId: id, connectorId: id });

export const chargingRequests = {
  /** Resolves a scanned, pasted or tapped code. `near` settles a reference that sites share. */
  'charge.lookUp': {
    who: 'anyone',
    input: z.object({ code: text(2000), near: position.optional() }),
    result: returns<ChargerMatch>(),
  },
  /** The same answer, for a connector picked on Station Detail. */
  'charge.offer': { who: 'anyone', input: connector, result: returns<ChargerMatch>() },
  'charge.buy': {
    who: 'buyer',
    input: connector.extend({
      /** Attributes the charge to one of the driver's vehicles. Ignored for a guest. */
      vehicleId: id.optional(),
      amount: z.union([
        z.strictObject({ paise }),
        z.strictObject({ energyWh: z.int().min(1).max(10_000_000) }),
      ]),
      /** The price of a kWh with GST that the driver was shown. A dearer one is refused. */
      shownPerKwhPaise: paise.optional(),
      pay: payChoice,
    }),
    result: returns<Purchase>(),
  },
  'charge.stop': { who: 'buyer', input: purchaseInput, result: returns<Session>() },
} as const satisfies RequestTable;
