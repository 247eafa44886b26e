const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;

/** Returns the API address of a release build without a trailing slash, or null if it is not set or not HTTPS. */
export function readApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!apiUrl) return null;
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    console.error(`EXPO_PUBLIC_API_URL must be an https:// address, so sync is unavailable: value=${apiUrl}`);
    return null;
  }
  return apiUrl.replace(/\/+$/, '');
}
