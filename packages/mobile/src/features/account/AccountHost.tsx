import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useRuntime } from '../../runtime';
import { AccountSync } from './AccountSync';
import { getUserId } from './session';
import { suspendSession } from './sessionLifecycle';
import { SignInPrompt } from './SignInPrompt';
import { SyncFailureSheet } from './SyncFailureSheet';
import { useUser } from './useUser';

export function AccountHost(): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const user = useUser();

  useEffect(
    () =>
      runtime.api.onUnauthorized(() => {
        if (getUserId(runtime) === null) return;
        void suspendSession(runtime);
        runtime.showToast({ message: runtime.i18n.t('errors:unauthorized') });
        navigation.navigate('SignIn');
      }),
    [runtime, navigation],
  );

  return (
    <>
      {user && <AccountSync user={user} />}
      <SignInPrompt />
      <SyncFailureSheet />
    </>
  );
}
