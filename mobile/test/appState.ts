import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { advanceTime } from './renderApp';

/** Returns a function that emits a state to the listeners that are added from now on. */
export function stubAppState(): (state: AppStateStatus) => Promise<void> {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (state) => {
    act(() => listeners.forEach((listener) => listener(state)));
    await advanceTime();
  };
}
