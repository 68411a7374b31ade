import { noScope, type Scope } from '@urjapath/domain/access';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { setScope } from '@urjapath/functions/access/roles';
import { users, vehiclesOf } from '@urjapath/functions/accounts/records';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';

interface Furnishings {
  /** Null leaves profile setup still to do. */
  name: string | null;
  vehicles: Vehicle[];
  scope?: Partial<Scope>;
}

/** Gives a new login its profile, vehicles and roles. */
export function furnishAccount(
  server: Server,
  userId: string,
  { name, vehicles, scope }: Furnishings,
) {
  return Work.run(server, async (work) => {
    if (name) work.put(users, { id: userId, name });
    for (const vehicle of vehicles) work.put(vehiclesOf(userId), vehicle);
    if (scope?.roles) await setScope(work, userId, { ...noScope, ...scope });
  });
}
