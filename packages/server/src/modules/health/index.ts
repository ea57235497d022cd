import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';

import { defineRoute } from '@phin/core';

import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';

const getHealthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the database answers',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export function registerHealthModule(app: FastifyInstance, { database }: ServerContext): void {
  registerRoute(
    app,
    getHealthRoute,
    async () => {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' as const };
    },
    { logLevel: 'warn', config: { rateLimit: false } },
  );
}
