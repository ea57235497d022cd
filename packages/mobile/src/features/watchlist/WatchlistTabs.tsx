import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Watchlist } from '@phin/core';

import { useRuntime } from '../../runtime';
import { SPACING } from '../../theme';
import { Chip, IconButton, Sheet } from '../../ui';
import { checkWatchlistCapacity, createWatchlist } from './watchlistActions';
import { WatchlistMenu } from './WatchlistMenu';
import { WatchlistNameForm } from './WatchlistNameForm';

interface WatchlistTabsProps {
  watchlists: readonly Watchlist[];
  /** Undefined while the user has no list. */
  selectedWatchlist: Watchlist | undefined;
  onSelect: (id: string) => void;
}

/** One chip per list, the button that creates another, and the menu of the selected one. */
export function WatchlistTabs({ watchlists, selectedWatchlist, onSelect }: WatchlistTabsProps): ReactElement {
  const { t } = useTranslation('watchlist');
  const runtime = useRuntime();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isNaming, setIsNaming] = useState(false);
  const selectedId = selectedWatchlist?.id;
  const openNameSheet = (): void => setIsNaming(checkWatchlistCapacity(runtime));

  function createList(name: string): void {
    setIsNaming(false);
    onSelect(createWatchlist(runtime, name));
  }

  /** Brings the selected chip into view when its list is created or moved. */
  function scrollToChip({ nativeEvent }: LayoutChangeEvent, id: string): void {
    if (id === selectedId) scrollViewRef.current?.scrollTo({ x: nativeEvent.layout.x - SPACING.lg });
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {watchlists.map(({ id, name }) => (
          <View key={id} onLayout={(event) => scrollToChip(event, id)}>
            <Chip label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
          </View>
        ))}
        {!selectedWatchlist && <Chip icon={Plus} label={t('newList')} onPress={openNameSheet} />}
      </ScrollView>
      {selectedWatchlist && (
        <>
          <IconButton icon={ListPlus} label={t('newList')} onPress={openNameSheet} />
          <WatchlistMenu key={selectedId} watchlist={selectedWatchlist} />
        </>
      )}
      <Sheet isOpen={isNaming} onClose={() => setIsNaming(false)} title={t('newList')}>
        <WatchlistNameForm submitLabel={t('create')} onSubmit={createList} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  chips: { alignItems: 'center', gap: 6, paddingLeft: SPACING.lg },
});
