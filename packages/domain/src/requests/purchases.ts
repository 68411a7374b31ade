import { z } from 'zod';
import { payChoice } from '../pay-choice';
import type { ProviderOption, Purchase } from '../purchases';
import { purchaseInput, returns, type RequestTable } from './spec';

export const purchaseRequests = {
  'purchase.providers': {
    who: 'anyone',
    input: z.object({ method: z.enum(['upi', 'card', 'netbanking']).optional() }),
    result: returns<ProviderOption[]>(),
  },
  'purchase.get': { who: 'buyer', input: purchaseInput, result: returns<Purchase>() },
  /** The latest purchases made with this phone's guest secret, newest first. */
  'purchase.ofGuest': { who: 'buyer', input: z.object({}), result: returns<Purchase[]>() },
  /** Asks the provider about open payments, and applies any deadline that has passed. */
  'purchase.check': { who: 'buyer', input: purchaseInput, result: returns<Purchase>() },
  /** Another attempt to pay. It opens none if an earlier attempt turns out to have paid. */
  'purchase.pay': {
    who: 'buyer',
    input: purchaseInput.extend({ pay: payChoice }),
    result: returns<Purchase>(),
  },
  /** Gives up an unpaid purchase and releases what it held. */
  'purchase.abandon': { who: 'buyer', input: purchaseInput, result: returns<Purchase>() },
  /** Moves the purchases made with this phone's guest secret to the signed-in driver. */
  'purchase.adopt': { who: 'driver', input: z.object({}), result: returns<{ adopted: number }>() },
} as const satisfies RequestTable;
