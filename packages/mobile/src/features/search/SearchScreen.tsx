import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { getDisplaySymbol } from '@phin/core';

import { IconButton, Screen, SearchField } from '../../ui';
import { AssetRow, useQuoteSnapshot } from '../market';
import { WatchButton } from '../watchlist/WatchButton';
import { SearchResults } from './SearchResults';
import { useRecentSearches } from './useRecentSearches';

const SearchRow = memo(function SearchRow({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { addRecentSymbol } = useRecentSearches();

  function openScreen(screenName: 'AssetProfile' | 'Chart'): void {
    Keyboard.dismiss();
    navigation.navigate(screenName, { symbol });
    addRecentSymbol(symbol);
  }

  const buttons = (
    <>
      <IconButton
        icon={ChartCandlestick}
        label={t('openChart', { symbol: getDisplaySymbol(symbol) })}
        onPress={() => openScreen('Chart')}
      />
      <WatchButton symbol={symbol} />
    </>
  );
  return (
    <AssetRow
      symbol={symbol}
      isCompact
      onPress={() => openScreen('AssetProfile')}
      onOpenChart={() => openScreen('Chart')}
      trailing={buttons}
    />
  );
});

function renderRow(symbol: string): ReactElement {
  return <SearchRow key={symbol} symbol={symbol} />;
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const { dataUpdatedAt } = useQuoteSnapshot();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const searchField = <SearchField autoFocus value={text} onChangeText={setText} placeholder={t('placeholder')} />;

  return (
    <Screen title={searchField} dataUpdatedAt={dataUpdatedAt}>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <SearchResults query={query} renderRow={renderRow} />
      </ScrollView>
    </Screen>
  );
}
