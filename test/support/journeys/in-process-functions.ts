import { listen } from '@urjapath/dev-server/hub/listen';
import { sweep } from '@urjapath/functions/core/sweep';
import { runJobs } from '@urjapath/functions/core/jobs';
import type { Log, Server } from '@urjapath/functions/core/server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { mountEndpoints } from '../endpoints';

/** The routes of the dev functions entry, `dev/server/src/functions.ts`. */
function createRoutes(server: Server): Hono {
  const routes = new Hono();
  routes.use(cors());
  routes.post('/scheduled/:name', async (context) => {
    await (context.req.param('name') === 'jobs' ? runJobs(server) : sweep(server));
    return context.body(null, 204);
  });
  mountEndpoints(routes, server);
  return routes;
}

/** Serves the functions from this process, at the URLs that the Functions emulator would use. */
export async function serveFunctionsInProcess(server: Server) {
  const errors: string[] = [];
  const log: Log = {
    info() {},
    warn: (message, fields) => console.log(`functions > ${message} ${JSON.stringify(fields)}`),
    error(message, fields) {
      log.warn(message, fields);
      errors.push(`${message} ${JSON.stringify(fields)}`);
    },
  };

  let routes = createRoutes({ ...server, log });
  const { port, pathname } = new URL(server.config.publicUrl);
  await listen(
    new Hono().mount(pathname, (request) => routes.fetch(request)),
    Number(port),
  );

  return {
    takeErrors: () => errors.splice(0),
    /** Discards the instance's rate limits and caches, which the next journey must not inherit. */
    restart() {
      routes = createRoutes({ ...server, log });
    },
  };
}
