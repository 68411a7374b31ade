import type { Position } from '../geo';
import type { HubPlace, SupportVehicle } from '../hubs';
import type { Paise } from '../money';
import type { Transitions } from '../states';
import type { Plug } from '../stations';
import type { Instant } from '../time';

/** The crew comes to the driver, or the driver to the hub. */
export const mobilityModes = ['on_call', 'on_spot'] as const;
export type MobilityMode = (typeof mobilityModes)[number];

/** A crew member has the job. During `charging`, a swap's packs are being changed. */
export const workingStatuses = ['assigned', 'en_route', 'arrived', 'charging'] as const;

/** Paid for, and not yet over. */
export const openJobStatuses = ['requested', ...workingStatuses] as const;

export type MobilityStatus =
  | 'pending_payment'
  | (typeof openJobStatuses)[number]
  | 'completed'
  | 'cancelled'
  | 'failed'
  | 'expired';

export const mobilityTransitions: Transitions<MobilityStatus> = {
  pending_payment: ['requested', 'cancelled', 'expired'],
  requested: ['assigned', 'cancelled', 'failed'],
  assigned: ['en_route', 'arrived', 'requested', 'cancelled', 'failed'],
  en_route: ['arrived', 'assigned', 'requested', 'cancelled', 'failed'],
  arrived: ['charging', 'en_route', 'assigned', 'requested', 'cancelled', 'failed'],
  charging: ['completed', 'arrived', 'failed'],
  completed: [],
  cancelled: [],
  failed: [],
  expired: [],
};

export const crewSteps = ['en_route', 'arrived', 'charging'] as const;
export type CrewStep = (typeof crewSteps)[number];

export const crewFailures = [
  'driver_absent',
  'cannot_reach',
  'does_not_fit',
  'equipment_fault',
  'other',
] as const;
export type CrewFailure = (typeof crewFailures)[number];

/** Why a job ended unserved, with a full refund. */
export type JobFailure = CrewFailure | 'no_crew' | 'unfinished';

/** What the crew brings. `quantity` is watt-hours or packs. */
export type Help = { quantity: number } & (
  { type: 'charge'; plugs: Plug[] } | { type: 'swap'; packType: string }
);

/** Frozen at payment. Prices include GST. */
export interface MobilityTerms {
  help: Help;
  /** For a kWh or a pack. */
  unitPaise: Paise;
  callOutPaise: Paise;
}

/** `mobilityRequests/{purchaseId}`: a request to its driver, and a job to the crew. */
export interface MobilityRequest extends MobilityTerms, Position {
  id: string;
  userId: string;
  operatorId: string;
  hubId: string;
  hub: HubPlace;
  mode: MobilityMode;
  landmark: string;
  vehicle: { id: string; label: string; plate: string };
  status: MobilityStatus;
  crewId: string | null;
  supportVehicle: Pick<SupportVehicle, 'id' | 'label'> | null;
  /** The present step has taken far too long. */
  overdue: boolean;
  /** In the unit of `help.quantity`, which it may exceed. */
  delivered: number | null;
  failure: JobFailure | null;
  /** Why it was last handed back. */
  handedBack: JobFailure | null;
  createdAt: Instant;
  dueAt: Instant | null;
}

export type OpenMobilityRequest = MobilityRequest & { status: (typeof openJobStatuses)[number] };

/** `jobContacts/{purchaseId}`. Apart from the job, so that an offer shows no phone number. */
export interface JobContact {
  id: string;
  userId: string;
  phone: string;
}

export interface TimedPosition extends Position {
  at: Instant;
}

/** `crewPositions/{userId}`. It exists only during a job, and its crew member keeps it current. */
export interface CrewPosition extends TimedPosition {
  id: string;
  userId: string;
  jobId: string;
  /** The only person who may read it. */
  customerId: string;
}
