import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { afterAll, beforeEach } from 'vitest';

export type ProviderReply = (response: ServerResponse) => void;

interface ProviderRequest {
  url?: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: { role: string; content: string }[] };
}

export function replyWithBody(body: object, status = 200): ProviderReply {
  return (response) => response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function replyWithContent(content: unknown, finishReason = 'stop'): ProviderReply {
  return replyWithBody({ choices: [{ finish_reason: finishReason, message: { content } }] });
}

export function replyWithOutput(output: object): ProviderReply {
  return replyWithContent(JSON.stringify(output));
}

/**
 * Starts a loopback chat completions server; await it at the top level of a test file.
 * It sends the queued replies in order, then 500. Replies and requests are cleared before each test.
 */
export async function startProviderServer() {
  const replies: ProviderReply[] = [];
  const requests: ProviderRequest[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: JSON.parse(await text(request)) });
    (replies.shift() ?? replyWithBody({}, 500))(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  beforeEach(() => {
    replies.length = 0;
    requests.length = 0;
  });

  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    queueReplies: (...queued: ProviderReply[]) => replies.push(...queued),
  };
}
