import { describe, expect, it } from 'vitest';

import { getArticleHost } from './articleHost';

describe('getArticleHost', () => {
  it.each([
    ['https://www.news.example/tin/1?a=b', 'news.example'],
    ['https://bank.example@news.example/', 'news.example'],
    ['javascript:alert(1)', null],
  ])('returns the host of %s', (url, expectedHost) => {
    expect(getArticleHost(url)).toBe(expectedHost);
  });
});
