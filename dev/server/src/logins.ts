import type { Scope } from '@urjapath/domain/access';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import type { Server } from '@urjapath/functions/core/server';
import { furnishAccount } from './accounts';
import { staffOperators } from './sample/operators';
import { staffedShowcase } from './sample/staffed';

export const TEST_PASSWORD = 'urjapath-dev';

const operatorId = staffOperators.palash.id;

const plates: Record<string, string> = {
  'Tata Nexon EV': 'KA01EV0001',
  'Maruti Suzuki WagonR CNG': 'KA01CN0002',
  '48 V swap scooter': 'KA01SW0003',
};

const vehicles = vehiclePresets.flatMap((preset) => {
  const plate = plates[preset.label];
  return plate ? { ...preset, id: plate, plate } : [];
});

function login(name: string, serial: number, scope: Partial<Scope>) {
  return {
    uid: `test-${name}`,
    name: `Test ${name}`,
    email: `${name}@urjapath.test`,
    phone: `+91900000000${serial}`,
    scope,
  };
}

/** The accounts that exist in development. Staff work at the showcase fuel station, and crew at the hub. */
export const logins = {
  driver: login('driver', 1, {}),
  crew: login('crew', 2, {
    roles: ['crew'],
    operatorId: staffOperators.myna.id,
    hubId: staffedShowcase.hub,
  }),
  attendant: login('attendant', 3, {
    roles: ['attendant'],
    operatorId,
    stationIds: [staffedShowcase.fuel],
  }),
  operator: login('operator', 4, { roles: ['operator'], operatorId }),
  admin: login('admin', 5, { roles: ['admin'] }),
  owner: login('owner', 6, {}),
  cabbie: login('cabbie', 7, {}),
};

/** Creates those that are missing, and leaves alone what a developer has changed. */
export async function seedLogins(server: Server): Promise<void> {
  for (const { uid, name, email, phone: phoneNumber, scope } of Object.values(logins)) {
    const { users } = await server.auth.getUsers([{ uid }, { email }, { phoneNumber }]);
    if (users.length > 0) continue;
    await server.auth.createUser({
      uid,
      email,
      emailVerified: true,
      phoneNumber,
      password: TEST_PASSWORD,
    });
    await furnishAccount(server, uid, { name, vehicles, scope });
  }
}
