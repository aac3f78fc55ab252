import { getSecondsUntilReady, type ActiveSession } from '../../domain/practice/activeSession';
import { useIsStudyTimeUp } from '../../hooks/practice/useIsStudyTimeUp';
import { useClockValue } from '../../hooks/useClockValue';
import { formatDuration } from '../../locales/format';
import { t } from '../../locales/i18n';
import { Button } from '../ui/Button';

export function ReadyButton({ session, onPress }: { session: ActiveSession; onPress: () => void }) {
  const lockedSeconds = useClockValue((nowMs) => getSecondsUntilReady(session, nowMs), 250);
  const isTimeUp = useIsStudyTimeUp(session);
  const isLocked = lockedSeconds > 0;
  const unlockedLabel = t(isTimeUp ? 'practice.study.ready' : 'practice.study.readyEarly');
  return (
    <Button
      label={
        isLocked
          ? t('practice.study.readyIn', { time: formatDuration(lockedSeconds) })
          : unlockedLabel
      }
      icon={isLocked ? 'lock-closed-outline' : 'mic-outline'}
      isDisabled={isLocked}
      onPress={onPress}
    />
  );
}
