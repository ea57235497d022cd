import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getBoardColor, getDisplayPrice, getVietnamDate } from '@phin/core';

import { useFormatters } from '../../i18n';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Text, Touchable } from '../../ui';
import { useAsset, useQuote } from '../market';
import { IndexSparkline } from './IndexSparkline';

const INDEX_SYMBOLS = ['VNINDEX', 'HNXINDEX', 'UPCOMINDEX'];
/** At 360 points a tile holds 86 points of text. "UPCoM-Index" and "1.605,59" fit up to these scales. */
const MAX_NAME_SCALE = 1.1;
const MAX_FIGURE_SCALE = 1.2;

function IndexTile({ symbol, sessionDate }: { symbol: string; sessionDate: string | null }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatPercent, formatPrice } = useFormatters();
  const asset = useAsset(symbol);
  const quote = useQuote(symbol);
  if (!asset || !quote) return null;

  const hasStopped = sessionDate !== null && getVietnamDate(Date.parse(quote.asOf)) < sessionDate;
  return (
    <Touchable onPress={() => navigation.navigate('AssetProfile', { symbol })} style={styles.tile}>
      <Text variant="caption" color="text" numberOfLines={1} maxFontSizeMultiplier={MAX_NAME_SCALE}>
        {asset.name}
      </Text>
      <Text variant="sheetTitle" isNumeric numberOfLines={1} maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {formatPrice(getDisplayPrice(quote), asset)}
      </Text>
      <Text variant="button" color={getBoardColor(quote)} isNumeric maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {formatPercent(quote.changePct)}
      </Text>
      <IndexSparkline asset={asset} quote={quote} />
      {hasStopped && (
        <Text variant="caption" color="stale" isNumeric maxFontSizeMultiplier={MAX_NAME_SCALE}>
          {formatDate(quote.asOf)}
        </Text>
      )}
    </Touchable>
  );
}

/** An index whose last value is older than `sessionDate` shows its own date. */
export function IndexTiles({ sessionDate }: { sessionDate: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {INDEX_SYMBOLS.map((symbol) => (
        <IndexTile key={symbol} symbol={symbol} sessionDate={sessionDate} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, padding: SPACING.sm, borderRadius: RADII.card, borderWidth: 1, borderColor: colors.selectedFill },
}));
