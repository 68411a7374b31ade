import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { inRepository } from './paths';

const NOT_SOURCE = /^(\..*|node_modules|dist|.*\.test\.tsx?)$/;

/** Changes when any source file at or below these paths does. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha1');
  function add(path: string): void {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
    else for (const name of readdirSync(path)) if (!NOT_SOURCE.test(name)) add(join(path, name));
  }
  for (const path of paths) add(inRepository(path));
  return hash.digest('hex');
}
