import type { Alert } from '@urjapath/domain/alerts';
import { collection } from '../core/collection';
import { newId } from '../core/ids';
import type { Work } from '../core/work';
import { enqueuePush } from './push';

const alertsOf = (userId: string) => collection<Alert>(`users/${userId}/alerts`);

export type AlertDraft = Omit<Alert, 'id' | 'userId' | 'read' | 'createdAt'>;

/** Stores an alert; push is an extra. Guests have no inbox: they watch their purchase instead. */
export async function sendAlert(work: Work, userId: string | null, draft: AlertDraft) {
  if (!userId) return;
  const alert = { ...draft, id: newId(), userId, read: false, createdAt: work.now };
  await enqueuePush(work, work.create(alertsOf(userId), alert));
}
