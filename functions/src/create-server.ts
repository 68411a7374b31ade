import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Adapters } from './adapters';
import type { Config } from './core/config';
import { combine } from './core/feature';
import type { Log, Server } from './core/server';
import { features } from './features';

export interface ServerParts extends Adapters {
  /** A Firebase app that no other server uses. */
  app: App;
  config: Config;
  log: Log;
}

export function createServer({ app, ...parts }: ServerParts): Server {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { ...parts, db, auth: getAuth(app), registry: combine(features) };
}
