/** The dev API runs on the machine that serves the bundle. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;
}
