import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { isDevCode, root, sourcesOf } from './sources';

test('the production functions build, and hold nothing from dev/', async () => {
  await promisify(execFile)('npx', ['--no', 'tsx', 'functions/build-production.ts'], { cwd: root });

  const sources = sourcesOf(join(root, 'functions/dist'));
  expect(sources).toContain('functions/src/index.ts');
  expect(sources).toContain('packages/domain/src/wire/index.ts');
  expect(sources.filter(isDevCode)).toEqual([]);
});
