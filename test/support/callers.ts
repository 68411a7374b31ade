import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { furnishAccount } from '@urjapath/dev-server/accounts';
import { loopback } from '@urjapath/dev-server/hub/remote';
import { exchangeToken } from '@urjapath/dev-server/launch/emulator-admin';
import type { Role, Scope } from '@urjapath/domain/access';
import { Refusal } from '@urjapath/domain/errors';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { GUEST_SECRET_HEADER, requestPath, type ReplyBody } from '@urjapath/domain/wire';
import type { Server } from '@urjapath/functions/core/server';

export interface TestCaller {
  headers: Record<string, string>;
  /** Sends a request over HTTP, and throws its `Refusal`. Give an `id` to repeat a request. */
  call<Name extends RequestName>(
    name: Name,
    input: InputOf<Name>,
    options?: { id?: string },
  ): Promise<ResultOf<Name>>;
}

export interface TestGuest extends TestCaller {
  secret: string;
}

export interface TestUser extends TestCaller {
  userId: string;
  phone: string | null;
  vehicles: Vehicle[];
}

export interface DriverOptions {
  /** Null for a driver who has yet to set up a profile. */
  name?: string | null;
  /** A random verified number unless given. Null for a driver who has only an e-mail address. */
  phone?: string | null;
  email?: string;
  isEmailVerified?: boolean;
  /** Each is an electric car with CCS2 and Type 2, but for the fields given. */
  vehicles?: Partial<Vehicle>[];
  /** The secret that this driver's phone used as a guest. */
  guestSecret?: string;
}

function vehicle(fields: Partial<Vehicle>, index: number): Vehicle {
  return {
    id: `vehicle-${index + 1}`,
    label: 'Family car',
    kind: 'ev',
    body: 'car',
    plate: `KA01AB${1234 + index}`,
    connectorTypes: ['ccs2', 'type2'],
    batteryKwh: 40,
    maxAcKw: 7.2,
    maxDcKw: 50,
    kwhPerKm: 0.14,
    swapPackType: null,
    swapPackCount: null,
    ...fields,
  };
}

/** Sends exactly `headers` to the functions at `url`. */
export function createCaller(url: string, headers: Record<string, string>): TestCaller {
  return {
    headers,
    async call(name, input, { id = randomUUID() } = {}) {
      const address = url + requestPath(name);
      const reply = await loopback.post<ReplyBody<never>>(address, { id, input }, { headers });
      const { status, data } = reply;
      if (typeof data !== 'object') throw new Error(`${name} answered ${status}: ${data}`);
      if ('error' in data) throw new Refusal(data.error.code, data.error.values);
      return data.result;
    },
  };
}

interface Backend {
  server: Server;
  projectId: string;
  /** The functions' base address. */
  url: string;
}

/** The people who call a backend. */
export function callersOf({ server, projectId, url }: Backend) {
  const { auth } = server;

  const caller = (headers: Record<string, string> = {}) => createCaller(url, headers);

  function guest(secret = randomBytes(24).toString('base64url')): TestGuest {
    return { ...caller({ [GUEST_SECRET_HEADER]: secret }), secret };
  }

  /** Signs in with a custom token, whose ID token then carries the user's present claims. */
  async function signIn(customToken: string, guestSecret?: string): Promise<TestCaller> {
    const { idToken } = await exchangeToken(projectId, customToken);
    return caller({
      authorization: `Bearer ${idToken}`,
      ...(guestSecret && { [GUEST_SECRET_HEADER]: guestSecret }),
    });
  }

  async function newUser(options: DriverOptions, scope?: Partial<Scope>): Promise<TestUser> {
    const {
      name = 'Test driver',
      phone = `+917${randomInt(1e8, 1e9)}`,
      email,
      isEmailVerified = true,
      guestSecret,
    } = options;
    const { uid: userId } = await auth.createUser({
      phoneNumber: phone ?? undefined,
      email,
      emailVerified: email !== undefined && isEmailVerified,
    });
    const vehicles = options.vehicles?.map(vehicle) ?? [];
    await furnishAccount(server, userId, { name, vehicles, scope });
    const signedIn = await signIn(await auth.createCustomToken(userId), guestSecret);
    return { ...signedIn, userId, phone, vehicles };
  }

  return {
    /** Sends exactly these headers. With none, it is neither a guest nor signed in. */
    caller,
    guest,
    signIn,
    driver: (options: DriverOptions = {}) => newUser(options),
    staff: (role: Role, scope: Partial<Omit<Scope, 'roles'>> = {}, options: DriverOptions = {}) =>
      newUser(options, { ...scope, roles: [role] }),
  };
}
