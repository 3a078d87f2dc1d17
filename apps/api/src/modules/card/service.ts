import { randomInt, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Executor } from '../../core/database';
import { HttpError } from '../../core/errors';
import type { Dependencies } from '../../dependencies';
import { runOwnerTransaction } from '../sync/transaction';
import { findCardByOwner, findCardBySlug } from './repository';
import type { OwnCard, OwnCardFields } from './schemas';
import { ownCards } from './tables';

const SLUG_LENGTH = 8;
/** Omits 0, 1, i, l and o, which are confused when a link is typed or read aloud. */
const SLUG_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';

async function generateUnusedSlug(executor: Executor): Promise<string> {
  const slug = Array.from({ length: SLUG_LENGTH }, () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)]).join('');
  return (await findCardBySlug(executor, slug)) ? generateUnusedSlug(executor) : slug;
}

export async function getOwnCard(executor: Executor, ownerId: string): Promise<OwnCard> {
  const card = await findCardByOwner(executor, ownerId);
  if (!card) throw new HttpError('not_found', 'The account has no own card');
  return card;
}

/** An existing card is returned unchanged, so the request can be retried. */
export function createOwnCard(
  { database, getCurrentTime }: Dependencies,
  ownerId: string,
  fields: OwnCardFields,
): Promise<OwnCard> {
  return runOwnerTransaction(database, ownerId, async (transaction, revision) => {
    const existingCard = await findCardByOwner(transaction, ownerId);
    if (existingCard) return existingCard;

    const card = {
      ...fields,
      id: ownerId,
      slug: await generateUnusedSlug(transaction),
      passSerial: randomUUID(),
      updatedAt: getCurrentTime().toISOString(),
    };
    await transaction.insert(ownCards).values({ ...card, ownerId, revision });
    return card;
  });
}

export function replaceOwnCardLink({ database }: Dependencies, ownerId: string): Promise<OwnCard> {
  return runOwnerTransaction(database, ownerId, async (transaction, revision) => {
    const slug = await generateUnusedSlug(transaction);
    // `updatedAt` stays: a later value would win over edits that a phone made offline.
    await transaction.update(ownCards).set({ slug, revision }).where(eq(ownCards.ownerId, ownerId));
    return getOwnCard(transaction, ownerId);
  });
}
