import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplaySymbol, type LedgerEntry } from '@phin/core';

import { useFormatters } from '../../i18n';
import { ListRow, Text } from '../../ui';

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatNumber, formatSignedNumber, formatTime } = useFormatters();
  const reason = t(`reasons.${entry.reason}`);
  const amounts = (
    <View>
      <Text variant="rowTitle" color={entry.delta > 0 ? 'up' : 'textPrimary'} align="right" isNumeric>
        {formatSignedNumber(entry.delta)}
      </Text>
      <Text variant="secondary" align="right" isNumeric>
        {t('ledger.balanceAfter', { balance: formatNumber(entry.balanceAfter) })}
      </Text>
    </View>
  );

  return (
    <View accessible>
      <ListRow
        title={entry.symbol === null ? reason : `${reason} · ${getDisplaySymbol(entry.symbol)}`}
        subtitle={formatTime(entry.createdAt)}
        trailing={amounts}
      />
    </View>
  );
}
