import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorResponse } from '@/lib/api/types';

export interface MemoryRequest {
  /** Method and path, such as `POST /sync/changes`. */
  route: string;
  query: Record<string, string | undefined>;
  body: unknown;
  token: string | undefined;
}

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorResponse['error']['code'],
  ) {
    super(`Refused with ${code}`);
  }
}

function readRequest({ method, url, params, data, headers }: InternalAxiosRequestConfig): MemoryRequest {
  return {
    route: `${method?.toUpperCase()} ${url}`,
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
  };
}

/** Lets axios call `handleRequest` in place of the network. */
export function createHttpAdapter(handleRequest: (request: MemoryRequest) => Promise<unknown>): AxiosAdapter {
  return async (config) => {
    const response = { statusText: '', headers: {}, config };
    try {
      const output = await handleRequest(readRequest(config));
      return {
        ...response,
        status: 200,
        data: config.responseType === 'arraybuffer' ? output : JSON.stringify(output),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const data: ErrorResponse = { error: { code: error.code, message: error.message } };
      throw new AxiosError(error.message, undefined, config, undefined, { ...response, status: error.status, data });
    }
  };
}
