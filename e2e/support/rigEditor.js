import { expect } from '@playwright/test';
import { getButton } from './locators';

/** Adds files through the editor's Library button. Each file is a result of createPhotoFile. */
export async function choosePhotoFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles(files);
}

/** Presses Save, waits for Rig Detail, and returns the result of getRig for the rig that it shows. */
export async function saveAndGetRig(page) {
  await getButton(page, 'Save').click();
  await expect.poll(() => page.evaluate(() => globalThis.retieDev.navigation.getCurrentRoute().name)).toBe('RigDetail');
  return page.evaluate(() => {
    const { navigation, services } = globalThis.retieDev;
    return services.rigs.getRig(navigation.getCurrentRoute().params.rigId);
  });
}
