import { fileURLToPath } from 'node:url';

/** Resolves a path inside the package. This file and the bundle are both one directory below the package root. */
export function resolvePackagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
