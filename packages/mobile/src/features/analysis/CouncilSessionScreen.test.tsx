import { screen, userEvent } from '@testing-library/react-native';

import { DISCLAIMER, getRunRoute, type CouncilRun, type RoleCard } from '@phin/core';

import { renderScreen, stubRoute, TEST_USER } from '../../testing';
import { createTestCard, TEST_COUNCIL, TEST_COUNCIL_RESULT } from '../../testing/runFixtures';
import { CouncilSessionScreen } from './CouncilSessionScreen';

function renderSession(overrides: Partial<CouncilRun> = {}) {
  return renderScreen('CouncilSession', CouncilSessionScreen, {
    params: { runId: TEST_COUNCIL.id },
    user: TEST_USER,
    stubs: [stubRoute(getRunRoute, { ...TEST_COUNCIL, ...overrides })],
  });
}

function renderPendingSession(cards: RoleCard[]) {
  return renderSession({ status: 'pending', result: { ...TEST_COUNCIL_RESULT, cards, riskFrame: null } });
}

describe('CouncilSessionScreen', () => {
  it('shows the 12 arguments, the risk frame and the disclaimer', async () => {
    await renderSession();

    expect(await screen.findAllByText(/^The \w+ view\.$/)).toHaveLength(12);
    expect(screen.getByText('Foreign investors are selling.')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER.en)).toBeOnTheScreen();
  });

  it('shows the answer to the question', async () => {
    await renderSession({ result: { ...TEST_COUNCIL_RESULT, answer: { text: 'While support holds.', figures: [] } } });

    expect(await screen.findByText('While support holds.')).toBeOnTheScreen();
  });

  it('has no answer section without a question', async () => {
    await renderSession({ question: null });
    await screen.findByText(DISCLAIMER.en);

    expect(screen.queryByText('Only you see this')).not.toBeOnTheScreen();
  });

  it('shows the three debaters at work once the specialists have finished', async () => {
    await renderPendingSession(TEST_COUNCIL_RESULT.cards.slice(0, 8));

    expect(await screen.findByText('In session · 8 of 12 views')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Analysing')).toHaveLength(3);
  });

  it('lists a cited figure with its label, value and date', async () => {
    const figures = [{ id: 'foreignNet5d', value: -118e9, date: '2026-02-20' } as const];

    await renderPendingSession([createTestCard({ role: 'flow', figures })]);

    expect(await screen.findByText('5-day foreign net flow')).toBeOnTheScreen();
    expect(screen.getByText('-118B VND')).toBeOnTheScreen();
    expect(screen.getByText(/20 Feb 2026/)).toBeOnTheScreen();
  });

  it('marks a role without data', async () => {
    await renderPendingSession([createTestCard({ role: 'fundamental', stance: null })]);

    expect(await screen.findByText('No data')).toBeOnTheScreen();
  });

  it('opens a cited headline', async () => {
    const headlines = [
      { id: 'news-1', headline: 'Steel prices rise', source: 'Wire', publishedAt: '2026-03-01T03:00:00Z' },
    ];
    const { getCurrentRoute } = await renderPendingSession([createTestCard({ role: 'sentiment', headlines })]);

    await userEvent.press(await screen.findByText('Steel prices rise'));

    expect(getCurrentRoute()).toEqual({ name: 'NewsDetail', params: { id: 'news-1' } });
  });

  it.each([
    [null, 'Publish report', { name: 'PublishReport', params: { runId: TEST_COUNCIL.id } }],
    ['report-1', 'View report', { name: 'Report', params: { reportId: 'report-1' } }],
  ])('with reportId %s offers "%s"', async (reportId, label, expectedRoute) => {
    const { getCurrentRoute } = await renderSession({ reportId });

    await userEvent.press(await screen.findByRole('button', { name: label }));

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  it('disables publishing offline', async () => {
    const { setOnline } = await renderSession();
    await screen.findByText('Can the trend last?');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Publish report' })).toBeDisabled();
  });

  it('shows the refund and no role for a failed session', async () => {
    await renderSession({ status: 'failed', failureReason: 'invalid_output', result: null });

    expect(await screen.findByText(/5 Coffee has been refunded/)).toBeOnTheScreen();
    expect(screen.queryByText('Technical')).toBeNull();
  });
});
