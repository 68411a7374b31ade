import { randomInt } from 'node:crypto';
import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import { accountPolicy, type Rate } from '@urjapath/domain/policy';
import type { CodeAnswer, ParsedInputOf } from '@urjapath/domain/requests';
import { SECOND, type Instant } from '@urjapath/domain/time';
import type { SmsChannel } from '../adapters/sms-channel';
import type { Call } from '../core/call';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import { refundUse, spend } from '../core/limits';
import { describeError } from '../core/server';
import { answerWithin } from '../core/timeout';
import { Work } from '../core/work';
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

const idOf = (phone: string) => digest('sign-in', phone);

async function spendAll(work: Work, key: string, rates: readonly Rate[], refusal: ErrorCode) {
  try {
    await Promise.all(rates.map((rate) => spend(work, key, rate)));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(refusal, { retryAt: work.now + Number(error.values.seconds) * SECOND });
  }
}

/** Each address has its own share of a number's limit, so one caller cannot lock the number out. */
function getNumberLimits(phone: string, address: string): [key: string, rates: readonly Rate[]][] {
  return [
    [`sms to ${phone} from ${address}`, accountPolicy.sendsPerNumberAndAddress],
    [`sms to ${phone}`, accountPolicy.sendsPerNumber],
  ];
}

/** Numbers with an account share no limit with new numbers, which anyone can make up. */
async function countSend(work: Work, phone: string, address: string, hasAccount: boolean) {
  const last = await work.get(signInCodes, idOf(phone));
  const wait = last ? last.sentAt + accountPolicy.resendWait - work.now : 0;
  if (wait > 0) throw new Refusal('code_too_soon', { count: Math.ceil(wait / SECOND) });
  await Promise.all(
    getNumberLimits(phone, address).map(([key, rates]) => spendAll(work, key, rates, 'code_limit')),
  );
  if (address) {
    const key = hasAccount ? `sms to accounts from ${address}` : `sms from ${address}`;
    await spendAll(work, key, accountPolicy.sendsPerAddress, 'sms_unavailable');
  }
  if (!hasAccount) await spendAll(work, 'sms', accountPolicy.sendsToNewNumbers, 'sms_unavailable');
}

/** Not an outbox task, which would have to store the code. The driver asks again instead. */
async function deliver(
  { server, caller }: Call,
  sms: SmsChannel,
  request: CodeRequest,
  code: string,
) {
  const { phone, language, attempt } = request;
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
    const stored = await work.get(signInCodes, idOf(phone));
    if (stored?.codeHash === digest(attempt, code)) work.remove(signInCodes, stored.id);
    // The limits that cap the bill keep their count: a send that timed out may have been charged.
    for (const [key, rates] of getNumberLimits(phone, caller.address)) {
      await Promise.all(rates.map((rate) => refundUse(work, key, rate)));
    }
  });
  throw new Refusal(status === 'rejected' ? 'sms_rejected' : 'sms_failed');
}

export async function sendCode(call: Call, request: CodeRequest) {
  const { server, caller, commit } = call;
  const { sms } = server;
  if (!sms) throw new Refusal('sms_unavailable');
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hasAccount = (await findUser(server.auth, { phoneNumber: request.phone })) !== null;
  return commit(async (work) => {
    await countSend(work, request.phone, caller.address, hasAccount);
    work.put(signInCodes, {
      id: idOf(request.phone),
      attemptHash: digest(request.attempt),
      codeHash: digest(request.attempt, code),
      guessesLeft: accountPolicy.guessesPerCode,
      sentAt: work.now,
      deleteAt: new Date(work.now + accountPolicy.codeLifetime),
    });
    work.afterCommit(() => deliver(call, sms, request, code));
    return { resendAt: work.now + accountPolicy.resendWait };
  }, signInCodes.path);
}

/** Uses up a code, or refuses. It is never replayed, so it stays outside `call.commit`. */
export async function redeemCode({ server, caller }: Call, { phone, attempt, code }: CodeAnswer) {
  const id = idOf(phone);
  // Thrown inside the transaction, a wrong guess would undo its own counting.
  async function judge(work: Work): Promise<Refusal | null> {
    const stored = await work.get(signInCodes, id);
    // Without the attempt's secret a guess cannot be right, so it costs the number's owner nothing.
    const live =
      stored?.attemptHash === digest(attempt) &&
      work.now < stored.sentAt + accountPolicy.codeLifetime;
    if (!live) return new Refusal('code_expired');
    if (stored.guessesLeft === 0) return new Refusal('code_spent');
    const { guessesPerNumber, guessesPerNumberAndAddress } = accountPolicy;
    await Promise.all([
      spendAll(
        work,
        `guess at ${phone} from ${caller.address}`,
        [guessesPerNumberAndAddress],
        'code_limit',
      ),
      spendAll(work, `guess at ${phone}`, [guessesPerNumber], 'code_limit'),
    ]);
    if (stored.codeHash === digest(attempt, code)) {
      work.remove(signInCodes, id);
      return null;
    }
    const count = stored.guessesLeft - 1;
    work.put(signInCodes, { ...stored, guessesLeft: count });
    return count > 0 ? new Refusal('code_wrong', { count }) : new Refusal('code_spent');
  }
  const refusal = await Work.run(server, judge, id);
  if (refusal) throw refusal;
}
