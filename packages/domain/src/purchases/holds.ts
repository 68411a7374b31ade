import { sumBy } from '../groups';
import { holdPolicy } from '../policy';
import type { Span } from '../stations';
import type { Instant } from '../time';

/** Something scarce that an order takes: a slot, packs, a product, a charger or a vehicle. */
export interface Resource {
  key: string;
  /** For a resource that is sold by time. */
  span?: Span;
  /** Defaults to 1. */
  quantity?: number;
}

/** What an unpaid purchase keeps from other buyers. */
export interface PurchaseHold {
  resources: Resource[];
  until: Instant;
}

/** One unpaid hold on a resource, active from `from` to `until`. Payment deletes it. */
export interface HoldEntry extends Span {
  /** `Resource.span` */
  span?: Span;
  isReplaced: boolean;
}

export const getSlotResourceKey = (stationId: string, resource: string) =>
  `slot ${stationId} ${resource}`;

export const getProductResourceKey = (productId: string) => `product ${productId}`;

const ALL_TIME: Span = { from: -Infinity, until: Infinity };

/** A missing span means all time. */
export function isOverlapping(first = ALL_TIME, second = ALL_TIME): boolean {
  return first.from < second.until && second.from < first.until;
}

export function isSameResource(first: Resource, second: Resource): boolean {
  return first.key === second.key && isOverlapping(first.span, second.span);
}

export function isRecentHold({ until }: HoldEntry, now: Instant): boolean {
  return until > now - holdPolicy.lapses.per;
}

/**
 * Whether a resource with this `history` may be held as `requested`. A replaced hold is no lapse,
 * but its duration counts: otherwise two accounts could pass a resource back and forth for ever.
 */
export function canGrantHold(history: HoldEntry[], requested: HoldEntry): boolean {
  const { from: now, span = ALL_TIME } = requested;
  const recent = history.filter((entry) => isRecentHold(entry, now));
  if (recent.length >= holdPolicy.maxHistoryLength) return false;

  const ended = recent.filter((entry) => entry.until <= now && isOverlapping(entry.span, span));
  // The most held instant of `span` is one at which an ended hold's span starts.
  return ended.every(({ span: endedSpan = ALL_TIME }) => {
    const instant = Math.max(endedSpan.from, span.from);
    const covering = ended.filter(
      ({ span: { from, until } = ALL_TIME }) => from <= instant && instant < until,
    );
    const lapseCount = covering.filter(({ isReplaced }) => !isReplaced).length;
    const duration = sumBy([...covering, requested], ({ from, until }) => until - from);
    return lapseCount < holdPolicy.lapses.count && duration <= holdPolicy.maxTotalDuration;
  });
}
