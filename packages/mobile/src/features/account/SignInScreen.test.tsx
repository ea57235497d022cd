import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { requestCodeRoute, verifyCodeRoute } from '@phin/core';

import { renderScreen, stubRoute, stubRouteError, TEST_TOKEN, TEST_USER, type RouteStub } from '../../testing';
import { SignInScreen } from './SignInScreen';

function renderSignIn(...stubs: RouteStub[]) {
  const successStubs = [
    stubRoute(requestCodeRoute, undefined),
    stubRoute(verifyCodeRoute, { token: TEST_TOKEN, user: TEST_USER }),
  ];
  return renderScreen('SignIn', SignInScreen, { stubs: [...successStubs, ...stubs] });
}

function submitEmail(text = 'lan@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function renderCodeStep(...stubs: RouteStub[]) {
  const result = await renderSignIn(...stubs);
  submitEmail();
  await screen.findByLabelText('Sign-in code');
  return result;
}

async function enterFailingCode() {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '000000');
  return screen.findByRole('alert');
}

afterEach(() => jest.restoreAllMocks());

describe('SignInScreen', () => {
  it('explains an invalid email', async () => {
    await renderSignIn();

    submitEmail('lan@example');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an email such as name@example.com.');
  });

  it("requests a code for the normalized email in the app's language", async () => {
    const { server } = await renderSignIn();

    submitEmail(' Lan@Example.com ');
    await screen.findByLabelText('Sign-in code');

    expect(server.getRequests(requestCodeRoute)).toMatchObject([{ body: { email: 'lan@example.com', locale: 'en' } }]);
  });

  it('reports that the mail server is down', async () => {
    await renderSignIn(stubRouteError(requestCodeRoute, 'mail_unavailable'));

    submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/The email could not be sent/);
  });

  it('disables Send code while offline', async () => {
    const { setOnline } = await renderSignIn();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  it('accepts a code that was sent less than a minute ago', async () => {
    await renderCodeStep(stubRouteError(requestCodeRoute, 'code_resend_too_soon'));

    expect(screen.getByText(/Only one code is sent per minute/)).toBeOnTheScreen();
  });

  it('marks the code field for autofill', async () => {
    await renderCodeStep();

    expect(screen.getByLabelText('Sign-in code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('signs in and closes when a code is pasted', async () => {
    const { server, getCurrentRoute } = await renderCodeStep();

    fireEvent.changeText(screen.getByLabelText('Sign-in code'), '012345 is your Phin sign-in code');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(server.getRequests(verifyCodeRoute)).toMatchObject([{ body: { code: '012345' } }]);
  });

  it.each([
    ['invalid_code' as const, ''],
    ['service_unavailable' as const, '000000'],
  ])('after %s the code field holds %j', async (errorCode, expectedText) => {
    await renderCodeStep(stubRouteError(verifyCodeRoute, errorCode));

    await enterFailingCode();

    expect(screen.getByLabelText('Sign-in code')).toHaveProp('value', expectedText);
  });

  it('asks for a new code after five incorrect ones', async () => {
    await renderCodeStep(stubRouteError(verifyCodeRoute, 'invalid_code'));

    for (let attemptCount = 0; attemptCount < 4; attemptCount++) await enterFailingCode();

    expect(await enterFailingCode()).toHaveTextContent('Too many wrong codes. Ask for a new one.');
  });

  it('counts down before it offers a resend', async () => {
    await renderCodeStep();

    expect(screen.getByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
  });

  it('resends the code after 60 seconds', async () => {
    const { server } = await renderCodeStep();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    fireEvent.press(await screen.findByRole('button', { name: 'Resend code' }));

    expect(await screen.findByText('Resend in 60 s')).toBeOnTheScreen();
    expect(server.getRequests(requestCodeRoute)).toHaveLength(2);
  });
});
