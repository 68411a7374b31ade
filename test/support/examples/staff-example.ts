import type { World } from '../world';

export const reason = 'Example reason';

/** Identifies the operator, and the station if any, that a fixture belongs to. */
interface Workplace {
  operatorId: string;
  stationId?: string;
}

/** An example sent by a new `role` who works where the fixture was created. */
export function createStaffExample<Fixture extends Workplace, const Input>(
  role: 'attendant' | 'operator',
  createFixture: (world: World) => Promise<Fixture>,
  getInput: (fixture: Fixture) => Input,
) {
  return {
    isScoped: true,
    async prepare(world: World) {
      const fixture = await createFixture(world);
      const { operatorId, stationId } = fixture;
      const stationIds = role === 'attendant' ? [stationId!] : [];
      return {
        caller: await world.staff(role, { operatorId, stationIds }),
        input: getInput(fixture),
      };
    },
  };
}

export function createAdminExample<const Input>(
  createInput: (world: World) => Input | Promise<Input>,
) {
  return {
    isScoped: false,
    prepare: async (world: World) => ({
      caller: await world.staff('admin'),
      input: (await createInput(world)) as Input,
    }),
  };
}
