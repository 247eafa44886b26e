import { expect, test } from '@playwright/test';
import { addPhotos, breakServiceMethod, openApp, openScreen } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/locators';

/** Gives a rig the longest name, notes and first component. */
function saveLongestText(page, rigId) {
  return page.evaluate(async (id) => {
    const { rigs } = globalThis.retieDev.services;
    const { rig } = await rigs.getRig(id);
    const fill = (length) => 'Extra long weedless offset hook '.repeat(70).slice(0, length);
    const component = {
      ...rig.components[0],
      description: fill(120),
      color: fill(60),
      size: fill(60),
      material: fill(60),
      lengthText: fill(60),
    };
    await rigs.saveRig({
      rig: {
        ...rig,
        name: fill(60),
        variantName: fill(60),
        notes: fill(300),
        components: [component, ...rig.components.slice(2)],
      },
    });
  }, rigId);
}

test('Compare', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: {} });
  await openScreen(page, 'Compare', { leftRigId: rigs[0].id });
  await captureScreen(page, 'compare-empty');

  await getButton(page, 'Choose a rig').click();
  await getButton(page, new RegExp(`Texas rig.*${rigs[8].variantName}`))
    .last()
    .click();
  await expect(page.getByText('1 difference')).toBeVisible();
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'compare-all');
  await page.getByRole('radio', { name: 'Changes' }).click();
  await captureScreen(page, 'compare-changes');
  await saveLongestText(page, rigs[8].id);
  await captureScreen(page, 'compare-longest');

  await page.evaluate(() => globalThis.retieDev.setPremium(false));
  await captureScreen(page, 'compare-locked');
});

test('Rebuild', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: {} });
  await addPhotos(page, rigs[9].id, ['Knot', 'Hook']);
  await openScreen(page, 'Rebuild', { rigId: rigs[9].id });
  await captureScreen(page, 'rebuild-start');

  const stepCount = rigs[9].components.length;
  for (let index = 0; index < stepCount - 2; index++) await getButton(page, 'Mark step done').click();
  await captureScreen(page, 'rebuild-variant');
  await getButton(page, 'Mark step done').click({ clickCount: 2 });
  await captureScreen(page, 'rebuild-complete');
  await saveLongestText(page, rigs[9].id);
  await captureScreen(page, 'rebuild-longest', { scrollTo: page.getByRole('checkbox', { name: /^Step 1:/ }) });

  await page.evaluate((rig) => globalThis.retieDev.services.rigs.saveRig({ rig: { ...rig, components: [] } }), rigs[9]);
  await captureScreen(page, 'rebuild-empty');
  await page.evaluate((rigId) => globalThis.retieDev.services.deletion.deleteRig(rigId), rigs[9].id);
  await captureScreen(page, 'rebuild-deleted');
});

for (const [stateName, errorMessage] of [['loading'], ['error', 'disk I/O error']]) {
  test(`Compare and Rebuild, ${stateName}`, async ({ page }) => {
    const { rigs } = await openApp(page, { isPremium: true, sample: {} });
    await breakServiceMethod(page, 'rigs.getRig', errorMessage);
    await openScreen(page, 'Compare', { leftRigId: rigs[0].id });
    await captureScreen(page, `compare-${stateName}`);
    await openScreen(page, 'Rebuild', { rigId: rigs[0].id });
    await captureScreen(page, `rebuild-${stateName}`);
  });
}
