import { foldText, type NewsCategory } from '@phin/core';

import type { TaggableAsset } from './assetNames';
import type { TagIndex } from './tagIndex';
import { AMBIGUOUS_TICKERS } from './vocabulary';
import type { Word } from './words';

const CUE_WINDOW_LENGTH = 80;
/** A cue, then any tickers that precede this one in a list: "cổ phiếu SSI, VND và ". */
const STOCK_CUE_PATTERN =
  /(?<!\p{L})(?:(?:cổ phiếu|mã(?: ck| cp| chứng khoán)?|mck) ?:?|(?:hose|hsx|hnx|upcom) ?:) ?(?<list>(?:\w{3}(?:, ?| và ))*)$/iu;
const COIN_CUE_PATTERN = /(?<!\p{L})(?:giá|đồng|coin|token) $/iu;
const LEGAL_FORM_PATTERN = /^(?:(?:tong )?cong ty(?: co phan)?|ctcp) /;

function hasStockCue(precedingText: string, followingText: string): boolean {
  const match = STOCK_CUE_PATTERN.exec(precedingText);
  // In "cổ phiếu FPT, CEO Nguyễn Văn A", a name follows, so the list has ended.
  return match !== null && !(match.groups?.list && /^ \p{Lu}/u.test(followingText));
}

function endsWithCompanyName(precedingText: string, { name, shortName }: TaggableAsset): boolean {
  const foldedText = foldText(precedingText).replace(/[\s(–-]+$/, '');
  return [name, shortName ?? name].some((text) => foldedText.endsWith(foldText(text).replace(LEGAL_FORM_PATTERN, '')));
}

/** Returns the symbol that `word` is the ticker of, in the context of `text`. */
export function matchTicker(text: string, word: Word, category: NewsCategory, index: TagIndex): string | undefined {
  const stock = index.stocksByTicker.get(word.text);
  const coin = index.coinsByTicker.get(word.text);
  const precedingText = text.slice(Math.max(0, word.startIndex - CUE_WINDOW_LENGTH), word.startIndex);
  if (stock && (hasStockCue(precedingText, text.slice(word.endIndex)) || endsWithCompanyName(precedingText, stock))) {
    return stock.symbol;
  }
  // Crypto news is full of codes that are also stocks: UNI, VET, APT. Elsewhere, BTC is also the Ministry of Finance.
  if (category === 'crypto') return coin?.symbol;
  if (coin && COIN_CUE_PATTERN.test(precedingText)) return coin.symbol;
  return AMBIGUOUS_TICKERS.has(word.text) ? undefined : stock?.symbol;
}
