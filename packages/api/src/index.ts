export { createApiClient } from './client';
export { isDefinite, toFailure, toOutcome, type Outcome } from './failures';
