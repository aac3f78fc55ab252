import { exchangeCodeAsync, fetchDiscoveryAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { buildProvider } from '../../../test/accountFactories';
import { requestIdToken } from './openIdConnect';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (_: string, text: string) => `digest-of-${text}`,
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  fetchDiscoveryAsync: jest.fn(),
  exchangeCodeAsync: jest.fn(),
}));

/** `STATE` in `suffix` stands for the state of the request. */
function redirectWith(suffix: string): void {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: redirectUri + suffix.replace('STATE', new URL(url).searchParams.get('state')!),
  }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(fetchDiscoveryAsync)
    .mockResolvedValue({ authorizationEndpoint: 'https://issuer.test/authorize' });
});
afterEach(() => jest.useRealTimers());

test('takes the ID token from the redirect in the hybrid flow', async () => {
  redirectWith('#state=STATE&code=code&id_token=id-token');

  const idToken = await requestIdToken(buildProvider({ responseType: 'code id_token' }), 'nonce');

  expect(idToken).toBe('id-token');
  expect(exchangeCodeAsync).not.toHaveBeenCalled();
});

test('resolves to null when the user declines', async () => {
  redirectWith('?state=STATE&error=access_denied');

  expect(await requestIdToken(buildProvider(), 'nonce')).toBeNull();
});

test('rejects a redirect with another state', async () => {
  redirectWith('?state=other&code=code');

  await expect(requestIdToken(buildProvider(), 'nonce')).rejects.toThrow('refused the request');
});

test('rejects when the issuer does not reply within 8 s', async () => {
  jest.useFakeTimers();
  jest.mocked(fetchDiscoveryAsync).mockReturnValue(new Promise(() => {}));

  const request = requestIdToken(buildProvider(), 'nonce');
  jest.advanceTimersByTime(8000);

  await expect(request).rejects.toThrow('within 8000 ms');
});
