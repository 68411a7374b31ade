import { Hono } from 'hono';
import { setTimeout as wait } from 'node:timers/promises';
import { bookingsModule } from './bookings';
import { commandsModule } from './commands';
import type { Cpo } from './cpo';
import { credentialsModule, standingOf } from './credentials';
import { connectorAt, getPublishedSession } from './sessions';
import { OcpiError, page, remember, success } from './transport';
import { dateTime } from './wire';

export interface ReceivedRequest {
  method: string;
  /** Below the network's base URL, such as `/2.2.1/commands/START_SESSION`. */
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: unknown;
}

const OPEN_TO_TOKEN_A = /^\/[^/]+(\/credentials)?$/;

export function ocpiApp(cpo: Cpo & { received: ReceivedRequest[]; slowBy: number }): Hono {
  const { version } = cpo.plan;
  const { catalogue } = cpo;
  const roles = {
    credentials: 'SENDER',
    locations: 'SENDER',
    tariffs: 'SENDER',
    sessions: 'SENDER',
    cdrs: 'SENDER',
    ...(!cpo.plan.withoutCommands && { commands: 'RECEIVER' }),
    ...(version === '2.3.0' && { bookings: 'SENDER' }),
  };
  const app = new Hono();

  app.onError((error, c) => {
    const { statusCode, httpStatus } =
      error instanceof OcpiError ? error : new OcpiError(3000, error.message, 500);
    const timestamp = dateTime(cpo.clock.now());
    return c.json(
      { status_code: statusCode, status_message: error.message, timestamp },
      httpStatus,
    );
  });

  app.use(async (c, next) => {
    const mountedAt = new URL(cpo.baseUrl).pathname.replace(/\/$/, '');
    const path = c.req.path.slice(c.req.path.startsWith(mountedAt) ? mountedAt.length : 0);
    const body: unknown = await c.req.json().catch(() => undefined);
    const { method } = c.req;
    remember(cpo.received, { method, path, query: c.req.query(), headers: c.req.header(), body });
    if (cpo.faults.slow) await wait(cpo.slowBy, undefined, { ref: false });
    if (cpo.faults.down) return c.text('Service Unavailable', 503);
    for (const name of ['X-Request-ID', 'X-Correlation-ID']) c.header(name, c.req.header(name));
    const standing = standingOf(cpo, c);
    if (standing === 'registered' || (standing && OPEN_TO_TOKEN_A.test(path))) return next();
    throw new OcpiError(2000, 'Unknown credentials token', 401);
  });

  app.get('/versions', (c) => success(cpo, c, [{ version, url: `${cpo.baseUrl}/${version}` }]));

  const modules = new Hono()
    .get('/', (c) => {
      const endpoints = Object.entries(roles).map(([identifier, role]) => ({
        identifier,
        role,
        url: `${cpo.baseUrl}/${version}/${identifier}`,
      }));
      return success(cpo, c, { version, endpoints });
    })
    .get('/locations', (c) => page(cpo, c, 'locations', catalogue.locations()))
    .get('/locations/:locationId/:evseUid?/:connectorId?', (c) => {
      const { locationId, evseUid, connectorId } = c.req.param();
      const spot = evseUid ? catalogue.spot({ locationId, evseUid }) : undefined;
      const part = spot && (connectorId ? connectorAt(spot, connectorId) : spot.evse);
      const found = evseUid ? part : catalogue.location(locationId);
      if (!found) throw new OcpiError(2003, 'Unknown location', 404);
      return success(cpo, c, found);
    })
    .get('/tariffs', (c) => page(cpo, c, 'tariffs', catalogue.tariffs()))
    .get('/sessions', (c) => {
      if (!c.req.query('date_from')) throw new OcpiError(2001, 'date_from is required');
      const sessions = Object.values(cpo.state.charges).map(getPublishedSession);
      return page(cpo, c, 'sessions', sessions);
    })
    .get('/cdrs', (c) => page(cpo, c, 'cdrs', cpo.state.cdrs))
    .route('/credentials', credentialsModule(cpo))
    .route('/commands', commandsModule(cpo));
  if (roles.bookings) modules.route('/bookings', bookingsModule(cpo));

  return app.route(`/${version}`, modules);
}
