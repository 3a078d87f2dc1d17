import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are both one level below the package, so the path holds for either.
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
