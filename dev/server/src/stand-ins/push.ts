import type { Alert, AlertText } from '@urjapath/domain/alerts';
import type { PushChannel } from '@urjapath/functions/adapters/push-channel';
import { allOff, type Hosted, type StandIn } from './stand-in';

const MOST_KEPT = 200;

/** The server's half of local push. It only keeps a record: the dev apps watch the stored alerts. */
class LocalPush implements Hosted, PushChannel {
  readonly faultNotes = { down: 'Fails each push, in a way that is worth retrying' };
  readonly faults = allOff(this.faultNotes);
  private sent: { token: string; alert: Alert; text: AlertText }[] = [];

  async send(tokens: string[], alert: Alert, text: AlertText): ReturnType<PushChannel['send']> {
    return tokens.map((token) => {
      if (this.faults.down) return { token, status: 'retryable' };
      if (!token.startsWith('local-')) return { token, status: 'dead' };
      this.sent = [...this.sent, { token, alert, text }].slice(-MOST_KEPT);
      return { token, status: 'sent' };
    });
  }

  sentTo(token: string): Alert[] {
    return this.sent.filter((one) => one.token === token).map(({ alert }) => alert);
  }

  getTexts(token: string): AlertText[] {
    return this.sent.filter((message) => message.token === token).map(({ text }) => text);
  }
}

export const localPush: StandIn<LocalPush> = {
  create: () => new LocalPush(),
  adapters: ({ send }) => ({ push: { send } }),
};
