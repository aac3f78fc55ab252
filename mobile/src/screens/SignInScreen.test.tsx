import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Platform } from 'react-native';
import { buildProvider } from '../../test/accountFactories';
import { advanceTime, launchApp, pressButton, renderApp } from '../../test/renderApp';
import { buildErrorReply } from '../../test/stubServer';
import { stubSystemBack } from '../../test/systemBack';
import { createTestDevice } from '../../test/testDevice';
import { requestIdToken } from '../services/social/openIdConnect';

jest.mock('../services/social/openIdConnect');

const EMAIL = 'learner@example.com';
const SETUP_TITLE = 'You’ll learn by speaking';

async function openWelcome(identityProviders = [buildProvider()]) {
  const device = createTestDevice();
  const { server, user } = device;
  const signedInReply = { body: { token: 'token', user, isNewUser: true } };
  Object.assign(server.config, { identityProviders });
  server.handle('POST /auth/verify', () => signedInReply);
  server.handle('POST /auth/social', () => signedInReply);
  jest.mocked(requestIdToken).mockResolvedValue('id-token');
  await launchApp(device);
  return { server, signedInReply };
}

async function sendCode(email = EMAIL): Promise<void> {
  await pressButton('Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
}

async function enterCode(code = '123456'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await advanceTime();
}

describe('email sign-in', () => {
  test('submits a pasted code without a further tap', async () => {
    const { server } = await openWelcome();
    await sendCode(` ${EMAIL} `);

    await enterCode('Code: 123 456\n');

    expect(server.requests).toContainEqual({
      route: 'POST /auth/verify',
      body: { email: EMAIL, code: '123456', timezone: 'UTC' },
    });
    expect(screen.getByText(SETUP_TITLE)).toBeOnTheScreen();
  });

  test('returns from the code to the address on system back', async () => {
    const pressSystemBack = stubSystemBack();
    await openWelcome();
    await sendCode();

    await pressSystemBack();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('returns from the code to the address on the back button', async () => {
    await openWelcome();
    await sendCode();

    await pressButton('Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('refuses a malformed address', async () => {
    await openWelcome();

    await sendCode('learner@example');

    expect(screen.getByText('Enter an address like you@example.com.')).toBeOnTheScreen();
  });

  test('keeps the address when the request times out after 8 s', async () => {
    const { server } = await openWelcome();
    server.http.interceptors.request.use(async (config) => {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    });
    await sendCode();

    await advanceTime(7999);
    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
    await advanceTime(1);

    expect(screen.getByText(/Signing in needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('shows the message of a 429 and allows a retry', async () => {
    const { server } = await openWelcome();
    server.handle('POST /auth/code', () => buildErrorReply(429, 'rate_limited', 'Too many codes.'));

    await sendCode();

    expect(screen.getByText('Too many codes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });

  test('shows the message of a 401 and allows a retry', async () => {
    const { server } = await openWelcome();
    server.handle('POST /auth/verify', () => buildErrorReply(401, 'invalid_code', 'Wrong code.'));
    await sendCode();

    await enterCode();

    expect(screen.getByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  test('sends a new code after 30 s', async () => {
    const { server } = await openWelcome();
    await sendCode();
    expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

    await advanceTime(30_500);
    await pressButton('Send a new code');

    expect(server.requests.filter(({ route }) => route === 'POST /auth/code')).toHaveLength(2);
  });

  test('returns a user whose token expired to the previous screen', async () => {
    const { server, user } = await renderApp({
      arrange: (_, device) => void device.services.tokenStorage.deleteToken(),
    });
    server.handle('POST /auth/verify', () => ({ body: { token: 'new', user, isNewUser: false } }));
    await pressButton('Settings');
    await pressButton('Sign in');
    await pressButton('Send code');

    await enterCode();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  test('offers only the providers of this platform', async () => {
    await openWelcome([
      buildProvider({ id: 'ios', name: 'ios', platform: 'ios' }),
      buildProvider({ id: 'android', name: 'android', platform: 'android' }),
    ]);

    expect(screen.getByText(/^Continue with (ios|android)$/)).toHaveTextContent(
      `Continue with ${Platform.OS}`,
    );
  });

  test('signs in with the ID token', async () => {
    await openWelcome();

    await pressButton('Continue with Example');

    expect(screen.getByText(SETUP_TITLE)).toBeOnTheScreen();
  });

  test('sends nothing when the user cancels', async () => {
    const { server } = await openWelcome();
    jest.mocked(requestIdToken).mockResolvedValue(null);

    await pressButton('Continue with Example');

    expect(server.requests.map(({ route }) => route)).not.toContain('POST /auth/social');
    expect(screen.getByRole('button', { name: 'Continue with Example' })).toBeEnabled();
  });

  test('shows why the server refused the token', async () => {
    const { server } = await openWelcome();
    server.handle('POST /auth/social', () => buildErrorReply(401, 'invalid_id_token', 'Refused.'));

    await pressButton('Continue with Example');

    expect(screen.getByText('Refused.')).toBeOnTheScreen();
  });

  test('links an existing account after a code sent to the address in the token', async () => {
    const { server, signedInReply } = await openWelcome();
    server.handle('POST /auth/social', ({ body }) =>
      (body as { confirmation?: { email: string } }).confirmation?.email === EMAIL
        ? signedInReply
        : { status: 409, body: { code: 'email_code_required', email: EMAIL } },
    );

    await pressButton('Continue with Example');
    await pressButton('Send code');
    await enterCode();

    expect(screen.getByText(SETUP_TITLE)).toBeOnTheScreen();
  });

  test('returns a user whose token expired to the previous screen', async () => {
    const { server, user } = await renderApp({
      arrange(_, device) {
        Object.assign(device.server.config, { identityProviders: [buildProvider()] });
        void device.services.tokenStorage.deleteToken();
      },
    });
    server.handle('POST /auth/social', () => ({ body: { token: 'new', user, isNewUser: false } }));
    jest.mocked(requestIdToken).mockResolvedValue('id-token');

    await pressButton('Sign in');
    await pressButton('Continue with Example');

    expect(screen.getByRole('button', { name: 'Start studying' })).toBeOnTheScreen();
    expect(screen.queryByText(/Sign in again/)).not.toBeOnTheScreen();
  });
});
