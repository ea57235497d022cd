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
  let dateHeader = { second: NaN, text: '' };

  /** The app corrects its clock from this header. It is formatted once a second, not for every request. */
  function getDateHeader(): string {
    const second = Math.floor(clock.getTime() / 1000);
    if (second !== dateHeader.second) dateHeader = { second, text: new Date(second * 1000).toUTCString() };
    return dateHeader.text;
  }

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS).header('date', getDateHeader());
    done();
  });
}
