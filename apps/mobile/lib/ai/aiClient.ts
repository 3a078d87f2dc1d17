import { ApiError, type ApiErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import type { SecureStorage } from '../device/secureStorage';
import { AiError, type AiErrorKind } from './AiError';
import { loadAiSettings } from './aiSettings';
import { createOwnKeyProvider } from './ownKeyProvider';
import type { AiClient, AiProvider, AiResponse } from './types';

interface AiClientOptions {
  api: Pick<ApiClient, keyof AiProvider>;
  secureStorage: SecureStorage;
  /** The account's `requiresOwnKey` flag, as last received. */
  isOwnKeyRequired(): boolean;
}

const ERROR_KIND_BY_API_CODE: Partial<Record<ApiErrorCode, AiErrorKind>> = {
  network: 'offline',
  timeout: 'timeout',
  rate_limited: 'rateLimited',
  unauthorized: 'unauthorized',
  own_key_required: 'ownKeyRequired',
};

/** Every method rejects with `AiError` only. */
export function createAiClient({ api, secureStorage, isOwnKeyRequired }: AiClientOptions): AiClient {
  async function runOperation<Output>(
    requestOwnProvider: (provider: AiProvider) => Promise<Output>,
    requestServer: () => Promise<AiResponse<Output>>,
  ): Promise<AiResponse<Output>> {
    try {
      const settings = await loadAiSettings(secureStorage);
      if (settings) return { route: 'ownKey', output: await requestOwnProvider(createOwnKeyProvider(settings)) };
    } catch (cause) {
      // Unreadable settings count too: the text must not go to the server while a key may be stored.
      throw new AiError('ownProviderFailed', { cause });
    }
    if (isOwnKeyRequired()) throw new AiError('ownKeyRequired');

    try {
      return await requestServer();
    } catch (cause) {
      const kind = cause instanceof ApiError ? ERROR_KIND_BY_API_CODE[cause.code] : undefined;
      throw new AiError(kind ?? 'unavailable', { cause });
    }
  }

  return {
    extractCapture: (input) =>
      runOperation(
        (provider) => provider.extractCapture(input),
        () => api.extractCapture(input),
      ),
    interpretMessage: (input) =>
      runOperation(
        (provider) => provider.interpretMessage(input),
        () => api.interpretMessage(input),
      ),
    selectContacts: (input) =>
      runOperation(
        (provider) => provider.selectContacts(input),
        () => api.selectContacts(input),
      ),
    draftFeedback: (input) =>
      runOperation(
        (provider) => provider.draftFeedback(input),
        () => api.draftFeedback(input),
      ),
  };
}
