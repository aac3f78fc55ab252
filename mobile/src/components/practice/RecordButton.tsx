import { View } from 'react-native';
import { MIN_RECORDING_SECONDS } from '../../domain/practice/activeSession';
import type { CaptureState } from '../../hooks/practice/useCapture';
import { useCapturedSeconds } from '../../hooks/practice/useCapturedSeconds';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/practice/RecordButton.styles';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface RecordButtonProps {
  state: CaptureState;
  canStart: boolean;
  onStart: () => void;
  onStop: () => void;
}

function getHint({ phase }: CaptureState, lockedSeconds: number): string {
  if (phase === 'idle') return t('practice.record.startHint');
  if (phase !== 'capturing') return t('practice.record.working');
  return lockedSeconds > 0
    ? t('practice.record.stopIn', { seconds: lockedSeconds })
    : t('practice.record.stopHint');
}

export function RecordButton({ state, canStart, onStart, onStop }: RecordButtonProps) {
  const styles = useStyles();
  const lockedSeconds = MIN_RECORDING_SECONDS - useCapturedSeconds(state);
  const isIdle = state.phase === 'idle';
  const isEnabled = isIdle ? canStart : lockedSeconds <= 0;
  return (
    <View style={styles.container}>
      <Touchable
        label={t(isIdle ? 'practice.record.start' : 'practice.record.stop')}
        disabled={!isEnabled}
        onPress={isIdle ? onStart : onStop}
        style={[styles.button, !isEnabled && styles.disabled]}
      >
        <View style={isIdle ? styles.startSymbol : styles.stopSymbol} />
      </Touchable>
      <AppText aria-hidden variant="caption" color="textSecondary" align="center">
        {isIdle && !canStart ? ' ' : getHint(state, lockedSeconds)}
      </AppText>
    </View>
  );
}
