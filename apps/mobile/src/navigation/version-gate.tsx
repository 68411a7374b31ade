import type { ReactElement } from 'react';
import { useUpdateRequired } from '@/hooks/use-update-required';
import { UpdateScreen } from '@/screens/update/update-screen';
import type { RouteName, TabName } from '@/types/navigation';
import { tabRoutes } from './tabs';

interface Props {
  route: { name: RouteName | TabName };
  children: ReactElement;
}

/** An outdated build can still finish what has been paid for, get help and delete its account. */
const EXEMPT_ROUTES = new Set<RouteName | TabName>([
  'Tabs',
  'Orders',
  'Account',
  'SignIn',
  'Alerts',
  'Payment',
  'Purchase',
  'Session',
  'Booked',
  'Booking',
  'MoveBooking',
  'CabinetScan',
  'Ride',
  'MobilityTracking',
  'CrewJob',
  'GoodsOrder',
  'CareRequest',
  'Receipt',
  'Invoice',
  'Help',
  'Tickets',
  'NewTicket',
  'Ticket',
  'DeleteData',
]);

function VersionGate({ route, children }: Props) {
  return useUpdateRequired() ? <UpdateScreen isTab={route.name in tabRoutes} /> : children;
}

/** A navigator's `screenLayout`. Below the minimum version, it shows the update screen instead. */
export function renderVersionGate({ route, children }: Props): ReactElement {
  if (EXEMPT_ROUTES.has(route.name)) return children;
  return <VersionGate route={route}>{children}</VersionGate>;
}
