import { defineString } from 'firebase-functions/params';
import { parseConfig } from './core/config';
import { createFunctions } from './create-functions';
import { createPaymentProviders } from './payment-providers';

// The production entry. Hand in SMS and push channels here, and declare their secrets and the
// payment providers' here: see docs/going-live.md.

const publicUrl = defineString('URJAPATH_PUBLIC_URL', {
  description: 'The functions’ base address: https://asia-south1-PROJECT.cloudfunctions.net',
});
const ocpiPartyId = defineString('URJAPATH_OCPI_PARTY_ID', {
  description: 'Your three-character OCPI party id',
});

export const { driver, staff, atlas, payments, ocpi, sweep, jobs } = createFunctions(() => ({
  config: parseConfig({ publicUrl: publicUrl.value(), ocpiPartyId: ocpiPartyId.value() }),
  clock: { now: Date.now },
  paymentProviders: createPaymentProviders(),
})).functions;
