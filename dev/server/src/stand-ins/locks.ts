import { codeKey } from '@urjapath/domain/codes';
import { distanceKm, type Position } from '@urjapath/domain/geo';
import { ridePolicy } from '@urjapath/domain/policy';
import type { Clock } from '@urjapath/functions/adapters/index';
import type { LockCommand, LockReport } from '@urjapath/functions/adapters/vehicle-lock';
import { html } from 'hono/html';
import { z } from 'zod';
import { renderDeviceCard } from '../control/device-card';
import { action, button, nothing, pill, type Panel } from '../control/panel';
import { sampleHubs } from '../sample/hubs';
import { runWithReplyFaults } from './reply-faults';
import { allOff, type StandIn } from './stand-in';

const MOST_SHOWN = 4;
/** A kilometre or so. */
const TRIP_DEGREES = 0.01;
const TRIP_PERCENT = 4;

const faultNotes = {
  wontOpen: 'Locks stay shut, and say so',
  wontClose: 'Locks stay open, and say so',
  noReply: 'Commands get no answer, and nothing is done',
  lostReply: 'Commands get no answer, but are carried out',
  outOfReach: 'Locks answer nothing at all',
};

type Lock = LockReport & { code: string };
type Fleet = Record<string, Lock>;

const sites = sampleHubs('full', 0);

const hubsFrom = (place: Position) =>
  sites.map(({ station }) => station).sort((a, b) => distanceKm(place, a) - distanceKm(place, b));

function card([vehicleId, lock]: [string, Lock]) {
  const hub = hubsFrom(lock).find((near) => distanceKm(lock, near) <= ridePolicy.parkWithinKm);
  const state = lock.moving ? pill('blue', 'moving') : pill('green', 'unlocked');
  const riding = html`${button('Ride away', 'rideAway', { vehicleId })}
  ${button('Stop here', 'stop', { vehicleId })}
  ${button('Park at the nearest hub', 'park', { vehicleId })}`;
  return renderDeviceCard(
    lock.code,
    html`<h3>${hub?.name ?? 'On the road'}</h3>
      <p>${lock.locked ? pill('grey', 'locked') : state} ${lock.batteryPercent}%</p>
      ${!lock.locked && riding}`,
  );
}

class Locks {
  readonly name = 'Shared vehicles';
  readonly faultNotes = faultNotes;
  readonly faults = allOff(faultNotes);
  private fleet: Fleet = {};

  readonly panel: Panel = {
    id: 'locks',
    title: this.name,
    hint: 'Scan one from Account, Shared bikes and cars. Once it is unlocked, move it here.',
    column: 'main',
    search: 'Search shared vehicles by code',
    render: (query) => this.cards(query),
    actions: {
      rideAway: action({ vehicleId: z.string() }, ({ vehicleId }) => this.rideAway(vehicleId)),
      stop: action({ vehicleId: z.string() }, ({ vehicleId }) =>
        this.set(vehicleId, { moving: false }),
      ),
      park: action({ vehicleId: z.string() }, ({ vehicleId }) => this.park(vehicleId)),
      fit: action({ code: z.string() }, ({ code }) =>
        sites.slice(0, 1).forEach(({ station }) => this.fit(code, station, 100)),
      ),
    },
  };

  constructor(private readonly clock: Clock) {
    for (const vehicle of sites.flatMap(({ hub }) => hub.sharedVehicles)) {
      this.fit(vehicle.code, vehicle, vehicle.battery?.percent ?? 0);
    }
  }

  report(vehicleId: string): LockReport | null {
    if (this.faults.outOfReach) throw new Error('The lock timed out');
    return this.fleet[vehicleId] ?? null;
  }

  unlock(command: LockCommand): LockReport {
    return this.obey(command, ({ locked }) => locked && this.faults.wontOpen);
  }

  lock(command: LockCommand): LockReport {
    return this.obey(command, ({ locked, moving }) => locked || !(moving || this.faults.wontClose));
  }

  /** Puts a lock on a vehicle, as for one that was added in the back office. */
  fit(code: string, { lat, lng }: Position, batteryPercent: number): void {
    this.fleet[codeKey(code)] = { code, lat, lng, batteryPercent, locked: true, moving: false };
  }

  set(vehicleId: string, fields: Partial<LockReport>): LockReport {
    return Object.assign(this.lockOf(vehicleId), fields);
  }

  rideAway(vehicleId: string): void {
    const { lat, batteryPercent } = this.lockOf(vehicleId);
    const left = Math.max(0, batteryPercent - TRIP_PERCENT);
    this.set(vehicleId, { moving: true, lat: lat + TRIP_DEGREES, batteryPercent: left });
  }

  park(vehicleId: string): void {
    const [hub] = hubsFrom(this.lockOf(vehicleId));
    if (hub) this.set(vehicleId, { moving: false, lat: hub.lat, lng: hub.lng });
  }

  save(): Fleet {
    return this.fleet;
  }

  restore(saved: Fleet): void {
    this.fleet = saved;
  }

  private lockOf(vehicleId: string): Lock {
    const lock = this.fleet[vehicleId];
    if (!lock) throw new Error(`No lock is called ${vehicleId}`);
    return lock;
  }

  private obey({ vehicleId, expiresAt }: LockCommand, endsLocked: (lock: Lock) => boolean) {
    if (this.faults.outOfReach) throw new Error('The lock timed out');
    return runWithReplyFaults('lock', this.faults, () => {
      const lock = this.lockOf(vehicleId);
      if (this.clock.now() < expiresAt) lock.locked = endsLocked(lock);
      return lock;
    });
  }

  private cards(query: string) {
    const found = Object.entries(this.fleet).filter(([id, { locked }], index) =>
      query ? id.includes(codeKey(query)) : index < 2 || !locked,
    );
    if (found.length > 0) {
      return html`<div class="cards">${found.slice(0, MOST_SHOWN).map(card)}</div>`;
    }
    return html`${nothing('No vehicle with this code has a lock.')}
    ${button('Fit a lock to it', 'fit', { code: query })}`;
  }
}

export const vehicleLocks: StandIn<Locks> = {
  create: ({ clock }) => new Locks(clock),
  adapters: ({ report, unlock, lock }) => ({ locks: { report, unlock, lock } }),
};
