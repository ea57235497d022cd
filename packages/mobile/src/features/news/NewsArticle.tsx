import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@phin/core';

import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Divider, SectionLabel, Text } from '../../ui';
import { AssetRow } from '../market';

export function NewsArticle({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const { formatDateTime } = useFormatters();
  return (
    <>
      <View style={styles.article}>
        <Text variant="screenTitle" role="heading" selectable>
          {item.headline}
        </Text>
        <Text variant="secondary">{`${item.source} · ${formatDateTime(item.publishedAt)}`}</Text>
        <Text selectable style={styles.summary}>
          {item.summary === '' ? t('detail.noSummary') : item.summary}
        </Text>
      </View>
      {item.symbols.length > 0 && (
        <View>
          <Divider />
          <SectionLabel title={t('detail.relatedAssets')} />
          {item.symbols.map((symbol) => (
            <AssetRow key={symbol} symbol={symbol} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.sm, padding: SPACING.lg },
  summary: { marginTop: SPACING.xs },
});
