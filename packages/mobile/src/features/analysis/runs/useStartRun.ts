import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { createRunRoute, type RunKind } from '@phin/core';

import { getErrorCode, useErrorMessage, type RequestErrorCode } from '../../../api';
import { useRuntime } from '../../../runtime';
import { useUserId } from '../../account/session';
import { useRequireSignIn } from '../../account/useRequireSignIn';
import { useOpenPackSheet } from '../../wallet/useOpenPackSheet';
import { releaseRunId, reserveRunId, type RunParameters } from './runIds';
import { createRunQueryKey, useRefreshAfterRunChange } from './runQueries';
import { useRunPrice } from './useRunPrice';

interface RunStarter {
  /** Opens the sign-in prompt for a guest, and does not resume afterwards. */
  startRun: (parameters: Omit<RunParameters, 'kind'>) => void;
  isStarting: boolean;
  /** The price to show on the button. The server never charges more. */
  priceLabel: string;
}

/** The session has ended, which the account feature reports. */
const SESSION_ERROR_CODES: RequestErrorCode[] = ['unauthorized', 'cancelled'];

export function useStartRun(kind: RunKind, onStarted: (runId: string) => void): RunStarter {
  const { api, queryClient, showToast, storage } = useRuntime();
  const navigation = useNavigation();
  const userId = useUserId();
  const requireSignIn = useRequireSignIn();
  const openPackSheet = useOpenPackSheet();
  const getErrorMessage = useErrorMessage();
  const refreshAfterRunChange = useRefreshAfterRunChange();
  const { cost, priceLabel } = useRunPrice(kind);

  /** Returns null without a request when the id cannot be saved. The storage reports that failure itself. */
  async function requestRun(parameters: RunParameters): Promise<string | null> {
    const id = userId && (await reserveRunId(storage, userId, parameters));
    if (!id) return null;
    try {
      const run = await api.callRoute(createRunRoute, { body: { ...parameters, id, expectedCost: cost } });
      queryClient.setQueryData(createRunQueryKey(userId, id), run);
      return id;
    } catch (error) {
      if (getErrorCode(error) === 'run_id_conflict') releaseRunId(storage, id);
      throw error;
    }
  }

  const mutation = useMutation({
    mutationFn: requestRun,
    onError(error) {
      const code = getErrorCode(error);
      if (code === 'insufficient_balance') openPackSheet(cost);
      else if (!SESSION_ERROR_CODES.includes(code)) showToast({ message: getErrorMessage(error), tone: 'error' });
    },
    onSettled: refreshAfterRunChange,
  });

  return {
    startRun({ symbol, question }) {
      // The second press of a double tap can arrive while the first one's result slides in.
      if (!navigation.isFocused() || !requireSignIn('analysis')) return;
      mutation.mutate({ symbol, kind, question }, { onSuccess: (runId) => runId !== null && onStarted(runId) });
    },
    isStarting: mutation.isPending,
    priceLabel,
  };
}
