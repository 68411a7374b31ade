import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/**
 * A file or folder in URJAPATH_DATA. Without it, says on standard error what is being skipped and
 * returns null, for `describe.skipIf(!path)` or Playwright's `test.skip(!path)`.
 */
export function realData(relativePath: string): string | null {
  const folder = process.env.URJAPATH_DATA;
  const path = folder ? resolve(folder, relativePath) : null;
  if (path && existsSync(path)) return path;
  const cause = path ? `${path} does not exist` : 'URJAPATH_DATA is not set';
  process.stderr.write(`Skipping what needs ${relativePath}: ${cause}.\n`);
  return null;
}
