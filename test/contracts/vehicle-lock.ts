import { MINUTE } from '@urjapath/domain/time';
import type { LockCommand, VehicleLock } from '@urjapath/functions/adapters/vehicle-lock';
import { beforeEach, describe, expect, test } from 'vitest';

/** A test vehicle, and its rider's actions. */
interface LockSandbox {
  locks: VehicleLock;
  /** Resolves with the id of a locked, stationary vehicle whose battery is above 1%. */
  parkVehicle(): Promise<string>;
  startMoving(vehicleId: string): Promise<unknown>;
}

export function testVehicleLock(name: string, getSandbox: () => LockSandbox): void {
  describe(name, () => {
    let locks: VehicleLock;
    let vehicleId: string;

    beforeEach(async () => {
      ({ locks } = getSandbox());
      vehicleId = await getSandbox().parkVehicle();
    });

    function buildCommand(expiresInMs = MINUTE): LockCommand {
      return { vehicleId, expiresAt: Date.now() + expiresInMs };
    }

    test("report has a parked vehicle's state and position", async () => {
      expect(await locks.report(vehicleId)).toMatchObject({
        locked: true,
        moving: false,
        lat: expect.any(Number),
        lng: expect.any(Number),
      });
    });

    test('batteryPercent is a percentage, not a fraction', async () => {
      const { batteryPercent } = (await locks.report(vehicleId))!;
      expect(batteryPercent).toBeGreaterThan(1);
      expect(batteryPercent).toBeLessThanOrEqual(100);
    });

    test('report returns null for an unknown vehicle', async () => {
      expect(await locks.report('NOSUCHVEHICLE')).toBeNull();
    });

    test('unlock resolves only once the lock is open', async () => {
      expect(await locks.unlock(buildCommand())).toMatchObject({ locked: false });
      expect(await locks.report(vehicleId)).toMatchObject({ locked: false });
    });

    test('lock closes a stationary vehicle', async () => {
      await locks.unlock(buildCommand());
      expect(await locks.lock(buildCommand())).toMatchObject({ locked: true });
    });

    test('unlock leaves an open lock open', async () => {
      await locks.unlock(buildCommand());
      expect(await locks.unlock(buildCommand())).toMatchObject({ locked: false });
    });

    test('lock leaves a closed lock closed', async () => {
      expect(await locks.lock(buildCommand())).toMatchObject({ locked: true });
    });

    test('lock leaves a moving vehicle unlocked', async () => {
      await locks.unlock(buildCommand());
      await getSandbox().startMoving(vehicleId);
      expect(await locks.lock(buildCommand())).toMatchObject({ locked: false, moving: true });
    });

    test('an expired unlock is not carried out', async () => {
      expect(await locks.unlock(buildCommand(-MINUTE))).toMatchObject({ locked: true });
    });

    test('an expired lock is not carried out', async () => {
      await locks.unlock(buildCommand());
      expect(await locks.lock(buildCommand(-MINUTE))).toMatchObject({ locked: false });
    });
  });
}
