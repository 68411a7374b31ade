import { formatPhone, parsePhone } from '@urjapath/domain/input';
import { istClock, type Instant } from '@urjapath/domain/time';
import type { Clock } from '@urjapath/functions/adapters/index';
import type { SmsChannel, SmsMessage } from '@urjapath/functions/adapters/sms-channel';
import { html } from 'hono/html';
import { nothing, type Panel } from '../control/panel';
import { allOff, type Hosted, type StandIn } from './stand-in';

type Received = SmsMessage & { at: Instant };

const MOST_KEPT = 200;
const MOST_SHOWN = 4;

function row({ to, language, variables, at }: Received) {
  return html`<article>
    <strong class="figure">${variables.code}</strong>
    <p>${formatPhone(to)} · ${istClock(at).format('HH:mm:ss')} · ${language}</p>
  </article>`;
}

/** Every phone's text messages, in one place. */
class SmsInbox implements Hosted, SmsChannel {
  readonly faultNotes = {
    down: 'Fails each message, in a way that is worth retrying',
    rejects: 'Refuses each number for good',
  };
  readonly faults = allOff(this.faultNotes);
  /** Newest first. */
  private received: Received[] = [];

  readonly panel: Panel = {
    id: 'sms',
    title: 'SMS inbox',
    hint: 'Sign-in codes arrive here, whichever number you type.',
    column: 'side',
    render: () =>
      this.received.length > 0
        ? html`${this.received.slice(0, MOST_SHOWN).map(row)}`
        : nothing('No messages yet.'),
  };

  constructor(private readonly clock: Clock) {}

  async send(message: SmsMessage): ReturnType<SmsChannel['send']> {
    if (this.faults.down) return { status: 'retryable' };
    if (this.faults.rejects || !parsePhone(message.to)) return { status: 'rejected' };
    this.received = [{ ...message, at: this.clock.now() }, ...this.received].slice(0, MOST_KEPT);
    return { status: 'sent' };
  }

  getLastText(phone: string): string | undefined {
    return this.received.find(({ to }) => to === phone)?.text;
  }

  /** The codes that a number has been sent, newest first. */
  codesFor(phone: string): string[] {
    return this.received.flatMap(({ to, variables }) => (to === phone && variables.code) || []);
  }
}

export const smsInbox: StandIn<SmsInbox> = {
  create: ({ clock }) => new SmsInbox(clock),
  adapters: ({ send }) => ({ sms: { send } }),
};
