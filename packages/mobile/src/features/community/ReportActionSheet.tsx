import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  blockAuthorRoute,
  flagReportRoute,
  hideReportRoute,
  unblockAuthorRoute,
  withdrawReportRoute,
  type Report,
} from '@phin/core';

import { useErrorMessage, useIsOnline } from '../../api';
import { useRuntime } from '../../runtime';
import { ConfirmSheet } from '../../ui';
import { useRefreshCommunity } from './reportQueries';

/** `idField` is the field of the report that the route takes as its `:id`. */
const REPORT_ACTIONS = {
  flag: { route: flagReportRoute, idField: 'id' },
  hide: { route: hideReportRoute, idField: 'id' },
  withdraw: { route: withdrawReportRoute, idField: 'id' },
  block: { route: blockAuthorRoute, idField: 'authorId' },
  unblock: { route: unblockAuthorRoute, idField: 'authorId' },
} as const;

export type ReportAction = keyof typeof REPORT_ACTIONS;

interface ReportActionSheetProps {
  report: Report;
  /** Null while the sheet is closed. */
  action: ReportAction | null;
  onClose: () => void;
}

/** Explains an action on a report, and performs it once confirmed. */
export function ReportActionSheet({ report, action, onClose }: ReportActionSheetProps): ReactElement {
  const { t } = useTranslation('community');
  const { api, showToast } = useRuntime();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const refreshCommunity = useRefreshCommunity();
  const label = action ? t(`actions.${action}.label`) : '';

  const mutation = useMutation({
    async mutationFn(confirmedAction: ReportAction) {
      const { route, idField } = REPORT_ACTIONS[confirmedAction];
      await api.callRoute(route, { params: { id: report[idField] } });
      await refreshCommunity();
      showToast({ message: t(`actions.${confirmedAction}.done`) });
    },
    onSuccess: onClose,
  });

  function closeSheet(): void {
    onClose();
    mutation.reset();
  }

  return (
    <ConfirmSheet
      isOpen={action !== null}
      onClose={closeSheet}
      title={`${label}?`}
      message={action ? t(`actions.${action}.message`) : ''}
      confirmLabel={label}
      onConfirm={() => {
        if (action) mutation.mutate(action);
      }}
      isDestructive={action !== 'unblock'}
      isDisabled={!isOnline}
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
    />
  );
}
