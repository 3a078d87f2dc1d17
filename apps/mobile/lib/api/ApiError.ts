import type { AxiosError } from 'axios';

import type { ErrorResponse } from './types';

export type ApiErrorCode = ErrorResponse['error']['code'] | 'network' | 'timeout';

/** For responses without a readable error body, such as a proxy's page or a failed download. */
const ERROR_CODE_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  404: 'not_found',
  410: 'deleted',
  413: 'payload_too_large',
  429: 'rate_limited',
};

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function convertToApiError(error: AxiosError<Partial<ErrorResponse> | undefined>): ApiError {
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'network', error.message);
  }
  const { data, status } = error.response;
  if (data?.error?.code) return new ApiError(data.error.code, data.error.message);
  return new ApiError(ERROR_CODE_BY_STATUS[status] ?? 'unavailable', error.message);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
