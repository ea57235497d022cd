import { describe, expect, it } from 'vitest';

import { convertToPlainText } from './plainText';

describe('convertToPlainText', () => {
  it.each([
    ['<a href="https://news.example/1"><img src="a.jpg" alt="Ảnh"></a></br>Lãi tăng', 'Lãi tăng'],
    ['<h2>Lãi tăng</h2><ul><li>Một</li><li>Hai</li></ul>', 'Lãi tăng Một Hai'],
    ['<script>alert(1)</script><style>p {}</style><!-- x -->Lãi tăng', 'Lãi tăng'],
    ['L&amp;atilde;i&nbsp;t&#259;ng', 'Lãi tăng'],
    ['P/E < 10 và ROE > 15%, M&A <5 tỷ', 'P/E < 10 và ROE > 15%, M&A <5 tỷ'],
    ['<b>P/E &lt; 10</b>', 'P/E < 10'],
    [' Lãi\0\r\n\u200Btăng\uD800 ', 'Lãi tăng'],
  ])('converts %j', (html, expectedText) => {
    expect(convertToPlainText(html, 100)).toBe(expectedText);
  });

  it('shortens a long text at a word boundary', () => {
    expect(convertToPlainText('Lợi nhuận quý ba tăng mạnh', 16)).toBe('Lợi nhuận quý…');
  });

  it('converts deeply nested markup without a stack overflow', () => {
    expect(convertToPlainText(`Lãi tăng${'<b>'.repeat(100_000)}`, 100)).toMatch(/^Lãi tăng/);
  });
});
