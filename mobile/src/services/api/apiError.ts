import { isAxiosError } from 'axios';
import { t } from '../../locales/i18n';
import type { ErrorCode, ErrorResponse } from './generated';

const STATUS_UNAUTHORIZED = 401;

/** Returns the HTTP status of a failed request, or undefined when there was no response. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return isAxiosError<Partial<ErrorResponse>>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

/** True when the server was unreachable or the request timed out. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

export function isUnauthorizedError(error: unknown): boolean {
  return getErrorStatus(error) === STATUS_UNAUTHORIZED;
}

/** Returns text for the user: the server's own message when it sent one. */
export function getErrorMessage(
  error: unknown,
  connectionMessage: string = t('common.errors.connection'),
): string {
  if (isConnectionError(error)) return connectionMessage;
  return getErrorBody(error)?.message ?? t('common.errors.unexpected');
}
