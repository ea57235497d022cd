import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';

import { listNewsRoute } from '@phin/core';

import type { NewsFeed } from '../../adapters/news/newsFeed';
import { addTestAssets } from '../../testing/marketFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';

const ENTRY = {
  guid: null,
  headline: 'FPT báo lãi',
  summary: 'Vietcombank cho vay.',
  url: 'https://news.example/1',
  publishedAt: null,
};

function createFeed() {
  const fetchEntries = vi.fn<NewsFeed['fetchEntries']>().mockResolvedValue([ENTRY]);
  return { source: 'Example', category: 'stocks' as const, pollIntervalMs: 50, fetchEntries };
}

async function listItems({ guest }: TestServer) {
  return (await guest.callRoute(listNewsRoute, { query: {} })).items;
}

describe('news polling', () => {
  it('tags the headline and summary, also with assets that are imported later', async () => {
    const server = await createTestServer({ newsFeeds: [createFeed()] });
    await expect.poll(() => listItems(server)).toHaveLength(1);

    await addTestAssets(server, [{ symbol: 'FPT' }, { symbol: 'VCB', shortName: 'Vietcombank' }]);

    await expect.poll(() => listItems(server)).toMatchObject([{ symbols: ['FPT', 'VCB'] }]);
  });

  it('recovers after a failed poll', async () => {
    const feed = createFeed();
    feed.fetchEntries.mockRejectedValueOnce(new Error('HTTP status 503'));

    const server = await createTestServer({ newsFeeds: [feed] });

    await expect.poll(() => listItems(server)).toHaveLength(1);
  });

  it('polls one feed while another hangs', async () => {
    const hangingFeed = createFeed();
    hangingFeed.fetchEntries.mockImplementation((signal) => once(signal, 'abort').then(() => []));

    const server = await createTestServer({ newsFeeds: [hangingFeed, createFeed()] });

    await expect.poll(() => listItems(server)).toHaveLength(1);
  });

  it('does not poll on an instance that is not the leader', async () => {
    const leader = await createTestServer();
    const feed = createFeed();

    await createTestServer({ databaseUrl: leader.context.databaseUrl, newsFeeds: [feed] });

    expect(feed.fetchEntries).not.toHaveBeenCalled();
  });

  it('polls as soon as it becomes the leader, without waiting for the interval', async () => {
    const leader = await createTestServer();
    const feed = { ...createFeed(), pollIntervalMs: 3_600_000 };
    const follower = await createTestServer({ databaseUrl: leader.context.databaseUrl, newsFeeds: [feed] });

    await leader.app.close();

    await expect.poll(() => listItems(follower)).toHaveLength(1);
  });
});
