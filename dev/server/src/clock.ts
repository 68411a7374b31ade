import type { Instant } from '@urjapath/domain/time';
import type { Clock } from '@urjapath/functions/adapters/index';

/** A clock that can jump forward. It stands still between jumps if its `source` does. */
export class DevClock implements Clock {
  constructor(
    private readonly source: () => Instant,
    /** How far it is ahead of its source. */
    public lead = 0,
  ) {}

  now(): Instant {
    return this.source() + this.lead;
  }

  advance(duration: number): void {
    if (!Number.isFinite(duration) || duration < 0) {
      throw new RangeError(`The clock only moves forward, not by ${duration} ms.`);
    }
    this.lead += Math.round(duration);
  }
}
