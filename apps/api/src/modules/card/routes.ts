import { z } from 'zod';

import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import { ownCardFieldsSchema, recordSchemas } from '../records/schemas';
import { createOwnCard, replaceOwnCardLink } from './service';
import { createPassUrl } from './walletPass';

export const cardRoutes = [
  defineRoute(
    {
      operationId: 'createOwnCard',
      summary: 'Create the own card, or return the existing one unchanged',
      method: 'post',
      path: '/own-card',
      access: 'owner',
      body: ownCardFieldsSchema,
      response: recordSchemas.ownCard,
    },
    ({ ownerId, body }, dependencies: Dependencies) => createOwnCard(dependencies, ownerId, body),
  ),

  defineRoute(
    {
      operationId: 'replaceOwnCardLink',
      summary: 'Replace the slug. The old link stops working and its visitors stay.',
      method: 'post',
      path: '/own-card/link',
      access: 'owner',
      response: recordSchemas.ownCard,
    },
    ({ ownerId }, dependencies: Dependencies) => replaceOwnCardLink(dependencies, ownerId),
  ),

  defineRoute(
    {
      operationId: 'createWalletPassLink',
      summary: 'Create a short-lived URL that serves the signed wallet pass',
      method: 'post',
      path: '/own-card/pass-link',
      access: 'owner',
      response: z.object({ url: z.string() }),
    },
    async ({ ownerId }, dependencies: Dependencies) => ({ url: await createPassUrl(dependencies, ownerId) }),
  ),
];
