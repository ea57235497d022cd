import type { Topic } from './topic';

export const PROFITABILITY: Topic = [
  {
    condition: ({ roe }) => roe >= 15,
    score: 1,
    vi: [
      'Doanh nghiệp sinh lời tốt, với ROE đạt {roe}.',
      'ROE ở mức {roe} cho thấy vốn của cổ đông được dùng hiệu quả.',
    ],
    en: [
      'The company is highly profitable, with an ROE of {roe}.',
      'An ROE of {roe} shows that equity is put to good use.',
    ],
  },
  {
    condition: ({ roe }) => roe < 8,
    score: -1,
    vi: ['Khả năng sinh lời còn yếu, với ROE ở mức {roe}.'],
    en: ['Profitability is weak, with an ROE of {roe}.'],
  },
  {
    score: 0,
    vi: ['Khả năng sinh lời ở mức vừa phải, với ROE đạt {roe}.'],
    en: ['Profitability is moderate, with an ROE of {roe}.'],
  },
  { score: 0, vi: ['EPS của 4 quý gần nhất là {eps} đồng.'], en: ['Trailing EPS is {eps} VND.'] },
];

export const GROWTH: Topic = [
  {
    condition: ({ profitGrowth }) => profitGrowth > 0,
    score: 1,
    vi: [
      'Lợi nhuận tăng {profitGrowth} so với cùng kỳ.',
      'Kết quả kinh doanh đang đi lên, với lợi nhuận tăng {profitGrowth} so với cùng kỳ.',
    ],
    en: [
      'Profit grew {profitGrowth} year on year.',
      'The business is improving, with profit up {profitGrowth} year on year.',
    ],
  },
  {
    condition: ({ profitGrowth }) => profitGrowth < 0,
    score: -1,
    vi: [
      'Lợi nhuận giảm {profitGrowth} so với cùng kỳ.',
      'Kết quả kinh doanh đang đi xuống, với lợi nhuận giảm {profitGrowth} so với cùng kỳ.',
    ],
    en: [
      'Profit fell {profitGrowth} year on year.',
      'The business is slowing, with profit down {profitGrowth} year on year.',
    ],
  },
];

export const LEVERAGE: Topic = [
  {
    condition: ({ debtToEquity }) => debtToEquity >= 0 && debtToEquity < 1,
    score: 0,
    vi: ['Đòn bẩy thấp, khi nợ chỉ bằng {debtToEquity} lần vốn chủ sở hữu.'],
    en: ['Leverage is low, with debt at {debtToEquity} times equity.'],
  },
  {
    score: 0,
    vi: ['Nợ bằng {debtToEquity} lần vốn chủ sở hữu, con số cần được đặt trong đặc thù của ngành.'],
    en: ['Debt is {debtToEquity} times equity, which has to be read against the norms of the sector.'],
  },
];

export const EARNINGS_MULTIPLE: Topic = [
  {
    condition: ({ pe, sectorPe }) => pe < sectorPe * 0.9,
    score: 1,
    vi: [
      'P/E {pe} lần thấp hơn mức trung vị {sectorPe} lần của ngành.',
      'Với P/E {pe} lần, {symbol} rẻ hơn mặt bằng ngành là {sectorPe} lần.',
    ],
    en: [
      'A P/E of {pe} is below the sector median of {sectorPe}.',
      'At a P/E of {pe}, {symbol} is cheaper than its sector at {sectorPe}.',
    ],
  },
  {
    condition: ({ pe, sectorPe }) => pe > sectorPe * 1.1,
    score: -1,
    vi: [
      'P/E {pe} lần cao hơn mức trung vị {sectorPe} lần của ngành.',
      'Giá đã phản ánh nhiều kỳ vọng, với P/E {pe} lần so với {sectorPe} lần của ngành.',
    ],
    en: [
      'A P/E of {pe} is above the sector median of {sectorPe}.',
      'Much is already priced in, at a P/E of {pe} against {sectorPe} for the sector.',
    ],
  },
  {
    score: 0,
    vi: ['P/E {pe} lần sát với mức {sectorPe} lần của ngành.'],
    en: ["A P/E of {pe} is close to the sector's {sectorPe}."],
  },
  {
    score: 0,
    vi: ['Không có P/E để so với ngành, vì vậy chỉ có thể đối chiếu {symbol} với lịch sử của chính nó.'],
    en: ['There is no P/E to compare with a sector, so {symbol} can only be set against its own history.'],
  },
];

export const BOOK_MULTIPLE: Topic = [
  {
    score: 0,
    vi: ['P/B ở mức {pb} lần, trong khi ngành là {sectorPb} lần.'],
    en: ['P/B is {pb}, against {sectorPb} for the sector.'],
  },
];

export const YEAR_RANGE: Topic = [
  {
    score: 0,
    vi: ['Giá {close} nằm trong biên độ 52 tuần từ {low52w} đến {high52w}.'],
    en: ['The price of {close} compares with a 52-week range of {low52w} to {high52w}.'],
  },
];

export const SECTOR_MOVE: Topic = [
  {
    condition: ({ sectorGainerCount, sectorLoserCount }) => sectorGainerCount > sectorLoserCount,
    score: 1,
    vi: ['Sắc xanh chiếm ưu thế trong nhóm {sector}, với {sectorGainerCount} mã tăng và {sectorLoserCount} mã giảm.'],
    en: ['Buyers led the {sector} sector, with {sectorGainerCount} of its stocks up and {sectorLoserCount} down.'],
  },
  {
    condition: ({ sectorGainerCount, sectorLoserCount }) => sectorGainerCount < sectorLoserCount,
    score: -1,
    vi: ['Sắc đỏ chiếm ưu thế trong nhóm {sector}, với {sectorLoserCount} mã giảm và {sectorGainerCount} mã tăng.'],
    en: ['Sellers led the {sector} sector, with {sectorLoserCount} of its stocks down and {sectorGainerCount} up.'],
  },
  {
    condition: ({ sectorGainerCount, sectorLoserCount }) => sectorGainerCount === sectorLoserCount,
    score: 0,
    vi: ['Nhóm {sector} phân hóa, với số mã tăng và giảm ngang nhau.'],
    en: ['The {sector} sector was mixed, with as many stocks up as down.'],
  },
];

export const SECTOR_PROFITABILITY: Topic = [
  {
    score: 0,
    vi: ['Một doanh nghiệp điển hình trong ngành có ROE {sectorRoe} và được trả P/E {sectorPe} lần.'],
    en: ['A typical company in the sector has an ROE of {sectorRoe} and trades at a P/E of {sectorPe}.'],
  },
];
