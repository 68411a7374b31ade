import { Refusal } from '@urjapath/domain/errors';
import type { accountRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { Work } from '../core/work';
import { redeemCode, sendCode } from './codes';
import { rememberDevice } from './devices';
import { attachPhone, userOfPhone } from './logins';
import { users } from './records';

const handlers: Handlers<keyof typeof accountRequests> = {
  'account.methods': async ({ server }) => ({ phone: server.sms !== undefined }),

  'account.sendCode': sendCode,

  async 'account.signIn'(call, answer) {
    const { server } = call;
    const device = await redeemCode(call, answer);
    const { uid } = await userOfPhone(server.auth, answer.phone);
    await rememberDevice(server, device, uid);
    return { token: await server.auth.createCustomToken(uid) };
  },

  async 'account.addPhone'(call, answer) {
    const { server, caller } = call;
    // The caller's token may be older than the number, as after a lost reply.
    const { phoneNumber, emailVerified } = await server.auth.getUser(caller.userId);
    if (phoneNumber === answer.phone) return null;
    if (phoneNumber) throw new Refusal('wrong_state');
    const device = await redeemCode(call, answer);
    await Work.run(server, async (work) =>
      work.merge(users, caller.userId, { phonePredatesEmailVerification: !emailVerified }),
    );
    await attachPhone(server.auth, caller.userId, answer.phone);
    await rememberDevice(server, device, caller.userId);
    return null;
  },
};

export const accounts: Feature = { handlers };
