import { create } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10000;

/**
 * Creates the axios instance of the app. Every failure rejects with an ApiError.
 * @param {() => Promise<string | undefined>} getToken
 */
export function createClient(apiUrl, getToken) {
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use(async (config) => {
    const token = await getToken();
    if (token && !config.headers.has('Authorization')) config.headers.set('Authorization', `Bearer ${token}`);
    return config;
  });
  client.interceptors.response.use(null, (error) => Promise.reject(new ApiError(error)));

  return client;
}
