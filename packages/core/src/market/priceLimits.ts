import type { Exchange } from './asset';

export interface PriceLimits {
  ceilingPrice: number;
  floorPrice: number;
}

const PRICE_BAND_PERCENT: Readonly<Record<Exchange, number>> = { HOSE: 7, HNX: 10, UPCOM: 15 };

/** Returns the smallest price step at `price`, in đồng. */
export function getTickSize(exchange: Exchange, price: number): number {
  if (exchange !== 'HOSE' || price >= 50_000) return 100;
  return price >= 10_000 ? 50 : 10;
}

/** Multiplies before dividing, so the result is exact: `12_000 * 1.15` is 13,799.999… in floating point. */
function scaleToTick(
  exchange: Exchange,
  price: number,
  percent: number,
  roundValue: (value: number) => number,
): number {
  const hundredths = price * percent;
  const tickSize = getTickSize(exchange, hundredths / 100);
  return roundValue(hundredths / (100 * tickSize)) * tickSize;
}

/** Rounds each limit toward `referencePrice`. A limit that reaches it moves one tick outward, but stays above zero. */
export function calculatePriceLimits(exchange: Exchange, referencePrice: number): PriceLimits {
  const bandPercent = PRICE_BAND_PERCENT[exchange];
  const tickSize = getTickSize(exchange, referencePrice);
  const ceilingPrice = scaleToTick(exchange, referencePrice, 100 + bandPercent, Math.floor);
  const floorPrice = scaleToTick(exchange, referencePrice, 100 - bandPercent, Math.ceil);
  const oneTickLower = referencePrice > tickSize ? referencePrice - tickSize : referencePrice;
  return {
    ceilingPrice: ceilingPrice > referencePrice ? ceilingPrice : referencePrice + tickSize,
    floorPrice: floorPrice < referencePrice ? floorPrice : oneTickLower,
  };
}
