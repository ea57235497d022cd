import type { FastifyInstance } from 'fastify';

import type { Clock } from '../clock';

/** The API serves only JSON. A route that may be cached replaces `cache-control`. */
const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export function addResponseHeaders(app: FastifyInstance, clock: Clock): void {
  app.addHook('onRequest', (_request, reply, done) => {
    // The app corrects its clock from `date`.
    reply.headers(DEFAULT_HEADERS).header('date', new Date(clock.getTime()).toUTCString());
    done();
  });
}
