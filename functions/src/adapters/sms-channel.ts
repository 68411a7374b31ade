import type { Language } from '@urjapath/domain/languages';

/** Carriers in India deliver only registered templates, so there is no free text. */
export interface SmsChannel {
  send(message: {
    /** E.164 */
    to: string;
    template: 'sign_in_code';
    language: Language;
    variables: Record<string, string>;
  }): Promise<{ status: 'sent' | 'retryable' | 'rejected' }>;
}
