import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PHONE, screenshotDirectory, screenshotPattern, SMALL_PHONE } from './settings';

/** Long enough for a fade or a slide to end, on a busy machine too. */
const PATIENCE = 5000;
const LAYOUT_DELAY_MS = 100;
const MAP_RENDER_DELAY_MS = 800;

async function seriousFindings(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource` (1.3 MB by default) twice per run. Skip it once axe is loaded.
  const isAxeLoaded = await page.evaluate(() => 'axe' in globalThis);
  const axeSource = isAxeLoaded ? 'void 0' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    // `region` visits every node, and its findings are never more than moderate.
    .options({ resultTypes: ['violations'], rules: { region: { enabled: false } } })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
        return `${id}: ${element} ${failureSummary}`;
      }),
    );
}

/** Text and controls that cross the screen's edge, other than in a row that scrolls sideways. */
function sidewaysOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const excused = (element: Element | null): boolean =>
      element !== null &&
      (element.matches('[aria-hidden=true], [inert], .maplibregl-map') ||
        /auto|scroll/.test(getComputedStyle(element).overflowX) ||
        excused(element.parentElement));
    const crossing = [...document.querySelectorAll('body *')].filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        [0, innerWidth].some((edge) => left < edge - 1 && right > edge + 1) &&
        (element.matches('button, input, [role=button]') ||
          [...element.childNodes].some((node) => node.nodeValue?.trim())) &&
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !excused(element)
      );
    });
    return [
      ...(document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : []),
      ...crossing.map((element) => `Crosses the edge: ${element.ariaLabel ?? element.textContent}`),
    ];
  });
}

/** What is still found once the screen has had time to come to rest. */
async function lasting(find: () => Promise<string[]>): Promise<string[]> {
  let found = await find();
  const until = Date.now() + PATIENCE;
  while (found.length > 0 && Date.now() < until) found = await find();
  return found;
}

async function waitForRender(page: Page): Promise<void> {
  const mapCount = await page.locator('.maplibregl-map:visible').count();
  await page.waitForTimeout(mapCount > 0 ? MAP_RENDER_DELAY_MS : LAYOUT_DELAY_MS);
}

/** Saves the screen light and dark, at its own size and, for a standard phone, at the small size. */
export async function saveScreenshots(
  page: Page,
  outputDirectory: string,
  name: string,
): Promise<void> {
  const own = page.viewportSize()!;
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const stem = name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-');
  for (const size of own.width === PHONE.width ? [own, SMALL_PHONE] : [own]) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      await page.screenshot({
        path: join(outputDirectory, `${stem}-${size.width}-${colorScheme}.png`),
      });
    }
  }
  await page.setViewportSize(own);
  await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
  await waitForRender(page);
}

/** Exists once axe has passed the state. Playwright empties `outputDir` at the start of a run. */
function getScanMarkerPath(stateName: string): string {
  const key = stateName.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return join(test.info().project.outputDir, '.scanned-states', key);
}

/**
 * Checks the screen as it stands for overflow and, once a run, for accessibility. `name` identifies
 * the state across all journeys and tours, whatever its case and punctuation. A finding fails the
 * journey but lets it go on. With URJAPATH_SCREENSHOTS set, it also saves screenshots.
 */
export function checkpoint(page: Page, name: string, { alwaysScan = false } = {}): Promise<void> {
  async function check(): Promise<void> {
    await page.evaluate(() => document.fonts.ready);
    const markerPath = getScanMarkerPath(name);
    const needsScan = alwaysScan || !existsSync(markerPath);
    const findings = await lasting(async () => [
      ...(needsScan ? await seriousFindings(page) : []),
      ...(await sidewaysOverflow(page)),
    ]);
    expect.soft(findings, `Findings on "${name}"`).toEqual([]);
    if (findings.length === 0) mkdirSync(markerPath, { recursive: true });
    if (screenshotDirectory && screenshotPattern.test(name)) {
      await saveScreenshots(page, screenshotDirectory, name);
    }
  }

  return test.step(`Checkpoint: ${name}`, check, { box: true });
}
