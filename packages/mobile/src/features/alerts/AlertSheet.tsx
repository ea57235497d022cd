import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol } from '@phin/core';

import { Banner, Divider, QueryState, SectionLabel, Sheet, SkeletonRows } from '../../ui';
import { useSessionEnd } from '../account/useSessionEnd';
import { useAssetCatalog } from '../market';
import { AlertForm } from './AlertForm';
import { AlertRow } from './AlertRow';
import { PermissionBanner } from './PermissionBanner';
import { useAlerts } from './useAlerts';
import { alertDraftAtom, type AlertDraft } from './useOpenAlertSheet';

function AlertEditor({ symbol, price, onCreated }: AlertDraft & { onCreated: () => void }): ReactElement {
  const { t } = useTranslation(['alerts', 'errors']);
  const catalog = useAssetCatalog();
  const asset = catalog.assetBySymbol.get(symbol);
  const activeAlerts = useAlerts().data?.filter((alert) => alert.active && alert.symbol === symbol) ?? [];

  if (!asset) {
    return (
      <QueryState query={catalog} skeleton={<SkeletonRows rowCount={4} />}>
        {() => <Banner tone="error" message={t('errors:unknown_symbol')} />}
      </QueryState>
    );
  }

  return (
    <>
      <PermissionBanner />
      <AlertForm asset={asset} initialPrice={price} onCreated={onCreated} />
      {activeAlerts.length > 0 && (
        <>
          <Divider />
          <SectionLabel title={t('list.active')} />
          {activeAlerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </>
      )}
    </>
  );
}

export function AlertSheet(): ReactElement {
  const { t } = useTranslation('alerts');
  const [draft, setDraft] = useAtom(alertDraftAtom);
  const closeSheet = (): void => setDraft(null);
  useSessionEnd(closeSheet);
  const title = t('form.title', { symbol: getDisplaySymbol(draft?.symbol ?? '') });

  return (
    <Sheet isOpen={draft !== null} onClose={closeSheet} title={title}>
      {draft && <AlertEditor key={JSON.stringify(draft)} {...draft} onCreated={closeSheet} />}
    </Sheet>
  );
}
