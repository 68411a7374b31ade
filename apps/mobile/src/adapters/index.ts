import type { Assets, Checkout, DatePicker, Files, LocationTracker, Nfc, Secrets } from './device';
import type { OpenFirebase, OpenPublicDb } from './clients';
import type { MapView } from './map-view';
import type { Notifications, PushChannel } from './messages';

export type * from './device';
export type * from './clients';
export type * from './messages';

/** What an entry point hands to `createApp`. */
export interface Adapters {
  openFirebase: OpenFirebase;
  openPublicDb: OpenPublicDb;
  MapView: MapView;
  DatePicker: DatePicker;
  nfc: Nfc;
  locationTracker: LocationTracker;
  checkout: Checkout;
  files: Files;
  assets: Assets;
  secrets: Secrets;
  notifications: Notifications;
  /** Without one, alerts still reach the inbox. */
  push: PushChannel | null;
}
