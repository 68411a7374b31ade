import type { StartBlocker } from '../message-codes';
import type { Connector } from './model';

/** Why we can never start this connector, whatever its status. It is shown, but not sold or booked. */
export function getStartBlocker({
  ocpi,
  startBlocker,
}: Pick<Connector, 'ocpi' | 'startBlocker'>): StartBlocker | null {
  return startBlocker ?? (ocpi ? null : 'charger_not_startable');
}
