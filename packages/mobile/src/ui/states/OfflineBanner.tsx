import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { useFormatters } from '../../i18n';
import { useRuntime } from '../../runtime';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** As React Query reports it: 0 without data. Defaults to the time of the API's last response. */
  dataUpdatedAt?: number;
}

export function OfflineBanner({ dataUpdatedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { clock, connectivity } = useRuntime();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const deviceTime = dataUpdatedAt ?? connectivity.getLastResponseTime();
  const message = deviceTime
    ? t('offlineAsOf', { time: formatRecentTime(clock.convertDeviceTime(deviceTime), clock.getTime()) })
    : t('offline');
  return <Banner tone="warning" icon={WifiOff} message={message} />;
}
