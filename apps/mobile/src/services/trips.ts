import { cancelsFree, type Booking } from '@urjapath/domain/bookings';
import { groupBy } from '@urjapath/domain/groups';
import { liveTripPolicy } from '@urjapath/domain/policy';
import type { ResultOf } from '@urjapath/domain/requests';
import type { Connector } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import {
  connectorFor,
  listBookingConflicts,
  matchBookings,
  savedTripId,
  settingsOf,
  startProgress,
  type BookingConflict,
  type SavedTrip,
  type Trip,
  type TripAnswer,
  type TripPlan,
  type TripSettings,
  type TripStation,
} from '@urjapath/domain/trips';
import { store } from '@/store';
import { tripPlanned } from '@/store/trips';
import { serverNow } from './connection';
import { deleteOwnDoc, readQuery, saveOwnDoc } from './documents';
import { newRequestId } from './ids';
import { getSavedTripsPath } from './paths';
import { requireUserId } from './profile';
import { getConnectorsQuery } from './queries';
import { createMutationSender, send } from './requests';

export type FoundPlans = Extract<TripAnswer, { plan: TripPlan }>;

const sendMutation = createMutationSender();

/** Planning the same journey again keeps its id, and so its bookings. */
function getTripId({ trip }: TripPlan): string {
  const last = store.getState().trips.lastPlan;
  const isSameJourney =
    last &&
    savedTripId(last.settings) === savedTripId(trip) &&
    Math.abs(last.trip.departAt - trip.departAt) < liveTripPolicy.sameJourneyWithin;
  return isSameJourney ? last.id : newRequestId();
}

const listChoices = ({ plan, alternatives }: FoundPlans) =>
  alternatives.length > 0 ? [plan, ...alternatives] : [];

/** A plan is stored on the phone, since highways often have no signal. */
export async function planTrip(settings: TripSettings, departAt: Instant | null) {
  const answer = await send('trip.plan', { ...settings, departAt });
  if ('plan' in answer) {
    const lastPlan = {
      ...answer.plan,
      id: getTripId(answer.plan),
      settings,
      plannedAt: serverNow(),
    };
    store.dispatch(tripPlanned({ lastPlan, choices: listChoices(answer), progress: null }));
  }
  return answer;
}

/** The plan of the first of `attempts` that has one, or else the gap of the last. Nothing is stored. */
export async function findReplan([trip, ...fallbacks]: Trip[]): Promise<TripAnswer> {
  if (!trip) throw new Error('attempts is empty.');
  const answer = await send('trip.plan', trip);
  return 'gap' in answer && fallbacks.length > 0 ? findReplan(fallbacks) : answer;
}

/** Replaces the current trip's plan. A running trip goes on from the new plan's origin. */
export function adoptPlan(found: FoundPlans): void {
  const { lastPlan, progress } = store.getState().trips;
  if (!lastPlan) return;
  const now = serverNow();
  store.dispatch(
    tripPlanned({
      lastPlan: { ...lastPlan, ...found.plan, plannedAt: now },
      choices: listChoices(found),
      progress: progress && startProgress(found.plan, now, progress),
    }),
  );
}

/** One request, unless a booking is left from an earlier plan of the same journey. */
export async function moveBookings(conflicts: BookingConflict[]) {
  const result: ResultOf<'booking.moveTrip'> = { moved: [], unmoved: [] };
  const due = conflicts.filter(({ move }) => move === 'due');
  for (const [tripId, group] of groupBy(due, ({ booking }) => booking.tripId)) {
    if (!tripId) continue;
    const moves = group.map(({ booking, arriveAt }) => ({ purchaseId: booking.id, arriveAt }));
    const { moved, unmoved } = await sendMutation('booking.moveTrip', { tripId, moves });
    result.moved.push(...moved);
    result.unmoved.push(...unmoved);
  }
  return result;
}

/** Cancels the failed stop's booking if that is free, adopts `found` and moves the other bookings to fit it. */
export async function replaceStop(found: FoundPlans, failed: Booking | null, others: Booking[]) {
  if (failed && cancelsFree(failed, serverNow())) {
    const refundPaise = failed.quote.totalPaise;
    await sendMutation('booking.cancel', { purchaseId: failed.id, refundPaise });
  }
  adoptPlan(found);
  const { lastPlan: plan, progress } = store.getState().trips;
  if (!plan) return;
  const bookings = matchBookings(plan, plan.id, others);
  // The plan goes on offering any move that fails here.
  await Promise.allSettled([
    moveBookings(listBookingConflicts(plan, progress, bookings, serverNow())),
  ]);
}

const getSavedTripPath = (id: string) => `${getSavedTripsPath(requireUserId())}/${id}`;

export async function saveTrip(trip: TripSettings): Promise<void> {
  const id = savedTripId(trip);
  const saved: SavedTrip = { ...settingsOf(trip), id, savedAt: Math.round(serverNow()) };
  await saveOwnDoc(getSavedTripPath(id), saved);
}

export async function removeSavedTrip(id: string): Promise<void> {
  await deleteOwnDoc(getSavedTripPath(id));
}

export async function findConnectorId(station: TripStation): Promise<string | undefined> {
  if (!station.gun) return undefined;
  const connectors = await readQuery<Connector>(getConnectorsQuery(station.id));
  return connectorFor(station, connectors)?.id;
}
