import type { NewsCategory } from '@phin/core';

import { writeCommodityStory } from './stories/commodityStories';
import { writeCompanyStory } from './stories/companyStories';
import { writeCryptoStory } from './stories/cryptoStories';
import { writeMarketStory } from './stories/marketStories';
import type { StoryWriter } from './stories/story';

export interface Publisher {
  slug: string;
  /** Invented. */
  source: string;
  category: NewsCategory;
  /** One article appears at some time in each interval. */
  intervalHours: number;
  /** How many of the newest articles the feed lists. */
  articleCount: number;
  writeStory: StoryWriter;
}

/** The publishers with long intervals reach back months, so that charts have news markers. */
export const PUBLISHERS: readonly Publisher[] = [
  {
    slug: 'nhip-san',
    source: 'Nhịp Sàn',
    category: 'stocks',
    intervalHours: 2,
    articleCount: 12,
    writeStory: writeCompanyStory,
  },
  {
    slug: 'so-co-dong',
    source: 'Sổ Cổ Đông',
    category: 'stocks',
    intervalHours: 30,
    articleCount: 140,
    writeStory: writeCompanyStory,
  },
  {
    slug: 'la-ban-von',
    source: 'La Bàn Vốn',
    category: 'stocks',
    intervalHours: 3,
    articleCount: 11,
    writeStory: writeMarketStory,
  },
  {
    slug: 'mach-khoi',
    source: 'Mạch Khối',
    category: 'crypto',
    intervalHours: 4,
    articleCount: 9,
    writeStory: writeCryptoStory,
  },
  {
    slug: 'ben-hang-hoa',
    source: 'Bến Hàng Hóa',
    category: 'commodities',
    intervalHours: 5,
    articleCount: 9,
    writeStory: writeCommodityStory,
  },
  {
    slug: 'so-cai-so',
    source: 'Sổ Cái Số',
    category: 'crypto',
    intervalHours: 170,
    articleCount: 12,
    writeStory: writeCryptoStory,
  },
  {
    slug: 'can-hang',
    source: 'Cân Hàng Tuần',
    category: 'commodities',
    intervalHours: 190,
    articleCount: 9,
    writeStory: writeCommodityStory,
  },
];
