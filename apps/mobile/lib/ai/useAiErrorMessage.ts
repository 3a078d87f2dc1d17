import { useTranslation } from 'react-i18next';

import { AiError } from './AiError';

/** Words the rejection of an `AiClient` call for the user. */
export function useAiErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`aiError.${error instanceof AiError ? error.kind : 'unavailable'}`);
}
