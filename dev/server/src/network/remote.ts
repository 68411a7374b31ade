import { Hono } from 'hono';
import { z } from 'zod';
import { ControlError, meterModes } from './cpo';
import { networkFaults, type NetworkFault } from './faults';
import type { SimulatedNetwork } from './network';
import { evseStatuses } from './wire';

const id = z.string();
export const energyKwh = z.number().min(0).max(1000);
const faultName = z.enum(Object.keys(networkFaults) as NetworkFault[]);

/** The controls that another process may use, with their arguments. */
const controls = {
  invitation: z.tuple([]),
  settled: z.tuple([]),
  tick: z.tuple([]),
  sessions: z.tuple([]),
  setFaults: z.tuple([z.partialRecord(faultName, z.boolean())]),
  deliver: z.tuple([id, energyKwh]),
  setMeter: z.tuple([id, z.enum(meterModes)]),
  idle: z.tuple([id]),
  unplug: z.tuple([id]),
  end: z.tuple([id, z.enum(['COMPLETED', 'INVALID']).optional()]),
  sendCdr: z.tuple([id, energyKwh.optional()]),
  creditCdr: z.tuple([id]),
  presentToken: z.tuple([id, id, id, id.optional()]),
  setEvse: z.tuple([id, id, z.enum(evseStatuses)]),
  cancelHolds: z.tuple([id, id]),
  dropLocation: z.tuple([id]),
} satisfies Partial<Record<keyof SimulatedNetwork, z.ZodType>>;

type ControlName = keyof typeof controls;

export type RemoteNetwork = {
  [Name in ControlName]: (
    ...args: Parameters<SimulatedNetwork[Name]>
  ) => Promise<Awaited<ReturnType<SimulatedNetwork[Name]>>>;
};

/** `POST /NAME` with a JSON list of arguments answers `{result}` or `{error}`. */
export function controlApp(network: SimulatedNetwork): Hono {
  const app = new Hono();
  app.onError((error, c) =>
    c.json({ error: error.message }, error instanceof ControlError ? 400 : 500),
  );
  for (const name of Object.keys(controls) as ControlName[]) {
    app.post(`/${name}`, async (c) => {
      const args = controls[name].safeParse(await c.req.json().catch(() => undefined));
      if (!args.success) throw new ControlError(z.prettifyError(args.error));
      const result: unknown = await Reflect.apply(network[name], network, args.data);
      return c.json({ result });
    });
  }
  return app.all('*', (c) => c.json({ error: 'There is no such control' }, 404));
}

/** The controls of a network that runs in another process. */
export function remoteNetwork(baseUrl: string): RemoteNetwork {
  const control =
    (name: string) =>
    async (...args: unknown[]) => {
      const body = JSON.stringify(args.filter((arg) => arg !== undefined));
      const response = await fetch(`${baseUrl}/control/${name}`, { method: 'POST', body });
      const { result, error } = (await response.json()) as { result?: unknown; error?: string };
      if (!response.ok) throw new ControlError(error);
      return result;
    };
  const entries = Object.keys(controls).map((name) => [name, control(name)]);
  return Object.fromEntries(entries) as RemoteNetwork;
}
