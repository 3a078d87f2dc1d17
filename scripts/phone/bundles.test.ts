import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { APP_DIRECTORY, createTemporaryDirectory, runExpo } from './expoCli';

const outputDirectory = await createTemporaryDirectory();

async function listBundledFiles(platform: string): Promise<string[]> {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sourceMapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(sourceMapNames.map((name) => readFile(join(bundleDirectory, name), 'utf8')));
  return sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

// The Hermes compiler has no build for Linux on Arm, hence --no-bytecode.
beforeAll(async () => {
  await runExpo(APP_DIRECTORY, ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('contains the native adapters', async () => {
    expect(await listBundledFiles(platform)).toContain('/apps/mobile/lib/device/native/createNativeAdapters.ts');
  });

  it('contains no development or test code', async () => {
    const files = await listBundledFiles(platform);

    expect(files.filter((file) => /^\/apps\/mobile\/(dev\/|test\/|.*__tests__\/)/.test(file))).toEqual([]);
  });
});
