import type { Values } from '@urjapath/domain/errors';
import type { Failure } from '@urjapath/domain/wire';
import { fillSentence } from '@urjapath/strings';
import type { ParseKeys } from 'i18next';
import { i18n } from './instance';

/** Fills in a sentence. Values named `…Paise` become rupees, and `…At` times in India. */
export function sentence(key: ParseKeys, values: Values = {}): string {
  return fillSentence(i18n.t, key, values);
}

/** A newer server may send a code that this version of the app has no words for. */
export function describeFailure({ code, values }: Failure): string {
  return fillSentence(i18n.t, `errors.${code}`, values) || i18n.t('errors.server_error');
}
