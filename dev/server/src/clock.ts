import type { Instant } from '@urjapath/domain/time';
import type { Clock } from '@urjapath/functions/adapters/index';

/** A clock that can jump forward. It stands still between jumps if its `source` does. */
export class DevClock implements Clock {
  /** How far it is ahead of its source. */
  lead = 0;

  constructor(
    private readonly source: () => Instant,
    private readonly onJump?: (lead: number) => void,
  ) {}

  now(): Instant {
    return this.source() + this.lead;
  }

  advance(duration: number): void {
    if (!Number.isFinite(duration) || duration < 0) {
      throw new RangeError(`The clock only moves forward, not by ${duration} ms.`);
    }
    this.setLead(this.lead + Math.round(duration));
  }

  setLead(lead: number): void {
    this.lead = lead;
    this.onJump?.(lead);
  }
}
