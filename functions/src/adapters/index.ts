import type { Instant } from '@urjapath/domain/time';
import type { PaymentProvider } from './payment-provider';
import type { PushChannel } from './push-channel';
import type { SmsChannel } from './sms-channel';
import type { SwapCabinet } from './swap-cabinet';
import type { VehicleLock } from './vehicle-lock';

export interface Clock {
  now(): Instant;
}

/** What an entry point hands in. A feature whose adapter is missing says so; it never pretends. */
export interface Adapters {
  clock: Clock;
  paymentProviders: PaymentProvider[];
  sms?: SmsChannel;
  push?: PushChannel;
  cabinets?: SwapCabinet;
  locks?: VehicleLock;
}
