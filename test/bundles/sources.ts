import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Every file that went into a build, read from its source maps, as paths from the project's root. */
export function sourcesOf(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const path = join(folder, name);
      const { sources } = JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] };
      // Metro's paths start at the workspace root, and esbuild's at the map.
      return sources.map((source) =>
        source.startsWith('/') ? source.slice(1) : relative(root, resolve(dirname(path), source)),
      );
    });
}

export function isDevCode(source: string): boolean {
  return /^(dev|test)\/|@urjapath\/dev-|\/maplibre-gl\/|^(apps|functions|packages)\/.*\.test\./.test(
    source,
  );
}
