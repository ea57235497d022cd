import { act, screen, waitFor } from '@testing-library/react-native';

import { getForeignFlowRoute, listMarkersRoute, type Marker } from '@phin/core';

import { stubRoute } from '../../../testing';
import { pressButton, renderLoadedChart, toggleSwitch } from '../testing/renderChartScreen';
import { getPlotProps } from '../testing/StubCandleChart';

const newsMarker: Marker = {
  id: 'news-1',
  symbol: 'HPG',
  kind: 'news',
  t: '2026-02-27T03:20:00.000Z',
  label: 'Hòa Phát tăng sản lượng thép',
  refId: 'article-1',
  source: 'Tin Sàn',
};
const fundMarker: Marker = {
  id: 'fund-1',
  symbol: 'HPG',
  kind: 'fund',
  t: '2026-02-28T00:00:00.000Z',
  label: 'Quỹ Sông Hồng',
  refId: 'SHF',
  weightPct: 6.5,
  value: 120e9,
  weightChange: { points: -0.75, since: '2025-12-31T00:00:00.000Z' },
};
const foreignFlow = { t: [Date.parse('2026-02-27')], buyVolume: [500], sellVolume: [200] };

async function openLayersSheet(symbol: string, markers = [newsMarker, fundMarker]) {
  const stubs = [stubRoute(listMarkersRoute, { markers }), stubRoute(getForeignFlowRoute, foreignFlow)];
  const result = await renderLoadedChart(symbol, { stubs });
  await pressButton('Layers');
  return result;
}

async function openMarkerCard(layerTitle: string, marker: Marker) {
  const result = await openLayersSheet('HPG');
  await toggleSwitch(layerTitle);
  await pressButton('Close');
  await waitFor(() => expect(getPlotProps().markers).toHaveLength(1));
  act(() => getPlotProps().onPressMarkers([marker.id]));
  return result;
}

describe('the layers sheet', () => {
  it('plots only the kind of marker that is switched on', async () => {
    await openLayersSheet('HPG');

    await toggleSwitch('Fund holdings');

    await waitFor(() => expect(getPlotProps().markers).toEqual([fundMarker]));
  });

  it('plots foreign flow', async () => {
    await openLayersSheet('HPG');

    await toggleSwitch('Foreign flow');

    await waitFor(() => expect(getPlotProps().foreignFlow).toEqual(foreignFlow));
  });

  it('says that fund holdings and foreign flow do not apply to a coin', async () => {
    await openLayersSheet('BTC-USD');

    expect(screen.getAllByText('Applies to stocks only')).toHaveLength(2);
  });

  it('says when a layer has no data', async () => {
    await openLayersSheet('HPG', [fundMarker]);

    await toggleSwitch('News');

    expect(await screen.findByText('No data for this symbol yet')).toBeOnTheScreen();
  });
});

describe('a marker card', () => {
  it('leads from a headline to its detail', async () => {
    const { getCurrentRoute } = await openMarkerCard('News', newsMarker);

    await pressButton('Hòa Phát tăng sản lượng thép');

    expect(getCurrentRoute()).toEqual({ name: 'NewsDetail', params: { id: 'article-1' } });
  });

  it("gives a fund's change in weight since its previous disclosure", async () => {
    await openMarkerCard('Fund holdings', fundMarker);

    expect(await screen.findByText(/^.0\.75 pp since Dec 2025$/)).toBeOnTheScreen();
  });
});
