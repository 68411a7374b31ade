import type { Alert } from '@urjapath/domain/alerts';
import { pushPolicy } from '@urjapath/domain/policy';
import type { pushRequests } from '@urjapath/domain/requests';
import { profileOf } from '../accounts/records';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { digest } from '../core/ids';
import { spend } from '../core/limits';
import { task } from '../core/outbox';
import { answerWithin } from '../core/timeout';
import { Work } from '../core/work';
import { pushTokens, readPushTokens } from './push-tokens';
import { alertStored } from './send';

const push = task<{ tokens: string[]; alert: Alert }>({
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
      if (left.length > 0) push.defer(work, { tokens: left, alert });
    });
    return 'done';
  },
});

const handlers: Handlers<keyof typeof pushRequests> = {
  async 'push.register'(call, { token }) {
    const { userId } = call.caller;
    const id = digest(token);
    // The app asks at every launch, and nearly always nothing has changed.
    if ((await pushTokens.read(call.server.db, id))?.userId === userId) return null;
    return call.commit(async (work) => {
      await spend(work, `push ${userId}`, pushPolicy.registrationsPerUser);
      work.put(pushTokens, { id, userId, token });
      return null;
    });
  },

  async 'push.forget'(call, { token }) {
    const id = digest(token);
    if (await pushTokens.read(call.server.db, id)) {
      await call.commit(async (work) => work.remove(pushTokens, id));
    }
    return null;
  },
};

export const pushAlerts: Feature = {
  handlers,
  tasks: [push],
  listeners: [
    alertStored.listen(async (work, alert) => {
      const tokens = await readPushTokens(work, alert.userId);
      if (tokens.length === 0) return;
      const { notifications } = await profileOf(work, alert.userId);
      if (notifications[alert.type]) push.enqueue(work, { tokens, alert });
    }),
  ],
};
