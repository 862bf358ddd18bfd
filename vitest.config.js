import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Keeps the suite inside PostgreSQL's default 100 connections on a machine with many cores.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/rules/tests/**/*.test.js', 'apps/api/tests/unit/**/*.test.js'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['apps/api/tests/integration/**/*.test.js', '{dev,benchmarks}/tests/**/*.test.js'],
          globalSetup: 'apps/api/tests/support/templateDatabase.js',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
