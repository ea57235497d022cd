import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, useErrorMessage } from '../../api';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={getErrorCode(error) === 'network_error' ? WifiOff : CircleAlert}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      actions={[{ label: t('retry'), onPress: onRetry }]}
    />
  );
}
