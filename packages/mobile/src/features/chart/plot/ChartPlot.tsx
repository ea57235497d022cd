import { useState, type ReactElement } from 'react';

import type { CandleChartProps } from '@phin/chart';
import type { Asset } from '@phin/core';

import { useAsset } from '../../market';
import type { CandleHistory } from '../candles/candleQueries';
import type { DrawingEditor } from '../drawings/useDrawingEditor';
import { MarkerSheet } from '../layers/MarkerSheet';
import type { ChartLayerData } from '../layers/useChartLayers';
import { LiveChart } from './LiveChart';
import { useChartAlerts } from './useChartAlerts';

type ForwardedProps = 'indicators' | 'isLogScale' | 'comparisons' | 'isLoading' | 'legendInset' | 'onNeedOlderCandles';

interface ChartPlotProps extends Pick<CandleChartProps, ForwardedProps> {
  asset: Asset;
  /** Belongs to the previous asset while the candles of `asset` load. */
  history: CandleHistory;
  layers: ChartLayerData;
  editor: DrawingEditor;
}

/** The candles with everything that belongs to their symbol: markers, foreign flow, alerts and drawings. */
export function ChartPlot({ asset, history, layers, editor, ...chartProps }: ChartPlotProps): ReactElement {
  const plottedAsset = useAsset(history.symbol) ?? asset;
  const alertProps = useChartAlerts(asset.symbol);
  const [openMarkerIds, setOpenMarkerIds] = useState<string[]>([]);
  const openMarkers = openMarkerIds.flatMap((id) => layers.markers.find((marker) => marker.id === id) ?? []);

  const symbolProps: Partial<CandleChartProps> = {
    ...alertProps,
    markers: layers.markers,
    onPressMarkers: setOpenMarkerIds,
    foreignFlow: layers.foreignFlow,
    drawings: editor.drawings,
    selectedDrawingId: editor.selectedDrawing?.id ?? null,
    activeTool: editor.activeTool,
    onCreateDrawing: editor.createDrawing,
    onMoveDrawing: editor.moveDrawing,
    onSelectDrawing: editor.selectDrawing,
  };

  return (
    <>
      <LiveChart asset={plottedAsset} history={history} {...chartProps} {...(plottedAsset === asset && symbolProps)} />
      <MarkerSheet markers={openMarkers} onClose={() => setOpenMarkerIds([])} />
    </>
  );
}
