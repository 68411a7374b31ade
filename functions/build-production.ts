import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { prepareBundle } from './build';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

await build({ ...prepareBundle(here('src/index.ts'), here('dist')), logLevel: 'info' });
