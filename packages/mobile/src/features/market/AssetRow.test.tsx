import { fireEvent, screen } from '@testing-library/react-native';

import { createTestQuote, renderComponent, stubMarket, TEST_ASSETS } from '../../testing';
import { AssetRow } from './AssetRow';

describe('AssetRow', () => {
  it('shows the reference price before the first trade', async () => {
    const quote = createTestQuote({ symbol: 'FPT', last: 0, referencePrice: 100_000, change: 0, changePct: 0 });

    await renderComponent(<AssetRow symbol="FPT" />, { stubs: stubMarket(TEST_ASSETS, [quote]) });

    expect(screen.getByText('100,000')).toBeOnTheScreen();
  });

  it('tags a stale quote', async () => {
    await renderComponent(<AssetRow symbol="FPT" />, { time: '2026-03-02T10:06+07:00' });

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('offers the chart to a screen reader as an action', async () => {
    const { getCurrentRoute } = await renderComponent(<AssetRow symbol="FPT" />);

    fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'Open FPT chart' } });

    expect(getCurrentRoute()).toEqual({ name: 'Chart', params: { symbol: 'FPT' } });
  });
});
