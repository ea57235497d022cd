import { screen, userEvent } from '@testing-library/react-native';

import { listBlockedAuthorsRoute, unblockAuthorRoute } from '@phin/core';

import { renderScreen, stubRoute, TEST_USER } from '../../testing';
import { BlockedAuthorsScreen } from './BlockedAuthorsScreen';

describe('BlockedAuthorsScreen', () => {
  it('shows the empty state after the last author is unblocked', async () => {
    let authors = [{ id: 'author-1', alias: 'Moka 1234' }];
    await renderScreen('BlockedAuthors', BlockedAuthorsScreen, {
      user: TEST_USER,
      stubs: [
        stubRoute(listBlockedAuthorsRoute, () => ({ authors })),
        stubRoute(unblockAuthorRoute, ({ params }) => void (authors = authors.filter(({ id }) => id !== params.id))),
      ],
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Unblock Moka 1234' }));

    expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
  });
});
