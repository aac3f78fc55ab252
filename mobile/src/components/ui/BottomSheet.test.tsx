import { act, render } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BottomSheet } from './BottomSheet';

test.each([
  { translationY: 120, velocityY: 0, closeCount: 1 },
  { translationY: 20, velocityY: 1200, closeCount: 1 },
  { translationY: 20, velocityY: 0, closeCount: 0 },
])(
  'a drag of $translationY points at velocity $velocityY closes the sheet $closeCount times',
  async ({ closeCount, ...event }) => {
    const onClose = jest.fn();
    render(
      <BottomSheet isVisible title="Title" onClose={onClose}>
        {null}
      </BottomSheet>,
    );

    await act(async () => {
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { ...event, state: State.END },
      ]);
    });

    expect(onClose).toHaveBeenCalledTimes(closeCount);
  },
);
