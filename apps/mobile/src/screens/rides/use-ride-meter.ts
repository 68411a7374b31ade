import { getRideMeter, type Ride } from '@urjapath/domain/rides';
import { SECOND } from '@urjapath/domain/time';
import { useNow } from '@/hooks/use-now';

/** Elapsed time and cost, derived from the server's timestamps so that they survive a restart. */
export function useRideMeter(ride: Ride) {
  return getRideMeter(ride, useNow(SECOND));
}
