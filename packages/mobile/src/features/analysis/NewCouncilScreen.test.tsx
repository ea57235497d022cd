import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createRunRoute } from '@phin/core';

import { renderScreen, stubRoute, stubRouteError, TEST_USER } from '../../testing';
import { TEST_COUNCIL } from '../../testing/runFixtures';
import { NewCouncilScreen } from './NewCouncilScreen';

function renderForm(params: { symbol?: string }, stub = stubRoute(createRunRoute, TEST_COUNCIL)) {
  return renderScreen('NewCouncil', NewCouncilScreen, { params, user: TEST_USER, stubs: [stub] });
}

function getQuestionField() {
  return screen.getByLabelText('Your question (optional)');
}

function getStartButton() {
  return screen.getByRole('button', { name: /Start session/ });
}

describe('NewCouncilScreen', () => {
  it('starts a session with the trimmed question', async () => {
    const { server } = await renderForm({ symbol: 'HPG' });
    fireEvent.changeText(getQuestionField(), ' Is steel recovering? ');

    await userEvent.press(getStartButton());

    const expectedBody = { symbol: 'HPG', kind: 'council', question: 'Is steel recovering?', expectedCost: 5 };
    await waitFor(() => expect(server.getRequests(createRunRoute)).toMatchObject([{ body: expectedBody }]));
  });

  it('opens the session that it started', async () => {
    const { getCurrentRoute } = await renderForm({ symbol: 'HPG' });

    await userEvent.press(getStartButton());

    await waitFor(() => expect(getCurrentRoute().name).toBe('CouncilSession'));
  });

  it('only selects an asset when Start is pressed without one', async () => {
    const { server, getCurrentRoute } = await renderForm({});

    await userEvent.press(getStartButton());
    fireEvent.changeText(await screen.findByRole('searchbox'), 'vcb');
    await userEvent.press(await screen.findByText('VCB'));

    expect(getCurrentRoute().params).toEqual({ symbol: 'VCB' });
    expect(server.getRequests(createRunRoute)).toEqual([]);
  });

  it('fills in a suggested question', async () => {
    await renderForm({ symbol: 'HPG' });

    await userEvent.press(screen.getByRole('button', { name: 'Can the trend last?' }));

    expect(getQuestionField()).toHaveDisplayValue('Can the trend last?');
  });

  it('accepts 300 characters typed with decomposed accents', async () => {
    await renderForm({ symbol: 'HPG' });

    fireEvent.changeText(getQuestionField(), 'ế'.repeat(300).normalize('NFD'));

    expect(getStartButton()).toBeEnabled();
  });

  it('refuses a question of 301 characters', async () => {
    await renderForm({ symbol: 'HPG' });

    fireEvent.changeText(getQuestionField(), 'a'.repeat(301));

    expect(screen.getByText('Your question has 301 characters. The limit is 300.')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('keeps the question when the server refuses the run', async () => {
    await renderForm({ symbol: 'HPG' }, stubRouteError(createRunRoute, 'insufficient_history'));
    fireEvent.changeText(getQuestionField(), 'Why?');

    await userEvent.press(getStartButton());

    expect(await screen.findByText(/needs at least 50 days/)).toBeOnTheScreen();
    expect(getQuestionField()).toHaveDisplayValue('Why?');
  });
});
