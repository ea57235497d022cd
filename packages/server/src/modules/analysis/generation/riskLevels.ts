import { RISK_LEVELS, type AssetKind, type Figure, type RiskLevel } from '@phin/core';

/** Reaching any threshold of a row makes its level the minimum. Percentages are in percent, traded value in đồng. */
const THRESHOLDS = [
  { level: 'high', volatility: 3, maxDrawdown: 25, averageTradedValue: 100e6 },
  { level: 'medium', volatility: 1.5, maxDrawdown: 10, averageTradedValue: 1e9 },
] as const;

/** Returns the levels that the Moderator may choose. The debate can raise the measured risk, but never lower it. */
export function getAllowedRiskLevels(kind: AssetKind, figures: readonly Figure[]): RiskLevel[] {
  const minimum = THRESHOLDS.find((threshold) =>
    figures.some(({ id, value }) => {
      if (id === 'averageTradedValue') return value <= threshold[id];
      return (id === 'volatility' || id === 'maxDrawdown') && value >= threshold[id];
    }),
  );
  // A few calm weeks do not make a coin a low risk.
  const baseLevel = kind === 'crypto' ? 'medium' : 'low';
  return RISK_LEVELS.slice(RISK_LEVELS.indexOf(minimum?.level ?? baseLevel));
}
