import { SECOND } from '@urjapath/domain/time';
import type { Clock } from '@urjapath/functions/adapters/index';
import type { Hono } from 'hono';
import { randomUUID } from 'node:crypto';
import { presentToken, type Presented } from './authorise';
import { bookingsAt, markNoShows, moveBooking } from './bookings';
import { Catalogue, sameEvse } from './catalogue';
import { creditCdr, issueCdr } from './cdrs';
import { sendResult } from './commands';
import {
  ControlError,
  freshState,
  type Charge,
  type Cpo,
  type MeterMode,
  type NetworkState,
} from './cpo';
import { networkFaults, noFaults, type NetworkFaults } from './faults';
import { dropReservation } from './holds';
import { ocpiApp, type ReceivedRequest } from './ocpi-app';
import type { NetworkPlan } from './plan';
import { Sender, type Courier } from './sender';
import {
  advancePending,
  beginCharge,
  finishCharge,
  goIdle,
  reportMeter,
  runMeter,
} from './sessions';
import {
  fold,
  type EvseStatus,
  type WireCdr,
  type WireLocation,
  type WireSession,
  type WireTariff,
} from './wire';

export interface NetworkOptions extends NetworkPlan {
  /** Where `app` is reached. */
  baseUrl: string;
  clock: Clock;
}

/**
 * A charging network that speaks OCPI as a CPO, and the controls that stand for its drivers,
 * chargers and staff. A control resolves once the pushes that it caused have been answered.
 */
export class SimulatedNetwork implements Cpo {
  readonly id: string;
  readonly name: string;
  readonly plan: NetworkPlan;
  readonly baseUrl: string;
  readonly clock: Clock;
  readonly catalogue: Catalogue;
  readonly app: Hono;
  readonly sender: Sender = new Sender(this);
  /** The latest requests from the eMSP, oldest first. */
  readonly received: ReceivedRequest[] = [];
  /** The latest requests to the eMSP, with its answers. */
  readonly sent = this.sender.sent;
  readonly faultNotes = networkFaults;
  state = freshState();
  faults = noFaults();
  /** The mode that new sessions begin in. */
  meter: MeterMode = 'manual';
  /** The most power that the vehicles of new sessions take. */
  vehicleKw = Infinity;
  /** The delay of the `slow` fault, in real time. */
  slowBy = 5 * SECOND;
  courier: Courier = (_push, send) => send();

  constructor({ baseUrl, clock, ...plan }: NetworkOptions) {
    this.id = plan.id;
    this.name = plan.name;
    this.plan = plan;
    this.baseUrl = baseUrl.replace(/\/$/, '');
    this.clock = clock;
    this.catalogue = new Catalogue(this);
    this.app = ocpiApp(this);
  }

  /** What a network gives an eMSP privately. Once token A is used, the next call makes a new one. */
  invitation() {
    this.state.invitation ??= randomUUID();
    const { plainTokens = false } = this.plan;
    return { versionsUrl: `${this.baseUrl}/versions`, token: this.state.invitation, plainTokens };
  }

  /** Resolves when every push has been answered, those caused by the answers included. */
  settled(): Promise<void> {
    return this.sender.settled();
  }

  /** Catches up with the clock: late starts, meters, lapsed reservations and missed bookings. */
  tick(): Promise<void> {
    const { state } = this;
    const now = this.clock.now();
    const due = state.lateStarts.filter(({ at }) => at <= now);
    state.lateStarts = state.lateStarts.filter(({ at }) => at > now);
    for (const { start } of due) beginCharge(this, start);
    for (const charge of Object.values(state.charges)) {
      if (charge.session.status === 'ACTIVE') runMeter(this, charge);
      if (charge.session.status === 'PENDING') advancePending(this, charge);
    }
    for (const reservation of state.reservations) {
      if (reservation.until <= now) dropReservation(this, reservation);
    }
    markNoShows(this);
    return this.settled();
  }

  /** Replaces all faults, so `{}` heals the network. */
  setFaults(faults: Partial<NetworkFaults>): void {
    this.faults = { ...noFaults(), ...faults };
  }

  /** Every session as last reported, oldest first. */
  sessions(): WireSession[] {
    return structuredClone(Object.values(this.state.charges).map(({ session }) => session));
  }

  /** Adds energy at once. An idle vehicle takes power again. */
  async deliver(sessionId: string, kwh: number): Promise<void> {
    const charge = this.activeCharge(sessionId);
    if (!Number.isFinite(kwh) || kwh < 0) throw new ControlError(`A meter cannot add ${kwh} kWh`);
    if (charge.idle) reportMeter(this, charge);
    charge.idle = false;
    charge.wh += kwh * 1000;
    reportMeter(this, charge);
    await this.settled();
  }

