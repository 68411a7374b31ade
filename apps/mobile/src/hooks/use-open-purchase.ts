import { useNavigation } from '@react-navigation/native';
import type { OrderKind, PaymentMethod, Purchase } from '@urjapath/domain/purchases';
import type { RouteName, StackParams } from '@/types/navigation';

/** The screens that need only a purchase's id. */
type PurchaseRoute = {
  [Name in RouteName]: StackParams[Name] extends { purchaseId: string }
    ? { purchaseId: string } extends StackParams[Name]
      ? Name
      : never
    : never;
}[RouteName];

interface PurchaseKind {
  /** The screen that shows it. `justPaid` is true on the way out of Payment. */
  screen(purchase: Purchase, justPaid: boolean): PurchaseRoute;
  /** The only method that can pay for it. */
  method?: PaymentMethod;
}

const booking: PurchaseKind = {
  screen({ state, hasSession, serviceAt, createdAt }, justPaid) {
    if (state !== 'paid') return 'Booking';
    if (hasSession) return 'Session';
    // A driver whose slot is already under way needs the booking itself, not advice on arriving.
    return justPaid && serviceAt > createdAt ? 'Booked' : 'Booking';
  },
};

/** Opens `liveScreen` while the order is in progress or has failed, and its receipt otherwise. */
function createLiveKind(liveScreen: PurchaseRoute): PurchaseKind {
  return {
    screen: ({ state, status }) =>
      state === 'paid' || status === 'failed' ? liveScreen : 'Receipt',
  };
}

export const purchaseKinds: Record<OrderKind, PurchaseKind> = {
  charge_booking: booking,
  fuel: booking,
  parking: booking,
  swap: booking,
  goods: { screen: () => 'GoodsOrder', method: 'card' },
  care: { screen: () => 'CareRequest' },
  charge: createLiveKind('Session'),
  mobility_charge: createLiveKind('MobilityTracking'),
  mobility_swap: createLiveKind('MobilityTracking'),
  ride: createLiveKind('Ride'),
  ride_debt: { screen: () => 'Receipt' },
  fleet_payment: { screen: () => 'Receipt' },
};

export function purchaseScreen(purchase: Purchase, justPaid = false): PurchaseRoute {
  if (purchase.state === 'unpaid') return 'Payment';
  return purchaseKinds[purchase.kind].screen(purchase, justPaid);
}

/** With only an id in hand, navigate to `Purchase`. */
export function useOpenPurchase() {
  const navigation = useNavigation();
  return (purchase: Purchase) =>
    navigation.navigate(purchaseScreen(purchase), { purchaseId: purchase.id });
}
