import type { FigureId, Locale } from '@phin/core';

import type { Topic } from './topic';

/** A rise of the figure speaks for a higher price, unless `isNeutral`. */
function createChangeTopic(id: FigureId, subject: Record<Locale, string>, dayCount: number, isNeutral = false): Topic {
  return [
    {
      condition: (values) => values[id] > 0,
      score: isNeutral ? 0 : 1,
      vi: [
        `${subject.vi} tăng {${id}} sau ${dayCount} phiên.`,
        `${subject.vi} đã tăng {${id}} trong ${dayCount} phiên gần nhất.`,
      ],
      en: [
        `${subject.en} rose {${id}} over ${dayCount} days.`,
        `${subject.en} is up {${id}} in the last ${dayCount} days.`,
      ],
    },
    {
      condition: (values) => values[id] < 0,
      score: isNeutral ? 0 : -1,
      vi: [
        `${subject.vi} giảm {${id}} sau ${dayCount} phiên.`,
        `${subject.vi} đã mất {${id}} trong ${dayCount} phiên gần nhất.`,
      ],
      en: [
        `${subject.en} fell {${id}} over ${dayCount} days.`,
        `${subject.en} is down {${id}} in the last ${dayCount} days.`,
      ],
    },
  ];
}

const ASSET = { vi: '{symbol}', en: '{symbol}' };
export const WEEK_MOVE = createChangeTopic('change5d', ASSET, 5);
export const MONTH_MOVE = createChangeTopic('change20d', ASSET, 20);
export const INDEX_MOVE = createChangeTopic('vnindexChange20d', { vi: 'VN-Index', en: 'The VN-Index' }, 20);
export const BITCOIN_MOVE = createChangeTopic('bitcoinChange20d', { vi: 'Bitcoin', en: 'Bitcoin' }, 20);
export const GOLD_MOVE = createChangeTopic(
  'goldChange20d',
  { vi: 'Vàng, kênh trú ẩn quen thuộc,', en: 'Gold, the usual safe haven,' },
  20,
  true,
);
export const OIL_MOVE = createChangeTopic('oilChange20d', { vi: 'Dầu Brent', en: 'Brent crude' }, 20, true);

export const VOLUME: Topic = [
  {
    condition: ({ averageVolume }) => averageVolume === 0,
    score: -1,
    vi: ['{symbol} gần như không có giao dịch trong 20 phiên gần nhất.'],
    en: ['{symbol} has had almost no trades in the last 20 days.'],
  },
  {
    condition: ({ volumeRatio }) => volumeRatio >= 1.3,
    score: 0,
    vi: ['Giao dịch sôi động hẳn lên, với khối lượng gấp {volumeRatio} lần mức bình quân {averageVolume}.'],
    en: ['Trading has picked up, with volume at {volumeRatio} times its average of {averageVolume}.'],
  },
  {
    score: 0,
    vi: ['Khối lượng phiên gần nhất bằng {volumeRatio} lần mức bình quân {averageVolume}, chưa có đột biến.'],
    en: ['The latest volume was {volumeRatio} times its average of {averageVolume}, with no spike.'],
  },
];

export const FOREIGN_FLOW: Topic = [
  {
    condition: ({ foreignNet20d }) => foreignNet20d > 0,
    score: 1,
    vi: ['Khối ngoại mua ròng {foreignNet20d} trong 20 phiên có số liệu gần nhất.'],
    en: ['Foreign investors bought a net {foreignNet20d} over the latest 20 days on record.'],
  },
  {
    condition: ({ foreignNet20d }) => foreignNet20d < 0,
    score: -1,
    vi: ['Khối ngoại bán ròng {foreignNet20d} trong 20 phiên có số liệu gần nhất.'],
    en: ['Foreign investors sold a net {foreignNet20d} over the latest 20 days on record.'],
  },
];

export const FUNDS: Topic = [
  {
    score: 0,
    vi: [
      'Có {fundCount} quỹ công bố nắm giữ, trong đó số quỹ tăng tỷ trọng là {fundIncreaseCount} và giảm là {fundDecreaseCount}.',
    ],
    en: [
      'Of the funds that disclose a holding ({fundCount}), the weight rose in {fundIncreaseCount} and fell in {fundDecreaseCount}.',
    ],
  },
  {
    condition: (_, { asset }) => asset.kind === 'stock',
    score: 0,
    vi: ['Không có số liệu nắm giữ của các quỹ.'],
    en: ['No fund holdings are available.'],
  },
];

export const NEWS: Topic = [
  {
    score: 0,
    vi: [
      '{symbol} vẫn được báo chí nhắc đến, nhưng tin tức chỉ là một phần của tâm lý thị trường.',
      'Dòng tin về {symbol} vẫn đều, và phản ứng của giá là thước đo rõ nhất.',
    ],
    en: [
      '{symbol} is still in the news, though headlines are only part of the mood.',
      'News on {symbol} keeps coming, and the price shows best how it is received.',
    ],
    condition: (_, { headlines = [] }) => headlines.length > 0,
  },
  {
    score: 0,
    vi: ['Không có tin mới về {symbol}, vì vậy tâm lý chỉ đọc được qua diễn biến giá.'],
    en: ['There is no recent news on {symbol}, so the mood can only be read from the price.'],
  },
];
