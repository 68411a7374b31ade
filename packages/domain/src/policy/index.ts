export { chargingPolicy } from './charging';
export { paymentPolicy } from './payments';
export { requestPolicy, type Rate } from './requests';
export { tariffPolicy } from './tariffs';
export { ingestPolicy } from './ingest';
