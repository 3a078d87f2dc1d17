import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/ApiError';
import { useToast } from '@/ui/feedback/ToastProvider';

interface RequestState {
  isPending: boolean;
  /** What the last request rejected with, or null. */
  error: unknown;
  /** Does nothing while a request is pending, which guards against a double tap. */
  runRequest(request: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

/** Tracks an action that the user waits for. */
export function useRequest(handleError?: (error: unknown) => void): RequestState {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isPendingRef = useRef(false);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await request();
    } catch (requestError) {
      setError(requestError);
      handleError?.(requestError);
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, error, runRequest, clearError: () => setError(null) };
}

export function useRequestErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('sync');
  return (error) => {
    if (hasErrorCode(error, 'network')) return t('requestError.offline');
    if (hasErrorCode(error, 'timeout')) return t('requestError.timeout');
    if (hasErrorCode(error, 'rate_limited')) return t('requestError.rateLimited');
    if (hasErrorCode(error, 'unauthorized')) return t('requestError.unauthorized');
    return t('requestError.unavailable');
  };
}

/** Like `useRequest`, and reports a failure in a toast. */
export function useRequestWithToast(): RequestState {
  const showToast = useToast();
  const getErrorMessage = useRequestErrorMessage();
  return useRequest((error) => showToast({ variant: 'error', message: getErrorMessage(error) }));
}
