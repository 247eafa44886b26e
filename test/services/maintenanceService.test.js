import { setImmediate } from 'node:timers/promises';
import { addDraftPhoto } from '../support/builders';
import { openTestServices } from '../support/testDevice';

/** The test adapters resolve without timers, so one turn of the event loop completes the cleanup. */
async function runLaunchCleanup(services) {
  const stop = services.maintenance.start();
  await setImmediate();
  stop();
}

test('launch removes a picked image that was never imported', async () => {
  const services = await openTestServices();
  const { uris } = await services.adapters.photoPicker.takePhoto();
  await runLaunchCleanup(services);
  expect(await services.adapters.files.resolveUri(uris[0])).toBeNull();
});

test('launch keeps the photo of a saved draft, and removes that of a form without a draft', async () => {
  const services = await openTestServices();
  const { contentHash } = await addDraftPhoto(services, 'saved');
  await services.drafts.saveDraft('saved', {});
  await addDraftPhoto(services, 'unsaved');
  await runLaunchCleanup(services);
  expect(await services.photos.listFileHashes()).toEqual([contentHash]);
});
