import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { resolvePackagePath } from '../src/paths';

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

const SOURCE_ENTRY_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

/** Runs the production entry on a free loopback port. Rejects with its error output if it exits before listening. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = SOURCE_ENTRY_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: resolvePackagePath('.'),
    env: {
      PORT: '0',
      PUBLIC_URL: 'https://wellmet.example',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@wellmet.example',
      FILE_STORE_DIRECTORY: resolvePackagePath('.data/files'),
      ...environment,
    },
  });
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { address?: { port: number } };
      if (entry.address) resolve(entry.address.port);
    });
    void exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await errorOutput}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    stop() {
      if (!child.killed) child.kill('SIGTERM');
      return exitCode;
    },
  };
}
