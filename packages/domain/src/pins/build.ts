import { roundPosition } from '../geo';
import { toPaise } from '../money';
import {
  fullAddress,
  getCurrentReports,
  listAmenities,
  shownStatus,
  type Connector,
  type ConnectorStatus,
  type Span,
  type Station,
} from '../stations';
import type { Tariff } from '../tariffs';
import type { Instant } from '../time';
import type { OfferStatus, Pin, PinChargers, PinGun } from './model';
import { dayPrices, tariffOf } from './price';

/** A card shows no more than this. Station Detail reads the whole text. */
const LONGEST = { name: 80, operator: 40, address: 70, city: 30 };
const MOST_EXCEPTIONS = 12;

export interface StationFacts {
  station: Station;
  /** All of the station's. */
  connectors: Connector[];
  /** At least those that its connectors name. */
  tariffs: Tariff[];
}

export const offerStatus: Record<ConnectorStatus, OfferStatus> = {
  available: 'available',
  charging: 'busy',
  reserved: 'busy',
  outoforder: 'offline',
  unknown: 'unknown',
};

function shorten(text: string, length: number): string {
  const letters = [...text];
  return letters.length > length ? `${letters.slice(0, length - 1).join('')}…` : text;
}

function liveChargers({ station, connectors, tariffs }: StationFacts, now: Instant): PinChargers[] {
  const evses = new Map<string, PinGun[]>();
  for (const connector of connectors) {
    const { evseKey, standard: plug, powerKw } = connector;
    const tariff = tariffOf(connector, tariffs, now);
    const status = offerStatus[shownStatus(station, connector, connectors)];
    const prices = tariff ? dayPrices(tariff, powerKw, station.timeZone, now) : [];
    const gun: PinGun = { plug, powerKw, status, prices };
    if (connector.startBlocker) {
      gun.isUnstartable = true;
      if (status !== 'offline') gun.status = 'unknown';
    }
    evses.set(evseKey, [...(evses.get(evseKey) ?? []), gun]);
  }
  const alike = new Map<string, PinChargers>();
  for (const guns of evses.values()) {
    const key = JSON.stringify(guns);
    alike.set(key, { count: (alike.get(key)?.count ?? 0) + 1, guns });
  }
  return [...alike.values()];
}

function listedChargers(station: Station): PinChargers[] {
  return station.listedChargers.map(({ count, standards, powerKw }) => ({
    count,
    guns: standards.map((plug) => ({ plug, powerKw: powerKw ?? 0, status: 'unknown', prices: [] })),
  }));
}

function latestReport({ station, connectors }: StationFacts): Instant {
  const reports = [
    ...connectors.map((connector) => connector.statusAt),
    ...station.fuels.map((offer) => offer.updatedAt),
  ];
  // Pack stock has no time of its own.
  if (reports.length === 0 || station.packs.length > 0) reports.push(station.updatedAt);
  return Math.max(...reports);
}

export function pinOf(facts: StationFacts, now: Instant): Pin {
  const { station } = facts;
  const { hours } = station;
  const listed = station.source === 'listed';
  const reported = (status: OfferStatus) => (listed || station.unseen ? 'unknown' : status);
  const ahead = (spans: Span[]) =>
    spans
      .filter((span) => span.until > now)
      .sort((a, b) => a.from - b.from)
      .slice(0, MOST_EXCEPTIONS);
  const chargers = listed ? listedChargers(station) : liveChargers(facts, now);
  const sellsCharging = chargers.some(({ guns }) =>
    guns.some((gun) => gun.prices.length > 0 && !gun.isUnstartable),
  );
  return {
    id: station.id,
    ...roundPosition(station),
    kind: station.kind,
    listed,
    bookable:
      !listed &&
      !station.unseen &&
      !station.bookingDisabled &&
      (sellsCharging || station.slotCapacity > 0),
    name: shorten(station.name, LONGEST.name),
    operatorName: shorten(station.operatorName, LONGEST.operator),
    address: fullAddress({
      address: shorten(station.address, LONGEST.address),
      city: shorten(station.city, LONGEST.city),
    }),
    timeZone: station.timeZone,
    hours: hours && { ...hours, openings: ahead(hours.openings), closings: ahead(hours.closings) },
    reliability: station.reliabilityScore,
    statusAt: listed ? null : latestReport(facts),
    feedId: station.unseen ? null : station.networkId,
    ...(station.fleet && { fleet: reported(station.fleet) }),
    amenities: listAmenities(station),
    chargers,
    fuels: station.fuels.map(({ fuel, unit, available, pricePerUnit }) => ({
      fuel,
      unit,
      status: reported(available ? 'available' : 'offline'),
      pricePaise: pricePerUnit === null ? null : toPaise(pricePerUnit),
      ...getCurrentReports(station.fuelReports?.[fuel] ?? {}, now),
    })),
    packs: station.packs.map(({ packType, ready, held, pricePaise }) => ({
      packType,
      free: Math.max(ready - held, 0),
      status: reported(ready > held ? 'available' : 'busy'),
      pricePaise,
    })),
  };
}
