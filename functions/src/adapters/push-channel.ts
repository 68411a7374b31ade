import type { Alert, AlertText } from '@urjapath/domain/alerts';

/** The server's half of push. The app's half has `register` and `onMessage`. */
export interface PushChannel {
  /**
   * Sends a visible notification with `text`, which is in the driver's language, and `alert` as its
   * data. iOS throttles data-only messages, and drops them once the user has closed the app.
   * Reports on each token. A `dead` one is forgotten, and a `retryable` one is tried again.
   */
  send(
    tokens: string[],
    alert: Alert,
    text: AlertText,
  ): Promise<{ token: string; status: 'sent' | 'retryable' | 'dead' }[]>;
}
