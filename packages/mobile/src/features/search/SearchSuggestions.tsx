import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../ui';
import { useAssetCatalog, useQuoteSnapshot } from '../market';
import { sortSymbols } from '../markets/marketList';
import { useRecentSearches } from './useRecentSearches';

const MOST_TRADED_COUNT = 8;

function useMostTradedSymbols(): string[] {
  const { assetBySymbol } = useAssetCatalog();
  const quotes = useQuoteSnapshot().data?.quotes;
  return useMemo(() => {
    const tradedQuotes = (quotes ?? []).filter(
      ({ symbol, volume }) => volume > 0 && assetBySymbol.get(symbol)?.kind === 'stock',
    );
    const symbols = tradedQuotes.map(({ symbol }) => symbol);
    return sortSymbols(symbols, { key: 'tradedValue', isAscending: false }, tradedQuotes).slice(0, MOST_TRADED_COUNT);
  }, [quotes, assetBySymbol]);
}

/** What an empty search field offers: recent searches, then the stocks with the highest traded value. */
export function SearchSuggestions({ renderRow }: { renderRow: (symbol: string) => ReactElement }): ReactElement {
  const { t } = useTranslation('search');
  const { assetBySymbol } = useAssetCatalog();
  const { recentSymbols, clearRecentSymbols } = useRecentSearches();
  const listedRecentSymbols = recentSymbols.filter((symbol) => assetBySymbol.has(symbol));
  const mostTradedSymbols = useMostTradedSymbols().filter((symbol) => !recentSymbols.includes(symbol));

  return (
    <>
      {listedRecentSymbols.length > 0 && (
        <SectionLabel title={t('recent')} action={{ label: t('clearRecent'), onPress: clearRecentSymbols }} />
      )}
      {listedRecentSymbols.map(renderRow)}
      {mostTradedSymbols.length > 0 && <SectionLabel title={t('mostTraded')} />}
      {mostTradedSymbols.map(renderRow)}
    </>
  );
}
