import { AxiosError } from 'axios';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** A failed request. It omits the axios error, whose config holds the token. */
export class ApiError extends Error {
  /** @param {AxiosError} axiosError */
  constructor({ config, response, code }) {
    super(`${config?.method} ${config?.url} failed: status=${response?.status} code=${response?.data?.code ?? code}`);
    this.name = 'ApiError';
    /** @type {number | null} the HTTP status, or null if no response arrived */
    this.status = response?.status ?? null;
    /** @type {import('./schema').components['schemas']['ErrorCode'] | null} */
    this.code = response?.data?.code ?? null;
    this.isTimeout = TIMEOUT_CODES.includes(code);
    /** The Retry-After header in milliseconds, or 0. */
    this.retryAfterMs = (Number(response?.headers['retry-after']) || 0) * 1000;
  }
}

/** Returns whether error is an ApiError with this HTTP status. */
export function hasStatus(error, status) {
  return error instanceof ApiError && error.status === status;
}
