import { useRef, useState } from 'react';
import { getErrorMessage } from '../services/api/apiError';
import { logWarning } from '../services/logging';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is running. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
  /** The latest failure, as text for the user. */
  error: string | null;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  describeError: (error: unknown) => string = getErrorMessage,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function run(...args: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    action(...args)
      .catch((cause: unknown) => {
        logWarning('An action failed.', cause);
        setError(describeError(cause));
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
