import type { BillingDetails } from '../invoices';
import type { Paise } from '../money';
import { fuels } from '../stations';
import type { Instant } from '../time';
import type { Vehicle } from '../vehicles';

/** What changed a fleet's balance in one month. Both amounts are net of what was given back. */
interface BalanceChange {
  chargedPaise?: Paise;
  paidPaise?: Paise;
}

/** `fleets/{id}` */
export interface Fleet {
  id: string;
  billing: BillingDetails;
  asksOdometer: boolean;
  creditLimitPaise: Paise;
  isSuspended: boolean;
  /** The quotes of open orders on credit. */
  reservedPaise: Paise;
  /** Negative only until the surplus has been refunded. */
  owedPaise: Paise;
  /** By YYYY-MM. Statements are derived from it. */
  months: Record<string, BalanceChange>;
  /** The latest month whose statement has been announced to the managers. */
  announcedMonth: string;
  isCreditStopAnnounced: boolean;
  createdAt: Instant;
  dueAt: Instant | null;
}

export const energyKinds = ['charging', 'swap', ...fuels] as const;
export type EnergyKind = (typeof energyKinds)[number];

/** Limits on credit, for a member or a vehicle. An absent field means no limit. */
export interface FleetLimits {
  orderPaise?: Paise;
  dayPaise?: Paise;
  monthPaise?: Paise;
  energyKinds?: EnergyKind[];
  /** Hours of the day in India. `to` is exclusive, and below `from` for a night shift. */
  hours?: { from: number; to: number };
}

export const invitableRoles = ['driver', 'manager'] as const;
export type FleetRole = (typeof invitableRoles)[number] | 'owner';

export interface FleetMember {
  id: string;
  /** As the fleet entered it. This and `phone` are empty once the account is deleted. */
  name: string;
  phone: string;
  role: FleetRole;
  status: 'invited' | 'active' | 'former';
  limits: FleetLimits;
}

/** `fleetMembers/{fleetId}` */
export interface MemberRoster {
  id: string;
  members: Record<string, FleetMember>;
}

/** `fleetMemberships/{fleetId}_{userId}`. Rules and handlers check it, so removal works at once. */
export interface FleetMembership {
  id: string;
  fleetId: string;
  fleetName: string;
  userId: string;
  memberId: string;
  /** Null for a former member. */
  role: FleetRole | null;
}

/** `fleetInvitations/{memberId}`, readable by whoever has verified `phone`. */
export interface FleetInvitation {
  id: string;
  fleetId: string;
  fleetName: string;
  phone: string;
  role: FleetRole;
}

export interface FleetVehicleDetails extends Omit<Vehicle, 'id'> {
  /** For its own fuel: kilograms of CNG or hydrogen, otherwise litres. */
  tankCapacity: number | null;
  /** Its one driver. Null lets every member use it. */
  memberId: string | null;
}

export interface FleetVehicle extends FleetVehicleDetails {
  id: string;
  limits: FleetLimits;
}

/** `fleetVehicles/{fleetId}`. One document, so that reads do not grow with the fleet. */
export interface VehicleRoster {
  id: string;
  vehicles: Record<string, FleetVehicle>;
}

/** `fleets/{fleetId}/usage/{YYYY-MM}_{member or vehicle id}`: credit reserved or charged, by date. */
export interface CreditUsage {
  id: string;
  days: Record<string, Paise>;
}

/** `fleetPayments/{id}`. A payment through a provider has its purchase's id. */
export interface FleetPayment {
  id: string;
  fleetId: string;
  method: 'provider' | 'transfer';
  /** Net of refunds. Negative for a surplus that was sent back by bank transfer. */
  amountPaise: Paise;
  reference: string;
  at: Instant;
}
