import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

export function inRepository(...parts: string[]): string {
  return join(ROOT, ...parts);
}

/**
 * The Firebase CLI's project folder for the stack at `base`: its settings, logs and functions.
 * It is not below .dev/, because the CLI does not watch a path with a dot folder in it.
 */
export function emulatorFolder(base: number): string {
  return inRepository('dev/server/dist', String(base));
}
