import { useTranslation } from 'react-i18next';

import type { Freshness } from '@phin/core';

import { useFormatters } from '../../i18n';
import { useRuntime } from '../../runtime';
import type { ColorToken } from '../../theme';
import { useFreshness, useQuote } from './useQuote';

const FRESHNESS_COLORS: Partial<Record<Freshness, ColorToken>> = { offline: 'stale', stale: 'stale', live: 'up' };

/** The text and colour of a quote's freshness. Undefined without a quote. */
export function useFreshnessLabel(symbol: string): { label: string; color: ColorToken | undefined } | undefined {
  const { t } = useTranslation('market');
  const { formatRecentTime } = useFormatters();
  const { clock } = useRuntime();
  const quote = useQuote(symbol);
  const freshness = useFreshness(symbol);
  if (!quote || !freshness) return undefined;

  const time = formatRecentTime(quote.asOf, clock.getTime());
  return { label: t(`freshness.${freshness}`, { time, minutes: quote.delayMin }), color: FRESHNESS_COLORS[freshness] };
}
