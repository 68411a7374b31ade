import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BuildOptions } from 'esbuild';

/** Cloud Functions installs these. Everything else, our own workspaces included, is bundled. */
const INSTALLED = ['firebase-admin', 'firebase-functions'];

interface Locked {
  version: string;
  dependencies?: object;
  optionalDependencies?: object;
  peerDependencies?: object;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** The lockfile's entries for `names` and all that they need, so a deploy gets what was tested. */
function lockedTree(names: string[]): Record<string, Locked> {
  const lockfile = readFileSync(new URL('../package-lock.json', import.meta.url), 'utf8');
  const { packages } = JSON.parse(lockfile) as { packages: Record<string, Locked> };
  const tree: Record<string, Locked> = {};

  function add(name: string, ancestors: string[]): void {
    const path = [...ancestors, name].map((part) => `node_modules/${part}`).join('/');
    const entry = packages[path];
    if (!entry && ancestors.length > 0) add(name, ancestors.slice(0, -1));
    if (!entry || tree[path]) return;
    tree[path] = entry;
    const peers = Object.keys(entry.peerDependencies ?? {}).filter(
      (peer) => !entry.peerDependenciesMeta?.[peer]?.optional,
    );
    const needs = [
      ...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }),
      ...peers,
    ];
    for (const need of needs) add(need, [...ancestors, name]);
  }

  for (const name of names) add(name, []);
  return tree;
}

/** Makes `folder` a package that Firebase can run, and says how to bundle `entry` into it. */
export function prepareBundle(entry: string, folder: string): BuildOptions {
  const tree = lockedTree(INSTALLED);
  const manifest = {
    name: 'urjapath-functions',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      INSTALLED.map((name) => [name, tree[`node_modules/${name}`]?.version]),
    ),
  };
  const files = {
    'package.json': { ...manifest, private: true, type: 'module', main: 'index.js' },
    'package-lock.json': {
      name: manifest.name,
      lockfileVersion: 3,
      packages: { '': manifest, ...tree },
    },
  };
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(folder, name), JSON.stringify(content, null, 2));
  }

  return {
    entryPoints: { index: entry },
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // What a handler imports on demand then stays out of every other function's memory.
    splitting: true,
    sourcemap: true,
    external: INSTALLED,
    // Bundled CommonJS libraries still call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as requireAt } from 'node:module';\nconst require = requireAt(import.meta.url);",
    },
  };
}
