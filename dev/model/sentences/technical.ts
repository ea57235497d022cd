import type { Topic } from './topic';

export const TREND: Topic = [
  {
    condition: (_, { trend }) => trend === 'up',
    score: 1,
    vi: [
      '{symbol} đang trong xu hướng tăng, với giá {close} giữ trên MA20 ({ma20}) và MA50 ({ma50}).',
      'Ở mức {close}, {symbol} cao hơn MA20 {ma20Distance} và MA20 vẫn nằm trên MA50, cho thấy xu hướng tăng còn nguyên.',
    ],
    en: [
      '{symbol} is in an uptrend, with the price of {close} holding above MA20 ({ma20}) and MA50 ({ma50}).',
      'At {close}, {symbol} stands {ma20Distance} above MA20, which in turn leads MA50, so the uptrend is intact.',
    ],
  },
  {
    condition: (_, { trend }) => trend === 'down',
    score: -1,
    vi: [
      '{symbol} đang trong xu hướng giảm, với giá {close} thấp hơn cả MA20 ({ma20}) lẫn MA50 ({ma50}).',
      'Ở mức {close}, {symbol} thấp hơn MA20 {ma20Distance} và MA20 vẫn nằm dưới MA50, cho thấy bên bán còn chiếm ưu thế.',
    ],
    en: [
      '{symbol} is in a downtrend, with the price of {close} under both MA20 ({ma20}) and MA50 ({ma50}).',
      'At {close}, {symbol} stands {ma20Distance} below MA20, which in turn trails MA50, so sellers remain in control.',
    ],
  },
  {
    score: 0,
    vi: [
      '{symbol} đi ngang ở mức {close}, khi MA20 ({ma20}) và MA50 ({ma50}) chưa cùng xác nhận một xu hướng.',
      'Xu hướng của {symbol} chưa rõ ràng, với giá {close}, MA20 ở {ma20} còn MA50 ở {ma50}.',
    ],
    en: [
      '{symbol} is moving sideways at {close}, as MA20 ({ma20}) and MA50 ({ma50}) do not confirm one direction.',
      '{symbol} has no clear trend: the price is {close}, with MA20 at {ma20} and MA50 at {ma50}.',
    ],
  },
];

export const MOMENTUM: Topic = [
  {
    condition: ({ rsi }) => rsi > 70,
    score: -1,
    vi: ['RSI đạt {rsi}, đã vào vùng quá mua, nơi giá thường dễ rung lắc.'],
    en: ['RSI is {rsi}, in overbought territory, where pullbacks are common.'],
  },
  {
    condition: ({ rsi }) => rsi < 30,
    score: 0,
    vi: ['RSI ở mức {rsi}, đã vào vùng quá bán, cho thấy áp lực cung kéo dài.'],
    en: ['RSI is {rsi}, in oversold territory after sustained selling.'],
  },
  {
    condition: ({ rsi }) => rsi >= 55,
    score: 1,
    vi: [
      'RSI ở mức {rsi} cho thấy động lượng tích cực mà chưa quá mua.',
      'Động lượng nghiêng về bên mua, với RSI đạt {rsi}.',
    ],
    en: [
      'An RSI of {rsi} shows positive momentum without being overbought.',
      'Momentum favours buyers, with RSI at {rsi}.',
    ],
  },
  {
    condition: ({ rsi }) => rsi <= 45,
    score: -1,
    vi: ['RSI ở mức {rsi} cho thấy động lượng còn yếu nhưng chưa quá bán.', 'Lực cầu còn dè dặt, với RSI chỉ {rsi}.'],
    en: ['An RSI of {rsi} shows weak momentum, though not yet oversold.', 'Demand is hesitant, with RSI at {rsi}.'],
  },
  {
    score: 0,
    vi: ['RSI ở mức {rsi}, tức cung và cầu đang khá cân bằng.', 'Động lượng trung tính, với RSI ở mức {rsi}.'],
    en: ['RSI is {rsi}, so supply and demand are evenly matched.', 'Momentum is neutral, with RSI at {rsi}.'],
  },
];

export const LEVELS: Topic = [
  {
    condition: ({ support, resistance }) => support === resistance,
    score: 0,
    vi: ['Giá đứng yên ở {close} suốt 20 phiên, vì vậy chưa hình thành vùng hỗ trợ hay kháng cự đáng tin cậy.'],
    en: ['The price has stayed at {close} for 20 days, so no reliable support or resistance has formed.'],
  },
  {
    score: 0,
    vi: [
      'Hỗ trợ gần nhất ở {support}, còn kháng cự nằm tại {resistance}.',
      'Hai mốc đáng theo dõi là hỗ trợ {support} và kháng cự {resistance}.',
    ],
    en: [
      'The nearest support is {support}, and resistance sits at {resistance}.',
      'The levels to watch are support at {support} and resistance at {resistance}.',
    ],
  },
];
