import { AxiosError, create as createAxios, type InternalAxiosRequestConfig } from 'axios';
import type { User } from '../src/domain/types';
import type { Changes, ErrorCode } from '../src/services/api/generated';

export interface StubRequest {
  /** The method and path, such as `PUT /sessions/123`. */
  route: string;
  body: unknown;
}

export interface StubReply {
  status?: number;
  body?: unknown;
}

type Handler = (request: StubRequest) => StubReply | Promise<StubReply>;

export function buildErrorReply(status: number, code: ErrorCode, message = 'Refused.'): StubReply {
  return { status, body: { code, message } };
}

/** Answers the app's HTTP requests in memory. A write without a handler succeeds with 204. */
export function createStubServer(user: User) {
  const handlers: { pattern: RegExp; handler: Handler }[] = [];
  const server = {
    isReachable: true,
    requests: [] as StubRequest[],
    /** Delivered by the next pull. */
    changes: {} as Partial<Changes>,
    config: { isTranscriptionAvailable: true, usesLanguageModel: false, identityProviders: [] },
    /** `*` in `route` matches one path segment. The latest matching handler answers. */
    handle(route: string, handler: Handler) {
      handlers.unshift({ pattern: new RegExp(`^${route.replaceAll('*', '[^/]+')}$`), handler });
    },
    http: createAxios({ baseURL: 'http://api.test', adapter: sendRequest }),
  };

  async function sendRequest(config: InternalAxiosRequestConfig) {
    if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const path = config.url?.replace('http://api.test', '').replace(/\?.*/, '');
    const request = {
      route: `${config.method?.toUpperCase()} ${path}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    server.requests.push(request);
    const handler = handlers.find(({ pattern }) => pattern.test(request.route))?.handler;
    const defaultReply =
      config.method === 'get' ? buildErrorReply(404, 'not_found') : { status: 204 };
    const { status = 200, body } = handler ? await handler(request) : defaultReply;
    const response = { status, data: body, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  }

  server.handle('GET /config', () => ({ body: server.config }));
  server.handle('POST /auth/refresh', () => ({ body: { token: 'token', user, isNewUser: false } }));
  server.handle('PATCH /me', ({ body }) => ({ body: Object.assign(user, body) }));
  server.handle('GET /changes', () => {
    const { changes } = server;
    server.changes = {};
    Object.assign(user, changes.user);
    const emptyLists = {
      sessions: [],
      programs: [],
      topics: [],
      tests: [],
      testAttempts: [],
      deletions: [],
    };
    return { body: { ...emptyLists, cursor: 1, hasMore: false, ...changes, user: { ...user } } };
  });
  return server;
}
