import type { Clock } from '@urjapath/functions/adapters/index';
import { Hono } from 'hono';
import { standIns, type Services } from '../stand-ins';
import type { Hosted, StandIn, Surroundings } from '../stand-ins/stand-in';
import { listen } from './listen';
import { remoteCalls } from './remote';

export type HubState = Record<string, unknown>;

interface HubSettings {
  clock: Clock;
  /** The functions' base address. */
  publicUrl: string;
  port?: number;
}

/** The outside world, in one server: every stand-in and simulated network, each under its name. */
export async function startHub({ clock, publicUrl, port }: HubSettings) {
  const hosted = new Map<string, Hosted>();
  const sites = new WeakMap<Hosted, Hono>();
  const app = new Hono()
    .route(
      '/',
      remoteCalls((name) => hosted.get(name)),
    )
    .all('/:name/*', (context) => {
      const service = hosted.get(context.req.param('name'));
      const site = service && sites.get(service);
      return site ? site.fetch(context.req.raw, context.env) : context.notFound();
    });
  const { url, close } = await listen(app, port);

  function host<Service extends object>(
    name: string,
    create: (at: Surroundings) => Service & Hosted,
  ): Service {
    const service = create({ clock, publicUrl, baseUrl: `${url}/${name}` });
    hosted.set(name, service);
    if (service.app) sites.set(service, new Hono().route(`/${name}`, service.app));
    return service;
  }

  const services = Object.fromEntries(
    Object.entries<StandIn>(standIns).map(([name, { create }]) => [
      name,
      host<Hosted>(name, create),
    ]),
  ) as Services;

  return {
    url,
    close,
    host,
    hosted,
    services,
    providers: [services.upi, services.cards],
    save: (): HubState =>
      structuredClone(Object.fromEntries([...hosted].map(([name, one]) => [name, one.save?.()]))),
    restore(state: HubState): void {
      for (const [name, service] of hosted) {
        if (state[name]) service.restore?.(structuredClone(state[name]) as never);
      }
    },
    async tick(): Promise<void> {
      await Promise.all([...hosted.values()].map((service) => service.tick?.()));
    },
    /** Waits for every webhook and push, and for those that they set off in turn. */
    async settled(): Promise<void> {
      for (;;) {
        const all = Promise.all([...hosted.values()].map((service) => service.settled?.()));
        // With nothing on its way, they all resolve before the event loop's next turn.
        if (await Promise.race([all, new Promise((resolve) => setImmediate(resolve))])) return;
        await all;
      }
    },
  };
}

export type Hub = Awaited<ReturnType<typeof startHub>>;
