import { randomUUID } from 'node:crypto';
import { noScope } from '@urjapath/domain/access';
import { requests, type InputOf, type RequestName, type ResultOf } from '@urjapath/domain/requests';
import { parseVehicleSheet } from '@urjapath/domain/vehicle-sheets';
import { openCall, type Call } from '@urjapath/functions/core/call';
import type { Server } from '@urjapath/functions/core/server';
import { memberships } from '@urjapath/functions/roster/records';
import { logins } from '../logins';

type Login = (typeof logins)[keyof typeof logins];

const billing = {
  name: 'Kaveri Cabs',
  address: '12 Lavelle Road, Bengaluru 560001',
  gstin: '29ZZZCK0007Z1Z5',
  stateCode: '29',
};

const VEHICLE_SHEET = `Plate,Model,Tank
KA05EV1001,Tata Tigor EV
KA05EV1002,Tata Tigor EV
KA05EV1003,Tata Tigor EV
KA05EV1004,Tata Nexon EV
KA05EV1005,Tata Nexon EV
KA05EV1006,MG Windsor EV
KA05CN2001,Maruti Suzuki Dzire CNG,10
KA05CN2002,Maruti Suzuki Dzire CNG,10
KA05CN2003,Maruti Suzuki Ertiga CNG,11`;

/** Runs a request's handler in this process, so that the sample holds what the product writes. */
function runRequest<Name extends RequestName>(
  server: Server,
  { uid: userId, phone, email, scope }: Login,
  name: Name,
  input: InputOf<Name>,
): Promise<ResultOf<Name>> {
  const caller = { ...noScope, ...scope, userId, phone, email, guestKey: null, address: '' };
  const call = openCall(server, caller, name, { id: randomUUID(), input }, () => undefined);
  const handler = server.registry.handlers[name] as (
    call: Call,
    input: unknown,
  ) => Promise<ResultOf<Name>>;
  return handler(call, requests[name].input.parse(input));
}

/** Six electric and three CNG cabs, with credit. It does nothing if the owner has had a fleet. */
export async function seedFleet(server: Server): Promise<void> {
  const { owner, cabbie, admin } = logins;
  const existing = await memberships.in(server.db).where('userId', '==', owner.uid).limit(1).get();
  if (!existing.empty) return;

  const { fleetId } = await runRequest(server, owner, 'fleet.create', {
    billing,
    asksOdometer: true,
  });
  const { vehicles } = parseVehicleSheet(VEHICLE_SHEET, { members: [], plates: [] });
  await runRequest(server, owner, 'fleet.addVehicles', { fleetId, vehicles });

  const invitation = { fleetId, name: cabbie.name, phone: cabbie.phone, role: 'driver' } as const;
  const { memberId } = await runRequest(server, owner, 'fleet.invite', invitation);
  await runRequest(server, cabbie, 'fleet.respond', { invitationId: memberId, accepts: true });
  const limits = { orderPaise: 1000_00, dayPaise: 1500_00 };
  await runRequest(server, owner, 'fleet.setLimits', { fleetId, subjectId: memberId, limits });

  const credit = { fleetId, creditLimitPaise: 50_000_00, reason: 'Sample fleet' };
  await runRequest(server, admin, 'staff.fleet.setCredit', credit);
}
