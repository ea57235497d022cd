import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ACTIVE_ALERTS, type PriceAlert } from '@phin/core';

import { useIsOnline } from '../../api';
import type { StackScreenProps } from '../../navigation';
import { EmptyState, IconButton, QueryState, Screen, Section } from '../../ui';
import { SignInGate } from '../account/SignInGate';
import { AssetPickerSheet } from '../search/AssetPickerSheet';
import { AlertRow } from './AlertRow';
import { PermissionBanner } from './PermissionBanner';
import { useAlerts } from './useAlerts';
import { useOpenAlertSheet } from './useOpenAlertSheet';

export function AlertsScreen({ navigation }: StackScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  const query = useAlerts();
  const openAlertSheet = useOpenAlertSheet();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const createAction = { label: t('create'), onPress: () => setIsPickerOpen(true), isDisabled: !isOnline };

  function renderRow(alert: PriceAlert): ReactElement {
    const openProfile = (): void => navigation.navigate('AssetProfile', { symbol: alert.symbol });
    return <AlertRow key={alert.id} alert={alert} onPress={openProfile} />;
  }

  function renderAlerts(alerts: PriceAlert[]): ReactElement {
    if (alerts.length === 0) {
      return (
        <EmptyState
          icon={BellRing}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          actions={[createAction]}
        />
      );
    }
    const activeRows = alerts.filter((alert) => alert.active).map(renderRow);
    const firedRows = alerts.filter((alert) => !alert.active).map(renderRow);
    return (
      <>
        {activeRows.length > 0 && (
          <Section title={t('list.active')} note={`${activeRows.length}/${MAX_ACTIVE_ALERTS}`}>
            {activeRows}
          </Section>
        )}
        {firedRows.length > 0 && <Section title={t('list.fired')}>{firedRows}</Section>}
      </>
    );
  }

  return (
    <Screen
      isScrollable
      title={t('title')}
      actions={Boolean(query.data?.length) && <IconButton icon={Plus} {...createAction} />}
      onRefresh={query.refetch}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <SignInGate reason="alert">
        <PermissionBanner />
        <QueryState query={query}>{renderAlerts}</QueryState>
      </SignInGate>
      <AssetPickerSheet
        isOpen={isPickerOpen}
        title={t('list.pickAsset')}
        onSelect={(symbol) => openAlertSheet({ symbol })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
