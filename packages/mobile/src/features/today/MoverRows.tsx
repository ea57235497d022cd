import type { ReactElement } from 'react';

import { AssetRow, useQuotes } from '../market';
import { rankMovers } from './rankMovers';

/** Rows that stay in the order of their live change. */
export function MoverRows({ symbols }: { symbols: readonly string[] }): ReactElement[] {
  return rankMovers(useQuotes(symbols)).map((symbol) => <AssetRow key={symbol} symbol={symbol} />);
}
