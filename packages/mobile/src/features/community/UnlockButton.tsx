import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { Button } from '../../ui';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { useOpenPackSheet } from '../wallet/useOpenPackSheet';
import { useWallet } from '../wallet/useWallet';

interface UnlockButtonProps {
  price: number;
  /** Called only for a signed-in user who is not known to have too little Coffee. */
  onPress: () => void;
}

export function UnlockButton({ price, onPress }: UnlockButtonProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const openPackSheet = useOpenPackSheet();
  const { data: wallet } = useWallet();

  function startUnlock(): void {
    if (!requireSignIn('report')) return;
    if (wallet && wallet.balance < price) openPackSheet(price);
    else onPress();
  }

  return (
    <Button
      icon={LockOpen}
      label={t('unlock.action', { price })}
      detail={isOnline ? undefined : t('common:requiresConnection')}
      onPress={startUnlock}
      isDisabled={!isOnline}
    />
  );
}
