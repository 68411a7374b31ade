import type { Scope } from '@urjapath/domain/access';
import type { Server } from '@urjapath/functions/core/server';
import { grant } from './accounts';
import { showcase } from './sample';

export const TEST_PASSWORD = 'urjapath-dev';

const { operatorId, stationId } = showcase['2.2.1'];

function login(name: string, serial: number, scope: Partial<Scope>) {
  return {
    uid: `test-${name}`,
    email: `${name}@urjapath.test`,
    phone: `+91900000000${serial}`,
    scope,
  };
}

/** The accounts that exist in development. Staff work for the showcase charger's operator. */
export const logins = {
  driver: login('driver', 1, {}),
  crew: login('crew', 2, { roles: ['crew'], operatorId }),
  attendant: login('attendant', 3, { roles: ['attendant'], operatorId, stationIds: [stationId] }),
  operator: login('operator', 4, { roles: ['operator'], operatorId }),
  admin: login('admin', 5, { roles: ['admin'] }),
};

/** Creates those that are missing, and leaves alone what a developer has changed. */
export async function seedLogins(server: Server): Promise<void> {
  for (const { uid, email, phone: phoneNumber, scope } of Object.values(logins)) {
    const { users } = await server.auth.getUsers([{ uid }, { email }, { phoneNumber }]);
    if (users.length > 0) continue;
    await server.auth.createUser({
      uid,
      email,
      emailVerified: true,
      phoneNumber,
      password: TEST_PASSWORD,
    });
    await grant(server, uid, scope);
  }
}
