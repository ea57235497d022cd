import { screen, userEvent } from '@testing-library/react-native';

import { listReportsRoute, type Report } from '@phin/core';

import { renderComponent, stubRoute, TEST_USER } from '../../testing';
import { createTestReport } from '../../testing/reportFixtures';
import { CommunityList } from './CommunityList';

function renderList(fields: Partial<Report> = {}) {
  const stub = stubRoute(listReportsRoute, ({ query }) => ({
    items: query.filter === 'all' ? [createTestReport(fields)] : [],
    nextCursor: null,
  }));
  return renderComponent(<CommunityList />, { user: TEST_USER, stubs: [stub] });
}

describe('CommunityList', () => {
  it("shows a report's symbol, price, title, preview and author", async () => {
    await renderList({ unlockCount: 2 });

    expect(await screen.findByRole('button', { name: /FPT after earnings/ })).toHaveTextContent(
      /FPT.*10 Coffee.*FPT after earnings.*The price holds above MA20\. Earnings are steady\..*Moka 1234 · 1 Mar 2026 · 2 unlocks/,
    );
  });

  it('names a deleted account "Deleted author"', async () => {
    await renderList({ authorAlias: null });

    expect(await screen.findByText('Deleted author · 1 Mar 2026')).toBeOnTheScreen();
  });

  it('opens a report', async () => {
    const { getCurrentRoute } = await renderList();

    await userEvent.press(await screen.findByText('FPT after earnings'));

    expect(getCurrentRoute()).toEqual({ name: 'Report', params: { reportId: 'report-1' } });
  });

  it('shows the empty state of the Unlocked filter', async () => {
    await renderList();

    await userEvent.press(screen.getByText('Unlocked'));

    expect(await screen.findByText('Nothing unlocked yet')).toBeOnTheScreen();
  });
});
