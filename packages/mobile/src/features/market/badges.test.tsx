import { screen } from '@testing-library/react-native';

import { listQuotesRoute } from '@phin/core';

import { createTestQuote, renderComponent, stubMarket, stubRouteError, TEST_ASSETS } from '../../testing';
import { FreshnessBadge } from './FreshnessBadge';
import { SessionBadge } from './SessionBadge';

describe('SessionBadge', () => {
  it.each([
    ['2026-03-02T10:00+07:00', undefined, 'Morning'],
    ['2026-03-02T12:00+07:00', undefined, 'Lunch'],
    ['2026-03-02T12:00+07:00', { kind: 'stock' }, 'Closed · Lunch'],
    ['2026-03-07T10:00+07:00', { kind: 'stock' }, 'Closed'],
  ] as const)('at %s for %j reads "%s"', async (time, asset, expectedLabel) => {
    await renderComponent(<SessionBadge asset={asset} />, { time });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('FreshnessBadge', () => {
  it.each([
    ['2026-03-02T10:01+07:00', 0, 'Live'],
    ['2026-03-02T10:16+07:00', 15, 'Delayed 15 min'],
    ['2026-03-02T10:06+07:00', 0, 'Stale · 10:00'],
    ['2026-03-07T10:00+07:00', 0, 'As of 2 Mar, 10:00'],
  ])('at %s with a delay of %i reads "%s"', async (time, delayMin, expectedLabel) => {
    const stubs = stubMarket(TEST_ASSETS, [createTestQuote({ symbol: 'FPT', last: 100_000, delayMin })]);

    await renderComponent(<FreshnessBadge symbol="FPT" />, { time, stubs });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('never calls a restored quote Live', async () => {
    const { services } = await renderComponent(<FreshnessBadge symbol="FPT" />);
    screen.unmount();

    await renderComponent(<FreshnessBadge symbol="FPT" />, {
      services,
      stubs: [stubRouteError(listQuotesRoute, 'internal_error')],
    });

    expect(await screen.findByText('As of 10:00')).toBeOnTheScreen();
  });
});
