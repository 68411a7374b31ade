import type { Language } from '@urjapath/domain/languages';

/** Carriers in India deliver only registered templates, so there is no free text. */
export interface SmsMessage {
  /** E.164 */
  to: string;
  template: 'sign_in_code';
  language: Language;
  variables: Record<string, string>;
  /** The template with `variables` substituted, for gateways that take the full text. */
  text: string;
}

export interface SmsChannel {
  /** `rejected` means that `to` can never be reached. A thrown error counts as `retryable`. */
  send(message: SmsMessage): Promise<{ status: 'sent' | 'retryable' | 'rejected' }>;
}
