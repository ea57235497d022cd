import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHART_LAYERS, type AssetKind, type ChartDefaults, type ChartLayer } from '@phin/core';

import { ListRow, SwitchRow, type IconSource } from '../../../ui';
import { getLayerRestriction } from './layerRestriction';
import type { ChartLayerData } from './useChartLayers';

const LAYER_ICONS: Record<ChartLayer, IconSource> = { news: Newspaper, fund: Landmark, foreignFlow: Globe };

interface LayerControlsProps {
  /** Without it, as in the chart defaults, no layer is restricted. */
  kind?: AssetKind;
  settings: ChartDefaults;
  problems?: ChartLayerData['problems'];
  onChange: (changes: Partial<ChartDefaults>) => void;
}

export function LayerControls({ kind, settings, problems, onChange }: LayerControlsProps): ReactElement[] {
  const { t } = useTranslation('chart');

  return CHART_LAYERS.map((layer) => {
    const restriction = kind && getLayerRestriction(layer, kind, settings.timeframe);
    const status = restriction ?? problems?.[layer];
    const row = {
      icon: LAYER_ICONS[layer],
      title: t(`layers.${layer}.title`),
      subtitle: status ? t(`layers.statuses.${status}`) : t(`layers.${layer}.description`),
    };
    if (restriction) return <ListRow key={layer} {...row} />;

    const otherLayers = settings.layers.filter((name) => name !== layer);
    return (
      <SwitchRow
        key={layer}
        {...row}
        value={settings.layers.includes(layer)}
        onChange={(isEnabled) => onChange({ layers: isEnabled ? [...otherLayers, layer] : otherLayers })}
      />
    );
  });
}
