import { z } from 'zod';
import type { HubPlace, SharedVehicle } from '../hubs';
import { payChoice } from '../pay-choice';
import type { Purchase } from '../purchases';
import type { Ride, RideDebt } from '../rides';
import { id, paise, position, text } from '../schemas';
import type { Station } from '../stations';
import { paged, type Page } from './paging';
import { purchaseInput, returns, type RequestTable } from './spec';
import { managers, reason } from './staff';

const scanned = z.object({ code: text(2000) });

type DebtRow = Pick<RideDebt, 'id' | 'hubName' | 'amountPaise' | 'createdAt'> &
  Pick<Purchase, 'reference'>;

export const rideRequests = {
  /** The hubs that lend vehicles, nearest first. `locks` is false where none can be unlocked. */
  'ride.hubs': {
    who: 'anyone',
    flag: 'sharedMobility',
    input: z.object({ near: position }),
    result: returns<{ stations: Station[]; locks: boolean }>(),
  },
  /** The vehicle that a code is on, as its lock reports it now, if it can be ridden. */
  'ride.lookUp': {
    who: 'anyone',
    flag: 'sharedMobility',
    input: scanned,
    result: returns<{ vehicle: SharedVehicle; hub: HubPlace }>(),
  },
  'ride.buy': {
    who: 'driver',
    flag: 'sharedMobility',
    input: scanned.extend({
      /** Where `ride.lookUp` found the vehicle. It saves a search of all hubs. */
      hubId: id.optional(),
      /** The prices that the rider was shown. Dearer ones are refused. */
      shown: z.object({ ratePaise: paise, depositPaise: paise }).optional(),
      pay: payChoice,
    }),
    result: returns<Purchase>(),
  },
  /** Where a ride may end, nearest first. */
  'ride.returnHubs': {
    who: 'driver',
    input: purchaseInput.extend({ near: position }),
    result: returns<HubPlace[]>(),
  },
  /** The lock, not the phone, must say that the vehicle stands still at a hub. */
  'ride.end': { who: 'driver', input: purchaseInput, result: returns<Ride>() },
  'ride.payDebt': {
    who: 'driver',
    input: z.object({ rideId: id, pay: payChoice }),
    result: returns<Purchase>(),
  },

  /** The debts that are still owed, newest first. */
  'staff.ride.listDebts': {
    who: managers,
    input: paged.extend({ operatorId: id.optional() }),
    result: returns<Page<DebtRow>>(),
  },
  /** `purchaseId` is the ride's. The debt becomes its loss. */
  'staff.ride.waiveDebt': {
    who: managers,
    input: purchaseInput.extend({ reason }),
    result: returns<null>(),
  },
  /** The paid rides from a hub that are not over, oldest first. */
  'staff.ride.list': {
    who: managers,
    input: z.object({ hubId: id }),
    result: returns<Ride[]>(),
  },
  /**
   * Bills `minutes`, or the billable time if that is less. It sends the lock nothing, and takes the
   * vehicle out of service until staff have found it.
   */
  'staff.ride.close': {
    who: managers,
    input: purchaseInput.extend({ minutes: z.int().min(0), reason }),
    result: returns<Ride>(),
  },
} as const satisfies RequestTable;
