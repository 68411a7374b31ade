import type { Alert } from '@urjapath/domain/alerts';
import { pushPolicy } from '@urjapath/domain/policy';
import { profileOf } from '../accounts/records';
import { digest } from '../core/ids';
import { task } from '../core/outbox';
import { answerWithin } from '../core/timeout';
import { Work } from '../core/work';
import { pushTokens, readPushTokens } from './push-tokens';

export const pushTask = task<{ tokens: string[]; alert: Alert }>({
  name: 'push',
  retry: true,
  async run(server, { tokens, alert }): Promise<'done'> {
    if (!server.push || server.clock.now() > alert.createdAt + pushPolicy.staleAfter) return 'done';
    const reports = await answerWithin(
      pushPolicy.sendTimeout,
      'The push channel',
      server.push.send(tokens, alert),
    );
    const those = (wanted: string) =>
      reports.filter(({ status }) => status === wanted).map(({ token }) => token);
    const [dead, left] = [those('dead'), those('retryable')];
    if (dead.length + left.length === 0) return 'done';
    await Work.run(server, async (work) => {
      for (const token of dead) work.remove(pushTokens, digest(token));
      // Only the phones that missed it, so that none hears twice.
      if (left.length > 0) pushTask.defer(work, { tokens: left, alert });
    });
    return 'done';
  },
});

/** Pushes `alert` to its user's phones, unless the user has disabled its type. */
export async function enqueuePush(work: Work, alert: Alert): Promise<void> {
  const tokens = await readPushTokens(work, alert.userId);
  if (tokens.length === 0) return;
  const { notifications } = await profileOf(work, alert.userId);
  if (notifications[alert.type]) pushTask.enqueue(work, { tokens, alert });
}
