import { getDisplaySymbol, type PriceUnit } from '../market';
import { formatDateTime, formatPrice, type Locale } from '../text';
import type { AlertOperator, FiredAlert } from './priceAlert';

const WORDS_BY_LOCALE: Record<Locale, Record<AlertOperator | 'price' | 'at' | 'zone', string>> = {
  vi: { above: 'đã tăng tới ngưỡng', below: 'đã giảm về ngưỡng', price: 'Giá', at: 'lúc', zone: 'giờ Việt Nam' },
  en: { above: 'has risen to', below: 'has fallen to', price: 'The price was', at: 'on', zone: 'Vietnam time' },
};

/** The text of both the phone's notification and the email. */
export function describeFiredAlert(
  alert: Pick<FiredAlert, 'symbol' | 'op' | 'price' | 'firedAt' | 'firedPrice'>,
  unit: PriceUnit,
  locale: Locale,
): { title: string; body: string } {
  const words = WORDS_BY_LOCALE[locale];
  const firedTime = formatDateTime(Date.parse(alert.firedAt), locale);
  return {
    title: `${getDisplaySymbol(alert.symbol)} ${words[alert.op]} ${formatPrice(alert.price, unit, locale)}`,
    body: `${words.price} ${formatPrice(alert.firedPrice, unit, locale)} ${words.at} ${firedTime} (${words.zone}).`,
  };
}
