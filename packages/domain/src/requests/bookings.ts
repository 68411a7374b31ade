import { z } from 'zod';
import type { Booking, CancelTerms, CounterBooking, SwapRecord } from '../bookings';
import type { Values } from '../errors';
import type { ErrorCode } from '../message-codes';
import type { Paise } from '../money';
import { payChoice } from '../pay-choice';
import { bookingPolicy } from '../policy';
import type { Purchase } from '../purchases';
import { id, instant, paise, text } from '../schemas';
import { fuels } from '../stations';
import { MINUTE } from '../time';
import { purchaseInput, returns, type RequestTable } from './spec';
import { allStaff, managers, reason } from './staff';

const { cellMinutes } = bookingPolicy;
const slotStart = instant.refine((at) => at % (cellMinutes * MINUTE) === 0);
const atCabinet = purchaseInput.extend({ code: text(2000) });

const wanted = z.discriminatedUnion('type', [
  z.object({ type: z.literal('charge'), connectorId: id, amountPaise: paise.optional() }),
  z.object({
    type: z.literal('fuel'),
    fuel: z.enum(fuels),
    amount: z.union([
      z.strictObject({ paise }),
      z.strictObject({ quantity: z.number().positive().max(10_000) }),
    ]),
  }),
  z.object({ type: z.literal('parking') }),
  z.object({ type: z.literal('swap') }),
]);

const typedCode = z.object({ stationId: id, code: text(40) });
const packs = z
  .array(z.object({ packId: text(60), chargePercent: z.int().min(0).max(100) }))
  .min(1)
  .max(10);

export const bookingRequests = {
  'booking.buy': {
    who: 'driver',
    input: z
      .object({
        stationId: id,
        vehicleId: id,
        wanted,
        /** `now` is the slot that is under way, which only a swap or a fill may take. */
        slotStart: slotStart.or(z.literal('now')),
        slotMinutes: z
          .int()
          .min(cellMinutes)
          .max(24 * 60),
        parking: z.boolean().default(false),
        /** Links the booking to the driver's other bookings with the same id. */
        tripId: id.optional(),
        /** The prices that the driver was shown. Dearer ones are refused. */
        shown: z.object({ totalPaise: paise, unitPaise: paise }).optional(),
        pay: payChoice,
      })
      .refine(
        (order) => order.slotStart !== 'now' || ['swap', 'fuel'].includes(order.wanted.type),
        {
          path: ['slotStart'],
        },
      ),
    result: returns<Purchase>(),
  },
  'booking.checkIn': { who: 'driver', input: purchaseInput, result: returns<Booking>() },
  /**
   * Checks in too. Nothing has started while `servedFrom` is null: the booking then has another
   * `connector` to plug into, or is excused.
   */
  'booking.startCharge': {
    who: 'driver',
    input: purchaseInput.extend({
      /** The driver confirms that the vehicle on a busy gun is their own. */
      pluggedIn: z.boolean().default(false),
    }),
    result: returns<Booking>(),
  },
  /** Moves a charge to another connector of its station, for the same slot. */
  'booking.changeBay': {
    who: 'driver',
    input: purchaseInput.extend({
      connectorId: id,
      /** The price that the driver was shown, for a bay with another tariff. Dearer is refused. */
      shownPerKwhPaise: paise.optional(),
    }),
    result: returns<Booking>(),
  },
  'booking.cancelTerms': { who: 'driver', input: purchaseInput, result: returns<CancelTerms>() },
  /** Refused unless the refund is the one that the driver agreed to. */
  'booking.cancel': {
    who: 'driver',
    input: purchaseInput.extend({ refundPaise: paise }),
    result: returns<Booking>(),
  },
  'booking.move': {
    who: 'driver',
    input: purchaseInput.extend({ slotStart }),
    result: returns<Booking>(),
  },
  /**
   * Moves each of a trip's bookings to the first free slot from `arriveAt` on, at an equivalent bay
   * if necessary. One that needs no move is in neither list.
   */
  'booking.moveTrip': {
    who: 'driver',
    input: z.object({
      tripId: id,
      moves: z.array(purchaseInput.extend({ arriveAt: instant })).max(30),
    }),
    result: returns<{
      moved: Booking[];
      unmoved: { purchaseId: string; code: ErrorCode; values: Values }[];
    }>(),
  },
  /** The station of the cabinet that a code is on, and the caller's current or recent swap there. */
  'swap.findCabinet': {
    who: 'anyone',
    input: z.object({ code: text(2000) }),
    result: returns<{ stationId: string; bookingId: string | null }>(),
  },
  /** Names the cabinet that a code is on, for the driver to confirm. */
  'swap.lookUp': { who: 'driver', input: atCabinet, result: returns<{ label: string }>() },
  /** A second scan returns the same record. */
  'swap.start': { who: 'driver', input: atCabinet, result: returns<SwapRecord>() },

  'staff.booking.lookUp': {
    who: allStaff,
    input: typedCode,
    result: returns<CounterBooking>(),
  },
  /** A station's paid bookings for today, earliest first. `after` is the last id already shown. */
  'staff.booking.today': {
    who: allStaff,
    input: z.object({ stationId: id, after: id.optional() }),
    result: returns<{ bookings: CounterBooking[]; more: boolean }>(),
  },
  /** Checks the driver in. A fill or a swap must then be recorded, or reported as failed. */
  'staff.booking.redeem': {
    who: allStaff,
    input: typedCode.extend({ reason: reason.optional() }),
    result: returns<CounterBooking>(),
  },
  /** The amount on the pump. `duePaise` is what the driver still has to pay there. */
  'staff.booking.recordFill': {
    who: allStaff,
    input: purchaseInput
      .extend({
        finalPaise: paise.min(1).optional(),
        /** Litres or kilograms, in place of `finalPaise`. */
        quantity: z.number().min(0.01).max(10_000).optional(),
        /** Required for an amount that is far from the prepaid one. */
        isConfirmed: z.boolean().default(false),
        reason: reason.optional(),
      })
      .refine(({ finalPaise, quantity }) => !finalPaise !== !quantity, { path: ['finalPaise'] })
      .refine(({ finalPaise, quantity }) => finalPaise ?? quantity, { path: ['quantity'] }),
    result: returns<{ refundPaise: Paise; duePaise: Paise }>(),
  },
  'staff.booking.recordSwap': {
    who: allStaff,
    input: purchaseInput.extend({ oldPacks: packs, newPacks: packs, reason: reason.optional() }),
    result: returns<CounterBooking>(),
  },
  /** The station could not serve the driver. It refunds in full. */
  'staff.booking.fail': {
    who: allStaff,
    input: purchaseInput.extend({
      failure: z.enum(['broken', 'occupied', 'closed', 'out_of_fuel', 'out_of_packs', 'other']),
      reason: reason.optional(),
    }),
    result: returns<CounterBooking>(),
  },
  'staff.booking.waiveNoShow': {
    who: managers,
    input: purchaseInput.extend({ reason }),
    result: returns<{ refundPaise: Paise }>(),
  },
  'staff.fuel.setAvailable': {
    who: allStaff,
    input: z.object({
      stationId: id,
      fuel: z.enum(fuels),
      available: z.boolean(),
      reason: reason.optional(),
    }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;
