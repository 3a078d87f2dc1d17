import { getIpGroup } from '../../core/clientIp';
import { consumeRateLimit } from '../../core/rateLimit';
import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import { appleSignInSchema, signInWithApple } from './appleSignIn';
import { redeemCode, redeemLinkToken, sendMagicLink } from './magicLink';
import { magicLinkRedemptionSchema, magicLinkRequestSchema, sessionSchema } from './schemas';
import { deleteSession } from './sessions';

export const authRoutes = [
  defineRoute(
    {
      operationId: 'requestMagicLink',
      summary: 'Send a sign-in mail with a link and a code',
      method: 'post',
      path: '/auth/magic',
      access: 'public',
      body: magicLinkRequestSchema,
    },
    async ({ body, request }, dependencies: Dependencies) => {
      await consumeRateLimit(dependencies, 'signInRequestsPerIp', getIpGroup(request.ip));
      await consumeRateLimit(dependencies, 'signInMailsPerAddress', body.email);
      await sendMagicLink(dependencies, body.email, body.locale);
    },
  ),

  defineRoute(
    {
      operationId: 'redeemMagicLink',
      summary: 'Exchange a link token, or an address and its code, for a session',
      method: 'post',
      path: '/auth/magic/redeem',
      access: 'public',
      body: magicLinkRedemptionSchema,
      response: sessionSchema,
    },
    async ({ body, request }, dependencies: Dependencies) => {
      await consumeRateLimit(dependencies, 'signInRequestsPerIp', getIpGroup(request.ip));
      return 'linkToken' in body
        ? redeemLinkToken(dependencies, body.linkToken)
        : redeemCode(dependencies, body.email, body.code);
    },
  ),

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

  defineRoute(
    {
      operationId: 'logOut',
      summary: 'End the current session',
      method: 'post',
      path: '/auth/logout',
      access: 'owner',
    },
    ({ request }, { database }: Dependencies) => deleteSession(database, request),
  ),
];
