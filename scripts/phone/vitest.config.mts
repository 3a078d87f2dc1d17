import { defineConfig } from 'vitest/config';

const BUILD_TIMEOUT_MS = 600_000;

export default defineConfig({
  test: { root: import.meta.dirname, hookTimeout: BUILD_TIMEOUT_MS },
});
