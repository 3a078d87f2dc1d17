import { randomUUID } from 'node:crypto';

import { consumeRateLimit } from '../../core/rateLimit';
import { hashToken } from '../../core/tokens';
import type { Dependencies } from '../../dependencies';
import { runOwnerTransaction } from '../sync/transaction';
import { findSubmissionId } from './repository';
import type { OwnCard } from './schemas';
import { cardSubmissions } from './tables';
import type { Visitor } from './visitorForm';

/**
 * Stores a pending visitor and returns the submission's id, which authorizes the vCard download.
 * Repeating the same details on the same UTC day returns the first id and does not count against the rate limit.
 */
export async function submitVisitor(
  dependencies: Dependencies,
  card: OwnCard,
  visitor: Visitor,
  ipGroup: string,
): Promise<string> {
  const { database, getCurrentTime } = dependencies;
  const createdAt = getCurrentTime().toISOString();
  const deduplicationKey = hashToken(JSON.stringify([card.slug, createdAt.slice(0, 10), visitor]));

  const previousId = await findSubmissionId(database, card, 'deduplicationKey', deduplicationKey);
  if (previousId) return previousId;

  await consumeRateLimit(dependencies, 'cardSubmissionsPerIp', ipGroup);

  return runOwnerTransaction(database, card.id, async (transaction, revision) => {
    const concurrentId = await findSubmissionId(transaction, card, 'deduplicationKey', deduplicationKey);
    if (concurrentId) return concurrentId;

    const id = randomUUID();
    await transaction.insert(cardSubmissions).values({
      ...visitor,
      id,
      ownerId: card.id,
      revision,
      slug: card.slug,
      state: 'pending',
      deduplicationKey,
      createdAt,
      updatedAt: createdAt,
    });
    return id;
  });
}
