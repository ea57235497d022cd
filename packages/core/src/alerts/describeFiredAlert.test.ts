import { describe, expect, it } from 'vitest';

import { describeFiredAlert } from './describeFiredAlert';

const FIRING = { firedAt: '2026-03-02T03:20:00Z' };

describe('describeFiredAlert', () => {
  it('describes a rising stock in Vietnamese', () => {
    const alert = { ...FIRING, symbol: 'HPG', op: 'above', price: 26_500, firedPrice: 26_550 } as const;

    expect(describeFiredAlert(alert, { kind: 'stock', currency: 'VND' }, 'vi')).toEqual({
      title: 'HPG đã tăng tới ngưỡng 26.500',
      body: 'Giá 26.550 lúc 02/03/2026, 10:20 (giờ Việt Nam).',
    });
  });

  it('describes a falling coin in English', () => {
    const alert = { ...FIRING, symbol: 'XRP-USD', op: 'below', price: 0.5, firedPrice: 0.4987 } as const;

    expect(describeFiredAlert(alert, { kind: 'crypto', currency: 'USD' }, 'en')).toEqual({
      title: 'XRP has fallen to 0.5000',
      body: 'The price was 0.4987 on 2 Mar 2026, 10:20 (Vietnam time).',
    });
  });
});
