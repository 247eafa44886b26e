import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const LAYOUT_DELAY_MS = 300;

/** Runs in the page. */
async function listSeriousViolations() {
  // axe compares a name with the visible words only, so a row that its list cuts off fails whatever its name is.
  function isClipped(element) {
    const { top, bottom } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const bounds = ancestor.getBoundingClientRect();
      if (getComputedStyle(ancestor).overflowY === 'auto' && (top < bounds.top || bottom > bounds.bottom)) return true;
    }
    return false;
  }

  const { violations } = await globalThis.axe.run({ resultTypes: ['violations'], elementRef: true });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => ({ id, ...node })))
    .filter(({ id, element }) => !(id === 'label-content-name-mismatch' && isClipped(element)))
    .map(({ id, html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`);
}

async function findSeriousViolations(page) {
  const hasAxe = await page.evaluate(() => 'axe' in globalThis);
  if (!hasAxe) await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  return page.evaluate(listSeriousViolations);
}

/**
 * Saves the current screen as screenshots/<name>-<width>-<scheme>.png for both sizes and both color schemes, and fails
 * the test on a serious or critical axe violation. It ends at 390×844 in the light scheme.
 * @param {{ scrollTo?: import('@playwright/test').Locator }} [options] an element to bring into view at each size
 */
export async function captureScreen(page, name, { scrollTo } = {}) {
  if (!name.endsWith('loading'))
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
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
  await expect(page.getByText('Retie ran into a problem'), `${name} shows the crash screen`).toHaveCount(0);
}

/** Waits until text is visible, then captures the screen. */
export async function captureWithText(page, name, text, options) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, options);
}
