import { expect, test } from '@playwright/test';
import { addPhotos, breakServiceMethod, openApp, openScreen } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getHeading, pressButton } from '../support/locators';

const createLongText = (length) => 'Weedless wobbling Wasserkugelmontage '.repeat(60).slice(0, length).trim();

function updateRig(page, rigId, fields) {
  return page.evaluate(
    async (options) => {
      const { rigs } = globalThis.retieDev.services;
      const initial = await rigs.getRig(options.rigId);
      await rigs.saveRig({ rig: { ...initial.rig, ...options.fields }, photos: initial.photos, initial });
    },
    { rigId, fields },
  );
}

test('Rigs on the free plan', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Never lose a rig that worked')).toBeVisible();
  await captureScreen(page, 'rigs-empty');

  const { rigs } = await page.evaluate(() => globalThis.retieDev.loadSampleNotebook({ rigCount: 3, sessionCount: 7 }));
  await expect(page.getByRole('button', { name: rigs[2].name })).toBeVisible();
  await captureScreen(page, 'rigs-free-limit', { scrollTo: page.getByText('3 of 3 free rigs used.') });
  await pressButton(page, /Filters/);
  await captureScreen(page, 'rigs-filters-locked');
  await pressButton(page, 'Close');

  await updateRig(page, rigs[0].id, {
    components: [],
    tags: [],
    species: null,
    style: 'other',
    placeLabel: null,
    notes: null,
  });
  await openScreen(page, 'RigDetail', { rigId: rigs[0].id });
  await expect(page.getByText('No parts yet')).toBeVisible();
  await captureScreen(page, 'rig-detail-no-parts');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'rig-detail-menu-locked');
  await pressButton(page, /^Delete$/);
  await captureScreen(page, 'rig-detail-delete');
  await pressButton(page, 'Delete rig');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'rigs-undo');
  await openScreen(page, 'RigDetail', { rigId: rigs[0].id });
  await captureScreen(page, 'rig-detail-deleted');
});

test('Rigs with search and filters', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: { sessionCount: 160 } });
  await addPhotos(page, rigs[1].id, ['At the weir']);
  await captureScreen(page, 'rigs-filled');

  await pressButton(page, /^Sort/);
  await captureScreen(page, 'rigs-sort-menu');
  await pressButton(page, /^Catch rate/);
  await pressButton(page, /Filters/);
  await page.getByRole('radio', { name: 'Stained' }).click();
  await page.getByRole('radio', { name: 'Dusk' }).click();
  await captureScreen(page, 'rigs-filters', { scrollTo: page.getByText('Species', { exact: true }) });
  await captureScreen(page, 'rigs-filters-conditions', { scrollTo: getHeading(page, 'Conditions') });
  await pressButton(page, 'Close');
  await captureScreen(page, 'rigs-what-worked');

  await pressButton(page, 'Show all');
  await page.getByRole('searchbox').fill('marlin');
  await expect(page.getByText('No rigs match')).toBeVisible();
  await captureScreen(page, 'rigs-no-results');
});

test('Rig Detail with photos and variants', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: {} });
  await openScreen(page, 'RigDetail', { rigId: rigs[0].id });
  await expect(getHeading(page, 'Variants')).toBeVisible();
  await captureScreen(page, 'rig-detail');
  await captureScreen(page, 'rig-detail-results', { scrollTo: page.getByRole('listitem').last() });
  await captureScreen(page, 'rig-detail-sessions', { scrollTo: getHeading(page, 'Conditions') });

  await pressButton(page, 'More actions');
  await pressButton(page, /Duplicate as variant/);
  await page.getByLabel('Variant name').fill(rigs[8].variantName);
  await pressButton(page, 'Create variant');
  await expect(page.getByText('This rig already has a variant with that name.')).toBeVisible();
  await captureScreen(page, 'rig-detail-variant-name');
  await pressButton(page, 'Cancel');

  await addPhotos(page, rigs[8].id, ['Tied at the north shore', null, 'First fish of the year']);
  await pressButton(page, new RegExp(`^${rigs[8].variantName},`));
  await expect(getHeading(page, 'Original rig')).toBeVisible();
  await captureScreen(page, 'rig-detail-photos');
  await pressButton(page, /Open photo 1 of 3/);
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Close');
  await captureScreen(page, 'rig-detail-variant', { scrollTo: page.getByRole('listitem').last() });
  await page.evaluate((rigId) => globalThis.retieDev.services.deletion.deleteRig(rigId), rigs[0].id);
  await captureScreen(page, 'rig-detail-parent-deleted', { scrollTo: page.getByRole('listitem').last() });
});

test('Rigs with the longest text', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: { rigCount: 9, sessionCount: 0 } });
  const rigId = rigs[8].id;
  await updateRig(page, rigId, {
    name: createLongText(60),
    variantName: createLongText(60),
    species: createLongText(60),
    placeLabel: createLongText(120),
    notes: createLongText(2000),
    tags: Array.from({ length: 20 }, (_, index) => `${createLongText(27)} ${index}`),
    createdAt: Date.now(),
  });
  await expect(page.getByText('+17')).toBeVisible();
  await captureScreen(page, 'rigs-long-text');
  await addPhotos(page, rigId, [createLongText(140)]);
  await openScreen(page, 'RigDetail', { rigId });
  await expect(page.getByRole('button', { name: 'Open photo 1 of 1' }).getByRole('img')).toBeVisible();
  await captureScreen(page, 'rig-detail-long-text');
  await pressButton(page, /Open photo 1 of 1/);
  await captureScreen(page, 'photo-viewer-long-text');
});

const QUERY_STATES = [
  { state: 'loading', role: 'progressbar', name: 'Loading' },
  { state: 'error', errorMessage: 'disk I/O error', role: 'button', name: 'Try again' },
];

for (const { state, errorMessage, role, name } of QUERY_STATES) {
  test(`Rigs and Rig Detail in the ${state} state`, async ({ page }) => {
    // The rules notice keeps the Rigs tab from loading before its service is replaced.
    await openApp(page, { isFirstLaunch: true });
    await breakServiceMethod(page, 'rigList.getFilterOptions', errorMessage);
    await breakServiceMethod(page, 'rigs.getRig', errorMessage);
    await page.evaluate(() => globalThis.retieDev.services.stores.settings.setState({ hasSeenRulesNotice: true }));
    await expect(page.getByRole(role, { name })).toBeVisible();
    await captureScreen(page, `rigs-${state}`);

    await openScreen(page, 'RigDetail', { rigId: 'unloaded' });
    await expect(getHeading(page, 'Rig')).toBeVisible();
    await captureScreen(page, `rig-detail-${state}`);
  });
}
