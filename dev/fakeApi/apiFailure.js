const STATUS_BY_CODE = {
  unauthorized: 401,
  subscription_required: 402,
  not_found: 404,
  photo_not_found: 404,
  file_not_uploaded: 404,
  epoch_changed: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  store_unavailable: 503,
};
const DEFAULT_STATUS = 400;
const RETRY_AFTER_SECONDS = 120;

/** Ends a request with the response for an ErrorCode of server/openapi.yaml. */
export class ApiFailure extends Error {
  constructor(code) {
    super(`Fake API failure: code=${code}`);
    this.response = {
      status: STATUS_BY_CODE[code] ?? DEFAULT_STATUS,
      headers: code === 'rate_limited' ? { 'retry-after': String(RETRY_AFTER_SECONDS) } : {},
      body: { code, message: this.message },
    };
  }
}
