import { useIsFocused } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatDuration } from '../../locales/format';
import { t } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/apiError';
import { showToast } from '../../services/feedback/toast';
import { logWarning } from '../../services/logging';
import { useStyles } from '../../styles/ui/PlaybackButton.styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PlaybackButtonProps {
  /** Shown while nothing plays. */
  idleText: string;
  /** Called on the first play. Resolves to null when the recording does not exist. */
  loadUri: () => Promise<string | null>;
}

export function PlaybackButton({ idleText, loadUri }: PlaybackButtonProps) {
  const styles = useStyles();
  const player = useAudioPlayer();
  const status = useAudioPlayerStatus(player);
  const isLoadedRef = useRef(false);
  const isFocused = useIsFocused();
  const canPlayRef = useRef(false);

  // Unmounting releases the player, which stops it. Pausing it then would deactivate the iOS audio
  // session 100 ms later, during the capture of a retry.
  useEffect(() => {
    if (!isFocused && status.playing) player.pause();
    canPlayRef.current = isFocused;
    return () => {
      canPlayRef.current = false;
    };
  }, [isFocused, player, status.playing]);

  const playing = useAsyncAction(async () => {
    try {
      if (!isLoadedRef.current) {
        const uri = await loadUri();
        if (!canPlayRef.current) return;
        if (uri === null) return showToast(t('practice.playback.missing'));
        player.replace({ uri });
        isLoadedRef.current = true;
      } else if (status.didJustFinish || status.currentTime >= status.duration) {
        await player.seekTo(0);
      }
      player.play();
    } catch (error) {
      logWarning('Playing the recording failed.', error);
      showToast(getErrorMessage(error));
    }
  });

  return (
    <Touchable
      label={t(status.playing ? 'practice.playback.pause' : 'practice.playback.play')}
      onPress={status.playing ? () => player.pause() : () => playing.run()}
      style={styles.button}
    >
      {playing.isRunning ? (
        <ActivityIndicator size="small" />
      ) : (
        <Icon name={status.playing ? 'pause' : 'play'} size={15} />
      )}
      <AppText variant="captionStrong">
        {status.playing ? formatDuration(status.currentTime) : idleText}
      </AppText>
    </Touchable>
  );
}
