import { Refusal } from '@urjapath/domain/errors';
import type { SupportAlertCode } from '@urjapath/domain/message-codes';
import { supportPolicy } from '@urjapath/domain/policy';
import type { ParsedInputOf } from '@urjapath/domain/requests';
import { move } from '@urjapath/domain/states';
import {
  photosOfTicket,
  ticketTransitions,
  type Ticket,
  type TicketMessage,
} from '@urjapath/domain/support';
import { sendAlert } from '../alerts/send';
import { callerKey, type Caller } from '../core/caller';
import { collection } from '../core/collection';
import { newId, newReadableCode } from '../core/ids';
import { limitGuestAddress, spend } from '../core/limits';
import type { Work } from '../core/work';
import { storePhotos } from '../photos/store';
import { ownedBy, ownerOf } from '../purchases/owner';
import { purchases } from '../purchases/records';

export const tickets = collection<Ticket>('tickets');

export function addMessage(
  work: Work,
  ticket: Ticket,
  from: TicketMessage['from'],
  { text, photos: attached = [] }: { text: string; photos?: string[] },
): Ticket {
  const { maxMessages, maxPhotosPerTicket } = supportPolicy;
  // The last place is kept for support's answer.
  const room = from === 'support' ? maxMessages : maxMessages - 1;
  if (ticket.messages.length >= room) throw new Refusal('ticket_full');
  if (photosOfTicket(ticket).length + attached.length > maxPhotosPerTicket) {
    throw new Refusal('ticket_photo_limit', { max: maxPhotosPerTicket });
  }
  const message = { from, text, photoIds: storePhotos(work, ticket, attached), at: work.now };
  return work.put(tickets, {
    ...ticket,
    status: move(ticketTransitions, ticket.status, from === 'support' ? 'answered' : 'open'),
    messages: [...ticket.messages, message],
    updatedAt: work.now,
  });
}

async function linkedOrder(work: Work, caller: Caller, purchaseId: string) {
  const { id, reference, kind, title } = ownedBy(caller, await work.get(purchases, purchaseId));
  return { id, reference, kind, title };
}

export async function openTicket(
  work: Work,
  caller: Caller,
  { category, purchaseId, ...message }: ParsedInputOf<'ticket.open'>,
): Promise<Ticket> {
  await spend(work, `tickets ${callerKey(caller)}`, supportPolicy.ticketsPerCaller);
  await limitGuestAddress(work, 'tickets', caller, supportPolicy.guestTicketsPerAddress);
  const ticket: Ticket = {
    id: newId(),
    reference: newReadableCode(8),
    ...ownerOf(caller),
    category,
    order: purchaseId ? await linkedOrder(work, caller, purchaseId) : null,
    status: 'open',
    messages: [],
    createdAt: work.now,
    updatedAt: work.now,
  };
  return addMessage(work, ticket, 'driver', message);
}

export function closeTicket(work: Work, ticket: Ticket): Ticket {
  const status = move(ticketTransitions, ticket.status, 'closed');
  return work.put(tickets, { ...ticket, status, updatedAt: work.now });
}

export function tellDriver(work: Work, { id, userId, reference }: Ticket, code: SupportAlertCode) {
  return sendAlert(work, userId, { type: 'booking', code, values: { reference }, ticketId: id });
}
