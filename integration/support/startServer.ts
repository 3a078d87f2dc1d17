import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs the real server on a temporary database while the tests last. */
export default async function startServer({ provide }) {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryServer.ts'], {
    cwd: 'apps/api',
    env: { ...process.env, PORT: process.env.INTEGRATION_API_PORT ?? '4101' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  const [firstLine] = await Promise.race([once(createInterface(server.stdout), 'line'), exit]);
  if (server.exitCode !== null) throw new Error(`The server exited with code ${server.exitCode} during its start`);
  provide('apiBaseUrl', /http:\S+/.exec(firstLine)[0]);

  return async () => {
    server.kill();
    await exit;
  };
}
