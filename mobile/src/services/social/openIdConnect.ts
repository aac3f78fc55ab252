import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { REQUEST_TIMEOUT_MS } from '../api/createApi';
import type { IdentityProvider } from '../api/generated';

const REDIRECT_PATH = 'sign-in';
/** The OAuth errors for a user who declines. The second one is Apple's. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** The requests of expo-auth-session have no timeout of their own. */
function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`The issuer did not reply within ${REQUEST_TIMEOUT_MS} ms.`)),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/**
 * Runs the provider's sign-in in the system browser, with PKCE. Resolves to an ID token that holds
 * the SHA-256 digest of `nonce`, or to null when the user cancels.
 */
export async function requestIdToken(
  provider: IdentityProvider,
  nonce: string,
): Promise<string | null> {
  const { clientId, responseType, scopes } = provider;
  const isHybridFlow = responseType === 'code id_token';
  const redirectUri = provider.redirectUri ?? makeRedirectUri({ path: REDIRECT_PATH });
  const discovery = await applyTimeout(fetchDiscoveryAsync(provider.issuer.replace(/\/$/, '')));
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType,
    scopes,
    extraParams: {
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      ...(isHybridFlow && { response_mode: 'fragment' }),
    },
  });

  const result = await request.promptAsync(discovery, {
    preferUniversalLinks: redirectUri.startsWith('https:'),
  });
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (result.type === 'error') {
    if (CANCELLATION_ERRORS.includes(result.error?.code ?? '')) return null;
    throw new Error(`Provider "${provider.id}" refused the request.`, { cause: result.error });
  }

  const { code = '', id_token: redirectedIdToken } = result.params;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = isHybridFlow
    ? { idToken: redirectedIdToken }
    : await applyTimeout(
        exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery),
      );
  if (!idToken) throw new Error(`Provider "${provider.id}" returned no ID token.`);
  return idToken;
}
