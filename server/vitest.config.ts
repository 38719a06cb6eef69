import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker holds a pool of 10 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'main',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: ['test/faults/**'],
          globalSetup: 'test/createTemplateDatabase.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          globalSetup: 'test/createTemplateDatabase.ts',
          fileParallelism: false,
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
