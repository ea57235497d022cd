import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ALERT_OPERATORS, getBoardColor, getDisplayPrice } from '@phin/core';

import { useIsOnline } from '../../api';
import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Button, PaddedView, SegmentedControl, Text, TextField } from '../../ui';
import { FreshnessBadge, useQuoteFigures } from '../market';
import { useAlertForm, type AlertFormOptions } from './useAlertForm';

const PRESET_PERCENTAGES = [-10, -5, 5, 10];

export function AlertForm(props: AlertFormOptions): ReactElement {
  const { asset } = props;
  const { t } = useTranslation(['alerts', 'common']);
  const { formatPercent, formatPrice } = useFormatters();
  const isOnline = useIsOnline();
  const quote = useQuoteFigures(asset.symbol);
  const currentPrice = quote ? getDisplayPrice(quote) : null;
  const form = useAlertForm(props, currentPrice);

  return (
    <PaddedView>
      <View style={styles.quote}>
        <View accessible>
          <Text variant="secondary">{t('form.currentPrice')}</Text>
          <Text variant="screenTitle" color={quote && getBoardColor(quote)} isNumeric>
            {formatPrice(currentPrice, asset)}
          </Text>
        </View>
        <FreshnessBadge symbol={asset.symbol} />
      </View>
      <SegmentedControl
        options={ALERT_OPERATORS.map((value) => ({ value, label: t(`operators.${value}`) }))}
        value={form.operator}
        onChange={form.selectOperator}
      />
      <View>
        <TextField
          label={t('form.price')}
          value={form.priceText}
          onChangeText={form.changePriceText}
          onSubmitEditing={form.submitForm}
          inputMode="decimal"
          hint={form.hint}
          error={form.error}
          trailing={
            <Text variant="label">{t(`form.units.${asset.kind === 'index' ? 'points' : asset.currency}`)}</Text>
          }
        />
        {currentPrice !== null && (
          <View style={styles.presets}>
            {PRESET_PERCENTAGES.map((percentage) => (
              <Button
                key={percentage}
                variant="secondary"
                size="small"
                label={formatPercent(percentage, 0)}
                onPress={() => form.selectPrice(currentPrice + (Math.abs(currentPrice) * percentage) / 100)}
                style={styles.preset}
              />
            ))}
          </View>
        )}
      </View>
      <Button
        label={t('create')}
        detail={isOnline ? undefined : t('common:requiresConnection')}
        onPress={form.submitForm}
        isDisabled={!isOnline}
        isLoading={form.isSaving}
      />
    </PaddedView>
  );
}

const styles = StyleSheet.create({
  quote: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  presets: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  preset: { flexGrow: 1 },
});
