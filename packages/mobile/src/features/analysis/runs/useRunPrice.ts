import { useTranslation } from 'react-i18next';

import { STANDARD_RUN_COSTS, type RunKind } from '@phin/core';

import { useWallet } from '../../wallet/useWallet';

/** Returns what the user's next run costs. Without a wallet that is the standard cost, which no user exceeds. */
export function useRunPrice(kind: RunKind): { cost: number; priceLabel: string } {
  const { t } = useTranslation('analysis');
  const { costs = STANDARD_RUN_COSTS, freeScansLeft = 0 } = useWallet().data ?? {};
  const cost = costs[kind];
  return { cost, priceLabel: cost === 0 ? t('freeScansLeft', { scanCount: freeScansLeft }) : t('cost', { cost }) };
}
