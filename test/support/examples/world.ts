import { seedWorld } from '@urjapath/dev-server/sample/index';
import { startWorld, type World, type WorldOptions } from '../world';

/** The showcase sample world, with both networks connected and every flag on. */
export async function startExampleWorld(options: WorldOptions = {}): Promise<World> {
  const world = await startWorld({ ...options, networks: ['2.2.1', '2.3.0'] });
  await seedWorld(world.server, { networks: [], size: 'showcase' });
  return world;
}
