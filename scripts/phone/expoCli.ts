import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

export const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile');

const EXPO_CLI = join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');
const BUILD_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Otherwise the CLI writes its event log into the project.
  LOG_EVENTS: devNull,
  NODE_ENV: 'production',
  WELLMET_API_URL: 'https://api.wellmet.example',
};

export async function runExpo(projectDirectory: string, cliArguments: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_ENVIRONMENT },
  });
}

/** The directory is removed after the calling test file. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'wellmet-phone-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
