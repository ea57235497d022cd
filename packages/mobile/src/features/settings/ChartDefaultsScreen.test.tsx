import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getChartSettingsRoute, INITIAL_CHART_DEFAULTS, updateAccountRoute } from '@phin/core';

import { useChartSettings } from '../../sync/useChartSettings';
import { renderScreen, stubRoute, TEST_TIME, TEST_USER } from '../../testing';
import { Text } from '../../ui';
import { ChartDefaultsScreen } from './ChartDefaultsScreen';

function ScreenWithChartTimeframe() {
  const { settings } = useChartSettings('FPT');
  return (
    <>
      <ChartDefaultsScreen />
      <Text>FPT opens on {settings.timeframe}</Text>
    </>
  );
}

describe('ChartDefaultsScreen', () => {
  it('saves successive changes to the account', async () => {
    const stubs = [stubRoute(updateAccountRoute, TEST_USER)];
    const { server } = await renderScreen('ChartDefaults', ChartDefaultsScreen, { user: TEST_USER, stubs });

    fireEvent.press(screen.getByText('1h'));
    fireEvent.press(screen.getByText('News'));

    const chartDefaults = { ...INITIAL_CHART_DEFAULTS, timeframe: '1h', layers: ['news'] };
    await waitFor(() => expect(server.getRequests(updateAccountRoute)).toMatchObject([{ body: { chartDefaults } }]));
  });

  it("applies a guest's defaults to a symbol without settings", async () => {
    await renderScreen('ChartDefaults', ScreenWithChartTimeframe);

    fireEvent.press(screen.getByText('1h'));

    expect(screen.getByText('FPT opens on 1h')).toBeOnTheScreen();
  });

  it('leaves a symbol with its own settings unchanged', async () => {
    const settings = { ...INITIAL_CHART_DEFAULTS, timeframe: '1W' as const, compare: [], updatedAt: TEST_TIME };
    const stubs = [stubRoute(getChartSettingsRoute, { ...settings, userId: TEST_USER.id, symbol: 'FPT' })];
    await renderScreen('ChartDefaults', ScreenWithChartTimeframe, { user: TEST_USER, stubs });

    fireEvent.press(screen.getByText('1h'));

    expect(await screen.findByText('FPT opens on 1W')).toBeOnTheScreen();
  });
});
