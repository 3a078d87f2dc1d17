import { getIpGroup } from '../../core/clientIp';
import { consumeRateLimit } from '../../core/rateLimit';
import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import { appleSignInSchema, signInWithApple } from './appleSignIn';
import { sessionSchema } from './schemas';

export const appleRoutes = [
  defineRoute(
    {
      operationId: 'signInWithApple',
      summary: 'Exchange an Apple credential for a session',
      method: 'post',
      path: '/auth/apple',
      access: 'public',
      body: appleSignInSchema,
      response: sessionSchema,
    },
    async ({ body, request }, dependencies: Dependencies) => {
      await consumeRateLimit(dependencies, 'signInRequestsPerIp', getIpGroup(request.ip));
      return signInWithApple(dependencies, body);
    },
  ),
];
