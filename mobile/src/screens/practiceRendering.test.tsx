import { screen } from '@testing-library/react-native';
import { arrangeRecordingState } from '../../test/practiceSteps';
import { advanceTime, pressButton, renderApp } from '../../test/renderApp';
import { PracticeHeader } from '../components/practice/PracticeHeader';

// The header is not memoized, so it renders whenever its screen does.
jest.mock('../components/practice/PracticeHeader', () => ({ PracticeHeader: jest.fn(() => null) }));

test('the study timer does not render its screen again', async () => {
  await renderApp();
  await pressButton('Start studying');
  jest.mocked(PracticeHeader).mockClear();

  await advanceTime(3000);

  expect(screen.getByText('14:57')).toBeOnTheScreen();
  expect(PracticeHeader).not.toHaveBeenCalled();
});

test('the countdown and the level meter do not render their screen again', async () => {
  await renderApp({ arrange: arrangeRecordingState });
  await pressButton('Explain it now');
  await pressButton('Record');
  jest.mocked(PracticeHeader).mockClear();

  await advanceTime(3000);

  expect(screen.getByText('57')).toBeOnTheScreen();
  expect(PracticeHeader).not.toHaveBeenCalled();
});
