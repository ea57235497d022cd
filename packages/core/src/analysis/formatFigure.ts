import type { PriceUnit } from '../market';
import {
  formatCompactNumber,
  formatNumber,
  formatPercent,
  formatPrice,
  formatUnsignedPercent,
  type Locale,
} from '../text';
import { FIGURE_DEFINITIONS, type Figure } from './figures';

const DONG_NAMES: Record<Locale, string> = { vi: 'đồng', en: 'VND' };

/** Formats a figure the same way for the model, the screens and reports, so that a reader can match them. */
export function formatFigureValue({ id, value }: Figure, priceUnit: PriceUnit, locale: Locale): string {
  switch (FIGURE_DEFINITIONS[id].unit) {
    case 'price':
      return formatPrice(value, priceUnit, locale);
    case 'ratio':
      return formatNumber(value, locale, 2);
    case 'percent':
      return formatUnsignedPercent(value, locale);
    case 'change':
    case 'distance':
      return formatPercent(value, locale);
    case 'count':
      return formatNumber(value, locale);
    case 'volume':
      return formatCompactNumber(value, locale);
    case 'amount':
      return `${formatCompactNumber(value, locale)} ${DONG_NAMES[locale]}`;
    case 'netAmount':
      return `${value > 0 ? '+' : ''}${formatCompactNumber(value, locale)} ${DONG_NAMES[locale]}`;
  }
}
