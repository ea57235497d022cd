import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useErrorMessage } from '../../api';
import { useServices } from '../../runtime';
import type { PushPermission } from '../../services';
import { useShowToast } from '../../ui';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionControls {
  /** Undefined until `push.getPermission` resolves. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
  openSettings: () => void;
}

/** The permission is read again whenever the app returns to the foreground, as it does from the system settings. */
export function usePushPermission(): PushPermissionControls {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  const { mutate } = useMutation({
    mutationFn: (changePermission: () => Promise<unknown>) => changePermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  });

  return {
    permission,
    requestPermission: () => mutate(() => push.request()),
    openSettings: () => mutate(() => push.openSettings()),
  };
}
