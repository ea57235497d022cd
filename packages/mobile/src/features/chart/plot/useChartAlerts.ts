import { useMemo } from 'react';

import type { CandleChartProps } from '@phin/chart';

import { useAlerts } from '../../alerts/useAlerts';
import { useOpenAlertSheet } from '../../alerts/useOpenAlertSheet';

export function useChartAlerts(symbol: string): Pick<CandleChartProps, 'alertPrices' | 'onCreateAlert'> {
  const alerts = useAlerts().data;
  const openAlertSheet = useOpenAlertSheet();
  const alertPrices = useMemo(
    () => (alerts ?? []).filter((alert) => alert.active && alert.symbol === symbol).map(({ price }) => price),
    [alerts, symbol],
  );
  return { alertPrices, onCreateAlert: (price) => openAlertSheet({ symbol, price }) };
}
