import { useContext, useState } from 'react';
import type { ProgramProgress, StepProgress } from '../../domain/plan/programProgress';
import type { Program } from '../../domain/types';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { moveStepToEnd, removeStep } from '../../store/planActions';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SheetSlideContext } from '../ui/SheetButton';

interface SkipOptionsProps {
  program: Program;
  step: StepProgress;
  /** Undefined when `step` is the last remaining step. */
  nextStep: StepProgress | undefined;
  onSkipped: () => void;
}

function SkipOptions({ program, step, nextStep, onSkipped }: SkipOptionsProps) {
  const account = useAccount();
  const runAfterSlideDown = useContext(SheetSlideContext);

  function skipStep(editProgram: typeof removeStep, message: string): void {
    runAfterSlideDown(() => {
      onSkipped();
      editProgram(account, program, step.number - 1);
      showToast(message);
    });
  }

  return (
    <ListCard>
      {nextStep && (
        <ListRow
          leading={<IconTile icon="arrow-down-outline" color="accent" />}
          title={t('plan.skip.postpone')}
          subtitle={t('plan.skip.postponeDetail', { title: nextStep.title })}
          trailing={false}
          onPress={() => skipStep(moveStepToEnd, t('plan.skip.postponed'))}
        />
      )}
      <ListRow
        leading={<IconTile icon="trash-outline" color="danger" />}
        title={t('plan.skip.remove')}
        titleColor="danger"
        subtitle={t('plan.skip.removeDetail')}
        trailing={false}
        onPress={() => skipStep(removeStep, t('plan.skip.removed'))}
      />
    </ListCard>
  );
}

/** Offers to postpone or remove the current step. A program's only step cannot be skipped. */
export function SkipStepButton({ progress }: { progress: ProgramProgress }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { program, steps, remainingSteps } = progress;
  const [step, nextStep] = remainingSteps;
  if (!step || steps.length === 1) return null;
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <Button
        label={t('plan.skip.action', { number: step.number })}
        variant="plain"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <BottomSheet
          isVisible
          title={t('plan.skip.title', { title: step.title })}
          onClose={closeSheet}
        >
          <SkipOptions program={program} step={step} nextStep={nextStep} onSkipped={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
