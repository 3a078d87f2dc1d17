import { execFileSync } from 'node:child_process';
import { cp, mkdir, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import packageJson from '../package.json';
import { resolvePackagePath } from '../src/paths';

/** Fills `releaseDirectory` with the bundle, the files that it reads and the production dependencies only. */
export async function buildRelease(releaseDirectory: string) {
  execFileSync('npm', ['run', 'build', '--', `--outdir=${join(releaseDirectory, 'dist')}`], {
    cwd: resolvePackagePath('.'),
    stdio: 'pipe',
  });

  for (const name of ['package.json', 'assets', 'migrations']) {
    await cp(resolvePackagePath(name), join(releaseDirectory, name), { recursive: true });
  }

  for (const packageName of Object.keys(packageJson.dependencies)) {
    const linkPath = join(releaseDirectory, 'node_modules', packageName);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(resolvePackagePath(`node_modules/${packageName}`), linkPath);
  }
}
