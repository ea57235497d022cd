import { describe, expect, it, onTestFinished } from 'vitest';

import { createRssFeed } from '@phin/server/adapters/news/rssFeed';

import { startNewsServer } from './newsServer';

const TIME = Date.parse('2027-01-06T10:30:00+07:00');
const HOUR_MS = 3_600_000;

async function fetchAllEntries() {
  const server = await startNewsServer({ clock: { getTime: () => TIME } });
  onTestFinished(() => server.close());
  const { signal } = new AbortController();
  const entryLists = await Promise.all(server.feedConfigs.map((config) => createRssFeed(config).fetchEntries(signal)));
  return entryLists.flat();
}

async function fetchEntryAges() {
  return (await fetchAllEntries()).map((entry) => TIME - entry.publishedAt!);
}

describe('startNewsServer', () => {
  it('has its newest article in the last four hours', async () => {
    const newestAgeMs = Math.min(...(await fetchEntryAges()));

    expect(newestAgeMs).toBeGreaterThanOrEqual(0);
    expect(newestAgeMs).toBeLessThan(4 * HOUR_MS);
  });

  it('has articles older than five months', async () => {
    expect(Math.max(...(await fetchEntryAges()))).toBeGreaterThan(150 * 24 * HOUR_MS);
  });

  it('serves the same articles after a restart', async () => {
    const [entries, laterEntries] = [await fetchAllEntries(), await fetchAllEntries()];

    expect(laterEntries).toEqual(entries.map((entry) => ({ ...entry, url: expect.any(String) })));
  });

  it("links an entry to a page with the entry's headline", async () => {
    const [entry] = await fetchAllEntries();

    const response = await fetch(entry!.url);

    expect(await response.text()).toContain(`<h1>${entry!.headline}</h1>`);
  });
});
