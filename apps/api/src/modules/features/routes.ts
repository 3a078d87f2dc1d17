import { z } from 'zod';

import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';

const serverFeaturesSchema = z
  .object({ publicUrl: z.string(), appleClientId: z.string().nullable(), hasWalletPass: z.boolean() })
  .meta({ id: 'ServerFeatures' });

export const featureRoutes = [
  defineRoute(
    {
      operationId: 'getFeatures',
      summary: 'Report the public URL and which optional services are configured',
      method: 'get',
      path: '/features',
      access: 'public',
      response: serverFeaturesSchema,
    },
    async (_input, { config, apple, passSigner }: Dependencies) => ({
      publicUrl: config.publicUrl,
      appleClientId: apple?.clientId ?? null,
      hasWalletPass: passSigner !== undefined,
    }),
  ),
];
