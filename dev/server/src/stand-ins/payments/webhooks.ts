import { MINUTE, type Instant } from '@urjapath/domain/time';
import type { ProviderEvent } from '@urjapath/functions/adapters/payment-provider';
import { loopback } from '../../hub/remote';
import type { Surroundings } from '../stand-in';
import { sign, SIGNATURE_HEADER, type Brand } from './brand';

const RETRY_AFTER = MINUTE;
const MAX_TRIES = 5;

export interface Webhook {
  event: ProviderEvent;
  url: string;
  headers: Record<string, string>;
  body: string;
}

/** Carries a webhook. It may call `deliver`, which gives the HTTP status, never, twice or later. */
export type Courier = (webhook: Webhook, deliver: () => Promise<number>) => unknown;

/** A provider's outgoing webhooks: signed, and sent again while they are not accepted. */
export class Webhooks {
  /** Every webhook passes through here. */
  courier: Courier = (_webhook, deliver) => deliver();
  private waiting: { event: ProviderEvent; dueAt: Instant; tries: number }[] = [];
  private readonly travelling = new Set<Promise<unknown>>();

  constructor(
    private readonly brand: Brand,
    private readonly surroundings: Surroundings,
  ) {}

  send(event: ProviderEvent, delay = 0, tries = 0): void {
    this.waiting.push({ event, dueAt: this.surroundings.clock.now() + delay, tries });
    this.sendDue();
  }

  sendDue(): void {
    const now = this.surroundings.clock.now();
    const due = this.waiting.filter(({ dueAt }) => dueAt <= now);
    this.waiting = this.waiting.filter(({ dueAt }) => dueAt > now);
    for (const { event, tries } of due) {
      const webhook = this.signed(event);
      const journey = Promise.resolve(this.courier(webhook, () => this.post(webhook, tries + 1)));
      this.travelling.add(journey);
      void journey.finally(() => this.travelling.delete(journey));
    }
  }

  signed(event: ProviderEvent): Webhook {
    const body = JSON.stringify(event);
    return {
      event,
      url: `${this.surroundings.publicUrl}/payments/webhook/${this.brand.option.id}`,
      headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: sign(this.brand, body) },
      body,
    };
  }

  async settled(): Promise<void> {
    while (this.travelling.size > 0) await Promise.all(this.travelling);
  }

  private async post({ event, url, headers, body }: Webhook, tries: number): Promise<number> {
    const { status } = await loopback.post(url, body, { headers }).catch(() => ({ status: 0 }));
    const accepted = status >= 200 && status < 300;
    if (!accepted && tries < MAX_TRIES) this.send(event, RETRY_AFTER, tries);
    return status;
  }
}
