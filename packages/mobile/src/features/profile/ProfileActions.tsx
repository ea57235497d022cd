import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Button } from '../../ui';
import { AnalysisButtons } from '../analysis/AnalysisButtons';
import { useOpenListPicker } from '../watchlist/useOpenListPicker';
import { useWatchedSymbols } from '../watchlist/useWatchlists';

export function ProfileActions({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const openListPicker = useOpenListPicker();
  const isWatched = useWatchedSymbols().includes(symbol);
  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <Button
          icon={ChartCandlestick}
          label={t('openChart')}
          onPress={() => navigation.navigate('Chart', { symbol })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isWatched ? Check : Star}
          label={t(isWatched ? 'watching' : 'addToWatchlist')}
          onPress={() => openListPicker(symbol)}
          style={styles.button}
        />
      </View>
      <AnalysisButtons symbol={symbol} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
