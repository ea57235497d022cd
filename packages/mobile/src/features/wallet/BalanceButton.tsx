import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { Button, IconButton } from '../../ui';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { useWallet } from './useWallet';

export function BalanceButton(): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { data: wallet } = useWallet();

  function openWallet(): void {
    if (requireSignIn('wallet', openWallet)) navigation.navigate('Wallet');
  }

  if (!wallet) return <IconButton icon={Coffee} label={t('title')} onPress={openWallet} />;
  const balance = formatNumber(wallet.balance);
  return (
    <Button
      variant="secondary"
      size="small"
      icon={Coffee}
      label={balance}
      accessibilityLabel={t('openWallet', { balance })}
      onPress={openWallet}
    />
  );
}
