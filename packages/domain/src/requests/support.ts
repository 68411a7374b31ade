import { z } from 'zod';
import { id } from '../schemas';
import {
  ticketCategories,
  ticketStatuses,
  typedMessage,
  type Ticket,
  type TicketSummary,
} from '../support';
import { paged, type Page } from './paging';
import { attachedPhotos, BYTES_WITH_PHOTOS } from './photos';
import { returns, type RequestTable } from './spec';
import { admin, reason } from './staff';

/** How staff can reach a driver. It is looked up when needed, and stored on no ticket. */
export interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
}

const oneTicket = z.object({ ticketId: id });
const routine = oneTicket.extend({ reason: reason.optional() });
const message = { text: typedMessage, photos: attachedPhotos };

export const supportRequests = {
  'ticket.open': {
    who: 'buyer',
    maxBytes: BYTES_WITH_PHOTOS,
    input: z.object({
      category: z.enum(ticketCategories),
      purchaseId: id.nullable().default(null),
      ...message,
    }),
    result: returns<{ ticketId: string }>(),
  },
  /** Reopens a closed ticket. */
  'ticket.reply': {
    who: 'buyer',
    maxBytes: BYTES_WITH_PHOTOS,
    input: oneTicket.extend(message),
    result: returns<null>(),
  },
  'ticket.close': { who: 'buyer', input: oneTicket, result: returns<null>() },
  /** For guests, whom the rules cannot recognise. A driver listens to the document. */
  'ticket.get': { who: 'buyer', input: oneTicket, result: returns<Ticket>() },
  'ticket.list': { who: 'buyer', input: paged, result: returns<Page<TicketSummary>>() },

  /** Open tickets come longest-waiting first, and the others newest first. */
  'staff.ticket.list': {
    who: admin,
    input: paged.extend({ status: z.enum(ticketStatuses) }),
    result: returns<Page<TicketSummary>>(),
  },
  /** A guest has no `contact`. Each photo comes from `staff.photo.get`. */
  'staff.ticket.get': {
    who: admin,
    input: oneTicket,
    result: returns<{ ticket: Ticket; contact: Contact | null }>(),
  },
  'staff.ticket.reply': {
    who: admin,
    input: routine.extend({ text: typedMessage }),
    result: returns<null>(),
  },
  'staff.ticket.close': { who: admin, input: routine, result: returns<null>() },
} as const satisfies RequestTable;
