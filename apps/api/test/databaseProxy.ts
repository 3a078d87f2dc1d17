import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to the server of `databaseUrl`, so that a test can interrupt the connection. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isInterrupted = false;

  const listener = createServer((socket) => {
    if (isInterrupted) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;

  return {
    url: proxyUrl.href,
    interrupt() {
      isInterrupted = true;
      for (const socket of sockets) socket.destroy();
    },
    resume() {
      isInterrupted = false;
    },
    close: () => listener.close(),
  };
}
