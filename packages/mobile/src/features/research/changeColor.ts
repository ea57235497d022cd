import type { BoardColor } from '@phin/core';

/** The colour of a percentage that has no ceiling or floor. One that is shown as 0.00% is unchanged. */
export function getChangeColor(changePct: number): BoardColor {
  if (Math.abs(changePct) < 0.005) return 'reference';
  return changePct > 0 ? 'up' : 'down';
}
