import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';
import { createClient } from './client';
import { createEntitlementApi } from './entitlementApi';
import { createEventApi } from './eventApi';
import { createPhotoApi } from './photoApi';
import { createRecordApi } from './recordApi';

/**
 * Creates the functions of each resource at adapters.apiUrl.
 * @param {() => Promise<string | undefined>} getToken
 */
export function createApi(adapters, getToken) {
  const client = createClient(adapters.apiUrl, getToken);
  return {
    auth: createAuthApi(client),
    account: createAccountApi(client),
    entitlement: createEntitlementApi(client),
    records: createRecordApi(client),
    photos: createPhotoApi(client),
    events: createEventApi(adapters),
  };
}
