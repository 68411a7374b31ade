import { distanceKm, type Position } from '../geo';
import type { Hub, SupportVehicle } from '../hubs';
import { parseDecimal } from '../input';
import { emptyBill, type Bill } from '../money';
import { mobilityPolicy } from '../policy';
import type { Instant } from '../time';
import {
  openJobStatuses,
  workingStatuses,
  type CrewPosition,
  type CrewStep,
  type Help,
  type MobilityMode,
  type MobilityRequest,
  type MobilityStatus,
  type OpenMobilityRequest,
  type TimedPosition,
} from './model';
import { callOutBill } from './quote';

type Stage = Pick<MobilityRequest, 'status' | 'mode'>;

export function isWorking({ status }: Pick<Stage, 'status'>): boolean {
  return workingStatuses.some((working) => working === status);
}

export function isOpenRequest(request: MobilityRequest): request is OpenMobilityRequest {
  return openJobStatuses.some((status) => status === request.status);
}

/** The statuses of a successful job, in order. */
export function listJobSteps(mode: MobilityMode): MobilityStatus[] {
  const steps = [...openJobStatuses, 'completed'] as const;
  return steps.filter((status) => mode === 'on_call' || status !== 'en_route');
}

export function orderStatusOf<Status extends MobilityStatus>(job: { status: Status; help: Help }) {
  const { status, help } = job;
  return status === 'charging' && help.type === 'swap' ? ('swapping' as const) : status;
}

export function freeSupportVehicle(hub: Hub, help: Help): SupportVehicle | undefined {
  const carries = ({ plugs, packTypes }: SupportVehicle) =>
    help.type === 'swap'
      ? packTypes.includes(help.packType)
      : plugs.some((plug) => help.plugs.includes(plug));
  return hub.supportVehicles.find((van) => van.inService && !van.taken && carries(van));
}

/** Nobody travels to a job at the hub. */
export function nextCrewStep({ status, mode }: Stage): CrewStep | null {
  if (status === 'assigned') return mode === 'on_call' ? 'en_route' : 'arrived';
  if (status === 'en_route') return 'arrived';
  return status === 'arrived' ? 'charging' : null;
}

/** The status that undoing `step` returns a job to. */
export function getPreviousStep(mode: MobilityMode, step: CrewStep) {
  if (step === 'charging') return 'arrived';
  return step === 'arrived' && mode === 'on_call' ? 'en_route' : 'assigned';
}

export function isDeliveryPlausible({ quantity }: Help, delivered: number): boolean {
  return delivered <= quantity * mobilityPolicy.maxDeliveredRatio;
}

export function awaitsSetOff(job: Stage): boolean {
  return nextCrewStep(job) === 'en_route';
}

/** How long an open job may stay as it is. */
export function timeAllowed(job: Stage): number {
  if (job.status === 'requested') return mobilityPolicy.acceptWithin;
  return awaitsSetOff(job) ? mobilityPolicy.setOffWithin : mobilityPolicy.overdueAfter;
}

/** Cancelling is free until the crew sets off, and again once they are overdue. */
export function cancellationBill(job: MobilityRequest): Bill {
  const calledOut = job.status === 'en_route' || job.status === 'arrived';
  return calledOut && !job.overdue ? callOutBill(job) : emptyBill;
}

function travelMinutes(from: Position, to: Position): number {
  const { roadFactor, speedKmh } = mobilityPolicy;
  return Math.max(1, Math.round(((distanceKm(from, to) * roadFactor) / speedKmh) * 60));
}

/** Null when the position is too old to promise anything. */
export function minutesToArrive(crew: CrewPosition, to: Position, now: Instant): number | null {
  return now - crew.at > mobilityPolicy.positionStaleAfter ? null : travelMinutes(crew, to);
}

/** Limits position writes to one per `shareEvery`, or per `positionHeartbeat` when stationary. */
export function isPositionUpdateDue(previous: TimedPosition | null, next: TimedPosition): boolean {
  if (!previous) return true;
  const { shareEvery, positionHeartbeat, minMovementKm } = mobilityPolicy;
  const hasMoved = distanceKm(previous, next) >= minMovementKm;
  return next.at - previous.at >= (hasMoved ? shareEvery : positionHeartbeat);
}

/** Watt-hours from a typed kWh reading. Null unless it is from 1 Wh to `maxDeliveredWh`. */
export function parseDeliveredWh(text: string): number | null {
  const energyWh = Math.round((parseDecimal(text) ?? 0) * 1000);
  return energyWh >= 1 && energyWh <= mobilityPolicy.maxDeliveredWh ? energyWh : null;
}
