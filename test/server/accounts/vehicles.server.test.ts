import { ownVehicle } from '@urjapath/functions/accounts/records';
import { Work } from '@urjapath/functions/core/work';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

test('the server takes only the caller’s own vehicle, and only a valid one', async () => {
  const owner = await world.driver({ vehicles: [{ id: 'car' }, { id: 'odd', batteryKwh: -40 }] });
  const other = await world.driver();
  const read = ({ userId }: typeof owner, id: string) =>
    Work.run(world.server, (work) => ownVehicle(work, userId, id));

  expect(await read(owner, 'car')).toEqual(owner.vehicles[0]);
  await expect(read(other, 'car')).rejects.toThrow('vehicle_unknown');
  await expect(read(owner, 'odd')).rejects.toThrow('vehicle_invalid');
});
