import { CommonActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol, type Run, type RunKind } from '@phin/core';

import { useFormatters } from '../../../i18n';
import { QueryState, Screen } from '../../../ui';
import { SignInGate } from '../../account/SignInGate';
import { RunFailure } from './RunFailure';

interface RunScreenProps {
  kind: RunKind;
  query: UseQueryResult<Run>;
  footer: ReactNode;
  /** Shown once the run has loaded, unless it failed. */
  children: ReactNode;
}

/** The frame of a run's result, with its loading, error, signed-out and failed states. */
export function RunScreen({ kind, query, footer, children }: RunScreenProps): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const run = query.data;

  function showRun(runId: string): void {
    navigation.dispatch(CommonActions.setParams({ runId }));
  }

  return (
    <Screen
      title={run ? `${t(`kinds.${kind}`)} · ${getDisplaySymbol(run.symbol)}` : t(`kinds.${kind}`)}
      subtitle={run && formatDateTime(run.createdAt)}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={footer}
    >
      <SignInGate reason="analysis">
        <QueryState query={query}>
          {(loadedRun) =>
            loadedRun.status === 'failed' ? <RunFailure run={loadedRun} onRestarted={showRun} /> : children
          }
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
