import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@urjapath/domain/errors';
import { accountPolicy } from '@urjapath/domain/policy';
import type { CodeAnswer, ParsedInputOf, SentCode } from '@urjapath/domain/requests';
import { SECOND, type Instant } from '@urjapath/domain/time';
import type { SmsChannel } from '../adapters/sms-channel';
import type { Call } from '../core/call';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import { readLimitCounter, refundUse } from '../core/limits';
import { describeError, type Server } from '../core/server';
import { answerWithin } from '../core/timeout';
import { Work } from '../core/work';
import { getCodeScope, spendAll, spendSmsBudget, type CodeScope } from './code-limits';
import { readDevice, type Device } from './devices';
import { findUser } from './logins';
import { buildSignInSms } from './sign-in-sms';

/** A number's one live code. */
interface SignInCode {
  id: string;
  attemptHash: string;
  /** Salted with the attempt's secret, which is not stored: six digits alone are quickly tried. */
  codeHash: string;
  guessesLeft: number;
  sentAt: Instant;
  /** For Firestore's time-to-live policy. */
  deleteAt: Date;
}

type CodeRequest = ParsedInputOf<'account.sendCode'>;

const signInCodes = collection<SignInCode>('signInCodes');

/** Not an outbox task, which would have to store the code. The driver asks again instead. */
async function deliver(
  server: Server,
  sms: SmsChannel,
  scope: CodeScope,
  { phone, language, attempt, code }: CodeRequest & { code: string },
) {
  const sending = sms.send(buildSignInSms(phone, language, code));
  const { status } = await answerWithin(accountPolicy.smsTimeout, 'The SMS channel', sending).catch(
    (error: unknown) => {
      // A channel's error may quote the number or the code.
      const detail = describeError(error).replace(/\d{6,}/g, '…');
      server.log.warn('An SMS was not sent', { detail });
      return { status: 'retryable' };
    },
  );
  if (status === 'sent') return;
  await Work.run(server, async (work) => {
    const stored = await work.get(signInCodes, scope.codeId);
    if (stored?.codeHash === digest(attempt, code)) work.remove(signInCodes, stored.id);
    // The limits that cap the bill keep their count: a send that timed out may have been charged.
    await Promise.all(scope.sendLimits.map(([key, rate]) => refundUse(work, key, rate)));
  });
  throw new Refusal(status === 'rejected' ? 'sms_rejected' : 'sms_failed');
}

async function countSend(work: Work, { codeId, sendLimits }: CodeScope): Promise<void> {
  const [last] = await Promise.all([
    work.get(signInCodes, codeId),
    ...sendLimits.map(([key, rate]) => readLimitCounter(work, key, rate)),
  ]);
  const wait = last ? last.sentAt + accountPolicy.resendWait - work.now : 0;
  if (wait > 0) throw new Refusal('code_too_soon', { count: Math.ceil(wait / SECOND) });
  await spendAll(work, sendLimits, 'code_limit');
}

export async function sendCode(
  { server, caller, commit }: Call,
  request: CodeRequest,
): Promise<SentCode> {
  const { sms } = server;
  if (!sms) throw new Refusal('sms_unavailable');
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const [user, device] = await Promise.all([
    findUser(server.auth, { phoneNumber: request.phone }),
    readDevice(server, request),
  ]);
  const scope = getCodeScope(request.phone, caller.address, device);
  const sendSms = () => deliver(server, sms, scope, { ...request, code });

  /** Neither an error nor the reply's timing may show whether the number has an account. */
  async function sendSmsIfRegistered(): Promise<void> {
    await Promise.allSettled([user && sendSms(), sleep(accountPolicy.pausedReplyDelay)]);
  }

  async function storeCode(work: Work): Promise<SentCode> {
    await countSend(work, scope);
    const { isSignUpPaused } = device?.isKnown
      ? { isSignUpPaused: false }
      : await spendSmsBudget(work, caller.address, user !== null);
    work.put(signInCodes, {
      id: scope.codeId,
      attemptHash: digest(request.attempt),
      codeHash: digest(request.attempt, code),
      guessesLeft: accountPolicy.guessesPerCode,
      sentAt: work.now,
      deleteAt: new Date(work.now + accountPolicy.codeLifetime),
    });
    work.afterCommit(isSignUpPaused ? sendSmsIfRegistered : sendSms);
    return { resendAt: work.now + accountPolicy.resendWait, isSignUpPaused };
  }

  // New numbers contend for their shared counters. Existing drivers must not queue behind them.
  return commit(storeCode, user ? scope.codeId : signInCodes.path);
}

/**
 * Uses up a code, or refuses. It is never replayed, so it stays outside `call.commit`. Returns the
 * caller's device, for `rememberDevice`.
 */
export async function redeemCode({ server, caller }: Call, answer: CodeAnswer): Promise<Device> {
  const { phone, attempt, code } = answer;
  const device = await readDevice(server, answer);
  const { codeId, guessLimits } = getCodeScope(phone, caller.address, device);
  // Thrown inside the transaction, a wrong guess would undo its own counting.
  async function checkCode(work: Work): Promise<Refusal | null> {
    const [stored] = await Promise.all([
      work.get(signInCodes, codeId),
      ...guessLimits.map(([key, rate]) => readLimitCounter(work, key, rate)),
    ]);
    // Without the attempt's secret a guess cannot be right, so it costs the number's owner nothing.
    const live =
      stored?.attemptHash === digest(attempt) &&
      work.now < stored.sentAt + accountPolicy.codeLifetime;
    if (!live) return new Refusal('code_expired');
    if (stored.guessesLeft === 0) return new Refusal('code_spent');
    await spendAll(work, guessLimits, 'code_limit');
    if (stored.codeHash === digest(attempt, code)) {
      work.remove(signInCodes, codeId);
      return null;
    }
    const count = stored.guessesLeft - 1;
    work.put(signInCodes, { ...stored, guessesLeft: count });
    return count > 0 ? new Refusal('code_wrong', { count }) : new Refusal('code_spent');
  }
  const refusal = await Work.run(server, checkCode, codeId);
  if (refusal) throw refusal;
  return device;
}
