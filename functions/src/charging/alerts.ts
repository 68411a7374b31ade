import type { Session } from '@urjapath/domain/charging';
import type { Values } from '@urjapath/domain/errors';
import type { ChargingAlertCode } from '@urjapath/domain/message-codes';
import { sendAlert } from '../alerts/send';
import type { Work } from '../core/work';

export function alertDriver(
  work: Work,
  session: Session,
  code: ChargingAlertCode,
  values?: Values,
) {
  return sendAlert(work, session.userId, {
    type: 'session',
    code,
    values: { station: session.stationName, ...values },
    purchaseId: session.id,
    stationId: session.stationId,
  });
}
