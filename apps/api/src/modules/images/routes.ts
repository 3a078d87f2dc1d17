import { z } from 'zod';

import { idSchema } from '../../core/fields';
import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import { imageFileNameSchema } from '../records/schemas';
import { readImage, storeImage } from './service';

const imageContract = {
  path: '/contacts/{contactId}/images/{fileName}',
  access: 'owner',
  params: z.object({ contactId: idSchema, fileName: imageFileNameSchema }),
} as const;

export const imageRoutes = [
  defineRoute(
    {
      ...imageContract,
      operationId: 'uploadContactImage',
      summary: 'Store a card image of at most 10 MB, re-encoded as JPEG',
      method: 'put',
      requestMediaTypes: ['image/jpeg', 'image/png'],
    },
    ({ ownerId, params, request }, dependencies: Dependencies) =>
      storeImage(dependencies, { ownerId, ...params }, request.body ?? Buffer.alloc(0)),
  ),

  defineRoute(
    {
      ...imageContract,
      operationId: 'downloadContactImage',
      summary: 'Read a card image',
      method: 'get',
      responseMediaType: 'image/jpeg',
    },
    async ({ ownerId, params, response }, dependencies: Dependencies) => {
      const jpeg = await readImage(dependencies, { ownerId, ...params });
      response.type('jpeg').send(jpeg);
    },
  ),
];
