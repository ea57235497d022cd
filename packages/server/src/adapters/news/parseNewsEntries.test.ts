import { describe, expect, it } from 'vitest';

import { buildRssDocument } from '../../testing/newsFixtures';
import { parseNewsEntries } from './parseNewsEntries';

const CONFIG = { url: 'https://news.example/rss?key=secret', encoding: 'utf-8' };
const UTF16_DOCUMENT = `<?xml version="1.0" encoding="utf-16"?>${buildRssDocument([{ title: 'Giá vàng' }])}`;

function parseItem(item: Record<string, string | undefined>) {
  return parseNewsEntries(Buffer.from(buildRssDocument([item])), CONFIG)[0];
}

describe('parseNewsEntries', () => {
  it('reads an RSS item', () => {
    const item = { guid: 'a1', title: 'Lãi tăng', description: 'Tóm tắt', pubDate: 'Sat, 05 Sep 26 17:09:00 +0700' };

    expect(parseItem(item)).toEqual({
      guid: 'a1',
      headline: 'Lãi tăng',
      summary: 'Tóm tắt',
      url: 'https://news.example/0',
      publishedAt: Date.parse('2026-09-05T10:09:00Z'),
    });
  });

  it('reads an Atom entry', () => {
    const document = `<feed xmlns="http://www.w3.org/2005/Atom"><entry>
      <id>urn:a1</id><title type="html">&lt;b&gt;Lãi&lt;/b&gt; tăng</title><summary>Tóm tắt</summary>
      <link rel="enclosure" href="https://news.example/a.jpg"/><link href="https://news.example/a1"/>
      <updated>2026-09-05T17:09:00+07:00</updated>
    </entry></feed>`;

    expect(parseNewsEntries(Buffer.from(document), CONFIG)).toEqual([
      {
        guid: 'urn:a1',
        headline: 'Lãi tăng',
        summary: 'Tóm tắt',
        url: 'https://news.example/a1',
        publishedAt: Date.parse('2026-09-05T10:09:00Z'),
      },
    ]);
  });

  it('gives null for a missing date and guid', () => {
    expect(parseItem({})).toMatchObject({ guid: null, publishedAt: null });
  });

  it.each([
    '<![CDATA[<b>Lãi</b> &quot;khủng&quot; &amp; M&amp;A]]>',
    '<![CDATA[&lt;b&gt;L&atilde;i&lt;/b&gt; &amp;quot;khủng&amp;quot; &amp; M&amp;A]]>',
    '&lt;b&gt;Lãi&lt;/b&gt; "khủng" &amp;amp; M&amp;A',
    'Lãi "khủng" &amp; M&amp;A'.normalize('NFD'),
  ])('reads the title and description %s as NFC plain text', (xml) => {
    const expectedText = 'Lãi "khủng" & M&A';

    expect(parseItem({ title: xml, description: xml })).toMatchObject({
      headline: expectedText,
      summary: expectedText,
    });
  });

  it.each([
    ['UTF-8 bytes', Buffer.from(UTF16_DOCUMENT), 'utf-8'],
    ['UTF-16 bytes', Buffer.from(UTF16_DOCUMENT, 'utf16le'), 'utf-16le'],
    ['UTF-16 bytes', Buffer.from(`\uFEFF${UTF16_DOCUMENT}`, 'utf16le'), 'utf-16'],
    ['UTF-16 bytes after a BOM', Buffer.from(`\uFEFF${UTF16_DOCUMENT}`, 'utf16le'), 'utf-8'],
  ])('decodes %s under a UTF-16 declaration', (_case, body, encoding) => {
    expect(parseNewsEntries(body, { ...CONFIG, encoding })).toMatchObject([{ headline: 'Giá vàng' }]);
  });

  it.each([
    ['/tin/1.html', 'https://news.example/tin/1.html'],
    ['https://news.example/tin?id=1&amp;utm_source=rss#top', 'https://news.example/tin?id=1'],
  ])('normalizes the link %s', (link, expectedUrl) => {
    expect(parseItem({ link })?.url).toBe(expectedUrl);
  });

  it.each(['P/E < 10, nợ <5%', '<![CDATA[P/E < 10, nợ <5%]]>'])('keeps the unescaped "<" of %s', (title) => {
    expect(parseItem({ title })?.headline).toBe('P/E < 10, nợ <5%');
  });

  it('uses a permalink guid when the link is missing', () => {
    expect(parseItem({ link: undefined, guid: 'https://news.example/a1' })?.url).toBe('https://news.example/a1');
  });

  it.each([
    { link: 'javascript:alert(1)' },
    { link: 'intent://open' },
    { link: undefined },
    { title: '<![CDATA[<br>]]>' },
  ])('leaves out an item with %j', (item) => {
    expect(parseItem(item)).toBeUndefined();
  });

  it.each(['', '<html><body>503</body></html>', '{"error":true}'])('throws for the body %j', (body) => {
    expect(() => parseNewsEntries(Buffer.from(body), CONFIG)).toThrow('Unrecognized feed format');
  });
});
