import { showcase } from '@urjapath/dev-server/sample/index';
import { bayIds } from '@urjapath/dev-server/sample/locations';
import type { Backend } from '.';

/** Gives all four chargers of the 2.2.1 network's showcase station the same status. */
export async function setPlazaStatus(
  backend: Backend,
  status: 'AVAILABLE' | 'CHARGING' | 'OUTOFORDER',
): Promise<void> {
  const sketch = showcase['2.2.1'].sketches[0]!;
  for (const index of sketch.bays.keys()) {
    const { locationId, evseUid } = bayIds(sketch, index);
    await backend.networks['2.2.1'].setEvse(locationId, evseUid, status);
  }
}
