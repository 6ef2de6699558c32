import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The server's own MODEL_TIMEOUT_SECONDS bounds each request.
  test: {
    include: ['test/model/*.test.ts'],
    reporters: 'verbose',
    testTimeout: 0,
    hookTimeout: 120_000,
  },
});
