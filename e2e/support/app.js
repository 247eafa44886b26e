const LAUNCH_TIMEOUT_MS = 200000;

/** Waits until the app has opened its notebook, after a page load or a reload. */
export async function waitForApp(page) {
  await page.waitForFunction(() => globalThis.retieDev?.navigation.isReady(), null, { timeout: LAUNCH_TIMEOUT_MS });
  await page.addStyleTag({ content: '[data-testid="dev-menu"], .__expo_fast_refresh { display: none !important; }' });
}

/**
 * Opens the browser preview with an empty notebook.
 * @param {object} [options]
 * @param {object} [options.sample] options of loadSampleNotebook; `{}` loads the default sample
 * @param {string} [options.apiUrl] the sync server. The default is none
 * @returns {Promise<{ rigs: object[], sessions: object[] } | null>} the sample records
 */
export async function openApp(page, { isPremium = false, isFirstLaunch = false, sample = null, apiUrl = null } = {}) {
  await page.addInitScript((overrides) => (globalThis.adapterOverrides = overrides), { apiUrl });
  await page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
  await waitForApp(page);
  return page.evaluate(
    async (options) => {
      const { services, setPremium, loadSampleNotebook } = globalThis.retieDev;
      if (options.isPremium) await setPremium(true);
      const records = options.sample && (await loadSampleNotebook(options.sample));
      if (!options.isFirstLaunch) await services.stores.settings.setState({ hasSeenRulesNotice: true });
      return records;
    },
    { isPremium, isFirstLaunch, sample },
  );
}

/** Navigates straight to a screen. */
export function openScreen(page, name, parameters) {
  return page.evaluate((route) => globalThis.retieDev.navigation.navigate(route.name, route.parameters), {
    name,
    parameters,
  });
}

/** Replaces one service method, such as "rigs.getRig", so that it rejects with message, or never settles without one. */
export function breakServiceMethod(page, methodPath, message) {
  return page.evaluate(
    (options) => {
      const [serviceName, methodName] = options.methodPath.split('.');
      globalThis.retieDev.services[serviceName][methodName] = () =>
        new Promise((resolve, reject) => options.message && reject(new Error(options.message)));
    },
    { methodPath, message },
  );
}

/** Returns a drawn JPEG for a file chooser. The hue makes each photo distinct. */
export async function createPhotoFile(page, { width = 1200, height = 900, hue = 200 } = {}) {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: options.width, height: options.height });
      const context = canvas.getContext('2d');
      context.scale(options.width / 120, options.height / 90);
      const fillPath = (color, pathText) => {
        context.fillStyle = color;
        context.fill(new Path2D(pathText));
      };
      fillPath(`hsl(${options.hue} 70% 82%)`, 'M0 0H120V90H0Z');
      fillPath('hsl(45 95% 70%)', 'M84 22a8 8 0 1 0 16 0a8 8 0 1 0 -16 0');
      fillPath('hsl(150 30% 42%)', 'M0 48L22 26L44 44L66 32L96 48H120V52H0Z');
      fillPath(`hsl(${options.hue} 55% 42%)`, 'M0 48H120V90H0Z');
      fillPath('hsl(70 45% 72%)', 'M34 68Q56 54 76 67L88 60V76L76 69Q56 82 34 68Z');
      return canvas.toDataURL('image/jpeg');
    },
    { width, height, hue },
  );
  return { name: `photo-${hue}.jpg`, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Adds one drawn photo per caption to a saved rig, through the services. */
export async function addPhotos(page, rigId, captions) {
  for (const [index, caption] of captions.entries()) {
    const { buffer } = await createPhotoFile(page, { hue: 200 + index * 17 });
    await page.evaluate(
      async (options) => {
        const { rigs, photos } = globalThis.retieDev.services;
        const initial = await rigs.getRig(options.rigId);
        const photo = { ...(await photos.importPhoto('e2e', options.uri)), caption: options.caption };
        await rigs.saveRig({ rig: initial.rig, photos: [...initial.photos, photo], initial, draftKey: 'e2e' });
      },
      { rigId, caption, uri: `data:image/jpeg;base64,${buffer.toString('base64')}` },
    );
  }
}
