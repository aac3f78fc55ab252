import type { AxiosInstance } from 'axios';
import { Api } from './generated';
import { createClient } from './generated/client';

export const REQUEST_TIMEOUT_MS = 8000;
/** For file transfers, and for requests that wait for a job on the server. */
export const LONG_REQUEST_TIMEOUT_MS = 120_000;

export function createApi(http: AxiosInstance, getToken?: () => string | undefined): Api {
  const client = createClient({
    axios: http,
    baseURL: http.defaults.baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    auth: getToken,
  });
  return new Api({ client });
}
