/** Returns the API address of a release build, or null if it is not set. */
export function readApiUrl() {
  return process.env.EXPO_PUBLIC_API_URL ?? null;
}
