import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import { pullChanges } from './pull';
import { pullQuerySchema, pushEnvelopeSchema, pushRequestSchema, pushResponseSchema, syncPageSchema } from './schemas';
import { pushChanges } from './service';

export const syncRoutes = [
  defineRoute(
    {
      operationId: 'pushChanges',
      summary: 'Apply changes in order. Each is applied or rejected alone, and a replay returns its first result.',
      method: 'post',
      path: '/sync/changes',
      access: 'owner',
      body: pushEnvelopeSchema,
      documentedBody: pushRequestSchema,
      response: pushResponseSchema,
    },
    async ({ ownerId, body }, dependencies: Dependencies) => ({
      results: await pushChanges(dependencies, ownerId, body.changes),
    }),
  ),

  defineRoute(
    {
      operationId: 'pullChanges',
      summary: 'Read one page of the records and deletions after a cursor',
      method: 'get',
      path: '/sync/changes',
      access: 'owner',
      query: pullQuerySchema,
      responseMediaType: 'application/json',
      documentedResponse: syncPageSchema,
    },
    async ({ ownerId, query, response }, { database }: Dependencies) => {
      response.type('json').send(await pullChanges(database, ownerId, query));
    },
  ),
];
