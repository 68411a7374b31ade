import { z } from 'zod';
import {
  creditPaise,
  fleetVehicleSchema,
  limitsSchema,
  typedInvitation,
  type Allowance,
  type CreditStatus,
  type Fleet,
  type FleetMember,
  type FleetPayment,
} from '../fleets';
import { typedBilling, type Invoice } from '../invoices';
import type { Paise } from '../money';
import { payChoice, providerChoice } from '../pay-choice';
import { dateSchema, monthSchema } from '../periods';
import { fleetPolicy } from '../policy';
import type { Purchase } from '../purchases';
import { id, text } from '../schemas';
import type { Vehicle } from '../vehicles';
import { paged, type Page } from './paging';
import { purchaseInput, returns, type RequestTable } from './spec';
import { admin, reason } from './staff';

const fleetInput = z.object({ fleetId: id });
const settingsShape = { billing: typedBilling, asksOdometer: z.boolean() };

export interface StaffFleet extends Fleet {
  status: CreditStatus;
  overduePaise: Paise;
}

/** Handlers check the caller's role in the fleet. Only what starts something needs the flag. */
export const fleetRequests = {
  'fleet.create': {
    who: 'driver',
    flag: 'fleets',
    input: z.object(settingsShape),
    result: returns<{ fleetId: string }>(),
  },
  'fleet.update': {
    who: 'driver',
    input: fleetInput.extend(settingsShape),
    result: returns<null>(),
  },
  'fleet.invite': {
    who: 'driver',
    flag: 'fleets',
    input: fleetInput.extend(typedInvitation.shape),
    result: returns<{ memberId: string }>(),
  },
  /** Accepts or declines an invitation to the caller's verified phone number. */
  'fleet.respond': {
    who: 'driver',
    input: z.object({ invitationId: id, accepts: z.boolean() }),
    result: returns<null>(),
  },
  /** Also withdraws an invitation. */
  'fleet.removeMember': {
    who: 'driver',
    input: fleetInput.extend({ memberId: id }),
    result: returns<null>(),
  },
  /** When the owner leaves, a manager takes over, or else the fleet closes. */
  'fleet.leave': { who: 'driver', input: fleetInput, result: returns<null>() },
  /** Adds all of them or none. */
  'fleet.addVehicles': {
    who: 'driver',
    input: fleetInput.extend({
      vehicles: z.array(fleetVehicleSchema).min(1).max(fleetPolicy.maxVehicles),
    }),
    result: returns<{ vehicleIds: string[] }>(),
    maxBytes: 640 * 1024,
  },
  'fleet.updateVehicle': {
    who: 'driver',
    input: fleetInput.extend({ vehicleId: id, vehicle: fleetVehicleSchema }),
    result: returns<null>(),
  },
  'fleet.removeVehicle': {
    who: 'driver',
    input: fleetInput.extend({ vehicleId: id }),
    result: returns<null>(),
  },
  /** `subjectId` is a member's or a vehicle's. */
  'fleet.setLimits': {
    who: 'driver',
    input: fleetInput.extend({ subjectId: id, limits: limitsSchema }),
    result: returns<null>(),
  },
  /** The vehicles that the caller may drive, in all of their fleets. */
  'fleet.myVehicles': { who: 'driver', input: z.object({}), result: returns<Vehicle[]>() },
  'fleet.allowance': {
    who: 'driver',
    input: z.object({ vehicleId: id, date: dateSchema }),
    result: returns<Allowance>(),
  },
  /** A manager pays for an order at its driver's request. */
  'fleet.payOrder': {
    who: 'driver',
    input: purchaseInput.extend({ pay: providerChoice }),
    result: returns<Purchase>(),
  },
  'fleet.declineOrder': { who: 'driver', input: purchaseInput, result: returns<null>() },
  /** Clears an order's flag. Its anomalies stay on it. */
  'fleet.reviewOrder': { who: 'driver', input: purchaseInput, result: returns<null>() },
  'fleet.repay': {
    who: 'driver',
    input: fleetInput.extend({
      amountPaise: creditPaise.min(fleetPolicy.minPaymentPaise),
      pay: payChoice,
    }),
    result: returns<Purchase>(),
  },
  /** The invoices and notes that were made out to the fleet in a month, oldest first. */
  'fleet.invoices': {
    who: 'driver',
    input: paged.extend({ fleetId: id, month: monthSchema }),
    result: returns<Page<Invoice>>(),
  },
} as const satisfies RequestTable;

export const staffFleetRequests = {
  /** Highest first. */
  'staff.fleet.list': {
    who: admin,
    input: paged.extend({ sortBy: z.enum(['owedPaise', 'createdAt']) }),
    result: returns<Page<StaffFleet>>(),
  },
  'staff.fleet.get': {
    who: admin,
    input: fleetInput,
    result: returns<{ fleet: StaffFleet; managers: FleetMember[]; payments: FleetPayment[] }>(),
  },
  'staff.fleet.setCredit': {
    who: admin,
    input: fleetInput.extend({ creditLimitPaise: creditPaise, reason }),
    result: returns<{ id: string }>(),
  },
  'staff.fleet.suspend': {
    who: admin,
    input: fleetInput.extend({ isSuspended: z.boolean(), reason }),
    result: returns<{ id: string }>(),
  },
  /** `returned` records a surplus that we sent back. */
  'staff.fleet.recordTransfer': {
    who: admin,
    input: fleetInput.extend({
      direction: z.enum(['received', 'returned']),
      amountPaise: creditPaise.min(1),
      reference: text(40),
      reason: reason.optional(),
    }),
    result: returns<{ id: string }>(),
  },
} as const satisfies RequestTable;
