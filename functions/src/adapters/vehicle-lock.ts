import type { Position } from '@urjapath/domain/geo';
import type { Instant } from '@urjapath/domain/time';

export interface LockReport extends Position {
  locked: boolean;
  moving: boolean;
  batteryPercent: number;
}

export interface LockCommand {
  vehicleId: string;
  /** It must not be carried out from then on, because the rider is being told that it failed. */
  expiresAt: Instant;
}

/**
 * The locks of shared vehicles. A vehicle's id is its printed code, in capitals and without
 * separators. A command resolves once the lock has acted or given up, with how it then stands.
 * A call that throws or hangs counts as no answer.
 */
export interface VehicleLock {
  /** Null for a vehicle that it does not know. */
  report(vehicleId: string): Promise<LockReport | null>;
  unlock(command: LockCommand): Promise<LockReport>;
  /** Must leave a moving vehicle unlocked. */
  lock(command: LockCommand): Promise<LockReport>;
}
