import type { Position } from '../geo';
import type { Paise } from '../money';
import type { Plug, Station } from '../stations';
import type { Instant } from '../time';

/** What a hub charges for help on the road, GST included. */
export interface HubPrices {
  callOutPaise: Paise;
  /** Null where it sells no charging. */
  perKwhPaise: Paise | null;
  packs: { packType: string; pricePaise: Paise }[];
}

/** What crew drive to a job. */
export interface SupportVehicle {
  /** Its number plate. */
  id: string;
  label: string;
  plugs: Plug[];
  packTypes: string[];
  inService: boolean;
  /** Out on a job. */
  taken: boolean;
}

export const sharedVehicleKinds = ['bike', 'car'] as const;
type SharedVehicleKind = (typeof sharedVehicleKinds)[number];

/** Its position is where it was last parked. A ride's path is never stored. */
export interface SharedVehicle extends Position {
  /** The key of its code, by which its lock knows it too. */
  id: string;
  /** As printed under its QR code. */
  code: string;
  kind: SharedVehicleKind;
  label: string;
  /** For each minute begun, GST included. */
  ratePaise: Paise;
  depositPaise: Paise;
  /** Null until its lock has reported. */
  battery: { percent: number; at: Instant } | null;
  inService: boolean;
  /** Being paid for, or ridden. */
  taken: boolean;
}

/** `hubs/{stationId}`, readable by everyone. One document, so a whole hub costs one read. */
export interface Hub {
  id: string;
  prices: HubPrices;
  supportVehicles: SupportVehicle[];
  sharedVehicles: SharedVehicle[];
  /** The shared vehicles' ids, by which a scanned code finds its hub. */
  sharedIds: string[];
}

export interface HubSite {
  station: Station;
  hub: Hub;
}

export type HubPlace = Pick<Station, 'id' | 'name' | 'address' | 'lat' | 'lng'>;
