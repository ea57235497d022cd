import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestAsset, renderComponent, renderScreen, stubMarket, type RenderOptions } from '../../testing';
import { AssetPickerSheet } from './AssetPickerSheet';
import { SearchScreen } from './SearchScreen';

function renderSearch(options?: RenderOptions) {
  return renderScreen('Search', SearchScreen, options);
}

function enterQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function renderWithRecentSearch() {
  const { services } = await renderSearch();
  enterQuery('bitcoin');
  await userEvent.press(screen.getByText('BTC'));
  screen.unmount();
  await renderSearch({ services });
}

describe('SearchScreen', () => {
  it('suggests the most traded stocks before any input', async () => {
    await renderSearch();

    expect(screen.getAllByText(/^[A-Z]{3}$/).map((text) => text.props.children as string)).toEqual([
      'FPT',
      'VCB',
      'ACV',
      'HPG',
    ]);
  });

  it('finds a name without accents while offline', async () => {
    const { setOnline } = await renderSearch();
    await setOnline(false);

    enterQuery('hoa phat');

    expect(screen.getByText(/^[A-Z]{3}$/)).toHaveTextContent('HPG');
  });

  it('shows at most 30 results', async () => {
    const assets = Array.from({ length: 40 }, (_, index) => createTestAsset({ symbol: `S${index}` }));
    await renderSearch({ stubs: stubMarket(assets, []) });

    enterQuery('s');

    expect(screen.getAllByText(/^S\d+$/)).toHaveLength(30);
  });

  it('says when nothing matches', async () => {
    await renderSearch();

    enterQuery(' <b>{{x}}$t(recent) ');

    expect(screen.getByText('No results for “<b>{{x}}$t(recent)”')).toBeOnTheScreen();
  });

  it.each([
    [/^BTC/, 'AssetProfile'],
    ['Open BTC chart', 'Chart'],
  ])('opens through the button %s the screen %s', async (name, expectedScreen) => {
    const { getCurrentRoute } = await renderSearch();
    enterQuery('btc');

    await userEvent.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toEqual({ name: expectedScreen, params: { symbol: 'BTC-USD' } });
  });

  it('lists a recent search after a restart', async () => {
    await renderWithRecentSearch();

    expect(screen.getByText('Bitcoin')).toBeOnTheScreen();
  });

  it('clears the recent searches', async () => {
    await renderWithRecentSearch();

    await userEvent.press(screen.getByRole('button', { name: 'Clear history' }));

    expect(screen.queryByText('Bitcoin')).toBeNull();
  });
});

describe('AssetPickerSheet', () => {
  it('reports the chosen symbol', async () => {
    const onSelect = jest.fn();
    await renderComponent(<AssetPickerSheet isOpen title="Compare" onSelect={onSelect} onClose={jest.fn()} />);
    enterQuery('vang');

    await userEvent.press(screen.getByText('GOLD'));

    expect(onSelect).toHaveBeenCalledWith('GOLD-USD');
  });
});
