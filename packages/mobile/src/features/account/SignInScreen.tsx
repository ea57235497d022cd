import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useUserId } from './session';
import type { CodeRequest } from './signInMutations';
import { interruptedActionAtom } from './useRequireSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const [interruptedAction, setInterruptedAction] = useAtom(interruptedActionAtom);
  const [emailText, setEmailText] = useState('');
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);

  const finishSignIn = useEffectEvent(() => {
    navigation.goBack();
    interruptedAction?.resume();
  });
  useEffect(() => {
    if (isSignedIn) finishSignIn();
  }, [isSignedIn]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => setInterruptedAction(null)),
    [navigation, setInterruptedAction],
  );

  return (
    <Screen title={t('signIn')} isScrollable dataUpdatedAt={0}>
      {codeRequest ? (
        <CodeForm
          key={codeRequest.requestedAt}
          request={codeRequest}
          onResend={setCodeRequest}
          onChangeEmail={() => setCodeRequest(null)}
        />
      ) : (
        <EmailForm text={emailText} onChangeText={setEmailText} onCodeRequest={setCodeRequest} />
      )}
    </Screen>
  );
}
