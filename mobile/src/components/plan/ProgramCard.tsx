import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { ProgramProgress } from '../../domain/plan/programProgress';
import type { RecommendedBook } from '../../domain/types';
import { useStartStep } from '../../hooks/plan/useStartStep';
import { useActiveSession } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/plan/ProgramCard.styles';
import { AppText } from '../ui/AppText';
import { BookList, BookSummaryRow } from '../ui/Books';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { SkipStepButton } from './SkipStepButton';
import { StepIcon } from './StepIcon';
import { StepRow } from './StepRow';

/** The current step and the next three. */
const SHOWN_STEP_COUNT = 4;

function ProgramBooks({ books }: { books: RecommendedBook[] }) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [firstBook] = books;
  if (!firstBook) return null;
  return (
    <View style={styles.books}>
      <Divider />
      <BookSummaryRow
        book={firstBook}
        otherCount={books.length - 1}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('plan.books.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <BookList books={books} />
      </BottomSheet>
    </View>
  );
}

export function ProgramCard({ progress }: { progress: ProgramProgress }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const startStep = useStartStep();
  const activeTopicId = useActiveSession()?.topic.id;
  const { program, steps, doneCount, remainingSteps } = progress;
  const shownSteps = remainingSteps.slice(0, SHOWN_STEP_COUNT);
  const [currentStep] = shownSteps;
  const position = t('plan.step.position', { number: currentStep?.number, total: steps.length });
  const actionLabel = t(
    currentStep?.topicId === activeTopicId ? 'plan.step.resume' : 'plan.step.start',
  );

  return (
    <Card>
      <Touchable
        label={`${program.title}, ${position}`}
        onPress={() => navigation.navigate('Program', { programId: program.id })}
        style={styles.header}
      >
        <StepIcon topicId={steps.at(-1)?.topicId} />
        <View style={layout.fill}>
          <AppText variant="section" numberOfLines={3}>
            {program.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {position}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      <ProgressBar
        progress={doneCount / steps.length}
        label={t('plan.program.progress', { done: doneCount, total: steps.length })}
      />
      <View>
        {shownSteps.map((step, index) => (
          <StepRow
            key={step.number}
            step={step}
            isCurrent={index === 0}
            isFirst={index === 0}
            isLast={index === shownSteps.length - 1}
            actionLabel={index === 0 ? actionLabel : undefined}
            onPress={() => startStep(step)}
          />
        ))}
        {currentStep?.bestScore !== undefined && <SkipStepButton progress={progress} />}
      </View>
      <ProgramBooks books={program.books} />
    </Card>
  );
}
