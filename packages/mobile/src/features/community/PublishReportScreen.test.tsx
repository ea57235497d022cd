import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getReportDraftRoute, publishReportRoute } from '@phin/core';

import { renderScreen, stubRoute, stubRouteError, TEST_TOKEN, TEST_USER } from '../../testing';
import { createTestReport, TEST_REPORT_BODY, TEST_REPORT_PREVIEW } from '../../testing/reportFixtures';
import { startSession, suspendSession } from '../account/sessionLifecycle';
import { PublishReportScreen } from './PublishReportScreen';

function renderDraft(reportId: string | null = null) {
  const draft = { symbol: 'FPT', body: TEST_REPORT_BODY, preview: TEST_REPORT_PREVIEW, reportId };
  return renderScreen('PublishReport', PublishReportScreen, {
    params: { runId: 'run-1' },
    user: TEST_USER,
    stubs: [stubRoute(getReportDraftRoute, draft), stubRoute(publishReportRoute, createTestReport())],
  });
}

async function fillForm(title: string, price: string) {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Unlock price'), price);
}

async function submitForm(title: string, price: string) {
  await fillForm(title, price);
  await userEvent.press(screen.getByText('Publish as Lan'));
}

describe('PublishReportScreen', () => {
  it('shows the whole draft, divided into its free and paid parts', async () => {
    await renderDraft();
    await screen.findByText('Foreign selling');

    const headings = screen.getAllByRole('heading').map((heading) => heading.children[0]);

    expect(headings).toEqual([
      'Publish report',
      'Free preview',
      'Technical',
      'Fundamental',
      'For buyers only',
      'High risk',
    ]);
  });

  it("shows the author's share of the price", async () => {
    await renderDraft();

    await fillForm('', '15');

    expect(screen.getByText('You earn 10 Coffee for each unlock.')).toBeOnTheScreen();
  });

  it('keeps the title through a new sign-in', async () => {
    const { runtime } = await renderDraft();
    await fillForm('FPT after earnings', '15');

    await act(() => suspendSession(runtime));
    await act(() => startSession(runtime, { user: TEST_USER, token: TEST_TOKEN }));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('FPT after earnings');
  });

  it('publishes the run with the trimmed title and the price', async () => {
    const { server } = await renderDraft();

    await submitForm(' FPT after earnings ', '15');

    const expectedBody = { runId: 'run-1', title: 'FPT after earnings', price: 15 };
    await waitFor(() => expect(server.getRequests(publishReportRoute)).toMatchObject([{ body: expectedBody }]));
  });

  it('opens the report that it published', async () => {
    const { getCurrentRoute } = await renderDraft();

    await submitForm('FPT after earnings', '15');

    await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Report', params: { reportId: 'report-1' } }));
  });

  it.each([
    ['FPT', '10', 'The title needs 5 to 80 characters.'],
    ['FPT after earnings', '9', 'Enter a whole number from 10 to 500.'],
    ['FPT after earnings', '10.000', 'Enter a whole number from 10 to 500.'],
  ])('rejects the title %j at the price %j', async (title, price, expectedMessage) => {
    await renderDraft();

    await submitForm(title, price);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the title after a failed request', async () => {
    const { server } = await renderDraft();
    server.addStubs(stubRouteError(publishReportRoute, 'internal_error'));

    await submitForm('FPT after earnings', '10');
    await screen.findByText(/The server ran into a problem/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('FPT after earnings');
  });

  it('asks before discarding a typed title', async () => {
    await renderDraft();
    await fillForm('FPT', '10');

    await userEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Discard this draft?')).toBeOnTheScreen();
  });

  it('leads to the report of a run that is already published', async () => {
    const { getCurrentRoute } = await renderDraft('report-1');

    await userEvent.press(await screen.findByText('View report'));

    expect(getCurrentRoute()).toEqual({ name: 'Report', params: { reportId: 'report-1' } });
  });
});
