import { defineConfig } from 'vitest/config';

// Some tests start server processes, which takes tens of seconds on a busy machine.
export default defineConfig({ test: { testTimeout: 120_000, hookTimeout: 120_000 } });
