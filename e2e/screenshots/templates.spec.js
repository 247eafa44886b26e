import { expect, test } from '@playwright/test';
import { RIG_TEMPLATES } from '../../src/domain/templates/rigTemplates';
import { openApp, openScreen } from '../support/app';
import { captureScreen } from '../support/captureScreen';

/** Tall enough for the longest diagram, which then needs no scrolling. */
const TALL_VIEWPORT = { width: 390, height: 1600 };

const captureDiagram = (page, name) =>
  page.getByRole('list', { name: 'Order on the line' }).screenshot({ path: `screenshots/diagram-${name}.png` });

test('classic rigs on the free plan', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'Templates');
  await captureScreen(page, 'templates');

  await page.getByRole('button', { name: /^Texas rig/ }).click();
  await captureScreen(page, 'template-preview');

  await openScreen(page, 'TemplatePreview', { templateId: 'slip-bobber' });
  await captureScreen(page, 'template-locked');
});

test('the diagram of each classic rig and each sample rig', async ({ page }) => {
  const { rigs } = await openApp(page, { isPremium: true, sample: { rigCount: 8, sessionCount: 0 } });
  await page.setViewportSize(TALL_VIEWPORT);
  for (const { id, name } of RIG_TEMPLATES) {
    await openScreen(page, 'TemplatePreview', { templateId: id });
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureDiagram(page, `template-${id}`);
  }
  for (const [index, { id, name }] of rigs.entries()) {
    await openScreen(page, 'RigDetail', { rigId: id });
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureDiagram(page, `sample-${index + 1}`);
  }
});
