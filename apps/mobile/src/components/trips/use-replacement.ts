import { liveTripPolicy } from '@urjapath/domain/policy';
import { findReplacementStop, type TripAnswer } from '@urjapath/domain/trips';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useOnline } from '@/hooks/use-online';
import { useTask } from '@/hooks/use-task';
import { findReplan, replaceStop } from '@/services/trips';
import { listAttempts } from './replan';
import { useBookStop } from './use-book-stop';
import type { CurrentTrip } from './use-current-trip';

interface SearchKey {
  failureKey: string;
  /** Counts up as the driver goes, so that the offer is from where they are. */
  stretch: number;
}

/** Searches for a plan without the stop `stopIndex`, and offers it. Null for an index of -1. */
export function useReplacement(trip: CurrentTrip, stopIndex: number) {
  const { plan, progress, bookingsAhead, failedStationIds } = trip;
  const online = useOnline();
  const bookStop = useBookStop(plan);
  const failed = plan.stops[stopIndex];
  const booking = trip.bookings[stopIndex] ?? null;
  const [response, setResponse] = useState<SearchKey & { answer: TripAnswer }>();
  const latestKey = useRef<SearchKey>(null);

  const failureKey = `${plan.plannedAt} ${failed?.station.id} ${failedStationIds.join()}`;
  const stretch = Math.floor((progress?.atKm ?? 0) / liveTripPolicy.replacementValidKm);
  // Where only the booked charger broke, another at the same station is the best replacement.
  const avoidedStationIds = failed && booking?.trouble !== 'broken' ? [failed.station.id] : [];
  const search = useTask(async (key: SearchKey) => {
    latestKey.current = key;
    const answer = await findReplan(listAttempts(trip, { avoidedStationIds }));
    // Responses can arrive out of order.
    if (key === latestKey.current) setResponse({ ...key, answer });
  });
  function runSearch() {
    if (failed) void search.run({ failureKey, stretch });
  }
  const startSearch = useEffectEvent(runSearch);
  useEffect(() => {
    if (online) startSearch();
  }, [failureKey, stretch, online]);

  const isCurrent = response?.failureKey === failureKey && stretch - response.stretch <= 1;
  const answer = online && isCurrent ? response.answer : null;
  const found = answer && 'plan' in answer ? answer : null;
  const stop = failed && found ? findReplacementStop(plan, found.plan, failed) : null;
  const accept = useTask(async () => {
    if (!found) return;
    await replaceStop(
      found,
      booking,
      bookingsAhead.filter((other) => other !== booking),
    );
    if (booking && stop?.station.bookable) await bookStop.run(stop);
  });

  if (!failed) return null;
  return {
    failed,
    booking,
    /** The plan on offer. */
    plan: found?.plan ?? null,
    /** Its stop that takes over. Null if it needs none. */
    stop,
    gap: answer && 'gap' in answer ? answer.gap : null,
    /** No search is possible, so the stop's stored backup is all there is. */
    isUnavailable: !online || (!answer && search.error !== null),
    error: accept.error ?? (answer ? null : search.error),
    retry: runSearch,
    accept,
  };
}

export type Replacement = NonNullable<ReturnType<typeof useReplacement>>;
