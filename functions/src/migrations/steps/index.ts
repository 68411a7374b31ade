import type { MigrationStep } from '../step';
import { addPinAmenities } from './add-pin-amenities';
import { nameAuditSubjects } from './audit-subjects';
import { markErasedInvoices } from './erased-invoices';
import { addListIdentities } from './list-identities';
import { addBookingFields } from './booking-fields';
import { compareStoredCdrs } from './compare-cdrs';
import { markPartnerLeaves } from './mark-partner-leaves';
import { overviewSteps } from './overview';
import { addSearchSupplies } from './search-supplies';
import { offSaleExpiryStep, sessionPaceStep } from './session-pace';

/** Every step since data format 1, in execution order. Each has its own file in this directory. */
export const migrationSteps: MigrationStep[] = [
  sessionPaceStep,
  offSaleExpiryStep,
  addBookingFields,
  nameAuditSubjects,
  addListIdentities,
  compareStoredCdrs,
  ...overviewSteps,
  addPinAmenities,
  markPartnerLeaves,
  // It reads the tiles, so it follows the steps that convert them.
  addSearchSupplies,
  markErasedInvoices,
];
