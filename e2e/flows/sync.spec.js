import { expect as baseExpect, test } from '@playwright/test';
import { GO_SERVER_START_TIMEOUT_MS, startGoServer } from '../../test/support/goServer';
import { createPhotoFile, openApp } from '../support/app';
import { pressButton } from '../support/locators';

const EMAIL = 'angler@example.com';
const PHOTO_WIDTH = 1200;

// Two apps and a server share the processor, and one step can span a sync on each phone.
const expect = baseExpect.configure({ timeout: 90000 });

let server;

test.beforeAll(async () => {
  test.setTimeout(GO_SERVER_START_TIMEOUT_MS);
  server = await startGoServer();
});

test.afterAll(() => server.stop());

/** Launches the app on Premium, signs in from Settings, and returns to the Rigs tab. */
async function signIn(page) {
  await openApp(page, { isPremium: true, apiUrl: server.url });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await page.getByLabel('Email address').fill(EMAIL);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await server.getCode(EMAIL));
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Rigs' }).click();
}

async function createRigWithPhoto(page, name) {
  await pressButton(page, 'Create your first rig');
  await page.getByLabel('Name', { exact: true }).fill(name);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await (await fileChooser).setFiles(await createPhotoFile(page, { width: PHOTO_WIDTH }));
  await expect(page.getByText('1 photo')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Log session' })).toBeVisible();
}

test('a rig and its photo appear on a second phone without a refresh', async ({ page, browser }) => {
  test.slow();
  const otherPage = await browser.newPage();
  await signIn(page);
  await signIn(otherPage);

  await createRigWithPhoto(page, 'Dock drop shot');

  await expect(otherPage.getByText('Dock drop shot')).toBeVisible();
  await expect(otherPage.getByAltText('Rig photo')).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
  await otherPage.close();
});
