import type { Stance } from '@phin/core';

import type { Topic } from './topic';

/** `{specialist}` is the name of the role that is answered. */
export const AGREEMENT: Topic = [
  {
    score: 0,
    vi: [
      'Tôi đồng ý với chuyên gia {specialist}, và các số liệu khác cũng chỉ về hướng đó.',
      'Chuyên gia {specialist} nói đúng, và tôi muốn đi xa hơn.',
    ],
    en: [
      'I agree with the {specialist} analyst, and other figures point the same way.',
      'The {specialist} analyst is right, and I would go further.',
    ],
  },
];

export const OBJECTIONS: Record<Exclude<Stance, 'neutral'>, Topic> = {
  bullish: [
    {
      score: 0,
      vi: [
        'Tôi cho rằng chuyên gia {specialist} đang quá thận trọng.',
        'Sự dè dặt của chuyên gia {specialist} có cơ sở, nhưng chưa phải toàn bộ câu chuyện.',
      ],
      en: [
        'I think the {specialist} analyst is too cautious.',
        'The {specialist} analyst has reason to be careful, but that is not the whole story.',
      ],
    },
  ],
  bearish: [
    {
      score: 0,
      vi: [
        'Tôi cho rằng chuyên gia {specialist} đang xem nhẹ mặt trái.',
        'Bức tranh của chuyên gia {specialist} còn thiếu những điểm yếu.',
      ],
      en: [
        'I think the {specialist} analyst understates the downside.',
        'The picture from the {specialist} analyst leaves out the weak points.',
      ],
    },
  ],
};

export const CHALLENGE: Topic = [
  {
    score: 0,
    vi: [
      'Số đông, trong đó có chuyên gia {specialist}, có thể đang bỏ sót chiều ngược lại.',
      'Khi nhiều người cùng ý với chuyên gia {specialist}, tôi muốn nhìn từ phía còn lại.',
    ],
    en: [
      'The majority, the {specialist} analyst included, may be missing the other side.',
      'With so many agreeing with the {specialist} analyst, the opposite view deserves a hearing.',
    ],
  },
];

export const CONCLUSIONS: Record<Stance, Topic> = {
  bullish: [
    {
      score: 0,
      vi: ['Hội đồng nghiêng về phía tích cực với {symbol}, dù những cảnh báo của Phe Gấu vẫn cần được theo dõi.'],
      en: ["The council leans positive on {symbol}, although the Bear's warnings still need watching."],
    },
  ],
  neutral: [
    {
      score: 0,
      vi: ['Hội đồng chưa ngã ngũ về {symbol}: cả Phe Bò lẫn Phe Gấu đều có số liệu ủng hộ.'],
      en: ['The council is divided on {symbol}: both the Bull and the Bear have figures on their side.'],
    },
  ],
  bearish: [
    {
      score: 0,
      vi: ['Hội đồng nghiêng về phía thận trọng với {symbol}, vì lập luận của Phe Bò còn chờ giá xác nhận.'],
      en: ["The council leans cautious on {symbol}, because the Bull's case still awaits confirmation from the price."],
    },
  ],
};

export const LIMITED_DATA: Topic = [
  {
    score: 0,
    vi: ['Số liệu về {symbol} trong phần của tôi còn quá ít để kết luận.'],
    en: ['There is too little data on {symbol} in my field to draw a conclusion.'],
  },
];

export const CONTRARIAN_ARGUMENTS: Record<Exclude<Stance, 'neutral'>, Topic> = {
  bullish: [
    {
      score: 1,
      vi: [
        'Khi sự bi quan đã lan rộng, nhiều tin xấu thường nằm sẵn trong giá, và hỗ trợ {support} đến giờ vẫn chưa bị phá.',
      ],
      en: [
        'Once pessimism is this widespread, much bad news is usually in the price, and support at {support} has held so far.',
      ],
    },
  ],
  bearish: [
    {
      score: -1,
      vi: [
        'Khi ít người lo lắng, tin tốt thường đã nằm sẵn trong giá, và kháng cự {resistance} đến giờ vẫn chưa bị vượt qua.',
      ],
      en: [
        'When few are worried, good news is usually in the price already, and resistance at {resistance} has held so far.',
      ],
    },
  ],
};
