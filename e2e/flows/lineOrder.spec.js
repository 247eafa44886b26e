import { expect, test } from '@playwright/test';
import { openApp, openScreen } from '../support/app';
import { saveAndGetRig } from '../support/rigEditor';
import { getButton } from '../support/locators';

async function openLineOrder(page) {
  const { rigs } = await openApp(page, { isPremium: true, sample: { rigCount: 8, sessionCount: 0 } });
  const rig = rigs.find(({ name }) => name === 'Texas rig');
  await openScreen(page, 'RigEditor', { rigId: rig.id });
  await page.getByRole('button', { name: /^Order on the line/ }).click();
  return rig;
}

test('a part that is dragged by its handle is saved at its new index', async ({ page }) => {
  const rig = await openLineOrder(page);
  const handles = page.getByTestId('drag-handle');

  await handles.nth(3).hover();
  const target = await handles.nth(4).boundingBox();
  await page.mouse.down();
  await expect(page.getByRole('radio', { name: /^4 of 8/ })).toBeChecked();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.75, { steps: 20 });
  await expect.poll(async () => (await handles.nth(4).boundingBox()).y).toBeLessThan(target.y - target.height / 2);
  await page.mouse.up();
  await expect(page.getByRole('radio', { name: /^5 of 8: Other part/ })).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  const expectedIds = [0, 1, 2, 4, 3, 5, 6, 7].map((index) => rig.components[index].id);
  expect((await saveAndGetRig(page)).rig.components.map(({ id }) => id)).toEqual(expectedIds);
});

test('a part that is moved with the buttons stays in view', async ({ page }) => {
  await openLineOrder(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('radio', { name: /^3 of 8/ }).click();

  for (let moveCount = 0; moveCount < 5; moveCount++) await getButton(page, 'Move down').click();

  await expect(page.getByRole('radio', { name: /^8 of 8: Main line/ })).toBeInViewport({ ratio: 0.9 });
});
