import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Wallet } from '@phin/core';

import { useFormatters } from '../../i18n';
import { Button, ListRow, PaddedView, Text } from '../../ui';

export function DeletionConsequences({ wallet: { balance, entitlement } }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation('account');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  return (
    <>
      <PaddedView>
        <Text>{t('deletion.message')}</Text>
      </PaddedView>
      <ListRow
        icon={Coffee}
        title={t('deletion.coffee.title', { balance: formatNumber(balance) })}
        subtitle={t('deletion.coffee.detail')}
        isDestructive={balance > 0}
      />
      <ListRow
        icon={CreditCard}
        title={t('deletion.billing.title')}
        subtitle={t('deletion.billing.detail')}
        isDestructive={entitlement.vip}
      />
      <ListRow icon={Eraser} title={t('deletion.data.title')} subtitle={t('deletion.data.detail')} />
      <ListRow icon={FileText} title={t('deletion.reports.title')} subtitle={t('deletion.reports.detail')} />
      {entitlement.vip && (
        <PaddedView>
          <Button
            variant="secondary"
            label={t('deletion.billing.manage')}
            onPress={() => navigation.navigate('Wallet')}
          />
        </PaddedView>
      )}
    </>
  );
}
