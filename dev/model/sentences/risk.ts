import type { Topic } from './topic';

export const VOLATILITY: Topic = [
  {
    condition: ({ volatility, maxDrawdown }) => volatility >= 1.5 || maxDrawdown >= 10,
    score: -1,
    vi: [
      'Giá dao động bình quân {volatility} mỗi ngày và từng sụt {maxDrawdown} trong 50 phiên qua.',
      'Nhịp sụt sâu nhất trong 50 phiên lên tới {maxDrawdown}, với biên độ bình quân {volatility} mỗi ngày.',
    ],
    en: [
      'The price moves {volatility} on an average day and has had a drawdown of {maxDrawdown} within 50 days.',
      'The deepest fall in 50 days reached {maxDrawdown}, with an average daily move of {volatility}.',
    ],
  },
  {
    score: 0,
    vi: [
      'Biến động ở mức thấp, bình quân {volatility} mỗi ngày, và nhịp sụt sâu nhất trong 50 phiên là {maxDrawdown}.',
    ],
    en: ['Volatility is low, at {volatility} on an average day, and the deepest fall in 50 days was {maxDrawdown}.'],
  },
];

export const LIQUIDITY: Topic = [
  {
    condition: ({ averageTradedValue }) => averageTradedValue < 1e9,
    score: -1,
    vi: ['Thanh khoản chỉ {averageTradedValue} mỗi phiên, vì vậy lệnh lớn sẽ khó khớp ở giá mong muốn.'],
    en: ['Only {averageTradedValue} trades on an average day, so a large order would be hard to fill.'],
  },
  {
    score: 0,
    vi: ['Thanh khoản bình quân đạt {averageTradedValue} mỗi phiên.'],
    en: ['About {averageTradedValue} trades on an average day.'],
  },
];

export const SUPPORT_BREAK: Topic = [
  {
    score: -1,
    vi: [
      'Nếu thủng hỗ trợ {support}, áp lực bán có thể tăng nhanh.',
      'Cấu trúc giá sẽ xấu đi nếu hỗ trợ {support} không giữ được.',
    ],
    en: [
      'A break of support at {support} could bring faster selling.',
      'The chart would weaken if support at {support} gives way.',
    ],
  },
];

export const DISTANCE_FROM_HIGH: Topic = [
  {
    condition: ({ high52wDistance }) => high52wDistance <= -20,
    score: -1,
    vi: ['Giá còn thấp hơn đỉnh 52 tuần {high52wDistance}, tức vẫn còn nhiều người kẹt hàng ở vùng cao.'],
    en: ['The price is {high52wDistance} under its 52-week high, which leaves many holders at a loss.'],
  },
  {
    condition: ({ high52wDistance }) => high52wDistance >= -5 && high52wDistance < 0,
    score: 1,
    vi: ['Giá chỉ cách đỉnh 52 tuần {high52wDistance}, vì vậy lượng hàng kẹp phía trên không nhiều.'],
    en: ['The price is within {high52wDistance} of its 52-week high, so little supply waits overhead.'],
  },
];

export const RESISTANCE_BREAK: Topic = [
  {
    score: 1,
    vi: ['Một phiên vượt kháng cự {resistance} sẽ củng cố kịch bản tích cực.'],
    en: ['A close beyond resistance at {resistance} would strengthen the positive case.'],
  },
];

export const TREND_PERSISTENCE: Topic = [
  {
    condition: (_, { trend }) => trend === 'up',
    score: 1,
    vi: ['Các đường trung bình vẫn đứng về phía người mua.'],
    en: ['The moving averages are still on the side of buyers.'],
  },
  {
    condition: (_, { trend }) => trend === 'down',
    score: -1,
    vi: ['Xu hướng giảm có thể kéo dài hơn dự kiến.'],
    en: ['The downtrend may last longer than expected.'],
  },
];

export const UNKNOWN_EVENTS: Topic = [
  {
    score: -1,
    vi: ['Số liệu quá khứ không phản ánh được tin tức hay thay đổi chính sách bất ngờ.'],
    en: ['Past data cannot reflect unexpected news or policy changes.'],
  },
];
