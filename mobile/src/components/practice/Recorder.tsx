import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { MAX_RECORDING_COUNT, type ActiveSession } from '../../domain/practice/activeSession';
import { useCapture, type CaptureState } from '../../hooks/practice/useCapture';
import { useLeaveConfirmation } from '../../hooks/practice/useLeaveConfirmation';
import { useRecorderAvailability } from '../../hooks/practice/useRecorderAvailability';
import { useIsShort } from '../../hooks/useIsShort';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/practice/Recorder.styles';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { CaptureCountdown } from './CaptureCountdown';
import { LevelMeter, useLevelHistory } from './LevelMeter';
import { PracticeHeader } from './PracticeHeader';
import { RecordButton } from './RecordButton';
import { RecorderBlocked } from './RecorderBlocked';
import { RecordingPreview } from './RecordingPreview';
import { SubmitControls } from './SubmitControls';

function CaptureNotice({ state, needsServer }: { state: CaptureState; needsServer: boolean }) {
  if (state.phase !== 'idle') return null;
  if (state.problem) {
    return <Notice tone="warning" message={t(`practice.record.problem.${state.problem}`)} />;
  }
  if (state.wasInterrupted) return <Notice message={t('practice.record.interrupted')} />;
  return needsServer ? <Notice message={t('practice.record.serverTranscription')} /> : null;
}

export function Recorder({ session }: { session: ActiveSession }) {
  const styles = useStyles();
  const isShort = useIsShort();
  const availability = useRecorderAvailability();
  const { levels, pushLevel } = useLevelHistory();
  const { state, startCapture, stopCapture } = useCapture({
    topic: session.topic,
    canServerTranscribe: availability.canServerTranscribe,
    onLevel: pushLevel,
  });
  const isIdle = state.phase === 'idle';
  useLeaveConfirmation(!isIdle);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const recording = isIdle ? session.recording : null;
  const canStart = availability.isChecked && !availability.blocker;
  const number = session.recordingCount + (recording ? 0 : 1);

  return (
    <Screen
      variant="hero"
      header={
        <PracticeHeader
          title={t('practice.record.take', { number, total: MAX_RECORDING_COUNT })}
          canCancel={isIdle}
        />
      }
      footer={
        recording ? (
          <SubmitControls session={session} canRetry={canStart} onRetry={startCapture} />
        ) : (
          <RecordButton
            state={state}
            canStart={canStart}
            onStart={startCapture}
            onStop={stopCapture}
          />
        )
      }
    >
      {availability.blocker && isIdle && !recording ? (
        <RecorderBlocked blocker={availability.blocker} />
      ) : (
        <>
          <CaptureNotice state={state} needsServer={availability.needsServerTranscription} />
          <View style={styles.stage}>
            <View style={layout.tightStack}>
              {!(isShort && recording) && (
                <AppText variant="overline" color="textSecondary" align="center">
                  {t('practice.record.overline')}
                </AppText>
              )}
              <AppText role="heading" variant={isShort ? 'heading' : 'title'} align="center">
                {session.topic.title}
              </AppText>
            </View>
            {recording ? (
              <RecordingPreview recording={recording} />
            ) : (
              <>
                <CaptureCountdown state={state} />
                <LevelMeter levels={levels} isActive={state.phase === 'capturing'} />
              </>
            )}
          </View>
        </>
      )}
    </Screen>
  );
}
