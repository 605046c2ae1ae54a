import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = 'output/screenshots';
const MAX_HEIGHT = 2400;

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

/** Saves the page in both themes, and fails the test on a serious accessibility violation. */
export async function captureScreenshot(
  page: Page,
  name: string,
  { isFullHeight }: CaptureOptions = {},
): Promise<void> {
  const viewport = page.viewportSize();
  if (isFullHeight) {
    const height = Math.min(viewport.height + (await page.evaluate(measureOverflow)), MAX_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    const path = `${SCREENSHOT_DIRECTORY}/${viewport.width}/${name}-${colorScheme}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
  await page.setViewportSize(viewport);
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
