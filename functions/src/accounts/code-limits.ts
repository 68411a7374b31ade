import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import { accountPolicy, type Rate } from '@urjapath/domain/policy';
import { SECOND } from '@urjapath/domain/time';
import { digest } from '../core/ids';
import { isLimitReached, spend } from '../core/limits';
import type { Work } from '../core/work';
import type { Device } from './devices';

type Limit = [key: string, rate: Rate];

/** The callers that share one live code for a number, and their limits. */
export interface CodeScope {
  codeId: string;
  sendLimits: Limit[];
  guessLimits: Limit[];
}

function listLimits(key: string, rates: readonly Rate[]): Limit[] {
  return rates.map((rate) => [key, rate]);
}

/**
 * Each address has its own share of a number's limits, so one cannot use them up. A known device
 * shares nothing with other callers, so any number of addresses cannot lock it out.
 */
export function getCodeScope(phone: string, address: string, device: Device): CodeScope {
  const source = device?.isKnown ? device.keyHash : address;
  const sendLimits = listLimits(
    `sms to ${phone} from ${source}`,
    accountPolicy.sendsPerNumberAndAddress,
  );
  const guessLimits: Limit[] = [
    [`guess at ${phone} from ${source}`, accountPolicy.guessesPerNumberAndAddress],
  ];
  if (device?.isKnown) return { codeId: digest('sign-in', source), sendLimits, guessLimits };
  return {
    codeId: digest('sign-in', phone),
    sendLimits: [...sendLimits, ...listLimits(`sms to ${phone}`, accountPolicy.sendsPerNumber)],
    guessLimits: [...guessLimits, [`guess at ${phone}`, accountPolicy.guessesPerNumber]],
  };
}

export async function spendAll(work: Work, limits: Limit[], refusal: ErrorCode): Promise<void> {
  try {
    await Promise.all(limits.map(([key, rate]) => spend(work, key, rate)));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(refusal, { retryAt: work.now + Number(error.values.seconds) * SECOND });
  }
}

async function isAnyReached(work: Work, limits: Limit[]): Promise<boolean> {
  const results = await Promise.all(limits.map(([key, rate]) => isLimitReached(work, key, rate)));
  return results.includes(true);
}

/**
 * Counts a code towards the limits that cap the SMS bill. Numbers with an account share none with
 * new numbers, which anyone can make up. The outcome is the same for both, so it reveals neither.
 */
export async function spendSmsBudget(work: Work, address: string, hasAccount: boolean) {
  const addressRates = address ? accountPolicy.sendsPerAddress : [];
  const accountLimits = listLimits(`sms to accounts from ${address}`, addressRates);
  const signUpLimits = [
    ...listLimits(`sms from ${address}`, addressRates),
    ...listLimits('sms', accountPolicy.sendsToNewNumbers),
  ];
  const [isAddressBlocked, isSignUpPaused] = await Promise.all([
    isAnyReached(work, accountLimits),
    isAnyReached(work, signUpLimits),
  ]);
  if (isAddressBlocked) throw new Refusal('sms_unavailable');
  if (hasAccount) await spendAll(work, accountLimits, 'sms_unavailable');
  else if (!isSignUpPaused) await spendAll(work, signUpLimits, 'sms_unavailable');
  return { isSignUpPaused };
}
