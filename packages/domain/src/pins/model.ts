import type { Position } from '../geo';
import type { Paise } from '../money';
import type {
  Amenity,
  Fuel,
  FuelOffer,
  FuelReports,
  OpeningHours,
  Plug,
  SiteStatus,
  StationKind,
} from '../stations';
import type { Instant } from '../time';

export type OfferStatus = Exclude<SiteStatus, 'closed'>;

/** All-in prices per kWh, each from its minute of the UTC day. Empty means unpriced. */
export type DayPrices = [from: number, paise: Paise][];

/** Something that a driver can use at a station. Its prices include taxes. */
interface Offer {
  status: OfferStatus;
}

export interface PinGun extends Offer {
  plug: Plug;
  /** Zero where a list gives none. */
  powerKw: number;
  prices: DayPrices;
  /** We can never start it, so it is never shown as available. */
  isUnstartable?: true;
}

/** EVSEs that are alike. Each charges one vehicle at a time, through any of its guns. */
export interface PinChargers {
  count: number;
  guns: PinGun[];
}

/** Its reports were current when the pin was built, and may have lapsed since. */
export interface PinFuel extends Offer, FuelReports {
  fuel: Fuel;
  unit: FuelOffer['unit'];
  pricePaise: Paise | null;
}

export interface PinPack extends Offer {
  packType: string;
  free: number;
  pricePaise: Paise;
}

/** Enough of a station to filter it, sort it and draw its card. */
export interface Pin extends Position {
  id: string;
  kind: StationKind;
  listed: boolean;
  bookable: boolean;
  name: string;
  operatorName: string;
  /** With the town. */
  address: string;
  timeZone: string;
  hours: OpeningHours | null;
  reliability: number | null;
  /** The latest report of a status. Null where there is none. */
  statusAt: Instant | null;
  /** The network whose feed keeps its statuses current, if one does. */
  feedId: string | null;
  chargers: PinChargers[];
  fuels: PinFuel[];
  packs: PinPack[];
  amenities: Amenity[];
  /** A hub's vehicles, taken together. */
  fleet?: OfferStatus;
}
