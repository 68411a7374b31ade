import { pushPolicy } from '@urjapath/domain/policy';
import type { pushRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { digest } from '../core/ids';
import { spend } from '../core/limits';
import { pushTask } from './push';
import { pushTokens } from './push-tokens';

const handlers: Handlers<keyof typeof pushRequests> = {
  async 'push.register'(call, { token, deviceLanguage }) {
    const { userId } = call.caller;
    const id = digest(token);
    // The app asks at every launch, and nearly always nothing has changed.
    const stored = await pushTokens.read(call.server.db, id);
    if (stored?.userId === userId && stored.deviceLanguage === deviceLanguage) return null;
    return call.commit(async (work) => {
      await spend(work, `push ${userId}`, pushPolicy.registrationsPerUser);
      work.put(pushTokens, { id, userId, token, deviceLanguage });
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

export const pushAlerts: Feature = { handlers, tasks: [pushTask] };
