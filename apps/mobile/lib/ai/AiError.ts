export type AiErrorKind =
  'ownProviderFailed' | 'ownKeyRequired' | 'offline' | 'timeout' | 'rateLimited' | 'unauthorized' | 'unavailable';

export class AiError extends Error {
  constructor(
    readonly kind: AiErrorKind,
    options?: ErrorOptions,
  ) {
    super(`The AI request failed with ${kind}`, options);
  }
}
