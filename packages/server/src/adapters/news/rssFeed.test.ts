import fastify, { type RouteHandlerMethod } from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';

import { buildRssDocument } from '../../testing/newsFixtures';
import { newsFeedConfigSchema } from './newsFeedConfig';
import { createRssFeed } from './rssFeed';

async function fetchEntries(handler: RouteHandlerMethod, settings: object = {}) {
  const app = fastify({ forceCloseConnections: true }).get('/', handler);
  onTestFinished(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const feed = createRssFeed(newsFeedConfigSchema.parse({ url, source: 'Example', category: 'stocks', ...settings }));
  return feed.fetchEntries(new AbortController().signal);
}

describe('createRssFeed', () => {
  it('sends the configured headers', async () => {
    const entries = await fetchEntries((request) => buildRssDocument([{ title: request.headers['user-agent'] }]), {
      headers: { 'User-Agent': 'Phin' },
    });

    expect(entries).toMatchObject([{ headline: 'Phin' }]);
  });

  it('rejects an error status', async () => {
    await expect(fetchEntries((_request, reply) => reply.code(503).send())).rejects.toThrow('HTTP status 503');
  });

  it('times out when the feed hangs', async () => {
    await expect(fetchEntries((_request, reply) => reply, { requestTimeoutSeconds: 0.05 })).rejects.toThrow(
      'timed out',
    );
  });
});
