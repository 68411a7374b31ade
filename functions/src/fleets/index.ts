import type { fleetRequests, staffFleetRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { chargeBill, creditCorrection } from './credit';
import { fleetReview } from './deadline';
import { fundPurchase, getAllowance } from './funding';
import { invitationHandlers } from './invitations';
import { moveUsage } from './moves';
import { orderHandlers } from './orders';
import { removalHandlers } from './removal';
import { repayBalance, reverseRepayment } from './repayments';
import { reportCorrection, reportOrder } from './reports';
import { settingsHandlers } from './settings';
import { staffHandlers } from './staff';
import { vehicleHandlers } from './vehicles';

const handlers: Handlers<keyof typeof fleetRequests | keyof typeof staffFleetRequests> = {
  ...settingsHandlers,
  ...invitationHandlers,
  ...removalHandlers,
  ...vehicleHandlers,
  ...orderHandlers,
  ...staffHandlers,
  'fleet.allowance': getAllowance,
  'fleet.repay': repayBalance,
};

export const fleetAccounts: Feature = {
  handlers,
  deadlines: [fleetReview],
  listeners: [
    fundPurchase,
    moveUsage,
    chargeBill,
    creditCorrection,
    reportOrder,
    reportCorrection,
    reverseRepayment,
  ],
};
