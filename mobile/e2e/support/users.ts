import { create as createHttpClient, type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/services/api/createApi';
import type { Api, AuthResult, User } from '../../src/services/api/generated';
import { getServerUrl } from './config';

export interface TestUser extends User {
  token: string;
  /** The generated client, signed in as this user. */
  api: Api;
}

export interface UserOptions {
  /** The days of Pro that remain. A negative value is an expired subscription. */
  proDays?: number;
  email?: string;
  timezone?: string;
}

function createHttp(): AxiosInstance {
  return createHttpClient({ baseURL: getServerUrl('E2E_API_URL'), proxy: false });
}

export function createEmail(): string {
  return `learner.${randomUUID().slice(0, 8)}@example.com`;
}

/** Calling it again with the same `email` changes that user's Pro expiry. */
export async function logInUser({ email, ...options }: UserOptions): Promise<TestUser> {
  const http = createHttp();
  const body = { email: email ?? createEmail(), ...options };
  const { token, user } = (await http.post<AuthResult>('/dev/login', body)).data;
  return { ...user, token, api: createApi(http, () => token) };
}

/** Returns the code in the latest message that the server sent to `email` over SMTP. */
export async function readSignInCode(email: string): Promise<string> {
  const { data } = await createHttp().get<{ code: string }>('/dev/inbox', { params: { email } });
  return data.code;
}

export async function setScorerMode(user: TestUser, mode: 'normal' | 'timeout'): Promise<void> {
  await createHttp().post('/dev/scorer', { userId: user.id, mode });
}

export async function countServerFiles(user: TestUser): Promise<number> {
  const params = { userId: user.id };
  return (await createHttp().get<{ count: number }>('/dev/files', { params })).data.count;
}
