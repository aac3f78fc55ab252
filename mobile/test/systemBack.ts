import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime } from './renderApp';

/** Call it before rendering. Returns a function that presses Android's back button. */
export function stubSystemBack(): () => Promise<void> {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  return async () => {
    const [, handleBack] = addListener.mock.lastCall ?? [];
    act(() => void handleBack?.({ type: 'hardwareBackPress', timeStamp: 0 }));
    await advanceTime();
  };
}
