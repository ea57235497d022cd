import { useTranslation } from 'react-i18next';

import { getDisplaySymbol, type Watchlist } from '@phin/core';

import { useRuntime } from '../../runtime';
import { insertSymbol, removeSymbol } from './watchlistActions';

/** Returns the function that removes a row and shows a toast whose Undo restores it at its index. */
export function useRemoveWithUndo({ id, symbols }: Watchlist): (symbol: string) => void {
  const { t } = useTranslation(['watchlist', 'common']);
  const runtime = useRuntime();
  return (symbol) => {
    removeSymbol(runtime, id, symbol);
    runtime.showToast({
      message: t('removed', { symbol: getDisplaySymbol(symbol) }),
      action: { label: t('common:undo'), onPress: () => insertSymbol(runtime, id, symbol, symbols.indexOf(symbol)) },
    });
  };
}
