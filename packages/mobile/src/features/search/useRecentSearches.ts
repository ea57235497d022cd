import { z } from 'zod';

import { useStoredValue, type StoredValue } from '../../storage';

const MAX_RECENT_SEARCHES = 10;

/** Removed when a session ends, so that the next user does not see them. */
export const storedRecentSearches: StoredValue<string[]> = {
  key: 'recent-searches',
  schema: z.array(z.string()),
  defaultValue: [],
  isExpendable: true,
};

interface RecentSearches {
  /** The symbols opened from a search, latest first. */
  recentSymbols: readonly string[];
  addRecentSymbol: (symbol: string) => void;
  clearRecentSymbols: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [symbols, setSymbols] = useStoredValue(storedRecentSearches);
  return {
    recentSymbols: symbols,
    addRecentSymbol: (symbol) => setSymbols([...new Set([symbol, ...symbols])].slice(0, MAX_RECENT_SEARCHES)),
    clearRecentSymbols: () => setSymbols([]),
  };
}
