import { MAX_RECORDING_SECONDS, type Recording } from '../../domain/practice/activeSession';
import { useServices } from '../../hooks/useApp';
import { formatDuration } from '../../locales/format';
import { t } from '../../locales/i18n';
import { PlaybackButton } from '../ui/PlaybackButton';
import { TimerRing } from './TimerRing';

export function RecordingPreview({ recording: { audio, durationSec } }: { recording: Recording }) {
  const { files } = useServices();
  const duration = formatDuration(durationSec);
  return (
    <>
      <TimerRing
        progress={durationSec / MAX_RECORDING_SECONDS}
        value={duration}
        caption={t('practice.record.recorded')}
        label={`${duration} ${t('practice.record.recorded')}`}
        color="success"
      />
      {audio && (
        <PlaybackButton
          idleText={t('practice.record.listen')}
          loadUri={() => files.getUri(audio.name)}
        />
      )}
    </>
  );
}
