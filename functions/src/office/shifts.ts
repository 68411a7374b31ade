import { sumShiftSales } from '@urjapath/domain/office';
import { requireServed } from '../access/scope';
import { counterSales } from '../bookings/counter';
import type { Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { stations } from '../stations/records';
import { attachLogins } from './logins';

export const shiftHandlers: Handlers<'staff.shift.totals'> = {
  async 'staff.shift.totals'({ server, caller }, { stationId, startAt, endAt }) {
    requireServed(caller, await stations.read(server.db, stationId));
    const sales = await readAll(
      counterSales
        .in(server.db)
        .where('stationId', '==', stationId)
        .where('at', '>=', startAt)
        .where('at', '<', endAt),
    );
    return attachLogins(server, sumShiftSales(sales), ({ attendantId }) => attendantId);
  },
};
