import { writeFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page, type ViewportSize } from '@playwright/test';

import { SCREENSHOT_VARIANTS } from './environment';
import { listTextOverflows } from './listTextOverflows';

const SCREENSHOT_DIRECTORY = 'output/screenshots';
const MAX_HEIGHT = 2400;
const VARIANT_TIMEOUT_MS = 10_000;

export interface CaptureOptions {
  /** Grows the viewport until the screen's scrolling content fits. */
  isFullHeight?: boolean;
}

function measureOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function waitForPaint(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      // A lazy image outside the viewport would never complete.
      image.loading = 'eager';
      return image.complete;
    }),
  );
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The theme's own test checks contrast; axe cannot read the artwork behind a text.
    .disableRules(['color-contrast'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

async function resizeViewport(page: Page, size: ViewportSize, options: CaptureOptions) {
  await page.setViewportSize(size);
  if (!options.isFullHeight) return;
  await waitForPaint(page);
  const height = Math.min(size.height + (await page.evaluate(measureOverflow)), MAX_HEIGHT);
  await page.setViewportSize({ ...size, height });
}

async function applyTextSettings(page: Page, language: string | null, fontScale: number) {
  await page.evaluate(
    (settings) => {
      globalThis.previewControls.setLanguage(settings.language);
      globalThis.previewControls.setFontScale(settings.fontScale);
    },
    { language, fontScale },
  );
}

/** Saves the page in each of `SCREENSHOT_VARIANTS`, beside a list of the texts that don't fit. */
async function captureVariants(page: Page, name: string, options: CaptureOptions): Promise<void> {
  const viewport = page.viewportSize();
  for (const variant of SCREENSHOT_VARIANTS) {
    test.setTimeout(test.info().timeout + VARIANT_TIMEOUT_MS);
    const [language, width, textPercent = '100'] = variant.split('-');
    await applyTextSettings(page, language, Number(textPercent) / 100);
    await resizeViewport(page, { ...viewport, width: Number(width) }, options);
    await waitForPaint(page);
    const path = `${SCREENSHOT_DIRECTORY}/${variant}/${name}`;
    await page.screenshot({ path: `${path}.png`, animations: 'disabled', scale: 'css' });
    const overflows = await page.evaluate(listTextOverflows);
    await writeFile(`${path}.txt`, overflows.map((overflow) => `${overflow}\n`).join(''));
  }
  await applyTextSettings(page, null, 1);
  await page.setViewportSize(viewport);
}

/** Saves the page in both themes, and fails the test on a serious accessibility violation. */
export async function captureScreenshot(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  const viewport = page.viewportSize();
  await resizeViewport(page, viewport, options);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    const path = `${SCREENSHOT_DIRECTORY}/${viewport.width}/${name}-${colorScheme}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
  await page.setViewportSize(viewport);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  if (SCREENSHOT_VARIANTS.length > 0) await captureVariants(page, name, options);
}
