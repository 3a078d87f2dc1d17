import { type AiSettings, aiSettingsSchema } from './aiSettings';
import { ProviderError, type ProviderFailure, requestCompletion } from './chatCompletions';
import { OWN_PROVIDER_TIMEOUT_MS } from './ownKeyProvider';

export type ProviderTestResult = 'ok' | ProviderFailure;

/** Sends one short request that holds none of the user's data. Rejects when `settings` fail `aiSettingsSchema`. */
export async function testProvider(settings: AiSettings): Promise<ProviderTestResult> {
  const deadline = Date.now() + OWN_PROVIDER_TIMEOUT_MS;
  try {
    await requestCompletion(
      aiSettingsSchema.validateSync(settings),
      [{ role: 'user', content: 'Reply with OK.' }],
      deadline,
    );
    return 'ok';
  } catch (error) {
    if (error instanceof ProviderError) return error.failure;
    throw error;
  }
}
