import { HOUR } from '@urjapath/domain/time';
import { randomUUID } from 'node:crypto';
import type { Spot } from './catalogue';
import { rounded, totalCost } from './cost';
import { ControlError, type Charge, type Cpo, type EvseRef } from './cpo';
import { instantOf, stampAfter, type WireCdr, type WireConnector } from './wire';

const SESSION_ONLY_DIMENSIONS = ['POWER', 'STATE_OF_CHARGE'];

export function evseOf({ session }: Charge): EvseRef {
  return { locationId: session.location_id, evseUid: session.evse_uid };
}

/** The place as it was when the session began. */
export function cdrLocation({ location, evse, ...ids }: Spot, connector: WireConnector): object {
  return {
    id: ids.locationId,
    address: location.address,
    city: location.city,
    country: location.country,
    coordinates: location.coordinates,
    evse_uid: ids.evseUid,
    evse_id: evse.evse_id ?? '#NA',
    connector_id: String(connector.id),
    connector_standard: connector.standard,
    connector_format: connector.format,
    connector_power_type: connector.power_type,
  };
}

function latestCdr(cpo: Cpo, { session }: Charge): WireCdr | undefined {
  return cpo.state.cdrs.filter((cdr) => cdr.session_id === session.id).at(-1);
}

function publish(cpo: Cpo, charge: Charge, draft: WireCdr): WireCdr {
  const previous = latestCdr(cpo, charge) ?? charge.session;
  const cdr = { ...draft, last_updated: stampAfter(previous.last_updated, cpo.clock.now()) };
  cpo.state.cdrs.push(cdr);
  const url = cpo.sender.endpoint('cdrs', 'RECEIVER');
  const from = { country_code: cdr.country_code, party_id: cdr.party_id };
  if (url)
    cpo.sender.push({ module: 'cdrs', method: 'POST', url, from, body: cdr }, evseOf(charge));
  return cdr;
}

/** Spreads a corrected total over the session's periods, the latest first. */
function correctEnergy({ session }: Charge, kwh: number): void {
  let difference = kwh - session.kwh;
  for (const dimension of session.charging_periods.flatMap((one) => one.dimensions).reverse()) {
    if (dimension.type !== 'ENERGY') continue;
    const change = Math.max(difference, -dimension.volume);
    dimension.volume = rounded(dimension.volume + change);
    difference -= change;
  }
  session.kwh = kwh;
}

/** The charge as a CDR for `kwh` bills it. The session stays as it was reported. */
function billedAs(charge: Charge, kwh: number): Charge {
  const billed = structuredClone(charge);
  correctEnergy(billed, kwh);
  return billed;
}

export function issueCdr(cpo: Cpo, charge: Charge, kwh = charge.session.kwh): WireCdr {
  if (charge.session.status !== 'COMPLETED') {
    throw new ControlError('Only a completed session gets a CDR');
  }
  const billed = billedAs(charge, kwh);
  const { session } = billed;
  const parking = session.charging_periods
    .flatMap((period) => period.dimensions)
    .filter(({ type }) => type === 'PARKING_TIME');
  const duration = instantOf(session.end_date_time) - instantOf(session.start_date_time);
  return publish(cpo, charge, {
    country_code: session.country_code,
    party_id: session.party_id,
    id: randomUUID(),
    session_id: session.id,
    start_date_time: session.start_date_time,
    end_date_time: session.end_date_time,
    cdr_token: session.cdr_token,
    auth_method: session.auth_method,
    authorization_reference: session.authorization_reference,
    cdr_location: charge.cdrLocation,
    currency: session.currency,
    tariffs: charge.tariff ? [charge.tariff] : [],
    charging_periods: session.charging_periods.map((period) => ({
      ...period,
      dimensions: period.dimensions.filter(({ type }) => !SESSION_ONLY_DIMENSIONS.includes(type)),
    })),
    total_cost: totalCost(billed, cpo.plan.version),
    total_energy: kwh,
    total_time: rounded(duration / HOUR),
    total_parking_time: rounded(parking.reduce((sum, { volume }) => sum + volume, 0)),
    last_updated: session.last_updated,
  });
}

export function creditCdr(cpo: Cpo, charge: Charge): WireCdr {
  const original = latestCdr(cpo, charge);
  if (!original || original.credit) throw new ControlError('The session has no CDR to credit');
  return publish(cpo, charge, {
    ...original,
    id: `${original.id}-C`,
    credit: true,
    credit_reference_id: original.id,
    total_cost: totalCost(billedAs(charge, Number(original.total_energy)), cpo.plan.version, -1),
  });
}
