import type { TicketCategory } from '@urjapath/domain/support';
import type { Route } from '@/navigation/types';
import { HelpScreen } from './help-screen';
import { NewTicketScreen } from './new-ticket-screen';
import { TicketScreen } from './ticket-screen';
import { TicketsScreen } from './tickets-screen';

declare module '@/navigation/types' {
  interface StackParams {
    Help: undefined;
    Tickets: undefined;
    NewTicket: { orderId?: string; category?: TicketCategory } | undefined;
    Ticket: { ticketId: string };
  }
}

export const supportRoutes: Route[] = [
  { name: 'Help', component: HelpScreen },
  { name: 'Tickets', component: TicketsScreen },
  { name: 'NewTicket', component: NewTicketScreen },
  { name: 'Ticket', component: TicketScreen },
];
