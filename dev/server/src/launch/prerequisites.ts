import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { HOST } from '../ports';

export function findOnPath(...commands: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return commands.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function requireEmulatorTools(): void {
  if (!findOnPath('firebase')) {
    throw new Error('The Firebase CLI is missing. Install it: npm install -g firebase-tools@14');
  }
  if (!findOnPath('java')) {
    throw new Error('Java is missing. Install Java 17 or later (21 for Firebase CLI 15).');
  }
}

export async function findTakenPort(ports: Record<string, number>) {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, HOST);
    try {
      await once(probe, 'listening');
    } catch {
      return { name, port };
    }
    await once(probe.close(), 'close');
  }
  return null;
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  const taken = await findTakenPort(ports);
  if (!taken) return;
  throw new Error(
    `Port ${taken.port} (${taken.name}) is taken. Free it, or set URJAPATH_PORT to move all.`,
  );
}
