import { z } from 'zod';
import { supportPolicy } from '../policy';
import type { OrderKind, Purchase } from '../purchases';
import type { Transitions } from '../states';
import type { Instant } from '../time';

export const ticketCategories = [
  'charging',
  'payment',
  'booking',
  'mobility',
  'shop',
  'account',
  'other',
] as const;
export type TicketCategory = (typeof ticketCategories)[number];

export const ticketStatuses = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

/** `open` waits for support and `answered` for the driver, whose message reopens a closed ticket. */
export const ticketTransitions: Transitions<TicketStatus> = {
  open: ['open', 'answered', 'closed'],
  answered: ['open', 'answered', 'closed'],
  closed: ['open', 'closed'],
};

export interface TicketMessage {
  from: 'driver' | 'support';
  text: string;
  photoIds: string[];
  at: Instant;
}

type LinkedOrder = Pick<Purchase, 'id' | 'reference' | 'kind' | 'title'>;

/** `tickets/{id}` */
export interface Ticket {
  id: string;
  /** Short enough to read out on the helpline. */
  reference: string;
  userId: string | null;
  guestKey: string | null;
  category: TicketCategory;
  order: LinkedOrder | null;
  status: TicketStatus;
  messages: TicketMessage[];
  createdAt: Instant;
  updatedAt: Instant;
}

/** A ticket's row in a list. */
export interface TicketSummary extends Omit<Ticket, 'messages' | 'guestKey'> {
  /** How the last message starts. */
  preview: string;
}

const PREVIEW_LENGTH = 140;

export function summariseTicket(ticket: Ticket): TicketSummary {
  const { id, reference, userId, category, order, status, createdAt, updatedAt } = ticket;
  const preview = [...(ticket.messages.at(-1)?.text ?? '')].slice(0, PREVIEW_LENGTH).join('');
  return { id, reference, userId, category, order, status, createdAt, updatedAt, preview };
}

export function photosOfTicket({ messages }: Ticket): string[] {
  return messages.flatMap((message) => message.photoIds);
}

const categoryOfKind: Record<OrderKind, TicketCategory> = {
  charge: 'charging',
  charge_booking: 'booking',
  fuel: 'booking',
  parking: 'booking',
  swap: 'booking',
  mobility_charge: 'mobility',
  mobility_swap: 'mobility',
  ride: 'mobility',
  ride_debt: 'mobility',
  goods: 'shop',
  care: 'shop',
  fleet_payment: 'payment',
};

/** What someone who asks for help with this order most likely means. */
export function likelyCategory({ kind, state, hasSession }: Purchase): TicketCategory {
  if (state === 'unpaid' || state === 'void') return 'payment';
  return hasSession ? 'charging' : categoryOfKind[kind];
}

export const typedMessage = z.string().trim().min(1).max(supportPolicy.maxMessageLength);
