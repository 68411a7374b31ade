import type { ComponentType } from 'react';
import { AccountSync } from '@/screens/account/account-sync';
import { AlertBanners } from '@/screens/alerts/alert-banners';
import { BookingReminders } from '@/screens/booking/reminders';
import { CrewSync } from '@/screens/crew/crew-sync';
import { CrewJobBar } from '@/screens/crew/job-bar';
import { MobilityRequestBar } from '@/screens/mobility/request-bar';
import { FailedStartBar } from '@/screens/orders/failed-start-bar';
import { OpenOrdersSync } from '@/screens/orders/open-orders-sync';
import { ResumePurchase } from '@/screens/payment/resume-purchase';
import { RideBar } from '@/screens/rides/ride-bar';
import { ChargingNow } from '@/screens/session/charging-now';
import { CartClearing } from '@/screens/shop/cart-clearing';
import { TripBar } from '@/screens/trips/trip-bar';
import { TripSync } from '@/screens/trips/trip-sync';

/** Bars that sit above the tab bar on every tab. Each draws nothing when it has nothing to say. */
export const aboveTabBar: ComponentType[] = [
  ChargingNow,
  FailedStartBar,
  MobilityRequestBar,
  RideBar,
  CrewJobBar,
  TripBar,
];

/** Mounted over every screen once navigation is ready, for banners and work that never stops. */
export const companions: ComponentType[] = [
  AccountSync,
  AlertBanners,
  BookingReminders,
  OpenOrdersSync,
  ResumePurchase,
  CartClearing,
  CrewSync,
  TripSync,
];
