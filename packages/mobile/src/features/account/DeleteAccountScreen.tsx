import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccountRoute } from '@phin/core';

import { useErrorMessage, useIsOnline } from '../../api';
import { useRuntime } from '../../runtime';
import { Button, ConfirmSheet, QueryState, Screen, SkeletonRows } from '../../ui';
import { releaseReceipts } from '../wallet/purchases/receiptStorage';
import { useWallet } from '../wallet/useWallet';
import { DeletionConsequences } from './DeletionConsequences';
import { endSession } from './sessionLifecycle';
import { useSessionEnd } from './useSessionEnd';
import { useUser } from './useUser';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const user = useUser();
  const wallet = useWallet();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useMutation({
    async mutationFn(userId: string) {
      await runtime.api.callRoute(deleteAccountRoute);
      runtime.showToast({ message: t('deletion.done') });
      await Promise.all([endSession(runtime), releaseReceipts(runtime.storage, userId)]);
    },
  });

  useSessionEnd(() => setIsConfirming(false));
  useEffect(() => {
    if (user === null && isFocused) navigation.goBack();
  }, [user, isFocused, navigation]);

  // The button waits for the wallet, because the user must first see the Coffee that they would lose.
  const deleteButton = (
    <Button
      variant="destructive"
      label={t('deletion.title')}
      onPress={() => setIsConfirming(true)}
      isDisabled={!isOnline || !wallet.data}
    />
  );
  return (
    <Screen title={t('deletion.title')} isScrollable footer={deleteButton}>
      <QueryState query={wallet} skeleton={<SkeletonRows rowCount={4} />}>
        {(data) => <DeletionConsequences wallet={data} />}
      </QueryState>
      <ConfirmSheet
        isOpen={isConfirming && user !== null}
        onClose={() => setIsConfirming(false)}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email: user?.email ?? '' })}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => user && deletion.mutate(user.id)}
        isDestructive
        isDisabled={!isOnline}
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
      />
    </Screen>
  );
}
