/** Logs only the error's message, because a request error also carries the user's token. */
export function logWarning(message: string, error: unknown): void {
  console.warn(message, String(error));
}
