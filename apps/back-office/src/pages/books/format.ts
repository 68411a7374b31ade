import type { BankAccount } from '@urjapath/domain/books';
import { gstStates } from '@urjapath/domain/input';
import type { Instant } from '@urjapath/domain/time';
import { i18n } from '../../i18n';
import { formatDateTime, joinParts } from '../../i18n/format';

/** "29-Karnataka", as the GST portal's offline tool writes a place of supply. */
export function formatState(stateCode: string | null | undefined): string {
  return stateCode ? [stateCode, gstStates[stateCode]].join('-') : '';
}

export function formatBankAccount({ holderName, accountNumber, ifsc }: BankAccount): string {
  return joinParts(holderName, accountNumber, ifsc);
}

export function formatFreshness(postedUntil: Instant | null | undefined): string | null {
  return postedUntil ? i18n.t('books.until', { time: formatDateTime(postedUntil) }) : null;
}
