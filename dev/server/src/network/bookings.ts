import { DAY, MINUTE, type Instant } from '@urjapath/domain/time';
import { Hono } from 'hono';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { sameEvse, type Spot } from './catalogue';
import type { Cpo, EvseRef } from './cpo';
import {
  cdrToken,
  identifier,
  OcpiError,
  page,
  partyFields,
  readBody,
  success,
  timestamp,
} from './transport';
import { dateTime, fold, instantOf, stampAfter, type Party } from './wire';

const CALENDAR_LENGTH = 14 * DAY;

export const TERMS = {
  supported_access_methods: ['OPEN'],
  remote_auth_supported: true,
  change_until_minutes: 0,
  cancel_until_minutes: 0,
  early_start_allowed: true,
  early_start_time: 15,
  noshow_timeout: 30,
};

const bookingRequest = partyFields.extend({
  request_id: identifier,
  location_id: identifier,
  booking_location_id: identifier,
  booking_option: z.looseObject({ evse_uid: identifier.optional() }).optional(),
  tokens: z.array(cdrToken).optional(),
  period: z.object({ start_date_time: timestamp, end_date_time: timestamp }),
  authorization_reference: identifier,
  canceled: z.object({ cancellation_reason: z.string(), who_canceled: z.string() }).optional(),
});
type BookingRequest = z.output<typeof bookingRequest>;

export interface WireBooking
  extends
    Party,
    Pick<
      BookingRequest,
      'request_id' | 'location_id' | 'period' | 'authorization_reference' | 'canceled'
    > {
  id: string;
  booking_option: { evse_uid: string };
  booking_tokens: BookingRequest['tokens'];
  reservation_status: 'RESERVED' | 'REJECTED' | 'CANCELED' | 'FULFILLED' | 'NO_SHOW';
  booking_terms: typeof TERMS;
  booking_requests: object[];
  last_updated: string;
}

export function isReservable({ evse }: Spot): boolean {
  return Array.isArray(evse.capabilities) && evse.capabilities.includes('RESERVABLE');
}

export function isFor(booking: WireBooking, tokenUid: string): boolean {
  return booking.booking_tokens?.some(({ uid }) => fold(uid) === fold(tokenUid)) ?? true;
}

function bookedEvse(booking: WireBooking): EvseRef {
  return { locationId: booking.location_id, evseUid: booking.booking_option.evse_uid };
}

function spanOf({ period }: Pick<WireBooking, 'period'>) {
  return { from: instantOf(period.start_date_time), until: instantOf(period.end_date_time) };
}

/** The standing bookings of an EVSE that overlap a span. */
export function bookingsAt(cpo: Cpo, evse: EvseRef, from: Instant, until: Instant): WireBooking[] {
  return cpo.state.bookings.filter((booking) => {
    if (booking.reservation_status !== 'RESERVED') return false;
    const span = spanOf(booking);
    return sameEvse(bookedEvse(booking), evse) && span.from < until && span.until > from;
  });
}

/** A change that the network makes by itself, and so pushes. */
export function moveBooking(cpo: Cpo, booking: WireBooking, to: WireBooking['reservation_status']) {
  const { country_code, party_id, request_id } = booking;
  booking.reservation_status = to;
  booking.last_updated = stampAfter(booking.last_updated, cpo.clock.now());
  const party = { country_code, party_id };
  cpo.sender.pushObject('PUT', 'bookings', party, [request_id], bookedEvse(booking), booking);
}

export function markNoShows(cpo: Cpo): void {
  for (const booking of cpo.state.bookings) {
    if (booking.reservation_status !== 'RESERVED') continue;
    const lapsesAt = spanOf(booking).from + TERMS.noshow_timeout * MINUTE;
    if (lapsesAt <= cpo.clock.now()) moveBooking(cpo, booking, 'NO_SHOW');
  }
}

/** Unlike any id in Locations, so that an eMSP has to look it up. */
function bookingLocationId({ locationId, evseUid }: EvseRef): string {
  return createHash('sha256').update(`${locationId}/${evseUid}`).digest('hex').slice(0, 16);
}

