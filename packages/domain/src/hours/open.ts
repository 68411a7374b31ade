import type { OpeningHours, Span } from '../stations';
import { DAY, MINUTE, type Instant } from '../time';
import { instantAt, localDays, weekdayOf } from '../zones';

const LOOK_AHEAD = 31 * DAY;

const MINUTES_PER_DAY = 24 * 60;

/** OCPI and many forms cannot say 24:00, so 23:59 means midnight. */
export function roundClosingMinute(closes: number): number {
  return closes === MINUTES_PER_DAY - 1 ? MINUTES_PER_DAY : closes;
}

function regularSpans({ weekly }: OpeningHours, within: Span, zone: string): Span[] {
  if (weekly === null) return [within];
  // Yesterday's hours may run past midnight.
  return localDays(within.from - DAY, within.until, zone).flatMap((midnight) =>
    weekly
      .filter(({ day }) => day === weekdayOf(midnight))
      .map(({ opens, closes }) => ({
        from: instantAt(midnight + opens * MINUTE, zone),
        until: instantAt(
          midnight + roundClosingMinute(closes) * MINUTE + (closes <= opens ? DAY : 0),
          zone,
        ),
      })),
  );
}

function joinTouching(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.from - b.from)) {
    const last = joined[joined.length - 1];
    if (last && span.from <= last.until) last.until = Math.max(last.until, span.until);
    else joined.push({ ...span });
  }
  return joined;
}

function clip(spans: Span[], from: Instant, until: Instant): Span[] {
  return spans
    .map((span) => ({ from: Math.max(span.from, from), until: Math.min(span.until, until) }))
    .filter((span) => span.from < span.until);
}

/** The open parts of a span, in order. A station whose hours nobody has told us counts as open. */
export function openSpans(hours: OpeningHours | null, within: Span, zone: string): Span[] {
  if (hours === null) return [within];
  const open = joinTouching([...regularSpans(hours, within, zone), ...hours.openings]);
  return clip(hours.closings, within.from, within.until).reduce(
    (spans, closing) => [
      ...clip(spans, within.from, closing.from),
      ...clip(spans, closing.until, within.until),
    ],
    clip(open, within.from, within.until),
  );
}

export function isOpenAt(hours: OpeningHours | null, at: Instant, zone: string): boolean {
  return isOpenThroughout(hours, { from: at, until: at }, zone);
}

/** A span may end just as the station closes. */
export function isOpenThroughout(hours: OpeningHours | null, span: Span, zone: string): boolean {
  const until = Math.max(span.until, span.from + 1);
  const [first] = openSpans(hours, { from: span.from, until }, zone);
  return first?.from === span.from && first.until === until;
}

function nextEdge(hours: OpeningHours | null, at: Instant, zone: string, edge: keyof Span) {
  const until = at + LOOK_AHEAD;
  const edges = openSpans(hours, { from: at, until }, zone).map((span) => span[edge]);
  return edges.find((instant) => instant > at && instant < until) ?? null;
}

/** When the station next goes from closed to open. Null if that is not within 31 days. */
export function nextOpening(hours: OpeningHours | null, at: Instant, zone: string): Instant | null {
  return nextEdge(hours, at, zone, 'from');
}

/** When the station next goes from open to closed. Null if that is not within 31 days. */
export function nextClosing(hours: OpeningHours | null, at: Instant, zone: string): Instant | null {
  return nextEdge(hours, at, zone, 'until');
}
