import { describe, expect, it, onTestFinished } from 'vitest';

import { startServerProcess } from './testing/serverProcess';
import { createTestDatabase } from './testing/testDatabase';

describe('production entry point', () => {
  it('exits with code 0 on SIGTERM while a client keeps a connection open', async () => {
    const server = await startServerProcess({ DATABASE_URL: await createTestDatabase() });
    onTestFinished(async () => {
      await server.stop();
    });
    await fetch(`${server.url}/health`);

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
