import { useEffect } from 'react';

import { useIsOnline } from '../../../api';
import { useIsForeground, useRuntime } from '../../../runtime';
import { useUserId } from '../../account/session';
import { redeemPurchases, submitSavedReceipts } from './purchaseFlows';

const RETRY_INTERVAL_MS = 60_000;

/** Sends the purchases that the store reports by itself, and resends saved receipts whenever that can succeed. */
export function useReceiptRecovery(): void {
  const runtime = useRuntime();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (userId === null) return;
    return runtime.services.billing.onEntitlementChange(
      (purchase) => void redeemPurchases(runtime, userId, [purchase]),
    );
  }, [runtime, userId]);

  useEffect(() => {
    if (userId === null || !isOnline || !isForeground) return;
    void submitSavedReceipts(runtime);
    const timer = setInterval(() => void submitSavedReceipts(runtime), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, userId, isOnline, isForeground]);
}
