import { isDeepStrictEqual } from 'node:util';

import type { StoredTimeframe } from '@phin/core';

import { DATE_ORDERS, type DateOrder } from '../../../dates/parseDate';
import { NotationDetector, type NotationDefinition } from './NotationDetector';
import { DECIMAL_MARKS, type DecimalMark } from './parseNumber';
import { PriceUnitDetector, type StockPriceUnit } from './PriceUnitDetector';
import { TimeframeDetector } from './TimeframeDetector';

/** The properties of a file that a single value can leave open. */
export interface FileFormat {
  decimalMark: DecimalMark;
  dateOrder: DateOrder;
  priceUnit: StockPriceUnit;
  timeframe: StoredTimeframe;
}

export interface FormatDetectors {
  decimalMark: NotationDetector<DecimalMark>;
  dateOrder: NotationDetector<DateOrder>;
  priceUnit: PriceUnitDetector;
  timeframe: TimeframeDetector;
}

const DECIMAL_MARK_DEFINITION: NotationDefinition<DecimalMark> = {
  optionName: '--decimal-mark',
  notations: DECIMAL_MARKS,
  descriptions: { point: 'the notation 1,234.5', comma: 'the notation 1.234,5' },
};

const DATE_ORDER_DEFINITION: NotationDefinition<DateOrder> = {
  optionName: '--date-order',
  notations: DATE_ORDERS,
  descriptions: { dmy: 'the day first', mdy: 'the month first' },
};

export function createDetectors(options: Partial<FileFormat>): FormatDetectors {
  return {
    decimalMark: new NotationDetector(DECIMAL_MARK_DEFINITION, options.decimalMark),
    dateOrder: new NotationDetector(DATE_ORDER_DEFINITION, options.dateOrder),
    priceUnit: new PriceUnitDetector(options.priceUnit),
    timeframe: new TimeframeDetector(options.timeframe),
  };
}

export function inferFormat(detectors: FormatDetectors): FileFormat {
  return {
    decimalMark: detectors.decimalMark.inferValue(),
    dateOrder: detectors.dateOrder.inferValue(),
    priceUnit: detectors.priceUnit.inferValue(),
    timeframe: detectors.timeframe.inferValue(),
  };
}

export function assertFormatCertain(detectors: FormatDetectors): void {
  detectors.decimalMark.assertCertain();
  detectors.dateOrder.assertCertain();
  detectors.priceUnit.assertCertain();
  detectors.timeframe.assertCertain();
}

/**
 * Repeats `readRows` until its values confirm the format that it assumed. That takes at most three passes: the proofs
 * of the two notations depend on no assumption, and those of the price unit and timeframe only on the notations.
 */
export async function readUntilConsistent<Result extends { detectors: FormatDetectors }>(
  assumedFormat: FileFormat,
  readRows: (format: FileFormat) => Result | Promise<Result>,
): Promise<Result> {
  const result = await readRows(assumedFormat);
  const inferredFormat = inferFormat(result.detectors);
  return isDeepStrictEqual(inferredFormat, assumedFormat) ? result : readUntilConsistent(inferredFormat, readRows);
}
