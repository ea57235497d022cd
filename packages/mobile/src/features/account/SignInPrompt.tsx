import { useNavigation } from '@react-navigation/native';
import { useAtom, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Text } from '../../ui';
import { interruptedActionAtom, signInPromptAtom } from './useRequireSignIn';

export function SignInPrompt(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [reason, setReason] = useAtom(signInPromptAtom);
  const setInterruptedAction = useSetAtom(interruptedActionAtom);

  function dismissPrompt(): void {
    setReason(null);
    setInterruptedAction(null);
  }

  function openSignIn(): void {
    setReason(null);
    navigation.navigate('SignIn');
  }

  return (
    <ConfirmSheet
      isOpen={reason !== null}
      onClose={dismissPrompt}
      title={t('prompt.title')}
      message={reason ? t(`prompt.reasons.${reason}`) : ''}
      confirmLabel={t('prompt.confirm')}
      onConfirm={openSignIn}
    >
      <Text variant="secondary">{t('prompt.note')}</Text>
    </ConfirmSheet>
  );
}
