import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCodeRoute, verifyCodeRoute } from '@phin/core';

import { getErrorCode, useApi } from '../../api';
import { useLocale } from '../../i18n';
import { useRuntime } from '../../runtime';
import { startSession } from './sessionLifecycle';

export interface CodeRequest {
  email: string;
  /** Device time. */
  requestedAt: number;
  /** False when the server sent no code because it had just sent one. The user may still have that one. */
  isSent: boolean;
}

export function useRequestCode(
  onSuccess: (request: CodeRequest) => void,
): UseMutationResult<CodeRequest, Error, string> {
  const api = useApi();
  const locale = useLocale();
  return useMutation({
    async mutationFn(email) {
      try {
        await api.callRoute(requestCodeRoute, { body: { email, locale } });
        return { email, requestedAt: Date.now(), isSent: true };
      } catch (error) {
        if (getErrorCode(error) !== 'code_resend_too_soon') throw error;
        return { email, requestedAt: Date.now(), isSent: false };
      }
    },
    onSuccess: (request) => onSuccess(request),
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  const locale = useLocale();
  return useMutation({
    async mutationFn(code) {
      await startSession(runtime, await runtime.api.callRoute(verifyCodeRoute, { body: { email, code, locale } }));
    },
  });
}
