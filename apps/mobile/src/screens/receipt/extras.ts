import type { Purchase } from '@urjapath/domain/purchases';
import type { ComponentType } from 'react';
import { InvoiceLinks } from '../billing/invoice-links';
import { BookingFacts } from '../booking/receipt-facts';
import { MobilityFacts } from '../mobility/receipt-facts';
import { PointsEarned } from '../rewards/points-earned';
import { RideDebtNotice, RideFacts } from '../rides/receipt-extras';
import { SessionFacts } from '../session/session-facts';

/** Each is given every purchase, and draws nothing for one that is not its own. */
type Extra = ComponentType<{ purchase: Purchase }>;

/** Printed on the receipt, above the bill. */
export const receiptFacts: Extra[] = [BookingFacts, SessionFacts, MobilityFacts, RideFacts];

/** Offered under the receipt, and left out of its picture. */
export const receiptActions: Extra[] = [RideDebtNotice, InvoiceLinks, PointsEarned];
