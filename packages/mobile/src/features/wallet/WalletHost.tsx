import { useEffect, type ReactElement } from 'react';

import { useApi } from '../../api';
import { useRefreshWhenAnyRunEnds } from '../analysis/runs/runQueries';
import { PackSheet } from './PackSheet';
import { useReceiptRecovery } from './purchases/useReceiptRecovery';
import { useOpenPackSheet } from './useOpenPackSheet';

export function WalletHost(): ReactElement {
  const api = useApi();
  const openPackSheet = useOpenPackSheet();
  useReceiptRecovery();
  useRefreshWhenAnyRunEnds();
  useEffect(() => api.onInsufficientBalance(() => openPackSheet()), [api, openPackSheet]);
  return <PackSheet />;
}
