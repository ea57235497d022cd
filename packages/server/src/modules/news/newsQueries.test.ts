import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { getNewsItemRoute, listNewsRoute, type NewsItem } from '@phin/core';

import { insertTestNews } from '../../testing/newsFixtures';
import { createTestServer } from '../../testing/testServer';

const ITEMS: Partial<NewsItem>[] = [
  { headline: 'A', publishedAt: '2026-03-01T01:00:00Z', symbols: ['VCB', 'FPT'] },
  { headline: 'B', publishedAt: '2026-03-01T02:00:00Z', symbols: ['BTC-USD', 'FPT'], category: 'crypto' },
  { headline: 'C', publishedAt: '2026-03-01T03:00:00Z' },
];

async function createNewsServer(items = ITEMS) {
  const server = await createTestServer();
  return { guest: server.guest, ids: await insertTestNews(server.context.database, items) };
}

function listSymbols(count: number) {
  return Array.from({ length: count }, (_, index) => `S${index}`).join(',');
}

describe('GET /news', () => {
  it.each([
    ['no filter', {}, ['C', 'B', 'A']],
    ['a category', { category: 'crypto' }, ['B']],
    ['overlapping symbols', { symbols: 'fpt,VCB' }, ['B', 'A']],
    ['a category and a symbol', { category: 'stocks', symbols: 'FPT' }, ['A']],
    ['an empty list of symbols', { symbols: '' }, []],
    ['1,000 symbols', { symbols: `${listSymbols(999)},VCB` }, ['A']],
  ] as const)('lists the items for %s, newest first', async (_case, query, expectedHeadlines) => {
    const { guest } = await createNewsServer();

    const { items } = await guest.callRoute(listNewsRoute, { query });

    expect(items.map((item) => item.headline)).toEqual(expectedHeadlines);
  });

  it.each([{}, { symbols: 'FPT,VCB' }])('pages through items of equal time with the filter %j', async (query) => {
    const { guest, ids } = await createNewsServer(Array.from({ length: 45 }, () => ({ symbols: ['FPT', 'VCB'] })));

    const firstPage = await guest.callRoute(listNewsRoute, { query });
    const lastPage = await guest.callRoute(listNewsRoute, { query: { ...query, cursor: firstPage.nextCursor! } });

    expect([...firstPage.items, ...lastPage.items].map((item) => item.id)).toEqual(ids.toSorted().toReversed());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each([
    ['1,001 symbols', { symbols: listSymbols(1_001) }],
    ['a malformed cursor', { cursor: 'next' }],
  ])('returns 400 for %s', async (_case, query) => {
    const { guest } = await createNewsServer();

    expect((await guest.sendRequest(listNewsRoute, { query })).statusCode).toBe(400);
  });
});

describe('GET /news/:id', () => {
  it('returns the item', async () => {
    const item = {
      id: randomUUID(),
      category: 'stocks' as const,
      headline: 'VCB báo lãi',
      summary: 'Tóm tắt',
      source: 'Example',
      url: 'https://news.example/1',
      publishedAt: '2026-03-01T01:00:00.000Z',
      symbols: ['VCB', 'FPT'],
    };
    const { guest } = await createNewsServer([item]);

    expect(await guest.callRoute(getNewsItemRoute, { params: { id: item.id } })).toEqual(item);
  });

  it('returns 404 for an unknown id', async () => {
    const { guest } = await createNewsServer();

    expect((await guest.sendRequest(getNewsItemRoute, { params: { id: randomUUID() } })).statusCode).toBe(404);
  });
});
