import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import englishTexts from '../../apps/mobile/assets/locales/en.json';
import { dependencies } from '../../apps/mobile/package.json';

import { APP_DIRECTORY, createTemporaryDirectory, REPOSITORY_DIRECTORY, runExpo } from './expoCli';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
];

const projectDirectory = await createTemporaryDirectory();

function readProjectFile(path: string): Promise<string> {
  return readFile(join(projectDirectory, path), 'utf8');
}

async function readUsageDescriptions(path: string, pattern: RegExp): Promise<Record<string, string>> {
  const matches = (await readProjectFile(path)).matchAll(pattern);
  return Object.fromEntries([...matches].map(([, key, text]) => [key, text]));
}

function getPermissionName(element: string): string | undefined {
  return /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1];
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    await cp(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  await symlink(join(REPOSITORY_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
});

describe('the iOS project', () => {
  it("declares only the app's own permission texts", async () => {
    const pattern = /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g;

    expect(await readUsageDescriptions('ios/Wellmet/Info.plist', pattern)).toEqual(englishTexts.ios);
  });

  it.each(['en', 'de'])('has every permission text in %s', async (language) => {
    const path = `ios/Wellmet/Supporting/${language}.lproj/InfoPlist.strings`;

    const texts = await readUsageDescriptions(path, /(\w+UsageDescription)"? = "(.+)";/g);

    expect(Object.keys(texts)).toEqual(Object.keys(englishTexts.ios));
  });

  it('requests no entitlement', async () => {
    expect(await readProjectFile('ios/Wellmet/Wellmet.entitlements')).not.toContain('<key>');
  });
});

describe('the Android project', () => {
  const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

  it('declares only permissions that the app uses, including those of its libraries', async () => {
    const manifestPaths = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(join(projectDirectory, path)));
    const manifests = await Promise.all([MANIFEST_PATH, ...manifestPaths].map(readProjectFile));
    const elements: string[] = manifests.join('').match(/<uses-permission\s[^>]+>/g) ?? [];

    const blockedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getPermissionName);
    const names = elements.map(getPermissionName).filter((name) => !blockedNames.includes(name));

    expect(new Set(names)).toEqual(new Set(ANDROID_PERMISSIONS));
  });

  it('disables backups', async () => {
    expect(await readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });
});
