import { request } from '@playwright/test';

import { environment } from './environment';

/** Metro builds on the first request, which would otherwise count against the first test's timeout. */
export default async function buildBundle() {
  const client = await request.newContext({ baseURL: environment.appUrl, timeout: 900_000, failOnStatusCode: true });
  const html = await (await client.get('/')).text();
  await client.get(/<script src="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&'));
  await client.dispose();
}
