import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { promisify } from 'node:util';

import { StartupError } from './startup';

/** Matches the app's request timeout: a later response has no receiver. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

export async function startListener(handler: RequestListener, host: string, port: number): Promise<Server> {
  const server = createServer(handler).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port}: ${String(error)}`);
  }
  return server;
}

/** Stops accepting connections and resolves when the requests in progress have been answered. */
export async function stopListener(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await promisify(server.close.bind(server))();
  clearTimeout(timeout);
}
