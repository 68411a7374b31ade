import { mkdirSync, rmSync } from 'node:fs';
import { afterEach, expect, test } from 'vitest';
import { inRepository } from './paths';
import { savedRun } from './saved-run';

/** Below the lowest valid URJAPATH_PORT, so no real run uses its directory. */
const BASE = 1;

afterEach(() => rmSync(inRepository('.dev', String(BASE)), { recursive: true }));

function startRun() {
  const run = savedRun(BASE, { fresh: false });
  run.markStarted();
  return run;
}

function completeRun(): void {
  const run = startRun();
  mkdirSync(run.exportTo);
  run.keep({ clockLead: 5, hub: {} });
}

test('a run that saved its data leaves no notice', () => {
  completeRun();

  expect(savedRun(BASE, { fresh: false }).lossNotice).toBeNull();
});

test('after a killed first run, the notice says that the sample world is seeded again', () => {
  startRun();

  expect(savedRun(BASE, { fresh: false }).lossNotice).toMatch(/are lost\. .* new sample world/);
});

test('after a killed later run, the earlier data is kept and named', () => {
  completeRun();
  startRun();

  const { lossNotice, saved } = savedRun(BASE, { fresh: false });

  expect(lossNotice).toMatch(/are lost\. .* data saved on/);
  expect(saved?.clockLead).toBe(5);
});

test('--fresh leaves no notice, because it discards the data anyway', () => {
  startRun();

  expect(savedRun(BASE, { fresh: true }).lossNotice).toBeNull();
});