function bookingLocation(cpo: Cpo, spot: Spot) {
  const now = cpo.clock.now();
  const end = now + CALENDAR_LENGTH;
  const taken = bookingsAt(cpo, spot, now, end)
    .map(spanOf)
    .sort((a, b) => a.from - b.from);
  const available_timeslots = [now, ...taken.map(({ until }) => until)]
    .map((from, index) => ({ from, until: taken[index]?.from ?? end }))
    .filter(({ from, until }) => from < until)
    .map(({ from, until }) => ({
      start_date_time: dateTime(from),
      end_date_time: dateTime(until),
    }));
  const last_updated = dateTime(now);
  const calendar = { id: 'MAIN', begin_from: last_updated, end_before: dateTime(end) };
  return {
    ...spot.party,
    id: bookingLocationId(spot),
    location_id: spot.locationId,
    booking_option: { evse_uid: spot.evseUid },
    booking_terms: TERMS,
    calendars: [{ ...calendar, timeslot_increment: 15, available_timeslots, last_updated }],
    last_updated,
  };
}

function canGrant(cpo: Cpo, spot: Spot, request: BookingRequest, earlier?: WireBooking): boolean {
  if (earlier && earlier.reservation_status !== 'RESERVED') return false;
  if (request.canceled) return earlier !== undefined;
  const { from, until } = spanOf(request);
  const isFree = bookingsAt(cpo, spot, from, until).every((other) => other === earlier);
  return isFree && from < until && until > cpo.clock.now() && !cpo.faults.rejectHolds;
}

/** A new booking, or with a known `request_id` a change or cancellation. */
function answerRequest(cpo: Cpo, spot: Spot, request: BookingRequest): WireBooking {
  const { bookings } = cpo.state;
  const earlier = bookings.find(({ request_id }) => fold(request_id) === fold(request.request_id));
  const granted = canGrant(cpo, spot, request, earlier);
  const last_updated = stampAfter(earlier?.last_updated, cpo.clock.now());
  const asked = {
    location_id: spot.locationId,
    booking_option: { evse_uid: spot.evseUid },
    booking_tokens: request.tokens,
    period: request.period,
    authorization_reference: request.authorization_reference,
    canceled: request.canceled,
  };
  const booking: WireBooking = earlier ?? {
    ...spot.party,
    ...asked,
    id: randomUUID(),
    request_id: request.request_id,
    reservation_status: 'REJECTED',
    booking_terms: TERMS,
    booking_requests: [],
    last_updated,
  };
  if (!earlier) bookings.push(booking);
  if (granted) {
    Object.assign(booking, asked);
    booking.reservation_status = request.canceled ? 'CANCELED' : 'RESERVED';
  }
  booking.last_updated = last_updated;
  booking.booking_requests.push({
    request_status: granted ? 'ACCEPTED' : 'DECLINED',
    booking_request: request,
    request_received: last_updated,
  });
  return booking;
}

/** The 2.3.0 Bookings module, with one booking location for each reservable EVSE. */
export function bookingsModule(cpo: Cpo): Hono {
  function find(spots: Spot[], id: string): Spot {
    const spot = spots.filter(isReservable).find((one) => bookingLocationId(one) === fold(id));
    if (!spot) throw new OcpiError(2003, 'Unknown booking location', 404);
    return spot;
  }

  return new Hono()
    .get('/', (c) => page(cpo, c, 'bookings', cpo.state.bookings))
    .post('/', async (c) => {
      const request = await readBody(c, bookingRequest);
      const spot = find(cpo.catalogue.spotsAt(request.location_id), request.booking_location_id);
      return success(cpo, c, answerRequest(cpo, spot, request));
    })
    .get('/booking_locations', (c) => {
      const offered = cpo.catalogue.spots().filter(isReservable);
      const rows = offered.map((spot) => bookingLocation(cpo, spot));
      return page(cpo, c, 'bookings/booking_locations', rows);
    })
    .get('/booking_locations/:id/:calendar?', (c) => {
      const { id, calendar } = c.req.param();
      const found = bookingLocation(cpo, find(cpo.catalogue.spots(), id));
      if (calendar === undefined) return success(cpo, c, found);
      const named = found.calendars.find((one) => fold(one.id) === fold(calendar));
      if (!named) throw new OcpiError(2003, 'Unknown calendar', 404);
      return success(cpo, c, named);
    });
}
