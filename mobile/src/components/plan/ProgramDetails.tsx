import { FlatList, View } from 'react-native';
import type { ProgramProgress } from '../../domain/plan/programProgress';
import { useStartStep } from '../../hooks/plan/useStartStep';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/plan/PlanList.styles';
import { BookSection } from '../ui/Books';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { ProgramEnding } from './ProgramEnding';
import { ProgramOverview } from './ProgramOverview';
import { StepRow } from './StepRow';

const INITIAL_ROW_COUNT = 12;

interface ProgramDetailsProps {
  progress: ProgramProgress;
  onDelete: () => void;
}

export function ProgramDetails({ progress, onDelete }: ProgramDetailsProps) {
  const styles = useStyles();
  const startStep = useStartStep();
  const { program, steps } = progress;
  const [currentStep] = progress.remainingSteps;

  return (
    <FlatList
      data={steps}
      keyExtractor={({ number }) => String(number)}
      renderItem={({ item: step, index }) => (
        <StepRow
          step={step}
          isCurrent={step === currentStep}
          isFirst={index === 0}
          isLast={index === steps.length - 1}
          onPress={() => startStep(step)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {currentStep ? (
            <ProgramOverview progress={progress} />
          ) : (
            <ProgramEnding progress={progress} />
          )}
          <Section title={t('plan.program.steps')} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <BookSection books={program.books} />
          <Button
            label={t('plan.program.delete')}
            variant="danger"
            icon="trash-outline"
            isCompact
            onPress={onDelete}
          />
        </View>
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={layout.listContent}
    />
  );
}
