import { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { ApiError, convertToApiError, hasErrorCode } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface TransportOptions {
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  onUnauthorized(): void;
}

/** Sends requests to the Wellmet server. It rejects with `ApiError` only. */
export class Transport {
  private readonly http: AxiosInstance;
  private token: string | null = null;
  private sessionController = new AbortController();

  constructor(private readonly options: TransportOptions) {
    this.http = create({ baseURL: options.baseUrl, adapter: options.httpAdapter, timeout: REQUEST_TIMEOUT_MS });
  }

  /** Cancels the previous token's requests, so that no response crosses from one account to another. */
  setToken(token: string | null): void {
    this.sessionController.abort();
    this.sessionController = new AbortController();
    this.token = token;
  }

  async sendPublic<Output>(request: AxiosRequestConfig): Promise<Output> {
    try {
      return (await this.http.request<Output>(request)).data;
    } catch (error) {
      throw isAxiosError(error) ? convertToApiError(error) : error;
    }
  }

  async sendAsOwner<Output>(request: AxiosRequestConfig): Promise<Output> {
    if (!this.token) throw new ApiError('unauthorized', `${request.url} requires a session token`);
    try {
      return await this.sendPublic<Output>({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${this.token}` },
        signal: this.sessionController.signal,
      });
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) this.options.onUnauthorized();
      throw error;
    }
  }
}
