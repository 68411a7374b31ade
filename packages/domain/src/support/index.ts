export * from './fault-kinds';
export * from './help-search';
export {
  likelyCategory,
  photosOfTicket,
  summariseTicket,
  ticketCategories,
  ticketStatuses,
  ticketTransitions,
  typedMessage,
  type Ticket,
  type TicketCategory,
  type TicketMessage,
  type TicketStatus,
  type TicketSummary,
} from './tickets';
