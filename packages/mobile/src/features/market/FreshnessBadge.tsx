import type { ReactElement } from 'react';

import { Tag } from '../../ui';
import { useFreshnessLabel } from './useFreshnessLabel';

export function FreshnessBadge({ symbol }: { symbol: string }): ReactElement | undefined {
  const freshnessLabel = useFreshnessLabel(symbol);
  return freshnessLabel && <Tag hasDot {...freshnessLabel} />;
}
