import type { Instant } from '@urjapath/domain/time';
import type { DevClock } from '../clock';
import type { Hub } from '.';

interface Schedule<Report> {
  sweep(): Promise<Report>;
  runJobs(): Promise<void>;
}

/** Moves time and waits for its effects. The control page, journeys and test worlds share these. */
export function timeControls<Report>(hub: Hub, clock: DevClock, schedule: Schedule<Report>) {
  return {
    now: (): Instant => clock.now(),

    /** Jumps ahead, lets the stand-ins do what fell due, and sweeps once. */
    async advance(duration: number, { jobs = false } = {}): Promise<Report> {
      await hub.settled();
      clock.advance(duration);
      await hub.tick();
      await hub.settled();
      const report = await schedule.sweep();
      if (jobs) await schedule.runJobs();
      await hub.settled();
      return report;
    },

    /** Waits for every push and webhook, and has the banks answer pending refunds. */
    async settle(): Promise<void> {
      do await hub.settled();
      while (hub.providers.some((provider) => provider.finishRefunds() > 0));
    },
  };
}
