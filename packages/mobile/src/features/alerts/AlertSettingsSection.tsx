import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section, SwitchRow, TrailingButton } from '../../ui';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { useUpdatePreferences, useUser } from '../account/useUser';
import { PermissionBanner } from './PermissionBanner';
import { useAlerts } from './useAlerts';
import { usePushPermission } from './usePushPermission';

function PermissionRow(): ReactElement {
  const { t } = useTranslation('alerts');
  const { permission, requestPermission, openSettings } = usePushPermission();
  const action =
    permission === 'undetermined'
      ? { label: t('settings.allow'), onPress: requestPermission }
      : { label: t('settings.openSettings'), onPress: openSettings };

  return (
    <>
      <ListRow
        icon={Bell}
        title={t('settings.notifications')}
        subtitle={permission && t(`settings.permissions.${permission}`)}
        trailing={permission !== 'denied' && <TrailingButton {...action} />}
      />
      <PermissionBanner />
    </>
  );
}

export function AlertSettingsSection(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const user = useUser();
  const updatePreferences = useUpdatePreferences();
  const activeCount = useAlerts().data?.filter((alert) => alert.active).length ?? 0;

  function openAlerts(): void {
    if (requireSignIn('alert', openAlerts)) navigation.navigate('Alerts');
  }

  return (
    <Section title={t('title')}>
      <ListRow
        icon={BellRing}
        title={t('settings.list')}
        value={activeCount > 0 ? t('settings.activeCount', { activeCount }) : undefined}
        onPress={openAlerts}
      />
      <PermissionRow />
      {user && (
        <SwitchRow
          icon={Mail}
          title={t('settings.email')}
          subtitle={t('settings.emailDetail')}
          value={user.isAlertEmailEnabled}
          onChange={(isAlertEmailEnabled) => updatePreferences({ isAlertEmailEnabled })}
        />
      )}
    </Section>
  );
}
