import { Refusal } from '@urjapath/domain/errors';
import type { chargingRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { purchaseAdopted } from '../purchases/adopt';
import { ownedBy } from '../purchases/owner';
import { purchases } from '../purchases/records';
import { findChargers } from '../stations/chargers';
import { sessionDeadline } from './deadline';
import { askStop, failSession } from './end';
import { offSaleExpiry } from './holds';
import { offerChargers, readCharger } from './offers';
import { sessions } from './records';
import { reportListeners } from './reports';
import { buyCharge, startPaidCharge } from './sell';

const handlers: Handlers<keyof typeof chargingRequests> = {
  async 'charge.lookUp'(call, { code, near }) {
    const { station, connectors } = await findChargers(call.server, code, near);
    return offerChargers(call, station, connectors);
  },

  async 'charge.offer'(call, input) {
    const { station, connector } = await readCharger(call.server, input);
    return offerChargers(call, station, [connector]);
  },

  'charge.buy': buyCharge,

  'charge.confirmStart': (call, { purchaseId }) =>
    call.commit(async (work) => {
      const session = await sessionDeadline.current(work, purchaseId);
      const purchase = ownedBy(call.caller, await work.get(purchases, purchaseId));
      const { status } = session;
      if (status === 'awaiting_payment') throw new Refusal('wrong_state', { state: status });
      return status === 'awaiting_confirmation'
        ? startPaidCharge(work, session, purchase)
        : session;
    }, purchaseId),

  async 'charge.get'({ server, caller }, { purchaseId }) {
    ownedBy(caller, await purchases.read(server.db, purchaseId));
    const session = await sessions.read(server.db, purchaseId);
    if (!session) throw new Refusal('not_found');
    return session;
  },

  'charge.stop': (call, { purchaseId }) =>
    call.commit(async (work) => {
      const [purchase] = await Promise.all([
        work.get(purchases, purchaseId),
        work.get(sessions, purchaseId),
      ]);
      ownedBy(call.caller, purchase);
      const session = await sessionDeadline.current(work, purchaseId);
      if (session.status === 'awaiting_confirmation' || session.awaitingPlug) {
        return failSession(work, session, 'cancelled');
      }
      if (session.status === 'awaiting_payment' || session.status === 'starting') {
        throw new Refusal('wrong_state', { state: session.status });
      }
      return session.status === 'active' ? askStop(work, session, 'driver') : session;
    }, purchaseId),
};

export const charging: Feature = {
  handlers,
  deadlines: [sessionDeadline, offSaleExpiry],
  listeners: [
    ...reportListeners,
    purchaseAdopted.listen(async (work, { id, userId }) => {
      const session = await work.get(sessions, id);
      if (session) work.put(sessions, { ...session, userId, guestViewUntil: null });
    }),
  ],
};
