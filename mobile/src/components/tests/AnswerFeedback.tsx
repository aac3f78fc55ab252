import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { GivenAnswer } from '../../domain/tests/testRun';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { t } from '../../locales/i18n';
import { playHaptic } from '../../services/feedback/haptics';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/tests/TestRunner.styles';
import { motion } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MAX_HEADING_LENGTH = 60;

interface AnswerFeedbackProps {
  given: GivenAnswer;
  expectedText: string;
}

export function AnswerFeedback({ given, expectedText }: AnswerFeedbackProps) {
  const styles = useStyles();
  const isCorrect = given.verdict !== 'incorrect';
  const color = isCorrect ? 'success' : 'text';
  const verdictLabel = t(`tests.feedback.${given.text === '' ? 'skipped' : given.verdict}`);

  useEffect(() => {
    playHaptic(isCorrect ? 'success' : 'tick');
  }, [isCorrect]);
  useAnnouncement(`${verdictLabel}. ${expectedText}`);

  return (
    <Animated.View
      entering={FadeIn.duration(motion.durationMs)}
      style={[styles.feedback, isCorrect ? styles.correct : styles.incorrect]}
    >
      <View style={layout.tightRow}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'refresh-circle'} size={24} color={color} />
        <AppText variant="section" color={color} style={layout.fill}>
          {verdictLabel}
        </AppText>
      </View>
      <View>
        <AppText variant="overline" color="textSecondary">
          {t('tests.feedback.expected')}
        </AppText>
        <AppText variant={expectedText.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}>
          {expectedText}
        </AppText>
      </View>
      {given.text !== '' && given.text !== expectedText && (
        <AppText variant="caption" color="textSecondary">
          {t('tests.feedback.given', { text: given.text })}
        </AppText>
      )}
    </Animated.View>
  );
}
