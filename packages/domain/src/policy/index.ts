export { accountPolicy } from './accounts';
export { bookingPolicy } from './bookings';
export { chargingPolicy } from './charging';
export { ingestPolicy } from './ingest';
export { mapPolicy } from './map';
export { networkPolicy } from './networks';
export { paymentPolicy } from './payments';
export { requestPolicy, type Rate } from './requests';
export { tariffPolicy } from './tariffs';
