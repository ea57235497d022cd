import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@phin/core';

import { useServerTime } from '../../api';
import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Text, Touchable } from '../../ui';
import { calculateNewsAge } from './newsAge';
import { createNewsItemKey } from './newsQueries';
import { SymbolTag } from './SymbolTag';

const MAX_TAG_COUNT = 3;

/** Separate from the row, so that a clock tick renders only this line. */
function SourceLine({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const { formatRecentTime } = useFormatters();
  const currentTime = useServerTime();
  const age = calculateNewsAge(item.publishedAt, currentTime);
  const timeLabel = age ? t(`age.${age.unit}`, { value: age.value }) : formatRecentTime(item.publishedAt, currentTime);
  return <Text variant="secondary">{`${item.source} · ${timeLabel}`}</Text>;
}

/** A headline with its source, time and symbols. A tap opens the detail. */
export const NewsRow = memo(function NewsRow({ item }: { item: NewsItem }): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const hiddenTagCount = item.symbols.length - MAX_TAG_COUNT;

  function openDetail(): void {
    // The detail then shows at once, and offline too.
    queryClient.setQueryData(createNewsItemKey(item.id), item);
    navigation.navigate('NewsDetail', { id: item.id });
  }

  return (
    <Touchable onPress={openDetail} style={styles.row}>
      <Text variant="rowTitle" numberOfLines={3}>
        {item.headline}
      </Text>
      <SourceLine item={item} />
      {item.symbols.length > 0 && (
        <View style={styles.tags}>
          {item.symbols.slice(0, MAX_TAG_COUNT).map((symbol, index) => (
            // Keyed by position, so that a recycled row reuses its views.
            <SymbolTag key={index} symbol={symbol} />
          ))}
          {hiddenTagCount > 0 && <Text variant="caption">{`+${hiddenTagCount}`}</Text>}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
});
