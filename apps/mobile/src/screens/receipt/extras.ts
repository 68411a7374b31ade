import type { Purchase } from '@urjapath/domain/purchases';
import type { ComponentType } from 'react';
import { ServedQueueReport } from '@/components/station/served-queue-report';
import { VisitTags } from '@/components/station/visit-tags';
import { AssignVehicle } from './assign-vehicle';
import { BookingFacts } from './booking-facts';
import { InvoiceLinks } from './invoice-links';
import { MobilityFacts } from './mobility-facts';
import { PointsEarned } from './points-earned';
import { RideDebtNotice, RideFacts } from './ride-extras';
import { SessionFacts } from './session-facts';

/** Each is given every purchase, and draws nothing for one that is not its own. */
type Extra = ComponentType<{ purchase: Purchase }>;

/** Printed on the receipt, above the bill. */
export const receiptFacts: Extra[] = [BookingFacts, SessionFacts, MobilityFacts, RideFacts];

/** Offered under the receipt, and left out of its picture. */
export const receiptActions: Extra[] = [
  RideDebtNotice,
  InvoiceLinks,
  AssignVehicle,
  PointsEarned,
  ServedQueueReport,
  VisitTags,
];
