import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createIndicators, getWarmUpCount } from '@phin/chart';
import type { Asset } from '@phin/core';

import { useChartSettings } from '../../sync/useChartSettings';
import { Sheet } from '../../ui';
import { useCandleHistory } from './candles/useCandleHistory';
import { ChartScreenFrame } from './ChartScreenFrame';
import { CompareSheet } from './compare/CompareSheet';
import { useComparisons } from './compare/useComparisons';
import { DrawingControls } from './drawings/DrawingControls';
import { TOOL_RAIL_WIDTH } from './drawings/ToolRail';
import { useDrawingEditor } from './drawings/useDrawingEditor';
import { IndicatorControls } from './indicators/IndicatorControls';
import { LayerControls } from './layers/LayerControls';
import { useChartLayers } from './layers/useChartLayers';
import { ChartFallback } from './plot/ChartFallback';
import { ChartPlot } from './plot/ChartPlot';
import { ChartToolbar, type ChartSheetName } from './toolbar/ChartToolbar';

export function AssetChart({ asset }: { asset: Asset }): ReactElement {
  const { symbol } = asset;
  const { t } = useTranslation('chart');
  const { settings, isLoading: areSettingsLoading, updateSettings } = useChartSettings(symbol);
  const indicators = useMemo(() => createIndicators(settings), [settings]);
  const candles = useCandleHistory({ symbol, timeframe: settings.timeframe }, getWarmUpCount(indicators));
  const comparisons = useComparisons(settings.compare, candles.history);
  const layers = useChartLayers(asset, settings);
  const editor = useDrawingEditor(symbol, candles.history?.adjustmentFactor ?? 1);
  const [openSheetName, setOpenSheetName] = useState<ChartSheetName | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);

  const toolbar = (
    <ChartToolbar
      key={symbol}
      timeframe={settings.timeframe}
      openSheetName={openSheetName}
      editor={editor}
      onSelectTimeframe={(timeframe) => updateSettings({ timeframe })}
      onOpenSheet={setOpenSheetName}
    />
  );

  return (
    <ChartScreenFrame symbol={symbol} toolbar={toolbar} dataUpdatedAt={candles.dataUpdatedAt}>
      {candles.history?.t.length ? (
        <>
          <ChartPlot
            asset={asset}
            history={candles.history}
            isLoading={candles.isPrevious || areSettingsLoading}
            onNeedOlderCandles={candles.loadOlderPage}
            indicators={indicators}
            isLogScale={settings.isLogScale}
            comparisons={comparisons}
            layers={layers}
            editor={editor}
            legendInset={editor.isRailOpen ? TOOL_RAIL_WIDTH : 0}
          />
          <DrawingControls symbol={symbol} editor={editor} />
        </>
      ) : (
        <ChartFallback candles={candles} onShowDaily={() => updateSettings({ timeframe: '1D' })} />
      )}
      <Sheet isOpen={openSheetName === 'indicators'} onClose={closeSheet} title={t('indicators.title')}>
        <IndicatorControls settings={settings} onChange={updateSettings} />
      </Sheet>
      <CompareSheet
        isOpen={openSheetName === 'compare'}
        onClose={closeSheet}
        mainSymbol={symbol}
        comparisons={comparisons}
        onChange={(compare) => updateSettings({ compare })}
      />
      <Sheet isOpen={openSheetName === 'layers'} onClose={closeSheet} title={t('layers.title')}>
        <LayerControls kind={asset.kind} settings={settings} problems={layers.problems} onChange={updateSettings} />
      </Sheet>
    </ChartScreenFrame>
  );
}
