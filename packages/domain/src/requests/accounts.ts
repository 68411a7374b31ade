import { z } from 'zod';
import { typedPhone } from '../accounts';
import { parseOneTimeCode } from '../input';
import { languages } from '../languages';
import type { Instant } from '../time';
import { returns, type RequestTable } from './spec';

const secret = z.string().regex(/^[\w-]{32,128}$/);

const codeAddress = z.object({
  phone: typedPhone,
  /** A secret that the asking phone makes up. A code works only together with it. */
  attempt: secret,
  /** A secret that the phone keeps across sign-outs. After a sign-in, it has its own limits. */
  deviceKey: secret.optional(),
});

const codeAnswer = codeAddress.extend({
  code: z.string().transform(parseOneTimeCode).pipe(z.string()),
});
export type CodeAnswer = z.output<typeof codeAnswer>;

export interface SentCode {
  resendAt: Instant;
  /** If true, the code was sent only if the number has an account. */
  isSignUpPaused: boolean;
}

export const accountRequests = {
  /** E-mail always works. Phone numbers need an SMS channel. */
  'account.methods': { who: 'anyone', input: z.object({}), result: returns<{ phone: boolean }>() },
  'account.sendCode': {
    who: 'buyer',
    input: codeAddress.extend({ language: z.enum(languages) }),
    result: returns<SentCode>(),
  },
  /** Answers with a Firebase custom token, and opens an account for a new number. */
  'account.signIn': { who: 'anyone', input: codeAnswer, result: returns<{ token: string }>() },
  /** Gives an account that has only an e-mail address a verified number. */
  'account.addPhone': { who: 'driver', input: codeAnswer, result: returns<null>() },
} as const satisfies RequestTable;
