import { useInfiniteQuery } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import type { Page } from '@phin/core';

import { renderComponent } from '../../testing';
import { Text } from '../Text';
import { PAGED_QUERY_OPTIONS, PagedList } from './PagedList';

function WordList({ fetchPage }: { fetchPage: () => Promise<Page<string>> }) {
  const query = useInfiniteQuery({ ...PAGED_QUERY_OPTIONS, queryKey: ['words'], queryFn: fetchPage });
  return <PagedList query={query} renderItem={({ item }) => <Text>{item}</Text>} emptyState={<Text>No words</Text>} />;
}

describe('PagedList', () => {
  it('shows the empty state for an empty first page', async () => {
    await renderComponent(<WordList fetchPage={jest.fn().mockResolvedValue({ items: [], nextCursor: null })} />);

    expect(await screen.findByText('No words')).toBeOnTheScreen();
  });

  it('keeps its items and retries when the next page fails', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce({ items: ['first'], nextCursor: '1' })
      .mockRejectedValue(new Error('timeout'));
    await renderComponent(<WordList fetchPage={fetchPage} />);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    fetchPage.mockResolvedValue({ items: ['second'], nextCursor: null });

    await userEvent.press(retryButton);
    await screen.findByText('second');

    expect(screen.getByText('first')).toBeOnTheScreen();
  });
});
