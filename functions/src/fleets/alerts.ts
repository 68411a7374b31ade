import { sendAlert, type AlertDraft } from '../alerts/send';
import { readAll } from '../core/collection';
import type { Work } from '../core/work';
import { memberships } from '../roster/records';

export async function alertManagers(
  work: Work,
  fleetId: string,
  alert: Pick<AlertDraft, 'code' | 'values' | 'purchaseId'>,
): Promise<void> {
  const managers = await readAll(
    memberships
      .in(work.server.db)
      .where('fleetId', '==', fleetId)
      .where('role', 'in', ['owner', 'manager']),
  );
  await Promise.all(
    managers.map(({ userId }) => sendAlert(work, userId, { ...alert, type: 'booking', fleetId })),
  );
}
