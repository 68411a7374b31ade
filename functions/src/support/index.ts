import { Refusal } from '@urjapath/domain/errors';
import { supportPolicy } from '@urjapath/domain/policy';
import type { Page, supportRequests } from '@urjapath/domain/requests';
import { summariseTicket, type Ticket } from '@urjapath/domain/support';
import type { Handlers } from '../core/call';
import { callerKey } from '../core/caller';
import type { Feature } from '../core/feature';
import { spend } from '../core/limits';
import { readPage } from '../core/paging';
import { ownedBy } from '../purchases/owner';
import { adoptTickets, adoptTicketsTask } from './adopt';
import { contactOf } from './contact';
import { addMessage, closeTicket, openTicket, tellDriver, tickets } from './tickets';

const summarised = ({ items, next }: Page<Ticket>) => ({ items: items.map(summariseTicket), next });

const handlers: Handlers<keyof typeof supportRequests> = {
  'ticket.open': (call, input) =>
    call.commit(async (work) => ({ ticketId: (await openTicket(work, call.caller, input)).id })),

  'ticket.reply': ({ caller, commit }, { ticketId, ...message }) =>
    commit(async (work) => {
      await spend(work, `replies ${callerKey(caller)}`, supportPolicy.repliesPerCaller);
      addMessage(work, ownedBy(caller, await work.get(tickets, ticketId)), 'driver', message);
      return null;
    }, ticketId),

  'ticket.close': ({ caller, commit }, { ticketId }) =>
    commit(async (work) => {
      closeTicket(work, ownedBy(caller, await work.get(tickets, ticketId)));
      return null;
    }, ticketId),

  'ticket.get': async ({ server, caller }, { ticketId }) =>
    ownedBy(caller, await tickets.read(server.db, ticketId)),

  'ticket.list'({ server, caller }, { after }) {
    const ownerField = caller.userId ? 'userId' : 'guestKey';
    const own = tickets.in(server.db).where(ownerField, '==', callerKey(caller));
    return readPage(own, 'updatedAt', 'desc', after).then(summarised);
  },

  'staff.ticket.list'({ server }, { status, after }) {
    const inbox = tickets.in(server.db).where('status', '==', status);
    return readPage(inbox, 'updatedAt', status === 'open' ? 'asc' : 'desc', after).then(summarised);
  },

  async 'staff.ticket.get'({ server }, { ticketId }) {
    const ticket = await tickets.read(server.db, ticketId);
    if (!ticket) throw new Refusal('not_found');
    return { ticket, contact: await contactOf(server, ticket.userId) };
  },

  'staff.ticket.reply': (call, { ticketId, text }) =>
    call.commit(async (work) => {
      const ticket = addMessage(work, await work.need(tickets, ticketId), 'support', { text });
      await tellDriver(work, ticket, 'ticket_answered');
      return null;
    }, ticketId),

  'staff.ticket.close': (call, { ticketId }) =>
    call.commit(async (work) => {
      const ticket = await work.need(tickets, ticketId);
      if (ticket.status !== 'closed')
        await tellDriver(work, closeTicket(work, ticket), 'ticket_closed');
      return null;
    }, ticketId),
};

export const supportDesk: Feature = {
  handlers,
  tasks: [adoptTicketsTask],
  listeners: [adoptTickets],
};
