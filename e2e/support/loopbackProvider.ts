import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const VALID_SETTINGS = { model: 'my-model', key: 'valid-key' };

/** One answer that is valid output for `interpretMessage` and for `selectContacts`. */
const ANSWER = { intent: 'search', question: 'Who keeps bees?', needKind: 'offer', searchTerms: [], results: [] };

function buildResponse(request, body) {
  if (request.url !== '/v1/chat/completions') return [404, { detail: 'Not found' }];
  if (request.headers.authorization !== `Bearer ${VALID_SETTINGS.key}`) return [401, { error: 'Incorrect API key' }];
  if (body.model !== VALID_SETTINGS.model) return [404, { error: 'The model does not exist' }];
  return [200, { choices: [{ message: { content: JSON.stringify(ANSWER) } }] }];
}

/** An OpenAI-compatible provider on a free loopback port that accepts only `VALID_SETTINGS`. */
export async function startLoopbackProvider() {
  const requestBodies = [];
  const server = createServer(async (request, response) => {
    const headers = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*, authorization' };
    if (request.method === 'OPTIONS') return void response.writeHead(204, headers).end();

    const body = await json(request);
    requestBodies.push(body);
    const [status, payload] = buildResponse(request, body);
    response.writeHead(status, { ...headers, 'Content-Type': 'application/json' }).end(JSON.stringify(payload));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    requestBodies,
    stop: () => server.close().closeAllConnections(),
  };
}
