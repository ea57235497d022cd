import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';
import { usePushPermission } from './usePushPermission';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { permission, openSettings } = usePushPermission();
  if (permission !== 'denied') return null;

  const action = { label: t('settings.openSettings'), onPress: openSettings };
  return <Banner tone="warning" icon={BellOff} message={t('settings.denied')} action={action} />;
}
