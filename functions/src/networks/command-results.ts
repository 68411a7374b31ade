import { readEnum, readFields, reservationStatusOf } from '@urjapath/domain/ocpi';
import { Work } from '../core/work';
import {
  accepted,
  invalid,
  notAllowed,
  unknownObject,
  unknownToken,
  type Receiver,
} from './receiver';
import { takeReservationStatus } from './reserve-now';
import { isTokenAccepted } from './revocation';
import { takeStartResult } from './start';
import { tokenByReference } from './tokens';

/** Answers at each command's `response_url`. Only the session shows that a start or stop worked. */
export const commandResultsReceiver: Receiver = async (push) => {
  const { server, network, tokenHash, method, ids, body } = push;
  if (method !== 'POST') return notAllowed;
  const [type, reference = '', commandId] = ids;
  const result = readEnum(readFields(body).result);
  if (!result) return invalid('A command result needs its result');
  if (type === 'STOP_SESSION' || (type === 'START_SESSION' && result === 'ACCEPTED'))
    return accepted();

  const token = await tokenByReference(server, network.id, reference);
  if (!token || !commandId) return unknownObject('Unknown command');
  const command = { tokenId: token.id, commandId };
  const take = async (work: Work) => {
    if (!(await isTokenAccepted(work, network.id, tokenHash))) return unknownToken;
    if (type === 'START_SESSION') {
      await takeStartResult(work, command, { result, message: readFields(body).message });
    }
    if (type === 'RESERVE_NOW') {
      await takeReservationStatus(work, command, reservationStatusOf(result));
    }
    return accepted();
  };
  return Work.run(server, take, token.purchaseId);
};
