import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'src/testing/globalSetup.ts',
    // No test mocks a module, so the files of one worker can load the server's dependencies once.
    isolate: false,
    // Three workers with two servers each stay below PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
