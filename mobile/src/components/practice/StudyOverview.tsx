import { View } from 'react-native';
import type { ActiveSession } from '../../domain/practice/activeSession';
import { useIsStudyTimeUp } from '../../hooks/practice/useIsStudyTimeUp';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShort } from '../../hooks/useIsShort';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/practice/StudyOverview.styles';
import { AppText } from '../ui/AppText';
import { StudyTimer } from './StudyTimer';

const COMPACT_TIMER_SIZE = 112;

/** On a short screen the timer sits beside the title, so that the questions start in view. */
export function StudyOverview({ session }: { session: ActiveSession }) {
  const styles = useStyles();
  const isShort = useIsShort();
  const isLargeText = useIsLargeText();
  const isCompact = isShort && !isLargeText;
  const isTimeUp = useIsStudyTimeUp(session);
  const hintKey = session.isReview ? 'reviewHint' : 'hint';
  const align = isCompact ? undefined : 'center';
  return (
    <View style={layout.tightStack}>
      <View style={[styles.overview, isCompact && styles.compact]}>
        <StudyTimer session={session} size={isCompact ? COMPACT_TIMER_SIZE : undefined} />
        <AppText
          selectable
          role="heading"
          variant={isCompact ? 'section' : 'heading'}
          align={align}
          style={isCompact && layout.fill}
        >
          {session.topic.title}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" align={align}>
        {t(`practice.study.${isTimeUp ? 'timeUpHint' : hintKey}`)}
      </AppText>
    </View>
  );
}
