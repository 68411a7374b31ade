import { ControlError, type Cpo, type EvseRef } from './cpo';
import { rupeeTariff, STANDARD_TARIFF } from './plan';
import {
  fold,
  isObject,
  objectsIn,
  stampAfter,
  type EvseStatus,
  type Party,
  type WireConnector,
  type WireEvse,
  type WireLocation,
  type WireTariff,
} from './wire';

export interface Spot extends EvseRef {
  party: Party;
  location: WireLocation;
  evse: WireEvse;
}

export function sameEvse(one: EvseRef, other: EvseRef): boolean {
  return (
    fold(one.locationId) === fold(other.locationId) && fold(one.evseUid) === fold(other.evseUid)
  );
}

export function powerKwOf(connector: WireConnector): number {
  const stated = Number(connector.max_electric_power);
  // Some feeds put kilowatts where watts belong.
  if (stated > 0) return stated < 1000 ? stated : stated / 1000;
  const volts = connector.power_type === 'AC_3_PHASE' ? 3 * 230 : connector.max_voltage;
  return (volts * connector.max_amperage) / 1000 || 7.4;
}

function withStandardTariff(row: unknown): unknown {
  if (!isObject(row)) return row;
  const location = structuredClone(row) as WireLocation;
  for (const evse of objectsIn(location.evses)) {
    for (const connector of objectsIn(evse.connectors)) connector.tariff_ids = [STANDARD_TARIFF];
  }
  return location;
}

const partyKey = (party: Party) => fold(`${party.country_code}*${party.party_id}`);
const tariffKey = (party: Party, id: unknown) => `${partyKey(party)}*${fold(id)}`;

/** A network's locations and tariffs: the plan's, which are never altered, under later changes. */
export class Catalogue {
  readonly parties: (Party & { name: string })[];
  private readonly rows: unknown[];
  private readonly planned = new Map<string, WireLocation>();
  private readonly plannedTariffs: WireTariff[];

  constructor(private readonly cpo: Cpo) {
    const { locations, tariffs, name } = cpo.plan;
    this.rows = tariffs ? locations : locations.map(withStandardTariff);
    const home = this.partyOf({});
    const parties = new Map([[partyKey(home), { ...home, name }]]);
    for (const location of objectsIn(this.rows as WireLocation[])) {
      if (!this.planned.has(fold(location.id))) this.planned.set(fold(location.id), location);
      const party = this.partyOf(location);
      if (parties.has(partyKey(party))) continue;
      parties.set(partyKey(party), { ...party, name: location.operator?.name || name });
    }
    this.parties = [...parties.values()];
    this.plannedTariffs = tariffs ?? this.parties.map(({ name, ...party }) => rupeeTariff(party));
  }

  /** Every row that a pull returns, unusable ones included. */
  locations(): unknown[] {
    const changes = new Map<unknown, WireLocation | null>();
    const added: WireLocation[] = [];
    for (const [id, location] of Object.entries(this.cpo.state.locations)) {
      if (this.planned.has(id)) changes.set(this.planned.get(id), location);
      else if (location) added.push(location);
    }
    if (changes.size + added.length === 0) return this.rows;
    const kept = this.rows.filter((row) => changes.get(row) !== null);
    return [...kept.map((row) => changes.get(row) ?? row), ...added];
  }

  location(id: string): WireLocation | null {
    const { locations } = this.cpo.state;
    const key = fold(id);
    return (Object.hasOwn(locations, key) ? locations[key] : this.planned.get(key)) ?? null;
  }

  spots(): Spot[] {
    return objectsIn(this.locations() as WireLocation[]).flatMap((row) => this.spotsOf(row));
  }

  spotsAt(locationId: string): Spot[] {
    const location = this.location(locationId);
    return location ? this.spotsOf(location) : [];
  }

  spot(ref: EvseRef): Spot | undefined {
    return this.spotsAt(ref.locationId).find((spot) => sameEvse(spot, ref));
  }

  needSpot(ref: EvseRef): Spot {
    const spot = this.spot(ref);
    if (!spot) throw new ControlError(`Location ${ref.locationId} has no EVSE ${ref.evseUid}`);
    return spot;
  }

  tariffs(): WireTariff[] {
    const all = [...this.plannedTariffs, ...this.cpo.state.tariffs];
    const latest = new Map(all.map((tariff) => [tariffKey(tariff, tariff.id), tariff]));
    return [...latest.values()].map((tariff) => this.inOwnVersion(tariff));
  }

  tariffOf(party: Party, connector: WireConnector): WireTariff | null {
    const wanted = tariffKey(party, connector.tariff_ids?.[0]);
    return this.tariffs().find((tariff) => tariffKey(tariff, tariff.id) === wanted) ?? null;
  }

  setStatus(ref: EvseRef, status: EvseStatus): void {
    const { party, location, evse } = this.needSpot(ref);
    const last_updated = stampAfter(location.last_updated, this.cpo.clock.now());
    const evses = location.evses?.map((one) =>
      one === evse ? { ...evse, status, last_updated } : one,
    );
    this.cpo.state.locations[fold(location.id)] = { ...location, evses, last_updated };
    this.cpo.sender.pushObject('PATCH', 'locations', party, [location.id, evse.uid], ref, {
      status,
      last_updated,
    });
  }

  /** Frees an EVSE, unless it has broken or gone since it took the status `from`. */
  release(ref: EvseRef, from: EvseStatus): void {
    if (this.spot(ref)?.evse.status === from) this.setStatus(ref, 'AVAILABLE');
  }

  putLocation(given: WireLocation): void {
    const last_updated = stampAfter(this.location(given.id)?.last_updated, this.cpo.clock.now());
    const location = { ...given, last_updated };
    this.cpo.state.locations[fold(location.id)] = location;
    this.cpo.sender.pushObject('PUT', 'locations', this.partyOf(given), [given.id], null, location);
  }

  putTariff(given: WireTariff): void {
    const { state, clock, sender } = this.cpo;
    const last_updated = stampAfter(state.tariffs.at(-1)?.last_updated, clock.now());
    const tariff = this.inOwnVersion({ ...given, last_updated });
    state.tariffs.push(tariff);
    sender.pushObject('PUT', 'tariffs', tariff, [tariff.id], null, tariff);
  }

  private partyOf({ country_code, party_id }: Partial<Party>): Party {
    return {
      country_code: country_code?.length === 2 ? country_code : 'IN',
      party_id: party_id?.length === 3 ? party_id : this.cpo.plan.partyId,
    };
  }

  private spotsOf(location: WireLocation): Spot[] {
    const party = this.partyOf(location);
    const locationId = String(location.id);
    return objectsIn(location.evses).map((evse) => ({
      party,
      location,
      evse,
      locationId,
      evseUid: String(evse.uid),
    }));
  }

  private inOwnVersion(tariff: WireTariff): WireTariff {
    return this.cpo.plan.version === '2.3.0' ? { tax_included: 'NO', ...tariff } : tariff;
  }
}
