import type { InputOf, RequestName } from '@urjapath/domain/requests';
import type { TestCaller } from '../callers';
import type { World } from '../world';

/** One valid call of a request. The access matrix, the index check and `bench api` run it. */
export interface Example<Name extends RequestName = RequestName> {
  /** Whether `input` names a record that belongs to `caller`, or to their operator or hub. */
  isScoped: boolean;
  /** Creates the state that the call needs. It is repeatable, and does not move the clock. */
  prepare(world: World): Promise<{ caller: TestCaller; input: InputOf<Name> }>;
}

export type ExampleTable = { [Name in RequestName]?: Example<Name> };

/** An example that any new guest can send. */
export function createGuestExample<const Input>(input: Input) {
  return { isScoped: false, prepare: async (world: World) => ({ caller: world.guest(), input }) };
}

/** An example that any new driver with a car can send. */
export function createDriverExample<const Input>(input: Input) {
  return {
    isScoped: false,
    prepare: async (world: World) => ({ caller: await world.driver({ vehicles: [{}] }), input }),
  };
}

/** An example in which a driver names the purchase that `createPurchase` made for them. */
export function createPurchaseExample<const Fields extends object = object>(
  createPurchase: (world: World) => Promise<{ driver: TestCaller; purchaseId: string }>,
  fields = {} as Fields,
) {
  return {
    isScoped: true,
    async prepare(world: World) {
      const { driver, purchaseId } = await createPurchase(world);
      return { caller: driver, input: { purchaseId, ...fields } };
    },
  };
}