  async setMeter(sessionId: string, meter: MeterMode): Promise<void> {
    this.activeCharge(sessionId).meter = meter;
    await this.deliver(sessionId, 0);
  }

  /** The vehicle stops taking power but stays plugged in, so parking time runs from now. */
  async idle(sessionId: string): Promise<void> {
    goIdle(this, this.activeCharge(sessionId));
    await this.settled();
  }

  /** A driver plugs in before any start. It shows only with the `busyWhenPlugged` fault. */
  async plugIn(locationId: string, evseUid: string): Promise<void> {
    const spot = this.catalogue.needSpot({ locationId, evseUid });
    if (!this.faults.busyWhenPlugged || spot.evse.status !== 'AVAILABLE') return;
    this.state.pluggedIn.push({ locationId, evseUid });
    await this.setEvse(locationId, evseUid, 'BLOCKED');
  }

  /** The driver pulls the plug. OCPI shows this just as it shows a stop at the charger. */
  unplug(sessionId: string): Promise<void> {
    return this.end(sessionId);
  }

  /** The charger ends the session unasked. An invalid session gets no CDR. */
  async end(sessionId: string, status: 'COMPLETED' | 'INVALID' = 'COMPLETED'): Promise<void> {
    finishCharge(this, this.activeCharge(sessionId), status);
    await this.settled();
  }

  /** A late or replacement CDR, for the session's energy or for a corrected figure. */
  async sendCdr(sessionId: string, kwh?: number): Promise<WireCdr> {
    return this.onceSettled(issueCdr(this, this.charge(sessionId), kwh));
  }

  /** Reverses the session's latest CDR. */
  async creditCdr(sessionId: string): Promise<WireCdr> {
    return this.onceSettled(creditCdr(this, this.charge(sessionId)));
  }

  /** A token is shown at a charger. The network asks the eMSP, and charges if it is allowed. */
  async presentToken(locationId: string, evseUid: string, uid: string, type?: string) {
    return this.onceSettled<Presented>(
      await presentToken(this, { locationId, evseUid }, uid, type),
    );
  }

  /** OCPI deletes nothing: the status REMOVED is how an EVSE goes. */
  async setEvse(locationId: string, evseUid: string, status: EvseStatus): Promise<void> {
    this.catalogue.setStatus({ locationId, evseUid }, status);
    await this.settled();
  }

  /** The network withdraws an EVSE's reservation and bookings, as when a charger breaks. */
  async cancelHolds(locationId: string, evseUid: string): Promise<void> {
    const spot = this.catalogue.needSpot({ locationId, evseUid });
    for (const reservation of this.state.reservations.filter((one) => sameEvse(one, spot))) {
      sendResult(this, reservation.responseUrl, spot, 'CANCELED_RESERVATION');
      dropReservation(this, reservation);
    }
    for (const booking of bookingsAt(this, spot, this.clock.now(), Infinity)) {
      booking.canceled = { cancellation_reason: 'BROKEN_CHARGER', who_canceled: 'CPO' };
      moveBooking(this, booking, 'CANCELED');
    }
    await this.settled();
  }

  async putLocation(location: WireLocation): Promise<void> {
    this.catalogue.putLocation(location);
    await this.settled();
  }

  /** Leaves a location out of pulls from now on, without a word to the eMSP. */
  dropLocation(locationId: string): void {
    this.state.locations[fold(locationId)] = null;
  }

  async putTariff(tariff: WireTariff): Promise<void> {
    this.catalogue.putTariff(tariff);
    await this.settled();
  }

  /** Plain JSON. Faults are left out, so that a new run starts healthy. */
  save(): NetworkState {
    return structuredClone(this.state);
  }

  restore(saved: NetworkState): void {
    this.state = { ...freshState(), ...structuredClone(saved) };
  }

  private async onceSettled<Result>(result: Result): Promise<Result> {
    await this.settled();
    return result;
  }

  private charge(sessionId: string): Charge {
    const charge = this.state.charges[fold(sessionId)];
    if (!charge?.session) throw new ControlError(`${this.name} has no session ${sessionId}`);
    return charge;
  }

  private activeCharge(sessionId: string): Charge {
    const charge = this.charge(sessionId);
    if (charge.session.status !== 'ACTIVE') throw new ControlError('That session has ended');
    return charge;
  }
}
