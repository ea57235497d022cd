import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../navigation';
import { Section } from '../../ui';
import { useQuoteSnapshot } from '../market';
import { useWatchedSymbols } from '../watchlist/useWatchlists';
import { MoverRows } from './MoverRows';
import { rankMovers } from './rankMovers';

const MOVER_COUNT = 4;

export function WatchlistMoverSection(): ReactElement | null {
  const { t } = useTranslation(['today', 'common']);
  const openTab = useOpenTab();
  const watchedSymbols = new Set(useWatchedSymbols());
  // The lists can hold 1,000 symbols, more than the stream carries, so the snapshot picks the movers.
  const quotes = useQuoteSnapshot().data?.quotes ?? [];
  const symbols = rankMovers(quotes.filter((quote) => watchedSymbols.has(quote.symbol))).slice(0, MOVER_COUNT);
  if (symbols.length === 0) return null;
  return (
    <Section title={t('watchlistMovers')} action={{ label: t('common:seeAll'), onPress: () => openTab('Watchlist') }}>
      <MoverRows symbols={symbols} />
    </Section>
  );
}
