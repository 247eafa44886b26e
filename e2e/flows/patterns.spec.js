import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { getButton } from '../support/locators';

async function logSession(page, rig, { clarityLabel, catches }) {
  await getButton(page, /^(Log a session|Add session)$/).click();
  await page.getByRole('dialog').getByRole('button', { name: rig.name }).click();
  await page.getByRole('textbox', { name: 'Catches', exact: true }).fill(String(catches));
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('radio', { name: clarityLabel }).click();
  await getButton(page, 'Save session').click();
  await expect(getButton(page, 'Add session')).toBeVisible();
}

test('logged sessions become a statement that opens the sessions behind it', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: { rigCount: 1, sessionCount: 0 } });
  const rig = { ...rigs[0], species: 'Pike', conditions: { clarity: null, wind: null, depthM: null, timeOfDay: null } };
  await page.evaluate((changedRig) => globalThis.retieDev.services.rigs.saveRig({ rig: changedRig }), rig);
  await page.getByRole('tab', { name: 'Patterns' }).click();
  await expect(page.getByText('Log at least 3 sessions to see patterns')).toBeVisible();

  await getButton(page, 'Go to Sessions').click();
  for (const catches of [2, 2, 3]) await logSession(page, rig, { clarityLabel: 'Stained', catches });
  await logSession(page, rig, { clarityLabel: 'Clear', catches: 1 });
  await page.getByRole('tab', { name: 'Patterns' }).click();

  await expect(page.getByText('They do not predict conditions or guarantee catches.')).toBeVisible();
  await getButton(
    page,
    /With stained water, your Pike sessions averaged 2\.3 catches \(3 sessions\) vs 1\.0 otherwise\./,
  ).click();
  await expect(page.getByRole('heading', { name: 'Water: Stained' })).toBeVisible();
  await expect(getButton(page, /\d catch(es)?, /)).toHaveCount(3);

  await getButton(page, /Stained, 3 catches/).click();
  await expect(getButton(page, 'Edit session')).toBeVisible();
});
