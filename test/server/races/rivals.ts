import type { TestCaller } from '../../support/callers';
import type { World } from '../../support/world';

/** Creates `count` callers whose requests go to separate server instances. */
export async function createRivals<Caller extends TestCaller>(
  world: World,
  count: number,
  createCaller: () => Caller | Promise<Caller>,
): Promise<Caller[]> {
  const callers = await Promise.all(Array.from({ length: count }, () => createCaller()));
  return world.spreadAcrossInstances<Caller>(callers);
}
