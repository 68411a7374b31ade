import type { Alert } from '@urjapath/domain/alerts';
import { groupBy } from '@urjapath/domain/groups';
import type { Language } from '@urjapath/domain/languages';
import { pushPolicy } from '@urjapath/domain/policy';
import { profileOf } from '../accounts/records';
import { digest } from '../core/ids';
import { task } from '../core/outbox';
import { answerWithin } from '../core/timeout';
import { Work } from '../core/work';
import { pushTokens, readPushTokens } from './push-tokens';

export const pushTask = task<{ tokens: string[]; alert: Alert; language?: Language }>({
  name: 'push',
  retry: true,
  async run(server, { tokens, alert, language = 'en' }): Promise<'done'> {
    if (!server.push || server.clock.now() > alert.createdAt + pushPolicy.staleAfter) return 'done';
    // Imported on demand, to keep i18next and the strings out of every cold start.
    const { getPushText } = await import('./push-text');
    const text = await getPushText(alert, language);
    const reports = await answerWithin(
      pushPolicy.sendTimeout,
      'The push channel',
      server.push.send(tokens, alert, text),
    );
    const those = (wanted: string) =>
      reports.filter(({ status }) => status === wanted).map(({ token }) => token);
    const [dead, left] = [those('dead'), those('retryable')];
    if (dead.length + left.length === 0) return 'done';
    await Work.run(server, async (work) => {
      for (const token of dead) work.remove(pushTokens, digest(token));
      // Only the phones that missed it, so that none hears twice.
      if (left.length > 0) pushTask.defer(work, { tokens: left, alert, language });
    });
    return 'done';
  },
});

/** Pushes `alert` to its user's phones, unless the user has disabled its type. */
export async function enqueuePush(work: Work, alert: Alert): Promise<void> {
  const phones = await readPushTokens(work, alert.userId);
  if (phones.length === 0) return;
  const profile = await profileOf(work, alert.userId);
  if (!profile.notifications[alert.type]) return;
  const phonesByLanguage = groupBy(phones, (phone) => profile.language ?? phone.deviceLanguage);
  for (const [language, group] of phonesByLanguage) {
    pushTask.enqueue(work, { tokens: group.map(({ token }) => token), alert, language });
  }
}
