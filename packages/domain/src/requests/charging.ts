import { z } from 'zod';
import type { ChargerMatch, Session } from '../charging';
import { payChoice } from '../pay-choice';
import { chargingPolicy } from '../policy';
import type { Purchase } from '../purchases';
import { id, instant, paise, position, text } from '../schemas';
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
        z.strictObject({
          batteryKwh: z
            .number()
            .min(chargingPolicy.batteryKwh.min)
            .max(chargingPolicy.batteryKwh.max),
          fromPercent: z.int().min(0).max(100),
          toPercent: z.int().min(1).max(100),
        }),
      ]),
      /** The driver's own vehicle is in this gun, which is why the network reports it as busy. */
      pluggedIn: z.boolean().optional(),
      /** The offer's `bookedFrom` that the driver was shown. An earlier booking is refused. */
      shownBookedFrom: instant.nullable().optional(),
      /** The price of a kWh with GST that the driver was shown. A dearer one is refused. */
      shownPerKwhPaise: paise.optional(),
      pay: payChoice,
    }),
    result: returns<Purchase>(),
  },
  /** Starts a charge that is `awaiting_confirmation`. */
  'charge.confirmStart': { who: 'buyer', input: purchaseInput, result: returns<Session>() },
  /** Also cancels a start that is waiting for the driver to confirm or to plug in. */
  /** For a guest, who can read the document only until its `guestViewUntil`. */
  'charge.get': { who: 'buyer', input: purchaseInput, result: returns<Session>() },
  'charge.stop': { who: 'buyer', input: purchaseInput, result: returns<Session>() },
} as const satisfies RequestTable;
