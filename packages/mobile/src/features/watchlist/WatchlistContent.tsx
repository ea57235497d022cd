import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplaySymbol, type Watchlist } from '@phin/core';

import { useRuntime } from '../../runtime';
import { SPACING } from '../../theme';
import { Button, Divider, Text, useAndroidBack } from '../../ui';
import { AssetPickerSheet } from '../search/AssetPickerSheet';
import { EmptyWatchlist } from './EmptyWatchlist';
import { SymbolEditor } from './SymbolEditor';
import { SymbolList } from './SymbolList';
import { insertSymbol } from './watchlistActions';
import { WatchlistSummary } from './WatchlistSummary';

interface WatchlistContentProps {
  watchlist: Watchlist;
  onRefresh: () => Promise<unknown>;
}

/** The toolbar and the rows of one list. */
export function WatchlistContent({ watchlist, onRefresh }: WatchlistContentProps): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const runtime = useRuntime();
  const [isEditing, setIsEditing] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const { id, name, symbols } = watchlist;
  const isEmpty = symbols.length === 0;
  if (isEmpty && isEditing) setIsEditing(false);
  useAndroidBack(isEditing, () => setIsEditing(false));

  function addSymbol(symbol: string): void {
    const values = { symbol: getDisplaySymbol(symbol), name };
    if (symbols.includes(symbol)) runtime.showToast({ message: t('alreadyAdded', values) });
    else if (insertSymbol(runtime, id, symbol)) runtime.showToast({ message: t('added', values) });
  }

  const rows = isEditing ? (
    <SymbolEditor watchlist={watchlist} />
  ) : (
    <SymbolList watchlist={watchlist} onRefresh={onRefresh} />
  );
  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.summary}>
          {isEditing ? <Text variant="secondary">{t('editHint')}</Text> : <WatchlistSummary symbols={symbols} />}
        </View>
        {isEditing ? (
          <Button variant="text" size="small" label={t('common:done')} onPress={() => setIsEditing(false)} />
        ) : (
          <View style={styles.buttons}>
            <Button variant="text" size="small" icon={Plus} label={t('addSymbol')} onPress={() => setIsAdding(true)} />
            {!isEmpty && (
              <Button
                variant="text"
                size="small"
                icon={ArrowUpDown}
                label={t('edit')}
                onPress={() => setIsEditing(true)}
              />
            )}
          </View>
        )}
      </View>
      <Divider />
      {isEmpty ? <EmptyWatchlist /> : rows}
      <AssetPickerSheet
        isOpen={isAdding}
        title={t('addToList', { name })}
        onSelect={addSymbol}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  summary: { flexGrow: 1, paddingVertical: SPACING.xs },
  buttons: { flexDirection: 'row' },
});
