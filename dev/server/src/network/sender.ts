import { SECOND } from '@urjapath/domain/time';
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Cpo, EvseRef } from './cpo';
import { authorization, remember } from './transport';
import { fold, isObject, type Party } from './wire';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const ANSWER_WITHIN = 60 * SECOND;

export interface Push {
  module: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  url: string;
  /** Absent on versions, which take no routing headers. */
  from?: Party;
  body?: unknown;
}

export interface Answer {
  /** Zero when the eMSP could not be reached. */
  httpStatus: number;
  /** The OCPI `status_code`. */
  statusCode: number | null;
  data: unknown;
}

/**
 * Every push passes through this. Return without calling `send` to drop it, call `send` twice to
 * repeat it, or keep `send` for later to delay and reorder. `settled` waits for each call of `send`.
 */
export type Courier = (push: Push, send: () => Promise<Answer>) => unknown;

/** Everything that a network sends to the eMSP. As OCPI says, a failed push is not retried. */
export class Sender {
  readonly sent: (Push & Answer)[] = [];
  private readonly lanes = new Map<string, Promise<unknown>>();
  private readonly open = new Set<Promise<unknown>>();

  constructor(private readonly cpo: Cpo & { courier: Courier }) {}

  endpoint(module: string, role: 'SENDER' | 'RECEIVER'): string | undefined {
    const offered = this.cpo.state.link?.endpoints ?? [];
    const found = offered.find((one) => one.identifier === module && one.role === role);
    return found?.url.replace(/\/$/, '');
  }

  /** Pushes to an object's own address, if the eMSP receives that module. */
  pushObject(
    method: 'PUT' | 'PATCH',
    module: string,
    from: Party,
    ids: string[],
    about: EvseRef | null,
    body: unknown,
  ): void {
    const receiver = this.endpoint(module, 'RECEIVER');
    const path = [from.country_code, from.party_id, ...ids].map(encodeURIComponent).join('/');
    if (receiver) this.push({ module, method, url: `${receiver}/${path}`, from, body }, about);
  }

  /** Pushes about one EVSE go out in order, and those about different ones side by side. */
  push(message: Push, about: EvseRef | null): void {
    const { faults, state } = this.cpo;
    if (faults.down || faults.dropPushes || !state.link) return;
    const push = structuredClone(message);
    const lane = about ? fold(`${about.locationId}/${about.evseUid}`) : '';
    const deliver = async () => this.cpo.courier(push, () => this.track(this.call(push)));
    // Waiting a turn lets a command's response leave before its result.
    const turn = this.track((this.lanes.get(lane) ?? nextTurn()).then(deliver, deliver));
    this.lanes.set(lane, turn);
    const close = () => this.lanes.get(lane) === turn && this.lanes.delete(lane);
    turn.then(close, close);
  }

  async call(push: Push, token = this.cpo.state.link?.sends ?? ''): Promise<Answer> {
    const answer = await this.exchange(push, token).catch((error: unknown) => ({
      httpStatus: 0,
      statusCode: null,
      data: String(error),
    }));
    remember(this.sent, { ...push, ...answer });
    return answer;
  }

  async settled(): Promise<void> {
    while (this.open.size > 0) await Promise.all(this.open);
  }

  private track<Result>(sending: Promise<Result>): Promise<Result> {
    const forget = () => this.open.delete(sending);
    this.open.add(sending);
    sending.then(forget, forget);
    return sending;
  }

  private async exchange({ method, url, from, body }: Push, token: string): Promise<Answer> {
    if (!LOOPBACK.includes(new URL(url).hostname)) {
      throw new Error('The simulator calls only this machine');
    }
    const to = this.cpo.state.link?.party;
    const { plan, faults } = this.cpo;
    const plainTokens = (plan.plainTokens ?? false) !== faults.otherEncoding;
    const response = await fetch(url, {
      method,
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(ANSWER_WITHIN),
      headers: {
        Authorization: authorization({ ...plan, plainTokens }, token),
        'X-Request-ID': randomUUID(),
        'X-Correlation-ID': randomUUID(),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(from &&
          to && {
            'OCPI-from-country-code': from.country_code,
            'OCPI-from-party-id': from.party_id,
            'OCPI-to-country-code': to.country_code,
            'OCPI-to-party-id': to.party_id,
          }),
      },
    });
    const reply: unknown = await response.json().catch(() => null);
    const { status_code, data } = isObject(reply) ? reply : { status_code: null, data: null };
    const statusCode = typeof status_code === 'number' ? status_code : null;
    return { httpStatus: response.status, statusCode, data };
  }
}
