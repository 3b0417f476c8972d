import type { AxiosError } from 'axios';
import type { ErrorResponse } from './types';

/**
 * A failed request. `code` is the server's error code, or "timeout" or "network_error" when the
 * server did not answer. Unlike AxiosError it holds no token, so the query cache can persist it.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    message: string,
  ) {
    super(message);
  }
}

export function toApiError(
  error: AxiosError<Partial<ErrorResponse> | null>,
  hasTimedOut: boolean,
): ApiError {
  const { response } = error;
  if (response?.data?.error) {
    return new ApiError(response.data.error.code, response.status, response.data.error.message);
  }
  // A response without the API's error body comes from a proxy, so it is not the server's refusal.
  return new ApiError(hasTimedOut ? 'timeout' : 'network_error', null, error.message);
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
