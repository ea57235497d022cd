import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSessionStatus, hasExchangeSessions, type Asset } from '@phin/core';

import { useServerTime } from '../../api';
import { Tag } from '../../ui';
import { useHolidays } from './marketContexts';

interface SessionBadgeProps {
  /** An asset reads "Closed" during lunch and pre-open too, and has no badge unless it trades in sessions. */
  asset?: Pick<Asset, 'kind'>;
}

export function SessionBadge({ asset }: SessionBadgeProps): ReactElement | null {
  const { t } = useTranslation('market');
  const status = getSessionStatus(useServerTime(), useHolidays());
  if (asset && !hasExchangeSessions(asset.kind)) return null;

  const isTrading = status === 'morning' || status === 'afternoon';
  const isPaused = status === 'lunch' || status === 'preOpen';
  const statusLabel = t(`session.${status}`);
  const label = asset && isPaused ? `${t('session.closed')} · ${statusLabel}` : statusLabel;
  return <Tag hasDot color={isTrading ? 'up' : undefined} label={label} />;
}
