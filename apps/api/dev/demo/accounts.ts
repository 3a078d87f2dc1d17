import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';
import sharp from 'sharp';

import type { Dependencies } from '../../src/dependencies';
import { findOrCreateUser, getAccount } from '../../src/modules/auth/users';
import { createOwnCard } from '../../src/modules/card/service';
import { submitVisitor } from '../../src/modules/card/submissions';
import { storeImage } from '../../src/modules/images/service';
import { pushChanges } from '../../src/modules/sync/service';
import { DEMO_CARD, DEMO_IMAGE_SVG, DEMO_VISITOR } from './content';
import { buildDemoOperations, DEMO_IMAGE } from './operations';

const VISITOR_AGE_MINUTES = 20;

function createUser({ database, getCurrentTime }: Dependencies, email: string): Promise<string> {
  return findOrCreateUser(database, { email, locale: 'en', createdAt: getCurrentTime().toISOString() });
}

/** Returns the id of the account with `email`, which gets only an own card. */
export async function ensureEmptyAccount(dependencies: Dependencies, email: string): Promise<string> {
  const ownerId = await createUser(dependencies, email);
  await createOwnCard(dependencies, ownerId, DEMO_CARD);
  return ownerId;
}

/** Returns the id of the account with `email`, which gets the demo data unless it already has an own card. */
export async function ensureDemoAccount(dependencies: Dependencies, email: string): Promise<string> {
  const ownerId = await createUser(dependencies, email);
  if ((await getAccount(dependencies.database, ownerId)).hasOwnCard) return ownerId;

  const now = dependencies.getCurrentTime();
  const change = { id: randomUUID(), updatedAt: now.toISOString(), operations: buildDemoOperations(now) };
  const [result] = await pushChanges(dependencies, ownerId, [change]);
  if (result?.rejection) throw new Error(`The demo data was rejected: ${result.rejection.message}`);

  await storeImage(
    dependencies,
    { ownerId, ...DEMO_IMAGE },
    await sharp(Buffer.from(DEMO_IMAGE_SVG)).jpeg().toBuffer(),
  );

  const card = await createOwnCard(dependencies, ownerId, DEMO_CARD);
  const getVisitTime = (): Date => subMinutes(now, VISITOR_AGE_MINUTES);
  // The owner's id stands in for the IP group, so that seeding does not use up a real client's rate limit.
  await submitVisitor({ ...dependencies, getCurrentTime: getVisitTime }, card, DEMO_VISITOR, ownerId);
  return ownerId;
}
