import { defineConfig } from 'vitest/config';

// Without isolation, the test files of one worker load the server's dependencies once.
export default defineConfig({ test: { isolate: false, testTimeout: 60_000 } });
