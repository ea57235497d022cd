import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseNewsEntries } from '../../adapters/news/parseNewsEntries';
import { buildRssDocument } from '../../testing/newsFixtures';
import { connectTestDatabase } from '../../testing/testDatabase';
import { listNews } from './newsQueries';
import { storeEntries, type PollResult, type TaggedEntry } from './storeEntries';

const POLL_TIME = '2026-03-02T03:00:00.000Z';
const NEXT_DAY = Date.parse('2026-03-03T03:00:00Z');
const ENTRY: TaggedEntry = {
  guid: null,
  headline: 'FPT báo lãi',
  summary: '',
  url: 'https://news.example/1',
  publishedAt: null,
  symbols: ['FPT'],
};
const OTHER_URL = 'https://news.example/2';

async function createStore() {
  const { database } = await connectTestDatabase();
  return {
    storePoll: (entries: Partial<TaggedEntry>[], poll?: Partial<PollResult>) =>
      storeEntries(database, {
        source: 'Example',
        category: 'stocks',
        time: Date.parse(POLL_TIME),
        entries: entries.map((entry) => ({ ...ENTRY, ...entry })),
        ...poll,
      }),
    listItems: async (symbols?: string[]) => (await listNews(database, { symbols })).items,
  };
}

describe('storeEntries', () => {
  it('keeps the time at which an entry without a date or guid was first seen', async () => {
    const { storePoll, listItems } = await createStore();

    await storePoll([{}]);
    await storePoll([{}], { time: NEXT_DAY });

    expect(await listItems()).toMatchObject([{ publishedAt: POLL_TIME }]);
  });

  it('replaces a date in the future with the time of the poll', async () => {
    const { storePoll, listItems } = await createStore();

    await storePoll([{ publishedAt: NEXT_DAY }]);

    expect(await listItems()).toMatchObject([{ publishedAt: POLL_TIME }]);
  });

  it.each([
    ['link', [{ guid: 'a' }, { guid: 'b', headline: 'Tin khác' }]],
    ['guid', [{ guid: 'a' }, { guid: 'a', headline: 'Tin khác', url: OTHER_URL }]],
    ['text and day', [{}, { url: OTHER_URL }]],
  ])('keeps the first of two entries with one %s over repeated polls', async (_key, entries) => {
    const { storePoll, listItems } = await createStore();

    await storePoll(entries);
    await storePoll(entries);

    expect(await listItems()).toMatchObject([{ headline: 'FPT báo lãi', url: 'https://news.example/1' }]);
  });

  it('keeps equal guids of two sources apart', async () => {
    const { storePoll, listItems } = await createStore();

    await storePoll([{ guid: '1' }]);
    await storePoll([{ guid: '1', url: OTHER_URL }], { source: 'Other' });

    expect(await listItems()).toHaveLength(2);
  });

  it('applies a correction to the stored item', async () => {
    const { storePoll, listItems } = await createStore();
    await storePoll([{ guid: 'a' }]);
    const [originalItem] = await listItems();
    const correction = { headline: 'FOX báo lãi', url: OTHER_URL, symbols: ['FOX'] };

    await storePoll([{ guid: 'a', ...correction }], { time: NEXT_DAY });

    expect(await listItems(['FOX'])).toEqual([{ ...originalItem, ...correction }]);
  });

  it('removes a tag that a correction drops', async () => {
    const { storePoll, listItems } = await createStore();
    await storePoll([{}]);

    await storePoll([{ symbols: ['FOX'] }]);

    expect(await listItems(['FPT'])).toEqual([]);
  });

  it('does not let another feed rewrite an item', async () => {
    const { storePoll, listItems } = await createStore();

    await storePoll([{}]);
    await storePoll([{ headline: 'Tin khác' }], { source: 'Other' });

    expect(await listItems()).toMatchObject([{ headline: 'FPT báo lãi', source: 'Example' }]);
  });

  it('stores whatever the reader makes of a damaged feed', async () => {
    const { storePoll } = await createStore();
    const item = {
      guid: 'a1',
      description: '<![CDATA[<p>Lãi &amp; lỗ</p>]]>',
      pubDate: 'Sat, 05 Sep 25 17:09:00 +0700',
    };
    const document = buildRssDocument([item, { ...item, guid: 'a2' }]);
    const fragment = fc.oneof(
      fc.constantFrom(
        '<',
        '>',
        '&',
        '\0',
        '&#0;',
        '&#xD800;',
        ']]>',
        '<![CDATA[',
        '<!--',
        '</item>',
        '<item>',
        'ệ'.repeat(9_000),
      ),
      fc.string({ unit: 'binary', maxLength: 8 }),
    );
    const storeDocument = async (text: string) => {
      await storePoll(parseNewsEntries(Buffer.from(text), { url: 'https://news.example/rss', encoding: 'utf-8' }));
    };

    const property = fc.asyncProperty(
      fc.nat(document.length),
      fc.nat(20),
      fragment,
      async (index, removedLength, text) => {
        const damagedDocument = document.slice(0, index) + text + document.slice(index + removedLength);
        const outcome = await storeDocument(damagedDocument).then(() => 'stored', String);
        expect(outcome).toMatch(/^stored$|(Invalid|Unrecognized) feed format$/);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 300, plugins: [fc.unbiased()] });
  });
});
