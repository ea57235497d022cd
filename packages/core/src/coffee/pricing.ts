import type { RunKind } from '../analysis';

export const QUICK_SCAN_COST = 1;
export const COUNCIL_COST = 5;
export const VIP_FREE_SCANS_PER_DAY = 3;
export const VIP_COUNCIL_DISCOUNT_PERCENT = 20;
export const VIP_COUNCIL_COST = Math.ceil((COUNCIL_COST * (100 - VIP_COUNCIL_DISCOUNT_PERCENT)) / 100);
export const AUTHOR_SHARE_PERCENT = 70;

/** The Coffee that a user's next run costs, by run kind. */
export type RunCosts = Record<RunKind, number>;

export const STANDARD_RUN_COSTS: RunCosts = { quick_scan: QUICK_SCAN_COST, council: COUNCIL_COST };

export interface RunPricing {
  costs: RunCosts;
  freeScansLeft: number;
}

/** `usedFreeScanCount` covers the current Vietnam day and leaves out failed scans. */
export function calculateRunPricing(isVip: boolean, usedFreeScanCount: number): RunPricing {
  if (!isVip) return { costs: STANDARD_RUN_COSTS, freeScansLeft: 0 };
  const freeScansLeft = Math.max(0, VIP_FREE_SCANS_PER_DAY - usedFreeScanCount);
  return { costs: { quick_scan: freeScansLeft > 0 ? 0 : QUICK_SCAN_COST, council: VIP_COUNCIL_COST }, freeScansLeft };
}

/** Multiplies before dividing, because `90 * 0.7` is 62.99… in floating point. */
export function calculateAuthorEarning(price: number): number {
  return Math.floor((price * AUTHOR_SHARE_PERCENT) / 100);
}
