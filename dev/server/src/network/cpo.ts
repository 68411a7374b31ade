import type { Instant } from '@urjapath/domain/time';
import type { Clock } from '@urjapath/functions/adapters/index';
import type { WireBooking } from './bookings';
import type { Catalogue } from './catalogue';
import type { NetworkFaults } from './faults';
import type { NetworkPlan } from './plan';
import type { Sender } from './sender';
import type { CdrToken, Party, WireCdr, WireLocation, WireSession, WireTariff } from './wire';

/**
 * How energy flows on `tick`. `manual` delivers none. `demo` climbs to 5 kWh in half a minute and
 * holds there, so that a person can stop on a round figure. `running` follows the connector's power.
 */
export const meterModes = ['manual', 'demo', 'running'] as const;
export type MeterMode = (typeof meterModes)[number];

export interface EvseRef {
  locationId: string;
  evseUid: string;
}

export interface Start extends EvseRef {
  connectorId?: string;
  token: CdrToken;
  method: WireSession['auth_method'];
  reference?: string;
  /** The session is PENDING at first. */
  pending?: Pick<Charge, 'plugInAt'>;
}

export interface Charge {
  /** What the network has reported, which a silent meter leaves behind `wh`. */
  session: WireSession;
  tariff: WireTariff | null;
  cdrLocation: object;
  wh: number;
  meteredAt: Instant;
  powerKw: number;
  meter: MeterMode;
  idle: boolean;
  /** What a faulty meter makes the network publish in place of the session's own values. */
  distortion?: Pick<WireSession, 'kwh' | 'charging_periods'>;
  /** When a PENDING session turns ACTIVE. Absent if nobody plugs in. */
  plugInAt?: Instant;
  hasIgnoredStop?: boolean;
}

export interface Reservation extends EvseRef {
  id: string;
  tokenUid: string;
  until: Instant;
  responseUrl: string;
}

/** The registered eMSP. */
interface Link {
  /** Token C. */
  accepts: string;
  /** Token B. */
  sends: string;
  party: Party;
  endpoints: { identifier: string; role: string; url: string }[];
}

/** All that has happened since the plan, as plain JSON. */
export interface NetworkState {
  /** Token A, until it is used. */
  invitation: string | null;
  link: Link | null;
  /** By folded id. Null hides one of the plan's. */
  locations: Record<string, WireLocation | null>;
  tariffs: WireTariff[];
  charges: Record<string, Charge>;
  cdrs: WireCdr[];
  lateStarts: { at: Instant; start: Start }[];
  /** EVSEs that are BLOCKED only by a vehicle that waits to charge. */
  pluggedIn: EvseRef[];
  reservations: Reservation[];
  bookings: WireBooking[];
}

export function freshState(): NetworkState {
  return {
    invitation: null,
    link: null,
    locations: {},
    tariffs: [],
    charges: {},
    cdrs: [],
    lateStarts: [],
    pluggedIn: [],
    reservations: [],
    bookings: [],
  };
}

/** What the modules of one network share. */
export interface Cpo {
  plan: NetworkPlan;
  baseUrl: string;
  clock: Clock;
  state: NetworkState;
  faults: NetworkFaults;
  meter: MeterMode;
  vehicleKw: number;
  catalogue: Catalogue;
  sender: Sender;
}

/** The simulator was asked for something that it cannot do. */
export class ControlError extends Error {}
