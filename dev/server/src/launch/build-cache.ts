import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inRepository } from './paths';

const NOT_SOURCE = /^(\..*|node_modules|dist|.*\.test\.tsx?)$/;

/** What both the app's and the back office's dev builds import. */
export const SHARED_SOURCES = [
  'packages',
  'package-lock.json',
  'dev/server/src/page-backend.ts',
  'dev/server/src/ports.ts',
];

/** Changes when any source file at or below these paths does. */
function hashSources(paths: string[]): string {
  const hash = createHash('sha1');
  function add(path: string): void {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
    else for (const name of readdirSync(path)) if (!NOT_SOURCE.test(name)) add(join(path, name));
  }
  for (const path of paths) add(inRepository(path));
  return hash.digest('hex');
}

/** Runs `build` unless `outputDirectory` was built from `sourcePaths` as they now are. */
export async function buildIfChanged(
  sourcePaths: string[],
  outputDirectory: string,
  build: () => Promise<void>,
): Promise<void> {
  const hashFile = join(outputDirectory, 'sources');
  const sourceHash = hashSources(sourcePaths);
  if (existsSync(hashFile) && readFileSync(hashFile, 'utf8') === sourceHash) return;
  await build();
  writeFileSync(hashFile, sourceHash);
}
