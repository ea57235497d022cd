import { createCellError, describeCell, type Cell } from '../ImportError';
import type { Detector } from './detector';

export const STOCK_PRICE_UNITS = ['vnd', 'thousand-vnd'] as const;
export type StockPriceUnit = (typeof STOCK_PRICE_UNITS)[number];

/** No stock trades below 100 đồng, so a lower price is in thousands. */
const MIN_DONG_PRICE = 100;
/** No stock has traded at 2 million đồng, so this price or a higher one is in đồng. */
const MAX_THOUSANDS_PRICE = 2_000;
/** From this price upward, a file whose prices are all multiples of the smallest tick is in đồng. */
const MIN_TICK_GRID_PRICE = 1_000;
const SMALLEST_TICK = 10;

const OPTION_HINT = 'Pass --price-unit vnd or --price-unit thousand-vnd';

interface ObservedPrice {
  price: number;
  cell: Cell;
}

/** Decides whether stock prices are in đồng or in thousands. "900" alone can be a penny stock or 900,000 đồng. */
export class PriceUnitDetector implements Detector<StockPriceUnit> {
  private lowest: ObservedPrice | undefined;
  private highest: ObservedPrice | undefined;
  private isOnTickGrid = true;

  constructor(private readonly optionValue: StockPriceUnit | undefined) {}

  /** `price` is positive and as written. */
  observePrice(cell: Cell, price: number): void {
    if (!this.lowest || price < this.lowest.price) this.lowest = { price, cell };
    if (!this.highest || price > this.highest.price) this.highest = { price, cell };
    this.isOnTickGrid &&= price % SMALLEST_TICK === 0;
  }

  inferValue(): StockPriceUnit {
    return this.optionValue ?? (this.hasThousandsProof() && !this.hasDongProof() ? 'thousand-vnd' : 'vnd');
  }

  assertCertain(): void {
    const { lowest, highest } = this;
    if (!lowest || !highest) return;
    if (this.optionValue === undefined && this.hasThousandsProof() === this.hasDongProof()) {
      const predicate = this.hasDongProof()
        ? `looks like thousands of đồng, but ${describeCell(highest.cell)} looks like đồng`
        : 'can be đồng or thousands of đồng, and no other stock price decides it';
      throw createCellError(lowest.cell, `${predicate}. ${OPTION_HINT}`);
    }
    if (convertToDong(lowest.price, this.inferValue()) < 1) {
      throw createCellError(lowest.cell, `is less than 1 đồng with --price-unit ${this.inferValue()}`);
    }
  }

  private hasThousandsProof(): boolean {
    return (this.lowest?.price ?? Infinity) < MIN_DONG_PRICE;
  }

  private hasDongProof(): boolean {
    return (this.highest?.price ?? 0) >= (this.isOnTickGrid ? MIN_TICK_GRID_PRICE : MAX_THOUSANDS_PRICE);
  }
}

/** Stock prices are stored as whole đồng. */
export function convertToDong(price: number, unit: StockPriceUnit): number {
  return Math.round(unit === 'thousand-vnd' ? price * 1000 : price);
}
