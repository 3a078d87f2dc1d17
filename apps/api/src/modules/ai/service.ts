import { HttpError } from '../../core/errors';
import { consumeRateLimit } from '../../core/rateLimit';
import type { Dependencies } from '../../dependencies';
import { getAccount } from '../auth/users';
import type { AiRoute } from './aiRoute';
import type { AiRouteName } from './schemas';

/** Returns the output of the first route that answers. `runOperation` returns undefined where a route lacks it. */
export async function runAiOperation<Output>(
  dependencies: Dependencies,
  ownerId: string,
  runOperation: (route: AiRoute) => Promise<Output> | undefined,
): Promise<{ route: AiRouteName; output: Output }> {
  const { aiChain, database, logger } = dependencies;
  const account = await getAccount(database, ownerId);
  if (account.requiresOwnKey) {
    throw new HttpError('own_key_required', 'requiresOwnKey is set, so this account cannot use the default provider');
  }
  await consumeRateLimit(dependencies, 'aiCallsPerAccount', ownerId);

  for (const route of aiChain) {
    try {
      const output = await runOperation(route);
      if (output) return { route: route.name, output };
    } catch (error) {
      logger.warn({ err: error, aiRoute: route.name }, 'AI route failed');
    }
  }
  throw new HttpError('unavailable', 'No AI route could answer this operation');
}
