import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, pressButton } from '../../../test/renderApp';
import { motion } from '../../styles/theme';
import { BottomSheet } from './BottomSheet';
import { SheetButton } from './SheetButton';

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
    await advanceTime();

    expect(onClose).toHaveBeenCalledTimes(closeCount);
  },
);

describe('once it is on the screen', () => {
  const onClose = jest.fn();

  function buildSheet(isVisible: boolean) {
    return (
      <BottomSheet isVisible={isVisible} title="Title" onClose={onClose}>
        <SheetButton label="Done" onPress={onClose} />
      </BottomSheet>
    );
  }

  beforeEach(() => {
    onClose.mockClear();
    render(buildSheet(true));
    fireEvent(screen.getByText('Title'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  });

  test.each(['Dismiss', 'Done'])('%s closes it only after the slide', async (name) => {
    await pressButton(name);
    expect(onClose).not.toHaveBeenCalled();

    await advanceTime(motion.durationMs);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stays until the end of the slide when `isVisible` becomes false', async () => {
    screen.rerender(buildSheet(false));
    expect(screen.getByText('Title')).toBeOnTheScreen();

    await advanceTime(motion.durationMs);

    expect(screen.queryByText('Title')).not.toBeOnTheScreen();
  });

  test('is usable again when `onClose` keeps it visible', async () => {
    await pressButton('Dismiss');
    await advanceTime(motion.durationMs);

    await pressButton('Done');
    await advanceTime(motion.durationMs);

    expect(onClose).toHaveBeenCalledTimes(2);
  });
});
