import Trash from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayPrice, getDisplaySymbol, hasAlertFired, type PriceAlert } from '@phin/core';

import { useIsOnline } from '../../api';
import { useFormatters } from '../../i18n';
import { useRuntime } from '../../runtime';
import { SPACING } from '../../theme';
import { Icon, IconButton, Text, Touchable } from '../../ui';
import { ASSET_ROW_HEIGHT, useAsset, useQuoteFigures } from '../market';
import { getAlertPriceUnit } from './alertPrice';
import { useDeleteAlert } from './useAlerts';

const OPERATOR_ICONS = {
  above: { icon: TrendingUp, color: 'up' },
  below: { icon: TrendingDown, color: 'down' },
} as const;

interface AlertRowProps {
  alert: PriceAlert;
  onPress?: () => void;
}

export function AlertRow({ alert, onPress }: AlertRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatPrice, formatRecentTime } = useFormatters();
  const { clock } = useRuntime();
  const isOnline = useIsOnline();
  const deletion = useDeleteAlert(alert);
  const quote = useQuoteFigures(alert.symbol);
  const unit = getAlertPriceUnit(alert.symbol, useAsset(alert.symbol));
  const symbol = getDisplaySymbol(alert.symbol);
  const condition = `${t(`operators.${alert.op}`)} ${formatPrice(alert.price, unit)}`;
  const status = hasAlertFired(alert)
    ? t('fired', { time: formatRecentTime(alert.firedAt, clock.getTime()), price: formatPrice(alert.firedPrice, unit) })
    : t('currentPrice', { price: formatPrice(quote && getDisplayPrice(quote), unit) });
  const { icon, color } = OPERATOR_ICONS[alert.op];

  const content = (
    <>
      <Icon icon={icon} color={alert.active ? color : 'textSecondary'} />
      <View style={styles.lines}>
        <Text variant="rowText" color={alert.active ? 'textPrimary' : 'text'}>
          <Text variant="rowTitle">{symbol}</Text> · {condition}
        </Text>
        <Text variant="secondary" isNumeric>
          {status}
        </Text>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      <IconButton
        icon={Trash}
        size={18}
        label={t('delete', { symbol, condition })}
        onPress={() => deletion.mutate()}
        isDisabled={!isOnline || deletion.isPending}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ASSET_ROW_HEIGHT,
    paddingLeft: SPACING.lg,
  },
  lines: { flex: 1, paddingVertical: SPACING.sm },
});
