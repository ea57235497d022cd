import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';
import { useUserId } from './session';
import type { SignInReason } from './useRequireSignIn';

interface SignInGateProps {
  reason: SignInReason;
  children: ReactNode;
}

/** Renders `children` for a signed-in user, and otherwise an invitation to sign in. A session can end on any screen. */
export function SignInGate({ reason, children }: SignInGateProps): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const userId = useUserId();
  if (userId !== null) return children;

  return (
    <EmptyState
      icon={LogIn}
      title={t('prompt.title')}
      message={t(`prompt.reasons.${reason}`)}
      actions={[{ label: t('prompt.confirm'), onPress: () => navigation.navigate('SignIn') }]}
    />
  );
}
