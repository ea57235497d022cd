import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';

import { describeFiredAlert, hasAlertFired } from '@phin/core';

import { useLocale } from '../../i18n';
import { useRuntime } from '../../runtime';
import { useAssetCatalog, useStreamMessage } from '../market';
import { createAlertNotifier } from './alertNotifier';
import { getAlertPriceUnit } from './alertPrice';
import { AlertSheet } from './AlertSheet';
import { refreshAlerts, useAlerts } from './useAlerts';

/** Delivers alerts on a network that blocks the stream. */
const POLL_INTERVAL_MS = 60_000;

/** Notifies the user of each fired alert that the server lists as unacknowledged, and opens its asset on a tap. */
export function AlertHost(): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const locale = useLocale();
  const { assetBySymbol } = useAssetCatalog();
  const {
    data: alerts,
    dataUpdatedAt,
    isFetchedAfterMount,
    isSuccess,
  } = useAlerts({ refetchInterval: POLL_INTERVAL_MS });
  const notifyUser = useMemo(
    () => createAlertNotifier(runtime, () => navigation.navigate('Alerts')),
    [runtime, navigation],
  );
  // A list restored from the device's cache can predate its acknowledgements.
  const fetchedAlerts = isFetchedAfterMount && isSuccess ? alerts : undefined;

  // `authenticated` follows every reconnection, so it covers the alerts that fired in the gap.
  useStreamMessage(({ type }) => {
    if (type === 'alert' || type === 'authenticated') void refreshAlerts(runtime);
  });

  useEffect(() => {
    if (fetchedAlerts === undefined || assetBySymbol.size === 0) return;
    const unacknowledgedAlerts = fetchedAlerts.filter(hasAlertFired).filter((alert) => !alert.isAcknowledged);
    const notifications = unacknowledgedAlerts.map((alert) => {
      const { id, symbol } = alert;
      return { id, symbol, ...describeFiredAlert(alert, getAlertPriceUnit(symbol, assetBySymbol.get(symbol)), locale) };
    });
    void notifyUser(notifications);
  }, [fetchedAlerts, dataUpdatedAt, assetBySymbol, locale, notifyUser]);

  useEffect(
    () => runtime.services.push.onAlert(({ symbol }) => navigation.navigate('AssetProfile', { symbol })),
    [runtime, navigation],
  );

  return <AlertSheet />;
}
