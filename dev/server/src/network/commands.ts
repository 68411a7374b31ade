import { SECOND } from '@urjapath/domain/time';
import { Hono } from 'hono';
import { z } from 'zod';
import { isReservable } from './bookings';
import { sameEvse } from './catalogue';
import { evseOf } from './cdrs';
import type { Cpo, EvseRef, Start } from './cpo';
import { dropReservation, obstacleTo } from './holds';
import { beginCharge, connectorAt, finishCharge } from './sessions';
import { address, cdrToken, identifier, readBody, success, timestamp } from './transport';
import { fold, instantOf } from './wire';

const RESULT_WITHIN_SECONDS = 30;
const LATE_START = 90 * SECOND;
const START_DELAY = 5 * SECOND;
const PLUG_IN_DELAY = 75 * SECOND;

type CommandResponse = 'ACCEPTED' | 'REJECTED' | 'NOT_SUPPORTED' | 'UNKNOWN_SESSION';

const command = z.object({ response_url: address });
const atEvse = command.extend({
  token: cdrToken.extend({
    issuer: z.string().max(64),
    valid: z.boolean(),
    whitelist: z.enum(['ALWAYS', 'ALLOWED', 'ALLOWED_OFFLINE', 'NEVER']),
    last_updated: timestamp,
  }),
  // Recorded feeds have ids longer than OCPI allows, and a network knows its own.
  location_id: z.string(),
  evse_uid: z.string().optional(),
  authorization_reference: identifier.optional(),
});
const startSession = atEvse.extend({ connector_id: z.string().optional() });
const stopSession = command.extend({ session_id: identifier });
const reserveNow = atEvse.extend({ reservation_id: identifier, expiry_date: timestamp });
const cancelReservation = command.extend({ reservation_id: identifier });

export function sendResult(cpo: Cpo, url: string, about: EvseRef, result: string): void {
  const from = cpo.catalogue.spot(about)?.party;
  cpo.sender.push({ module: 'commands', method: 'POST', url, from, body: { result } }, about);
}

/** The EVSE that a command names, or a free one where it names only the location. */
function chooseSpot(cpo: Cpo, { location_id, evse_uid, token }: z.output<typeof atEvse>) {
  if (evse_uid) return cpo.catalogue.spot({ locationId: location_id, evseUid: evse_uid });
  return cpo.catalogue.spotsAt(location_id).find((spot) => !obstacleTo(cpo, spot, token.uid));
}

function start(cpo: Cpo, body: z.output<typeof startSession>): CommandResponse {
  const { faults, state, clock } = cpo;
  const spot = chooseSpot(cpo, body);
  if (faults.rejectStart || !spot || !connectorAt(spot, body.connector_id)) return 'REJECTED';
  const refusal = faults.failStart ? 'FAILED' : obstacleTo(cpo, spot, body.token.uid);
  sendResult(cpo, body.response_url, spot, refusal ?? 'ACCEPTED');
  if (refusal || faults.neverStart) return 'ACCEPTED';
  const wanted: Start = {
    locationId: spot.locationId,
    evseUid: spot.evseUid,
    connectorId: body.connector_id,
    token: cdrToken.parse(body.token),
    method: 'COMMAND',
    reference: body.authorization_reference,
  };
  if (faults.startPending) wanted.pending = { plugInAt: clock.now() + PLUG_IN_DELAY };
  if (faults.neverPlugIn) wanted.pending = {};
  const isDelayed = faults.startLate || faults.startAfterDelay || faults.startPending;
  const at = clock.now() + (faults.startLate ? LATE_START : START_DELAY);
  if (isDelayed) state.lateStarts.push({ at, start: wanted });
  else beginCharge(cpo, wanted);
  return 'ACCEPTED';
}

function stop(cpo: Cpo, body: z.output<typeof stopSession>): CommandResponse {
  const charge = cpo.state.charges[fold(body.session_id)];
  if (!charge?.session) return 'UNKNOWN_SESSION';
  const { status } = charge.session;
  if (status !== 'ACTIVE' && status !== 'PENDING') return 'REJECTED';
  sendResult(cpo, body.response_url, evseOf(charge), 'ACCEPTED');
  const { ignoreStop, ignoreFirstStop } = cpo.faults;
  if (ignoreStop || (ignoreFirstStop && !charge.hasIgnoredStop)) charge.hasIgnoredStop = true;
  else finishCharge(cpo, charge, status === 'PENDING' ? 'INVALID' : 'COMPLETED');
  return 'ACCEPTED';
}

function reservationCalled(cpo: Cpo, id: string) {
  return cpo.state.reservations.find((reservation) => fold(reservation.id) === fold(id));
}

function reserve(cpo: Cpo, body: z.output<typeof reserveNow>): CommandResponse {
  const spot = chooseSpot(cpo, body);
  const until = instantOf(body.expiry_date);
  if (!spot || cpo.faults.rejectHolds || until <= cpo.clock.now()) return 'REJECTED';
  if (!isReservable(spot)) return 'NOT_SUPPORTED';
  const terms = { tokenUid: body.token.uid, until, responseUrl: body.response_url };
  const earlier = reservationCalled(cpo, body.reservation_id);
  const renewed = earlier && sameEvse(earlier, spot) ? earlier : null;
  const refusal = obstacleTo(cpo, spot, renewed?.tokenUid ?? terms.tokenUid);
  sendResult(cpo, body.response_url, spot, refusal ?? 'ACCEPTED');
  if (refusal) return 'ACCEPTED';
  if (renewed) {
    Object.assign(renewed, terms);
    return 'ACCEPTED';
  }
  if (earlier) dropReservation(cpo, earlier);
  const { locationId, evseUid } = spot;
  cpo.state.reservations.push({ id: body.reservation_id, locationId, evseUid, ...terms });
  cpo.catalogue.setStatus(spot, 'RESERVED');
  return 'ACCEPTED';
}

function cancel(cpo: Cpo, body: z.output<typeof cancelReservation>): CommandResponse {
  const reservation = reservationCalled(cpo, body.reservation_id);
  if (!reservation) return 'REJECTED';
  sendResult(cpo, body.response_url, reservation, 'ACCEPTED');
  dropReservation(cpo, reservation);
  return 'ACCEPTED';
}

export function commandsModule(cpo: Cpo): Hono {
  const app = new Hono();

  function serve<Body>(
    name: string,
    schema: z.ZodType<Body>,
    carryOut: (cpo: Cpo, body: Body) => CommandResponse,
  ): void {
    app.post(`/${name}`, async (c) => {
      const body = await readBody(c, schema);
      const result = cpo.faults.noReply ? null : carryOut(cpo, body);
      // A gateway's time-out leaves the eMSP as unsure as silence does, and no test waits for it.
      if (!result || cpo.faults.lostReply) return c.text('Gateway Timeout', 504);
      return success(cpo, c, { result, timeout: RESULT_WITHIN_SECONDS });
    });
  }

  serve('START_SESSION', startSession, start);
  serve('STOP_SESSION', stopSession, stop);
  serve('RESERVE_NOW', reserveNow, reserve);
  serve('CANCEL_RESERVATION', cancelReservation, cancel);
  serve('UNLOCK_CONNECTOR', command, () => 'NOT_SUPPORTED');
  return app;
}
