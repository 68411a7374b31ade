import type { ComponentType } from 'react';
import { AccountSync } from '@/screens/account/account-sync';
import { AlertBanners } from '@/screens/alerts/alert-banners';
import { BookingReminders } from '@/screens/booking/reminders';
import { ResumePurchase } from '@/screens/payment/resume-purchase';
import { ChargingNow } from '@/screens/session/charging-now';
import { CartClearing } from '@/screens/shop/cart-clearing';

/** Bars that sit above the tab bar on every tab. Each draws nothing when it has nothing to say. */
export const aboveTabBar: ComponentType[] = [ChargingNow];

/** Mounted over every screen once navigation is ready, for banners and work that never stops. */
export const companions: ComponentType[] = [
  AccountSync,
  AlertBanners,
  BookingReminders,
  ResumePurchase,
  CartClearing,
];
