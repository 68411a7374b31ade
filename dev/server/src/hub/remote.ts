import axios from 'axios';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';

/** An object's methods, called from another process. */
export type Remote<Target> = {
  [
    Name in keyof Target as Target[Name] extends (...args: never) => unknown ? Name : never
  ]: Target[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** For loopback addresses, which a proxy named in the environment could not reach. */
export const loopback = axios.create({ proxy: false, validateStatus: null });

/** Calls the methods of what the hub at `hubUrl` hosts under `name`. */
export function remote<Target>(hubUrl: string, name: string): Remote<Target> {
  async function call(method: string, args: unknown[]): Promise<unknown> {
    // An object, because JSON would turn an array's `undefined` into null.
    const { status, data } = await loopback.post(`${hubUrl}/call/${name}/${method}`, {
      ...args,
      length: args.length,
    });
    if (status !== 200) throw new Error(data.error ?? `The hub answered ${status}`);
    return data.result;
  }

  return new Proxy({} as Remote<Target>, {
    // With a `then` it would be taken for a promise.
    get: (_target, method) =>
      typeof method === 'string' && method !== 'then'
        ? (...args: unknown[]) => call(method, args)
        : undefined,
  });
}

/** The hub's side of `remote`. */
export function remoteCalls(find: (name: string) => object | undefined): Hono {
  return new Hono().post('/call/:name/:method', csrf(), async (context) => {
    const { name, method } = context.req.param();
    const target = find(name);
    const member: unknown = target && !(method in Object.prototype) && Reflect.get(target, method);
    if (typeof member !== 'function') {
      return context.json({ error: `The hub has no ${name}.${method}` }, 404);
    }
    try {
      const args = Array.from(await context.req.json<ArrayLike<unknown>>());
      return context.json({ result: await member.apply(target, args) });
    } catch (error) {
      return context.json({ error: error instanceof Error ? error.message : String(error) }, 502);
    }
  });
}
