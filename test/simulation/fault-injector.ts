import type { Dice } from '@urjapath/dev-server/sample/dice';
import type { Hosted } from '@urjapath/dev-server/stand-ins/stand-in';

/** The mean number of opportunities per injection. */
export const faultPeriods = {
  // Per message.
  webhookDropped: 8,
  webhookRepeated: 8,
  webhookDelayed: 8,
  webhookReordered: 8,
  pushDropped: 12,
  pushRepeated: 12,
  pushDelayed: 12,
  pushReordered: 12,
  requestRepeated: 15,
  // Per Firestore commit.
  crashAfterWrite: 30,
  stallAfterWrite: 80,
  /** The commit succeeds, its response is lost, and the SDK runs the transaction again. */
  commitResponseLost: 60,
  // Per call to a provider, network, cabinet or lock.
  crashAfterCall: 20,
  timeoutBeforeActing: 30,
  timeoutAfterActing: 15,
  // Per tick.
  overlappingSweeps: 4,
  clockJump: 15,
  // Per tick and provider.
  refundsFailed: 5,
  // Per tick and stand-in switch.
  standInOutage: 70,
};

export type FaultName = keyof typeof faultPeriods;

const OUTAGE_RECOVERY_RATE = 0.4;

export class FaultInjector {
  /** False once the simulation lets the system settle. */
  enabled = true;
  readonly counts: Partial<Record<FaultName, number>> = {};
  private readonly countdowns = new Map<FaultName, number>();

  constructor(private readonly random: Dice) {}

  /** A countdown, unlike a probability, guarantees an injection within twice the fault's period. */
  shouldInject(fault: FaultName): boolean {
    if (!this.enabled) return false;
    const countdown = this.countdowns.get(fault) ?? this.random.between(1, 2 * faultPeriods[fault]);
    if (countdown > 1) {
      this.countdowns.set(fault, countdown - 1);
      return false;
    }
    this.countdowns.delete(fault);
    this.counts[fault] = (this.counts[fault] ?? 0) + 1;
    return true;
  }

  /** Starts and ends outages on each of a stand-in's own fault switches. */
  updateOutages(standIn: Hosted): void {
    const switches = (standIn.faults ?? {}) as Record<string, boolean>;
    for (const [name, isActive] of Object.entries(switches)) {
      // `slow` waits in real time.
      if (name === 'slow') continue;
      const fault = name === 'failRefunds' ? 'refundsFailed' : 'standInOutage';
      switches[name] = isActive
        ? this.enabled && !this.random.chance(OUTAGE_RECOVERY_RATE)
        : this.shouldInject(fault);
    }
  }
}
