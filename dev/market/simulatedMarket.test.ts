import { describe, expect, it } from 'vitest';

import { aggregateCandles, calculatePriceLimits, getTickSize, getVietnamDate } from '@phin/core';

import { createSimulatedMarket } from './simulatedMarket';

const HOLIDAYS = ['2026-11-24'];
const SESSION_TIME = Date.parse('2026-12-02T10:00:00+07:00');
const market = createSimulatedMarket(HOLIDAYS);

describe('simulated market', () => {
  it('has ten years of daily candles', () => {
    expect(getVietnamDate(market.get('FPT')!.getDailyCandles(SESSION_TIME)[0]!.t)).toBe('2016-01-04');
  });

  it('has no stock candle on a weekend or a holiday', () => {
    const days = market.get('FPT')!.getDailyCandles(Date.parse('2026-11-25T16:00:00+07:00'));

    expect(days.slice(-3).map((day) => getVietnamDate(day.t))).toEqual(['2026-11-20', '2026-11-23', '2026-11-25']);
  });

  it('has the same past after the clock has been ahead', () => {
    const otherSeries = createSimulatedMarket(HOLIDAYS).get('HPG')!;
    otherSeries.getDailyCandles(Date.parse('2027-06-01T10:00:00+07:00'));

    expect(otherSeries.getDailyCandles(SESSION_TIME)).toEqual(market.get('HPG')!.getDailyCandles(SESSION_TIME));
  });

  it.each(['FPT', 'SHS', 'ACV', 'VNINDEX', 'PEPE-USD', 'GOLD-USD'])(
    'has %s minute candles that add up to the days',
    (symbol) => {
      const series = market.get(symbol)!;

      const minutes = series.getMinuteCandles(Date.parse('2026-11-30T00:00:00Z'), SESSION_TIME);

      expect(aggregateCandles(minutes, '1D', series.asset.kind)).toEqual(
        series.getDailyCandles(SESSION_TIME).slice(-3),
      );
    },
  );

  describe.each([
    ['FPT', 'HOSE'],
    ['SHS', 'HNX'],
    ['ACV', 'UPCOM'],
  ] as const)('%s on %s', (symbol, exchange) => {
    const days = market.get(symbol)!.getDailyCandles(SESSION_TIME);

    it('has every price on the tick grid', () => {
      const prices = days.flatMap(({ o, h, l, c }) => [o, h, l, c]);

      expect(prices.filter((price) => price % getTickSize(exchange, price) !== 0)).toEqual([]);
    });

    it('has every day inside its band', () => {
      const daysOutsideBand = days.slice(1).filter((day, previousIndex) => {
        const { ceilingPrice, floorPrice } = calculatePriceLimits(exchange, days[previousIndex]!.c);
        return day.h > ceilingPrice || day.l < floorPrice;
      });

      expect(daysOutsideBand).toEqual([]);
    });
  });
});
