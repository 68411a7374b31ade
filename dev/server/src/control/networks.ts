import { z } from 'zod';
import { SimulatedNetwork } from '../network';

/** Asked each time, because a network can be added while the hub runs. */
export type Networks = () => SimulatedNetwork[];

/** Reads a form's network id as that network. */
export function networkField(networks: Networks) {
  return z.preprocess(
    (id) => networks().find((network) => network.id === id),
    z.instanceof(SimulatedNetwork, { error: 'There is no such network' }),
  );
}
