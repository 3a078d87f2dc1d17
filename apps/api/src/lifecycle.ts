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

  // The listeners stay: npm forwards a terminal's signal a second time, which would end the process at once.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  clearInterval(cleanupTimer);
  await stopListener(server);
  await database.$client.end();
}
