import { acknowledgeAlertRoute } from '@phin/core';

import type { AppRuntime } from '../../runtime';
import type { AlertNotification } from '../../services';

/**
 * Returns the function that tells the user about fired alerts and then acknowledges them. It notifies once per alert,
 * however often it is called. A failed step is repeated by the next call.
 */
export function createAlertNotifier(
  { api, i18n, services: { push }, showToast }: AppRuntime,
  openAlerts: () => void,
): (notifications: readonly AlertNotification[]) => Promise<void> {
  const notifiedIds = new Set<string>();

  async function showNotifications(notifications: readonly AlertNotification[]): Promise<void> {
    const [firstNotification] = notifications;
    if (!firstNotification) return;
    if ((await push.getPermission()) === 'granted') {
      for (const notification of notifications) await push.showAlert(notification);
      return;
    }
    // A toast replaces the previous one, so alerts that fired together share one.
    const alertCount = notifications.length;
    showToast({
      message: alertCount === 1 ? firstNotification.title : i18n.t('alerts:firedCount', { alertCount }),
      action: { label: i18n.t('alerts:view'), onPress: openAlerts },
    });
  }

  return async function notifyUser(notifications) {
    const newNotifications = notifications.filter(({ id }) => !notifiedIds.has(id));
    for (const { id } of newNotifications) notifiedIds.add(id);
    try {
      await showNotifications(newNotifications);
    } catch {
      for (const { id } of newNotifications) notifiedIds.delete(id);
      return;
    }
    await Promise.allSettled(notifications.map(({ id }) => api.callRoute(acknowledgeAlertRoute, { params: { id } })));
  };
}
