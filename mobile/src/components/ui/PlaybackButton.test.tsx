import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import type * as audio from 'expo-audio';
import { buildSession } from '../../../test/factories';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { summarizeSession } from '../../domain/progress/sessionSummary';
import { PlaybackButton } from './PlaybackButton';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(() => true),
}));

const mockAudio = jest.requireMock<typeof audio>('expo-audio');
const player = mockAudio.useAudioPlayer();

beforeEach(() => jest.clearAllMocks());

test('does not play a recording that arrives after the screen has closed', async () => {
  const loadUri = () => new Promise<string>((resolve) => setTimeout(resolve, 100, 'file:///a.wav'));
  render(<PlaybackButton idleText="0:40" loadUri={loadUri} />);
  await pressButton(/^Play/);

  screen.unmount();
  await advanceTime(100);

  expect(player.play).not.toHaveBeenCalled();
});

test('pauses when another screen covers it', () => {
  jest.mocked(useIsFocused).mockReturnValueOnce(false);
  jest
    .spyOn(mockAudio, 'useAudioPlayerStatus')
    .mockReturnValueOnce({ playing: true, currentTime: 5 } as audio.AudioStatus);

  render(<PlaybackButton idleText="0:40" loadUri={async () => null} />);

  expect(player.pause).toHaveBeenCalled();
});

test('appears on Result once another phone has uploaded the recording', async () => {
  const session = buildSession({ hasRecording: false });
  await renderApp({
    arrange({ history, sessionCache }, { server }) {
      history.mergeSessions([summarizeSession(session)]);
      sessionCache.saveEntry(session);
      server.handle('GET /sessions/*', () => ({ body: { ...session, hasRecording: true } }));
    },
  });

  await pressButton('See your result');

  expect(screen.getByRole('button', { name: /^Play/ })).toBeOnTheScreen();
});
