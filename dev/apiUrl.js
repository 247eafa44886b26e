import Constants from 'expo-constants';

/** Returns the address of the dev server. On a phone that is the host that serves the bundle, not localhost. */
export function getDevApiUrl() {
  const hostName = Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return `http://${hostName}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080}`;
}
