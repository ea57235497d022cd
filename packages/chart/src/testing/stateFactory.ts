import type { CandleChartProps } from '../chartProps';
import { INITIAL_CHART_STATE, replaceData, type Appearance, type ChartState } from '../chartState';
import { anchorDrawing } from '../drawings/anchor';
import type { LayOutText } from '../drawings/textLayout';
import type { RenderResources } from '../rendering/renderResources';
import { alignComparison, alignForeignFlow, alignMarkers } from '../series/alignment';
import { createChartData } from '../series/chartData';
import { createWaveSeries, TEST_LABELS, TEST_THEME } from './fixtures';

type DataPropName = 'series' | 'indicators' | 'comparisons' | 'markers' | 'foreignFlow' | 'drawings';

export type TestStateOptions = Partial<
  Pick<CandleChartProps, DataPropName> &
    Omit<ChartState, DataPropName | 'appearance'> & { appearance: Partial<Appearance> }
>;

const TEST_APPEARANCE: Omit<Appearance, keyof RenderResources> = {
  size: { width: 390, height: 720 },
  pixelRatio: 2,
  theme: TEST_THEME,
  locale: 'en',
  labels: TEST_LABELS,
  freshness: undefined,
  legendInset: 0,
};

/** Builds the state that `CandleChart` holds for the same props. The default series has 100 daily candles. */
export function buildChartState(
  options: TestStateOptions,
  resources: RenderResources,
  layOutText: LayOutText,
): ChartState {
  const { series, indicators = [], comparisons = [], markers = [], foreignFlow, drawings = [], ...fields } = options;
  const data = createChartData(series ?? createWaveSeries(100), indicators, []);
  return {
    ...replaceData(INITIAL_CHART_STATE, data),
    ...fields,
    appearance: { ...TEST_APPEARANCE, ...resources, ...options.appearance },
    comparisons: comparisons.map((comparison) => alignComparison(data, comparison)),
    markers: alignMarkers(data, markers),
    netForeignVolumes: foreignFlow ? alignForeignFlow(data, foreignFlow) : null,
    drawings: drawings.map((drawing) =>
      anchorDrawing(data, drawing, drawing.text ? layOutText(drawing.text, drawing.color) : null),
    ),
  };
}
