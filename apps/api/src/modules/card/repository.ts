import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { Executor } from '../../core/database';
import { recordSchemas } from '../records/schemas';
import type { OwnCard } from './schemas';
import { cardSubmissions, ownCards, walletPassTokens } from './tables';

async function findCard(executor: Executor, condition: SQL): Promise<OwnCard | undefined> {
  const [row] = await executor.select().from(ownCards).where(condition);
  return row && recordSchemas.ownCard.parse(row);
}

export function findCardByOwner(executor: Executor, ownerId: string): Promise<OwnCard | undefined> {
  return findCard(executor, eq(ownCards.ownerId, ownerId));
}

export function findCardBySlug(executor: Executor, slug: string): Promise<OwnCard | undefined> {
  return findCard(executor, eq(ownCards.slug, slug));
}

export async function findSubmissionId(
  executor: Executor,
  card: OwnCard,
  column: 'id' | 'deduplicationKey',
  value: string,
): Promise<string | undefined> {
  const [submission] = await executor
    .select({ id: cardSubmissions.id })
    .from(cardSubmissions)
    .where(
      and(
        eq(cardSubmissions.ownerId, card.id),
        eq(cardSubmissions.slug, card.slug),
        eq(cardSubmissions[column], value),
      ),
    );
  return submission?.id;
}

export async function findPassTokenOwner(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<string | undefined> {
  const [token] = await executor
    .select()
    .from(walletPassTokens)
    .where(and(eq(walletPassTokens.tokenHash, tokenHash), gt(walletPassTokens.expiresAt, now)));
  return token?.ownerId;
}
