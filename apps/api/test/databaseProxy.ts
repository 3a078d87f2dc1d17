import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to the server of `databaseUrl`, so that a test can interrupt or stall the connection. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isInterrupted = false;

  const listener = createServer((socket) => {
    if (isInterrupted) return socket.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    sockets.add(socket).add(upstream);
    pipeline(socket, upstream, socket, () => {});
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;

  function interrupt() {
    isInterrupted = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: proxyUrl.href,
    interrupt,
    resume() {
      isInterrupted = false;
    },
    /** The open connections stay open and forward nothing. New ones work. */
    stall() {
      for (const socket of sockets) socket.unpipe();
    },
    close() {
      interrupt();
      listener.close();
    },
  };
}
