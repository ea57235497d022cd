import { millisecondsInDay } from 'date-fns/constants';

import { calculatePriceLimits, type AssetKind, type Candle } from '@phin/core';

import { createSeed, getRandomWalk, getSmoothNoise, getUniformNoise } from './noise';
import { roundToLot, roundToTick, type SimulatedAsset } from './simulatedAssets';

/** The day on which each price is near its `anchorPrice`. */
const ANCHOR_DAY_INDEX = Date.UTC(2026, 11, 1) / millisecondsInDay;
const SHOCK_PROBABILITY = 0.025;
const SHOCK_DECAY = 0.97;

/** Daily volatility that comes from the whole market, from the sector and from the asset, and the yearly trend. */
const PRICE_MODELS: Record<AssetKind, { market: number; sector: number; asset: number; yearlyGrowth: number }> = {
  stock: { market: 0.007, sector: 0.008, asset: 0.01, yearlyGrowth: 0.1 },
  index: { market: 0.007, sector: 0, asset: 0.0015, yearlyGrowth: 0.09 },
  crypto: { market: 0.016, sector: 0, asset: 0.014, yearlyGrowth: 0.3 },
  commodity: { market: 0.003, sector: 0, asset: 0.009, yearlyGrowth: 0.06 },
};

/** Returns a function that generates the asset's complete daily candles. Call it for each trading day in order. */
export function createDailyCandleGenerator(asset: SimulatedAsset): (t: number) => Candle {
  const model = PRICE_MODELS[asset.kind];
  const marketSeed = createSeed('market', asset.kind === 'index' ? 'stock' : asset.kind);
  const sectorSeed = createSeed('sector', asset.sector ?? '');
  const priceSeed = createSeed('price', asset.symbol);
  const volumeSeed = createSeed('volume', asset.symbol);
  const shapeSeed = createSeed('shape', asset.symbol);
  const volatility = Math.hypot(model.market, model.sector, model.asset);

  function calculateLogPrice(dayIndex: number): number {
    return (
      model.market * getRandomWalk(marketSeed, dayIndex) +
      model.sector * getRandomWalk(sectorSeed, dayIndex) +
      model.asset * getRandomWalk(priceSeed, dayIndex) +
      (model.yearlyGrowth * dayIndex) / 365
    );
  }

  const anchorLogPrice = calculateLogPrice(ANCHOR_DAY_INDEX);
  let shock = 0;
  let previousClose: number | undefined;

  return (t) => {
    const dayIndex = t / millisecondsInDay;
    const getShapeNoise = (channel: number): number => getUniformNoise(shapeSeed, dayIndex * 8 + channel);
    shock *= SHOCK_DECAY;
    if (getShapeNoise(0) < SHOCK_PROBABILITY) shock += (getShapeNoise(1) - 0.5) * 22 * model.asset;

    const targetPrice = asset.anchorPrice * Math.exp(calculateLogPrice(dayIndex) - anchorLogPrice + shock);
    const referencePrice = previousClose ?? roundToTick(asset, targetPrice);
    const c = constrainPrice(asset, targetPrice, referencePrice);
    const o = constrainPrice(asset, referencePrice * (1 + (getShapeNoise(2) - 0.5) * volatility * 0.6), referencePrice);
    const h = constrainPrice(asset, Math.max(o, c) * (1 + getShapeNoise(3) ** 2 * volatility * 1.2), referencePrice);
    const l = constrainPrice(asset, Math.min(o, c) * (1 - getShapeNoise(4) ** 2 * volatility * 1.2), referencePrice);
    previousClose = c;

    const volumeCluster = Math.exp(0.6 * getSmoothNoise(volumeSeed, dayIndex / 12));
    const moveSize = Math.abs(c / referencePrice - 1) / volatility;
    const v = roundToLot(asset, asset.averageVolume * volumeCluster * (0.4 + 0.5 * getShapeNoise(5) + 0.4 * moveSize));
    return { t, o, h, l, c, v };
  };
}

/** Puts `price` on the tick grid and, for a stock, inside the day's band. */
function constrainPrice(asset: SimulatedAsset, price: number, referencePrice: number): number {
  const roundedPrice = roundToTick(asset, price);
  if (asset.exchange === null) return roundedPrice;
  const { ceilingPrice, floorPrice } = calculatePriceLimits(asset.exchange, referencePrice);
  return Math.min(ceilingPrice, Math.max(floorPrice, roundedPrice));
}
