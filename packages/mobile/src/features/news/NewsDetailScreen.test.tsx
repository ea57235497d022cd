import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { getNewsItemRoute } from '@phin/core';

import { renderScreen, stubRoute, stubRouteError } from '../../testing';
import { TEST_NEWS_ITEM } from '../../testing/newsFixtures';
import { NewsDetailScreen } from './NewsDetailScreen';

function renderDetail(stub = stubRoute(getNewsItemRoute, TEST_NEWS_ITEM)) {
  return renderScreen('NewsDetail', NewsDetailScreen, { params: { id: TEST_NEWS_ITEM.id }, stubs: [stub] });
}

describe('NewsDetailScreen', () => {
  it('shows the summary under its source and Vietnam time', async () => {
    await renderDetail();

    expect(await screen.findByText(TEST_NEWS_ITEM.summary)).toBeOnTheScreen();
    expect(screen.getByText('Example · 2 Mar 2026, 07:30')).toBeOnTheScreen();
  });

  it('opens the source in the app', async () => {
    const { getCurrentRoute } = await renderDetail();

    fireEvent.press(await screen.findByRole('button', { name: 'Open source' }));

    expect(getCurrentRoute()).toEqual({
      name: 'NewsSource',
      params: { url: 'https://news.example/1', title: 'Example' },
    });
  });

  it('opens the profile of a related asset', async () => {
    const { getCurrentRoute } = await renderDetail();

    fireEvent.press(await screen.findByText('FPT'));

    expect(getCurrentRoute()).toEqual({ name: 'AssetProfile', params: { symbol: 'FPT' } });
  });

  it('shares the headline with its link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderDetail();

    fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

    expect(shareSpy).toHaveBeenCalledWith({ message: 'Doanh nghiệp công nghệ báo lãi kỷ lục\nhttps://news.example/1' });
  });

  it('offers a retry when the item cannot be loaded', async () => {
    await renderDetail(stubRouteError(getNewsItemRoute, 'internal_error'));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
