const STORAGE_KEY = 'retie.credentials';

/** @typedef {{ token: string, accountId: string, email: string }} Credentials */

/** Keeps the credentials in secure storage. `stores.sync` holds only the address. */
export function createCredentialStorage({ adapters: { secureStorage }, stores }) {
  /** @type {Credentials | null | undefined} undefined until the first read */
  let cachedCredentials;

  return {
    /** @returns {Promise<Credentials | null>} */
    async load() {
      // The iOS keychain outlives an uninstall, and the store does not: a new installation is signed out.
      const { email } = stores.sync.getState();
      if (email === null) return null;
      if (cachedCredentials === undefined) {
        const storedCredentials = JSON.parse(await secureStorage.getItem(STORAGE_KEY));
        // A save or clear during the read is newer than its result.
        if (cachedCredentials === undefined) cachedCredentials = storedCredentials;
      }
      return cachedCredentials?.email === email ? cachedCredentials : null;
    },

    /** @param {Credentials} credentials */
    async save(credentials) {
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
      cachedCredentials = credentials;
    },

    async clear() {
      cachedCredentials = null;
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
