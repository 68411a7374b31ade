import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { Page } from '@playwright/test';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { checkpoint, expect, test } from '../support/journeys';
import { findBrokenWords, findSmallTargets, findTruncatedText } from '../support/journeys/layout';
import { SMALL_PHONE } from '../support/journeys/settings';
import { defineTourTests } from '../support/tours';

const MIN_TARGET_SIZE = 48;

/** Wrappers that other modules fill, and the iOS date picker, which a browser cannot open. */
const EXEMPT_SHEETS = ['components/confirm-sheet', 'components/task-sheet', 'phone/date-picker'];

function readSources(directory: string, pathPattern: RegExp) {
  const root = inRepository(directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((path) => pathPattern.test(path))
    .map((path) => ({ path, text: readFileSync(join(root, path), 'utf8') }));
}

/** Returns the first capture group of every match of `pattern` in `sources`. */
function extractNames(sources: { text: string }[], pattern: RegExp): string[] {
  return sources.flatMap(({ text }) => [...text.matchAll(pattern)].map((match) => match[1]!));
}

async function auditScreen(page: Page, name: string): Promise<void> {
  // Some of axe's rules depend on what scrolls, so the smallest viewport is never skipped.
  await checkpoint(page, name, { alwaysScan: true });
  const findings = [
    ...(await findSmallTargets(page, MIN_TARGET_SIZE)),
    ...(await findBrokenWords(page)),
    ...(await findTruncatedText(page, 'Tamil')),
  ];
  expect.soft(findings, `Layout of "${name}"`).toEqual([]);
}

test.describe('accessibility in Tamil at 320×568', { tag: '@a11y' }, () => {
  defineTourTests({ language: 'ta', viewport: SMALL_PHONE, inspector: auditScreen });
});

test.describe('test/support/tours', { tag: '@a11y' }, () => {
  const inspectedNames = extractNames(
    readSources('test/support/tours', /\.ts$/),
    /inspect(?:Screen|Sheet)\(\s*'([^',]+)/g,
  );

  test('inspects every route and tab', () => {
    // `Tabs` only contains the tab screens.
    const routeNames = extractNames(
      readSources('apps/mobile/src/navigation', /^(routes|tabs)\.ts$/),
      /(\w+): \{\s+getComponent/g,
    ).filter((name) => name !== 'Tabs');

    expect(routeNames).toEqual(expect.arrayContaining(['Map', 'Station']));
    expect(routeNames.filter((name) => !inspectedNames.includes(name))).toEqual([]);
  });

  test('inspects every sheet', () => {
    const sheetNames = readSources('apps/mobile/src', /(?<!\.test)\.tsx$/)
      .filter(({ text }) => /<(Confirm|Task)?Sheet\s/.test(text))
      .map(({ path }) => `${basename(dirname(path))}/${basename(path, '.tsx')}`);

    expect(sheetNames.filter((name) => !inspectedNames.includes(name)).sort()).toEqual(
      EXEMPT_SHEETS,
    );
  });
});
