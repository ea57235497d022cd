import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol } from '@phin/core';

import { IconButton } from '../../ui';
import { useOpenListPicker } from './useOpenListPicker';
import { useWatchlists } from './useWatchlists';

/** A star that opens the list picker. It is filled while any list holds `symbol`. */
export function WatchButton({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('watchlist');
  const openListPicker = useOpenListPicker();
  const isWatched = useWatchlists().watchlists.some(({ symbols }) => symbols.includes(symbol));
  return (
    <IconButton
      icon={Star}
      label={t(isWatched ? 'changeLists' : 'addToWatchlist', { symbol: getDisplaySymbol(symbol) })}
      color={isWatched ? 'accent' : 'textSecondary'}
      isFilled={isWatched}
      onPress={() => openListPicker(symbol)}
    />
  );
}
