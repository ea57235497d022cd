import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccountRoute, type User } from '@phin/core';

import { useSetLocale } from '../../i18n';
import { useRuntime } from '../../runtime';
import { createAccountQueryKey } from '../../sync/preferences';
import { startUploadScheduler } from '../../sync/uploadScheduler';
import { setConfirmedUser } from './session';

/** While `user` is signed in, uploads their edits and applies the preferences that they change on another device. */
export function AccountSync({ user }: { user: User }): null {
  const runtime = useRuntime();
  const setLocale = useSetLocale();

  useQuery({
    queryKey: createAccountQueryKey(user.id),
    queryFn: async ({ signal }) => setConfirmedUser(runtime, await runtime.api.callRoute(getAccountRoute, { signal })),
    meta: { isPersisted: false },
  });
  useEffect(() => startUploadScheduler(runtime, user.id), [runtime, user.id]);
  useEffect(() => setLocale(user.locale), [setLocale, user.locale]);

  return null;
}
