import { afterAll, beforeAll } from 'vitest';
import type { TestUser } from '../../support/callers';
import { setFlags } from '../../support/shop';
import { startWorld, type World, type WorldOptions } from '../../support/world';

export let world: World;
export let admin: TestUser;

/** One world for a test file, with every flag on. */
export function openShop(options?: WorldOptions): void {
  beforeAll(async () => {
    world = await startWorld(options);
    admin = await world.staff('admin');
    await setFlags(world.db);
  });
  afterAll(() => world.expectBooksToBalance().finally(world.close));
}

export async function alertCodes({ userId }: TestUser): Promise<string[]> {
  return (await world.list(`users/${userId}/alerts`)).map(({ code }) => code).sort();
}
