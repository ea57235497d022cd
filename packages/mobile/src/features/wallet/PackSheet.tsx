import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { Button, PaddedView, QueryState, Sheet, SkeletonRows, Text } from '../../ui';
import { useSessionEnd } from '../account/useSessionEnd';
import { CoffeePacks } from './CoffeePacks';
import { useStoreProducts } from './purchases/useStoreProducts';
import { packSheetAtom } from './useOpenPackSheet';
import { useWallet } from './useWallet';

interface PackOfferProps {
  requiredCoffee?: number;
  onClose: () => void;
}

function PackOffer({ requiredCoffee = 0, onClose }: PackOfferProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const walletQuery = useWallet();
  const isVipOnSale = useStoreProducts().data?.some((product) => product.productId === 'vip');

  function openWallet(): void {
    onClose();
    navigation.navigate('Wallet');
  }

  return (
    <QueryState query={walletQuery} skeleton={<SkeletonRows rowCount={4} />}>
      {(wallet) => (
        <PaddedView>
          <Text>
            {t(requiredCoffee > wallet.balance ? 'packs.shortfall' : 'packs.currentBalance', {
              required: requiredCoffee,
              balance: formatNumber(wallet.balance),
            })}
          </Text>
          <CoffeePacks wallet={wallet} onPaid={onClose} />
          {isVipOnSale && !wallet.entitlement.vip && (
            <Button variant="secondary" label={t('packs.openVip')} onPress={openWallet} />
          )}
        </PaddedView>
      )}
    </QueryState>
  );
}

/** A purchase only closes the sheet. The user then repeats the action, so nothing is spent without a tap. */
export function PackSheet(): ReactElement {
  const { t } = useTranslation('wallet');
  const [request, setRequest] = useAtom(packSheetAtom);
  const closeSheet = (): void => setRequest(null);
  useSessionEnd(closeSheet);
  return (
    <Sheet isOpen={request !== null} onClose={closeSheet} title={t('packs.title')}>
      <PackOffer requiredCoffee={request?.requiredCoffee} onClose={closeSheet} />
    </Sheet>
  );
}
