import { noScope, type Access, type Role, type RoleChange } from '@urjapath/domain/access';
import { typedEmail } from '@urjapath/domain/accounts';
import { Refusal } from '@urjapath/domain/errors';
import { parsePhone } from '@urjapath/domain/input';
import { changeRole } from '@urjapath/functions/access/roles';
import { requireVerifiedContact } from '@urjapath/functions/access/verified-contact';
import { findUser } from '@urjapath/functions/accounts/logins';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';
import { logCommand } from './audit';

export interface Workplace {
  operator?: string;
  stations?: string[];
  hub?: string;
}

/** By the refused field, or else the refusal's code. */
const refusalMessages: Record<string, string> = {
  operatorId: 'No operator has that id.',
  stationIds: 'Each of --stations must be a station of that operator.',
  hubId: '--hub must be a hub of that operator.',
  works_elsewhere: 'That account works for another operator. Revoke its roles there first.',
  email_unverified:
    'That e-mail address is not verified. Its owner must open the link sent from Profile in the app.',
  appoint_by_phone:
    'That account added a mobile number before verifying its e-mail address. Grant the role by the number.',
  not_found: 'That account has been deleted.',
};

export function appointment(role: Role, { operator, stations, hub }: Workplace): RoleChange {
  function required<Value>(option: string, value: Value | undefined): Value {
    if (value === undefined) throw new Error(`The ${role} role needs ${option}.`);
    return value;
  }

  if (role === 'admin') {
    if (operator || stations || hub)
      throw new Error('An admin cannot be limited to an operator, stations or a hub.');
    return { grant: role };
  }
  const operatorId = required('--operator', operator);
  if (role === 'operator') return { grant: role, operatorId };
  if (role === 'crew') return { grant: role, operatorId, hubId: required('--hub', hub) };
  return { grant: role, operatorId, stationIds: required('--stations', stations) };
}

function identifierOf(user: string) {
  const email = typedEmail.safeParse(user).data;
  if (email) return { email };
  const phoneNumber = parsePhone(user);
  return phoneNumber ? { phoneNumber } : { uid: user.trim() };
}

export async function changeRoleOf(
  server: Server,
  user: string,
  change: RoleChange,
  reason?: string,
): Promise<Access> {
  if (!process.env.FIRESTORE_EMULATOR_HOST !== !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither.',
    );
  }
  const contact = identifierOf(user);
  const found = await findUser(server.auth, contact);
  if (!found) throw new Error(`No account matches ${user}. Sign up in the app first.`);
  // Whoever holds the project's credentials can do all that an admin can.
  const by = { ...noScope, roles: ['admin' as const], userId: null };
  return Work.run(server, async (work) => {
    if ('grant' in change) await requireVerifiedContact(server, found, contact);
    const access = await changeRole(work, by, found.uid, change);
    await logCommand(work, 'grant' in change ? 'grant' : 'revoke', {
      userId: found.uid,
      ...change,
      reason,
    });
    return access;
  }).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    throw new Error(refusalMessages[error.values.field ?? error.code] ?? error.code, {
      cause: error,
    });
  });
}

export function describeAccess(user: string, { id, roles, operatorId, stationIds, hubId }: Access) {
  return [
    `Account: ${user} (${id})`,
    `Roles: ${roles.join(', ') || 'none'}`,
    operatorId && `Operator: ${operatorId}`,
    stationIds.length > 0 && `Stations: ${stationIds.join(', ')}`,
    hubId && `Hub: ${hubId}`,
  ]
    .filter(Boolean)
    .join('\n');
}
