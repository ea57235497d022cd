import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { ApiRoute } from '@phin/core';

import { registerRoute, type RouteInput } from '../../http/registerRoute';
import type { Snapshot } from './snapshot';

/** Sets the status and headers of `reply`, and returns its body. */
function prepareReply(reply: FastifyReply, { body, gzipBody, etag }: Snapshot): Buffer {
  const { headers } = reply.request;
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(etag)) {
    reply.code(304);
    return Buffer.alloc(0);
  }

  reply.type('application/json; charset=utf-8');
  if (!headers['accept-encoding']?.includes('gzip')) return body;
  reply.header('content-encoding', 'gzip');
  return gzipBody;
}

/** Serves `route` without a request log or a rate limit, either of which would cost as much as sending the snapshot. */
export function registerSnapshotRoute<Route extends ApiRoute>(
  app: FastifyInstance,
  route: Route,
  getSnapshot: (input: RouteInput<Route>) => Promise<Snapshot>,
): void {
  const logger = app.log.child({ route: route.path }, { level: 'error' });

  async function sendSnapshot(input: RouteInput<Route>): Promise<Buffer> {
    const snapshot = await getSnapshot(input);
    // Under load, parsing all pending requests and then writing all responses takes less CPU than alternating them.
    await setImmediate();
    return prepareReply(input.reply, snapshot);
  }

  registerRoute(app, route, sendSnapshot, {
    compress: false,
    config: { rateLimit: false },
    childLoggerFactory: () => logger,
  });
}
