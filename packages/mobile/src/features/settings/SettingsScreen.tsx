import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui';
import { useUser } from '../account/useUser';
import { AlertSettingsSection } from '../alerts/AlertSettingsSection';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { SessionActions } from './SessionActions';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('settings')} isScrollable>
      <AccountSection user={user} />
      <AlertSettingsSection />
      <DisplaySection />
      <AboutSection />
      {user && <SessionActions userId={user.id} />}
    </Screen>
  );
}
