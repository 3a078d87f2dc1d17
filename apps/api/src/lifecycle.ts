import { once } from 'node:events';
import type { Server } from 'node:http';

import { deleteExpiredRows } from './cleanup';
import { stopListener } from './core/listener';
import type { Dependencies } from './dependencies';

const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;

/** Deletes expired rows periodically until SIGTERM or SIGINT, then finishes open requests and closes the database. */
export async function serveUntilShutdown(
  server: Server,
  { database, logger, getCurrentTime }: Dependencies,
): Promise<void> {
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, getCurrentTime()).catch((error) => logger.error({ err: error }, 'Cleanup failed'));
  }, CLEANUP_INTERVAL_MS);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  clearInterval(cleanupTimer);
  await stopListener(server);
  await database.$client.end();
}
