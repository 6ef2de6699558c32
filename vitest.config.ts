import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,typeset,server,app}/src/**/*.test.ts', '{dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/model/**'],
    // Each worker runs servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
  },
});
