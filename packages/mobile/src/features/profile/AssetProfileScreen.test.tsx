import { fireEvent, screen } from '@testing-library/react-native';

import { getAssetProfileRoute, getCandlesRoute, type AssetProfile } from '@phin/core';

import { createTestQuote, stubMarket, TEST_ASSETS } from '../../testing/marketFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { stubRoute, stubRouteError } from '../../testing/routeStubs';
import { AssetProfileScreen } from './AssetProfileScreen';

const PROFILE: AssetProfile = {
  yearRange: { low: 80_000, high: 130_000 },
  valuation: {
    periodEnd: '2025-12-31',
    ratios: { pe: 18.5, pb: 4.25, eps: 5_500, roe: 0.274 },
    sectorMedians: { pe: 14, pb: 1.5, eps: 1_800, roe: 0.11 },
  },
};

function renderProfile(symbol: string, marketStubs = stubMarket()) {
  return renderScreen('AssetProfile', AssetProfileScreen, {
    params: { symbol },
    stubs: [...marketStubs, stubRoute(getAssetProfileRoute, PROFILE)],
  });
}

describe('AssetProfileScreen', () => {
  it('shows the change against the reference', async () => {
    await renderProfile('FPT');

    expect(await screen.findByText('+2,000 (+2.00%)')).toBeOnTheScreen();
  });

  it('shows the 52-week range', async () => {
    await renderProfile('FPT');

    expect(await screen.findByLabelText('52 weeks: from 80,000 to 130,000')).toBeOnTheScreen();
  });

  it('shows ROE as a percentage beside the sector median', async () => {
    await renderProfile('FPT');

    expect(await screen.findAllByText(/^(27\.4|11\.0)%$/)).toHaveLength(2);
  });

  it('shows a dash for a limit that is unknown', async () => {
    await renderProfile('ACV');

    expect(await screen.findByLabelText('Ceiling: —')).toBeOnTheScreen();
  });

  it('says that a stock with a last price of 0 has not traded', async () => {
    await renderProfile(
      'FPT',
      stubMarket(TEST_ASSETS, [createTestQuote({ symbol: 'FPT', last: 0, referencePrice: 100_000 })]),
    );

    expect(await screen.findByText('No trade yet')).toBeOnTheScreen();
  });

  it('offers a retry when the candles fail to load', async () => {
    await renderProfile('FPT', [...stubMarket(), stubRouteError(getCandlesRoute, 'internal_error')]);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('opens the chart', async () => {
    const { getCurrentRoute } = await renderProfile('FPT');

    fireEvent.press(await screen.findByRole('button', { name: 'Open chart' }));

    expect(getCurrentRoute()).toEqual({ name: 'Chart', params: { symbol: 'FPT' } });
  });

  it('explains a symbol that is not listed', async () => {
    await renderProfile('ZZZ');

    expect(await screen.findByText('ZZZ is delisted or not on Phin yet.')).toBeOnTheScreen();
  });
});
