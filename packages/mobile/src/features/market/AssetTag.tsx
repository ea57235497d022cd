import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Asset } from '@phin/core';

import { Tag } from '../../ui';

/** A stock's exchange, or another asset's kind. It tells the coin UNI from the stock UNI. */
export function AssetTag({ asset }: { asset: Pick<Asset, 'kind' | 'exchange'> }): ReactElement {
  const { t } = useTranslation('market');
  const { kind, exchange } = asset;
  return <Tag size="small" label={kind === 'stock' && exchange ? t(`exchanges.${exchange}`) : t(`kinds.${kind}`)} />;
}
