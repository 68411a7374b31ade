import { z } from 'zod';
import { typedLine } from '../input';
import { compactText } from '../input/text';
import type { BankAccount } from './model';

const createCodeSchema = (pattern: RegExp) =>
  z.string().transform(compactText).pipe(z.string().regex(pattern));

export const bankAccountSchema = z.object({
  holderName: typedLine(2, 100),
  accountNumber: createCodeSchema(/^\d{9,18}$/),
  ifsc: createCodeSchema(/^[A-Z]{4}0[A-Z\d]{6}$/),
}) satisfies z.ZodType<BankAccount>;

/** A UTR has 12 characters for IMPS, 16 for NEFT and 22 for RTGS. In-bank transfers have fewer. */
export const bankReferenceSchema = createCodeSchema(/^[A-Z\d]{6,30}$/);

/** Only a bank file carries the whole account number. */
export function maskBankAccount<Holder extends { bank: BankAccount | null }>(
  holder: Holder,
): Holder {
  const { bank } = holder;
  return {
    ...holder,
    bank: bank && { ...bank, accountNumber: `••••${bank.accountNumber.slice(-4)}` },
  };
}
