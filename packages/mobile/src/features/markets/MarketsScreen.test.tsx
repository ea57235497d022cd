import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { listAssetsRoute, listQuotesRoute, listScreenersRoute } from '@phin/core';

import {
  createTestAsset,
  createTestQuote,
  renderScreen,
  stubMarket,
  stubRoute,
  stubRouteError,
  TestWebSocket,
  type RenderOptions,
} from '../../testing';
import * as assetNames from '../market/assetNames';
import { MarketsScreen } from './MarketsScreen';

const SCREENERS = { ceiling: ['HPG'], floor: [], volumeSpike: [], yearHigh: [], rsiOversold: [], rsiOverbought: [] };

function renderMarkets(options?: RenderOptions) {
  return renderScreen('Markets', MarketsScreen, options);
}

function getRowSymbols() {
  return screen.queryAllByText(/^(FPT|HPG|VCB|ACV|BTC|GOLD)$/).map((text) => text.props.children as string);
}

describe('MarketsScreen', () => {
  it("shows a stock's symbol, exchange, name, price, volume and change", async () => {
    await renderMarkets();

    expect(screen.getByRole('button', { name: /^VCB/ })).toHaveTextContent('VCBHOSEVietcombank59,4001M-1.00%');
  });

  it('formats figures in Vietnamese', async () => {
    await renderMarkets({ services: { deviceLocale: 'vi' } });

    expect(screen.getByRole('button', { name: /^VCB/ })).toHaveTextContent(/59\.4001 triệu-1,00%$/);
  });

  it('colours a ceiling price purple', async () => {
    await renderMarkets();

    expect(screen.getByText('26,750')).toHaveStyle({ color: '#a726b8' });
  });

  it('marks a row whose quote is stale', async () => {
    await renderMarkets({ time: '2026-03-02T10:06+07:00' });

    expect(within(screen.getByRole('button', { name: /^VCB/ })).getByLabelText('Stale')).toBeOnTheScreen();
  });

  it.each([
    ['Crypto', ['BTC']],
    ['UPCoM', ['ACV']],
  ])('filters by %s', async (label, expectedSymbols) => {
    await renderMarkets();
    const [filterControl] = screen.getAllByText(label);

    await userEvent.press(filterControl!);

    expect(getRowSymbols()).toEqual(expectedSymbols);
  });

  it('filters by a screener', async () => {
    await renderMarkets({ stubs: [stubRoute(listScreenersRoute, { screeners: SCREENERS })] });

    await userEvent.press(screen.getByRole('button', { name: 'At ceiling' }));
    await screen.findByText('1 symbol · At the ceiling price');

    expect(getRowSymbols()).toEqual(['HPG']);
  });

  it('sorts by a streamed change that is newer than the snapshot', async () => {
    const { server } = await renderMarkets();
    server.addStubs(stubRouteError(listQuotesRoute, 'internal_error'));
    const quotes = [createTestQuote({ symbol: 'ACV', last: 57_000, referencePrice: 50_000 })];
    act(() => TestWebSocket.getLatest().receiveMessage({ type: 'quotes', quotes }));

    await userEvent.press(screen.getByRole('button', { name: 'Sort by % change' }));

    // FlashList recycles its rows, so their order in the tree is not their order on screen.
    expect(screen.UNSAFE_getByProps({ keyExtractor: String }).props.data).toEqual(['ACV', 'HPG', 'FPT', 'VCB']);
  });

  it('does not show a streamed price before the sorted list moves its row', async () => {
    await renderMarkets();
    await userEvent.press(screen.getByRole('button', { name: 'Sort by price' }));
    const quotes = [createTestQuote({ symbol: 'VCB', last: 150_000 })];

    act(() => TestWebSocket.getLatest().receiveMessage({ type: 'quotes', quotes }));

    expect(screen.getByRole('button', { name: /^VCB/ })).toHaveTextContent(/59,400/);
  });

  it('explains an exchange without stocks', async () => {
    await renderMarkets();

    await userEvent.press(screen.getByRole('button', { name: 'HNX' }));

    expect(screen.getByText('No stocks on HNX')).toBeOnTheScreen();
  });

  it('opens the profile on a press', async () => {
    const { getCurrentRoute } = await renderMarkets();

    await userEvent.press(screen.getByText('FPT'));

    expect(getCurrentRoute()).toEqual({ name: 'AssetProfile', params: { symbol: 'FPT' } });
  });

  it('opens the chart on a long press', async () => {
    const { getCurrentRoute } = await renderMarkets();

    fireEvent(screen.getByText('FPT'), 'longPress');

    expect(getCurrentRoute()).toEqual({ name: 'Chart', params: { symbol: 'FPT' } });
  });

  it('triggers a haptic on a long press', async () => {
    const { services } = await renderMarkets();

    fireEvent(screen.getByText('FPT'), 'longPress');

    expect(services.haptics.trigger).toHaveBeenCalledWith('longPress');
  });

  it('loads the list on a retry after an error', async () => {
    const { server } = await renderMarkets({ stubs: [stubRouteError(listAssetsRoute, 'internal_error')] });
    server.addStubs(...stubMarket());

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Vietcombank')).toBeOnTheScreen();
  });

  it('shows the time of its data when offline', async () => {
    const { setOnline } = await renderMarkets();

    await setOnline(false);

    expect(screen.getByText('Offline – as of 10:00')).toBeOnTheScreen();
  });
});

describe('MarketsScreen with 1,600 live quotes', () => {
  const symbols = Array.from({ length: 1_600 }, (_, index) => `S${index}`);
  const quotes = symbols.map((symbol) => createTestQuote({ symbol, last: 10_000 }));
  const stubs = stubMarket(
    symbols.map((symbol) => createTestAsset({ symbol })),
    quotes,
  );

  afterEach(() => act(() => focusManager.setFocused(true)));

  it('renders only the visible rows whose figures changed', async () => {
    await renderMarkets({ stubs });
    const nextQuotes = quotes.map((quote, index) => ({
      ...quote,
      asOf: '2026-03-02T03:00:02.000Z',
      last: index === 1 || index === 3 || index >= 100 ? 10_050 : 10_000,
    }));
    // A row reads its name once per render.
    const getShortAssetName = jest.spyOn(assetNames, 'getShortAssetName');

    act(() => TestWebSocket.getLatest().receiveMessage({ type: 'quotes', quotes: nextQuotes }));

    expect(getShortAssetName.mock.calls.map(([asset]) => asset.symbol)).toEqual(['S1', 'S3']);
  });

  it('closes the stream in the background', async () => {
    await renderMarkets({ stubs });

    act(() => focusManager.setFocused(false));

    expect(TestWebSocket.getLatest().isClosed).toBe(true);
  });
});
