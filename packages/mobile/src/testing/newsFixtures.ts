import type { NewsItem } from '@phin/core';

/** Published two and a half hours before `TEST_TIME`. */
export const TEST_NEWS_ITEM: NewsItem = {
  id: '00000000-0000-4000-8000-0000000000a1',
  category: 'stocks',
  headline: 'Doanh nghiệp công nghệ báo lãi kỷ lục',
  summary: 'Lợi nhuận quý IV tăng nhờ thị trường nước ngoài.',
  source: 'Example',
  url: 'https://news.example/1',
  publishedAt: '2026-03-02T00:30:00.000Z',
  symbols: ['FPT'],
};
