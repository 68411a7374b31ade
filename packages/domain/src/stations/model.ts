import type { Position } from '../geo';
import type { LocalText } from '../languages';
import type { StartBlocker } from '../message-codes';
import type { Decimal, Paise } from '../money';
import type { Instant } from '../time';

export const stationKinds = ['charging', 'swap', 'fuel', 'hub'] as const;
export type StationKind = (typeof stationKinds)[number];

export const modes = ['electric', 'fuel'] as const;
export type Mode = (typeof modes)[number];

/** Map tiles store positions in this list and in `fuels`, so add to their ends. */
export const plugs = [
  'ccs2',
  'type2',
  'chademo',
  'bharat_ac',
  'bharat_dc',
  'gbt',
  'lev_ac',
  'type6',
  'type7',
  'socket_15a',
  'ccs1',
  'type1',
  'other',
] as const;
export type Plug = (typeof plugs)[number];

export const fuels = ['petrol', 'cng', 'biodiesel', 'h2'] as const;
export type Fuel = (typeof fuels)[number];

export const amenities = [
  'restroom',
  'food',
  'shop',
  'wifi',
  'hotel',
  'air',
  'puc',
  'car_wash',
  'oil_change',
  'atm',
  'lighting',
  'easy_access',
] as const;
export type Amenity = (typeof amenities)[number];

export type ConnectorStatus = 'available' | 'charging' | 'reserved' | 'outoforder' | 'unknown';

/** What a pin, a card and Station Detail say about a whole site. */
export type SiteStatus = 'available' | 'busy' | 'offline' | 'closed' | 'unknown';

export interface Span {
  from: Instant;
  until: Instant;
}

export interface OpeningHours {
  /**
   * Null is round the clock. Monday is day 1, and times are minutes after local midnight.
   * A period that closes at or before its opening runs overnight.
   */
  weekly: { day: number; opens: number; closes: number }[] | null;
  openings: Span[];
  closings: Span[];
}

export interface FuelOffer {
  fuel: Fuel;
  /** The pump price in rupees, taxes included. Null where a list gives none. */
  pricePerUnit: Decimal | null;
  unit: 'litre' | 'kg';
  available: boolean;
  updatedAt: Instant;
}

export interface Report<Value> {
  value: Value;
  source: 'staff' | 'driver';
  reportedAt: Instant;
}

export interface FuelReports {
  /** The wait, in minutes. */
  queue?: Report<number>;
  pressure?: Report<'good' | 'low'>;
}

export interface PackStock {
  packType: string;
  /** Per pack, GST included. */
  pricePaise: Paise;
  /** Charged packs on site, held ones included. */
  ready: number;
  held: number;
}

/** Chargers of one sort, as a public list gives them. */
export interface ListedCharger {
  /** More than one where a charger has several kinds of gun. */
  standards: Plug[];
  powerKw: number | null;
  count: number;
}

/** `stations/{id}` */
export interface Station extends Position {
  id: string;
  kind: StationKind;
  /** A partner's feed, a partner's staff, or a public list with no partner behind it. */
  source: 'network' | 'staff' | 'listed';
  networkId: string | null;
  operatorId: string;
  operatorName: string;
  name: string;
  address: string;
  city: string;
  timeZone: string;
  /** Null when nobody has told us. */
  hours: OpeningHours | null;
  /** From its source. `listAmenities` adds the next two. */
  amenities: Amenity[];
  /** Added by staff to a network's site, and kept apart so that the feed cannot overwrite them. */
  addedAmenities?: Amenity[];
  /** Derived from drivers' tags. */
  taggedAmenities?: Amenity[];
  directions?: LocalText | null;
  /** They may have lapsed. Read them through `getCurrentReports`. */
  fuelReports?: Partial<Record<Fuel, FuelReports>>;
  /** The latest expiry of its watches, so that a change to an unwatched station costs no query. */
  watchedUntil?: Instant | null;
  /** 0–100, or null with too little data. */
  reliabilityScore: number | null;
  lastChargeAt: Instant | null;
  parking: { feePaise: Paise; capacity: number } | null;
  /** A listed station has these in place of connector documents. Empty on any other. */
  listedChargers: ListedCharger[];
  fuels: FuelOffer[];
  packs: PackStock[];
  /** Only on a hub: whether any of its vehicles can be had. */
  fleet?: 'available' | 'busy' | 'offline';
  /** EVSEs that we have stopped selling. They show as out of order, whatever the network reports. */
  offSaleEvseKeys?: string[];
  /** A copy of its operator's switch, so that building its pin needs no extra read. */
  bookingDisabled?: boolean;
  /** Fuel or swap bookings per 15-minute cell. Zero takes none. */
  slotCapacity: number;
  /** No sync or staff update has covered it for 24 hours, so its status reads unknown. */
  unseen: boolean;
  updatedAt: Instant;
}

/** `stations/{stationId}/connectors/{id}` */
export interface Connector {
  id: string;
  stationId: string;
  /** Names the EVSE among all networks. An EVSE charges one vehicle at a time. */
  evseKey: string;
  /** What a driver sees printed on the charger. */
  label: string;
  standard: Plug;
  current: 'AC' | 'DC';
  powerKw: number;
  status: ConnectorStatus;
  statusAt: Instant;
  /** Documents in `tariffs`. The tariff engine picks the one in force. */
  tariffIds: string[];
  /** Whether the network can really hold this charger for a booking. */
  reservable: boolean;
  /** Set if the feed rules out a remote start. Read it through `getStartBlocker`. */
  startBlocker?: StartBlocker;
  /** The network's own spelling of its ids, for commands. Null on a listed station. */
  ocpi: {
    networkId: string;
    countryCode: string;
    partyId: string;
    locationId: string;
    evseUid: string;
    connectorId: string;
  } | null;
}

/** `users/{userId}/favourites/{stationId}`, written by its owner. A guest's stay on the phone. */
export interface Favourite extends Pick<Station, 'id' | 'name' | 'kind' | 'lat' | 'lng'> {
  createdAt: Instant;
}
