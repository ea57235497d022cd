import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBoardColor, getDisplaySymbol } from '@phin/core';

import { useFormatters } from '../../i18n';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Text } from '../../ui';
import { useAsset, useQuoteFigures } from '../market';

/** A symbol with its live change. A coin or commodity also names its kind, since GAS and UNI are stocks too. */
export function SymbolTag({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const kind = useAsset(symbol)?.kind;
  const quote = useQuoteFigures(symbol);
  return (
    <View style={styles.tag}>
      <Text variant="caption" color="textPrimary">
        {getDisplaySymbol(symbol)}
      </Text>
      {(kind === 'crypto' || kind === 'commodity') && <Text variant="caption">{t(`kinds.${kind}`)}</Text>}
      {quote && (
        <Text variant="caption" color={getBoardColor(quote)} isNumeric>
          {formatPercent(quote.changePct)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.tag,
    backgroundColor: colors.inputFill,
  },
}));
