import { expect, test } from '@playwright/test';
import { breakServiceMethod, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const LONG_SPECIES = 'Westslope cutthroat trout of the upper north fork headwaters';
const LONG_COLOR = 'Green pumpkin with orange and purple flake, chartreuse tail';

const openPatternsTab = (page) => page.getByRole('tab', { name: 'Patterns' }).click();
const loadSample = (page, options) =>
  page.evaluate((sample) => globalThis.retieDev.loadSampleNotebook(sample), options);

test('patterns', async ({ page }) => {
  await openApp(page);
  await openPatternsTab(page);
  await expect(page.getByText('Example, not your data')).toBeVisible();
  await captureScreen(page, 'patterns-locked');

  await page.evaluate(() => globalThis.retieDev.setPremium(true));
  await expect(page.getByText('Log at least 3 sessions to see patterns')).toBeVisible();
  await captureScreen(page, 'patterns-empty');

  await loadSample(page, { sessionCount: 4, seed: 2 });
  await expect(page.getByText('No patterns yet')).toBeVisible();
  await captureScreen(page, 'patterns-no-group');

  await loadSample(page, {});
  const firstStatement = page.getByRole('button', { name: /averaged/ }).first();
  await expect(firstStatement).toBeVisible();
  await captureScreen(page, 'patterns-filled');

  await firstStatement.click();
  await expect(page.getByRole('button', { name: /\d catch(es)?, / }).first()).toBeVisible();
  await captureScreen(page, 'pattern-sessions');
});

test('patterns with the longest text', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: { rigCount: 1, sessionCount: 3 } });
  const components = [{ ...rigs[0].components[0], type: 'lure', color: LONG_COLOR }];
  await page.evaluate((rig) => globalThis.retieDev.services.rigs.saveRig({ rig }), {
    ...rigs[0],
    species: LONG_SPECIES,
    components,
  });
  await openPatternsTab(page);
  await expect(page.getByRole('heading', { name: LONG_SPECIES })).toBeVisible();
  await captureScreen(page, 'patterns-longest');
});

test('patterns that fail to load', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await breakServiceMethod(page, 'patterns.getPatterns', 'disk I/O error');
  await openPatternsTab(page);
  await expect(page.getByText('Couldn’t load your patterns')).toBeVisible();
  await captureScreen(page, 'patterns-error');

  await breakServiceMethod(page, 'patterns.getPatterns');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'patterns-loading');
});
