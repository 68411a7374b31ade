import type { Alert } from '@urjapath/domain/alerts';

/** The server's half of push. The app's half has `register` and `onMessage`. */
export interface PushChannel {
  /** Reports on each token. A `dead` one is forgotten, and a `retryable` one is tried again. */
  send(
    tokens: string[],
    alert: Alert,
  ): Promise<{ token: string; status: 'sent' | 'retryable' | 'dead' }[]>;
}
