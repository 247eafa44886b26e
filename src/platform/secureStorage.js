import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Text storage in the iOS Keychain, or encrypted by the Android Keystore. */
export const secureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
