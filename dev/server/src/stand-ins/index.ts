import type { Adapters, Clock } from '@urjapath/functions/adapters/index';
import { remote } from '../hub/remote';
import { swapCabinets } from './cabinets';
import { vehicleLocks } from './locks';
import { cardProvider, upiProvider } from './payments';
import { localPush } from './push';
import { smsInbox } from './sms';
import type { StandIn } from './stand-in';
import { website } from './website';

/** A line here puts a stand-in in the hub, the dev functions, the test world and the journeys. */
export const standIns = {
  upi: upiProvider,
  cards: cardProvider,
  sms: smsInbox,
  push: localPush,
  cabinets: swapCabinets,
  locks: vehicleLocks,
  website,
};

export type Services = {
  [Name in keyof typeof standIns]: ReturnType<(typeof standIns)[Name]['create']>;
};

/** The clients of every stand-in in the hub at `hubUrl`. */
export function standInAdapters(hubUrl: string, clock: Clock): Adapters {
  const parts = Object.entries<StandIn>(standIns).map(([name, standIn]) =>
    standIn.adapters(remote(hubUrl, name)),
  );
  const paymentProviders = parts.flatMap((part) => part.paymentProviders ?? []);
  return Object.assign({ clock }, ...parts, { paymentProviders });
}
