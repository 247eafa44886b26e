// Test devices whose real sync engine talks to dev/fakeApi in memory, because the React Native presets have no HTTP.
import axios, { AxiosError } from 'axios';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { renderApp } from './renderApp';
import { createTestDevice, openTestServices } from './testDevice';

export const EMAIL = 'angler@example.com';

function createAxiosAdapter(api) {
  return async (config) => {
    const result = api.handleRequest({
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      authorization: config.headers.get('Authorization'),
      body: Buffer.from(config.data ?? ''),
    });
    if (!result) throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    const data = result.body instanceof Uint8Array ? result.body : JSON.stringify(result.body);
    const response = { status: result.status, headers: result.headers ?? {}, data, config };
    if (response.status >= 400) throw new AxiosError(`status=${response.status}`, null, config, null, response);
    return response;
  };
}

/** Creates a fake API, and makes it the transport of every device that is opened afterwards. */
export function installFakeApi() {
  const api = createFakeApi();
  axios.defaults.adapter = createAxiosAdapter(api);
  return api;
}

/** Creates a device of the installed fake API. Its event socket never opens. */
export function createFakeApiDevice() {
  return createTestDevice({ apiUrl: 'https://api.retie.test', createWebSocket: () => ({ close() {} }) });
}

/** Signs in to the fake API, and waits for the first sync. */
export async function signInToFakeApi({ sync }, api, email = EMAIL) {
  await sync.verifyCode(email, api.code);
  await sync.syncNow();
}

/** Opens the services of another phone on the account. It syncs only on `sync.syncNow()`. */
export async function openOtherPhone(api) {
  const services = await openTestServices({ device: createFakeApiDevice(), isPremium: true });
  await signInToFakeApi(services, api);
  return services;
}

/** Like renderApp, on Premium and signed in to a new fake API, which is `api`. The seeded records are synced. */
export async function renderSyncedApp({ seed, device = createFakeApiDevice() } = {}) {
  const api = installFakeApi();
  const app = await renderApp({ device, isPremium: true, seed });
  await signInToFakeApi(app.services, api);
  return { ...app, api };
}
