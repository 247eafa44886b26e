import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const LAYOUT_DELAY_MS = 300;

async function findSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/**
 * Saves the current screen as screenshots/<name>-<width>-<scheme>.png for both sizes and both color schemes, and fails
 * the test on a serious or critical axe violation. It ends at 390×844 in the light scheme.
 * @param {{ scrollTo?: import('@playwright/test').Locator }} [options] an element to bring into view at each size
 */
export async function captureScreen(page, name, { scrollTo } = {}) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await scrollTo?.evaluate((element) => element.scrollIntoView({ block: 'start' }));
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
      if (viewport === VIEWPORTS.at(-1))
        expect.soft(await findSeriousViolations(page), `${name} ${colorScheme}`).toEqual([]);
    }
  }
}
