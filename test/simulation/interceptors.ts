import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import type { Dice } from '@urjapath/dev-server/sample/dice';
import { standIns } from '@urjapath/dev-server/stand-ins/index';
import type { Remote } from '@urjapath/dev-server/hub/remote';
import type { Adapters } from '@urjapath/functions/adapters/index';
import axios from 'axios';
import { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import type { World } from '../support/world';
import type { FunctionRuntime, Operation } from './runtime';

/** Undoes an interception. */
export type Restore = () => void;

/** Makes the server's ids reproducible. Firestore sorts by them, so they affect the interleaving. */
export function seedIds(random: Dice): Restore {
  const original = crypto.randomInt;
  const replaceRandomInt = (randomInt: unknown) => {
    Object.assign(crypto, { randomInt });
    syncBuiltinESMExports();
  };
  replaceRandomInt((first: number, second?: number) =>
    second === undefined ? random.between(0, first - 1) : random.between(first, second - 1),
  );
  return () => replaceRandomInt(original);
}

/** Routes the Firestore, Auth and OCPI calls of invocations through `runtime`. */
export function interceptSdkCalls(world: World, runtime: FunctionRuntime): Restore[] {
  function interceptMethod(
    target: any,
    method: string,
    run: (operation: Operation<unknown>, args: any[]) => Promise<unknown>,
  ): Restore {
    const original = target[method];
    target[method] = function (...args: unknown[]) {
      const operation = () => original.apply(this, args);
      return runtime.isInInvocation() ? run.call(runtime, operation, args) : operation();
    };
    return () => (target[method] = original);
  }

  function interceptOcpiCalls(): Restore {
    const original = axios.request;
    const sendRequest = async (config: object) => {
      // The request's timeout runs in real time, and could expire in the scheduler's queue.
      const response = await original({ ...config, signal: undefined });
      // The pushes that the request caused must be queued before the next step.
      await world.hub.settled();
      return response;
    };
    const request = (config: object) => runtime.runExternalCall(() => sendRequest(config));
    Object.assign(axios, { request });
    return () => (axios.request = original);
  }

  // A document's `get` goes through `getAll`, and its writes through a batch.
  return [
    interceptMethod(Firestore.prototype, 'runTransaction', (transaction, [, options]) =>
      options?.readOnly ? runtime.runRead(transaction) : runtime.runTransaction(transaction),
    ),
    interceptMethod(WriteBatch.prototype, 'commit', runtime.runWrite),
    interceptMethod(Firestore.prototype, 'getAll', runtime.runRead),
    interceptMethod(Query.prototype, 'get', runtime.runRead),
    interceptMethod(world.server.auth, 'verifyIdToken', runtime.runRead),
    interceptOcpiCalls(),
  ];
}

/** The stand-ins' own adapters, calling their services through `runtime` instead of over HTTP. */
export function createFaultyAdapters(world: World, runtime: FunctionRuntime): Partial<Adapters> {
  const connectTo = <Service extends object>(service: Service) =>
    new Proxy({} as Remote<Service>, {
      get:
        (_target, method) =>
        (...args: unknown[]) =>
          runtime.runExternalCall(async () => structuredClone((service as any)[method](...args))),
    });
  return {
    ...standIns.cabinets.adapters(connectTo(world.cabinets)),
    ...standIns.locks.adapters(connectTo(world.locks)),
    paymentProviders: [
      standIns.upi.adapters(connectTo(world.upi)),
      standIns.cards.adapters(connectTo(world.cards)),
    ].flatMap(({ paymentProviders = [] }) => paymentProviders),
  };
}
