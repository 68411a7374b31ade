import { copyFileSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { prepareBundle } from './build';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

await build({ ...prepareBundle(here('src/index.ts'), here('dist')), logLevel: 'info' });

// Firebase reads parameters from the .env files in dist, which each build empties.
const envFiles = readdirSync(here('.')).filter((file) => file.startsWith('.env'));
for (const file of envFiles) copyFileSync(here(file), here(`dist/${file}`));
