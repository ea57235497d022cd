import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Run } from '@phin/core';

import { useIsOnline } from '../../../api';
import { EmptyState } from '../../../ui';
import { useStartRun } from './useStartRun';

interface RunFailureProps {
  run: Run;
  onRestarted: (runId: string) => void;
}

export function RunFailure({ run, onRestarted }: RunFailureProps): ReactElement {
  const { t } = useTranslation('analysis');
  const isOnline = useIsOnline();
  const { startRun, isStarting, priceLabel } = useStartRun(run.kind, onRestarted);
  const reason = t(`failure.reasons.${run.failureReason ?? 'interrupted'}`);
  const refund = run.cost > 0 ? t('failure.refunded', { cost: run.cost }) : t('failure.freeScanReturned');
  const retryAction = {
    label: t('failure.retry', { price: priceLabel }),
    onPress: () => startRun(run),
    isDisabled: !isOnline || isStarting,
  };
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('failure.title')}
      message={`${reason}\n${refund}`}
      actions={[retryAction]}
    />
  );
}
