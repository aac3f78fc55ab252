import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/tests/QuestionCard.styles';
import { AppText, type TextVariant } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Ripples } from '../ui/Ripples';

const MAX_DISPLAY_LENGTH = 12;
const MAX_TITLE_LENGTH = 40;
const MAX_HEADING_LENGTH = 140;

function getQuestionVariant({ length }: string, isShortWindow: boolean): TextVariant {
  if (length <= MAX_DISPLAY_LENGTH && !isShortWindow) return 'display';
  if (length <= MAX_TITLE_LENGTH) return 'title';
  return length <= MAX_HEADING_LENGTH && !isShortWindow ? 'heading' : 'bodyStrong';
}

interface QuestionCardProps {
  testTitle: string;
  question: string;
  /** The items after this one, drawn as the edges of a deck. */
  remainingCount: number;
  isAnswered: boolean;
  isShortWindow: boolean;
  /** Hides everything but the question. */
  isCompact: boolean;
}

export function QuestionCard({
  testTitle,
  question,
  remainingCount,
  isAnswered,
  isShortWindow,
  isCompact,
}: QuestionCardProps) {
  const styles = useStyles();
  return (
    <View style={layout.grow}>
      <Card variant="hero" style={[layout.grow, isCompact && styles.compactCard]}>
        {!isCompact && (
          <View style={styles.ripples}>
            <Ripples size={340}>{null}</Ripples>
          </View>
        )}
        {!isCompact && (
          <View style={layout.tightRow}>
            <Icon name="albums-outline" size={16} color="accent" />
            <AppText variant="overline" color="accent" numberOfLines={1} style={layout.fill}>
              {testTitle}
            </AppText>
          </View>
        )}
        <View style={styles.question}>
          <AppText
            role="heading"
            variant={getQuestionVariant(question, isShortWindow)}
            align="center"
          >
            {question}
          </AppText>
        </View>
        {!isCompact && !isAnswered && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('tests.question.prompt')}
          </AppText>
        )}
      </Card>
      {!isCompact && remainingCount > 0 && <View style={[styles.edge, styles.secondEdge]} />}
      {!isCompact && remainingCount > 1 && <View style={[styles.edge, styles.thirdEdge]} />}
    </View>
  );
}
