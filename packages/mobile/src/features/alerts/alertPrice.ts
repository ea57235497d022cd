import {
  getPriceDecimalCount,
  getTickSize,
  isPricedInDong,
  parsePriceInput,
  type AlertOperator,
  type Asset,
  type Locale,
  type PriceInputResult,
  type PriceUnit,
} from '@phin/core';

/** No one sets a target this many times below the market, but "26" for 26,000 đồng is how price boards write it. */
const THOUSANDS_TYPO_RATIO = 200;

/** Rounds a computed price to one that the asset can trade at. */
export function roundToTradablePrice(price: number, asset: Pick<Asset, 'kind' | 'currency' | 'exchange'>): number {
  if (asset.kind !== 'stock' || asset.exchange === null)
    return Number(price.toFixed(getPriceDecimalCount(price, asset)));
  const tickSize = getTickSize(asset.exchange, price);
  return Math.round(price / tickSize) * tickSize;
}

/** Like `parsePriceInput`, and also rejects a whole number that is evidently in thousands of đồng. */
export function parseAlertPrice(
  text: string,
  unit: PriceUnit,
  locale: Locale,
  currentPrice: number | null,
): PriceInputResult {
  const result = parsePriceInput(text, unit, locale);
  if (result.price === undefined || currentPrice === null || !isPricedInDong(unit)) return result;
  return result.price * THOUSANDS_TYPO_RATIO < currentPrice ? { error: 'fractionalDong' } : result;
}

/** Returns the direction in which the price must move to reach `targetPrice`. */
export function inferOperator(targetPrice: number | undefined, currentPrice: number | null): AlertOperator {
  return targetPrice !== undefined && currentPrice !== null && targetPrice < currentPrice ? 'below' : 'above';
}

/** An alert outlives the listing of its asset. Without the asset, the symbol's suffix gives the currency. */
export function getAlertPriceUnit(symbol: string, asset: Asset | undefined): PriceUnit {
  return asset ?? { kind: 'commodity', currency: symbol.endsWith('-USD') ? 'USD' : 'VND' };
}
