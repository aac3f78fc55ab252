import { useState } from 'react';
import type { ProgramProgress } from '../../domain/plan/programProgress';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { moveStepToEnd, removeStep } from '../../store/planActions';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** Offers to postpone or remove the current step. A program's only step cannot be skipped. */
export function SkipStepButton({ progress }: { progress: ProgramProgress }) {
  const account = useAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { program, steps, remainingSteps } = progress;
  const [step, nextStep] = remainingSteps;
  if (!step || steps.length === 1) return null;
  const stepIndex = step.number - 1;

  function postponeCurrentStep(): void {
    setIsSheetVisible(false);
    moveStepToEnd(account, program, stepIndex);
    showToast(t('plan.skip.postponed'));
  }

  function removeCurrentStep(): void {
    setIsSheetVisible(false);
    removeStep(account, program, stepIndex);
    showToast(t('plan.skip.removed'));
  }

  return (
    <>
      <Button
        label={t('plan.skip.action')}
        variant="plain"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <BottomSheet
          isVisible
          title={t('plan.skip.title', { title: step.title })}
          onClose={() => setIsSheetVisible(false)}
        >
          <ListCard>
            {nextStep && (
              <ListRow
                leading={<IconTile icon="arrow-down-outline" color="accent" />}
                title={t('plan.skip.postpone')}
                subtitle={t('plan.skip.postponeDetail', { title: nextStep.title })}
                trailing={false}
                onPress={postponeCurrentStep}
              />
            )}
            <ListRow
              leading={<IconTile icon="trash-outline" color="danger" />}
              title={t('plan.skip.remove')}
              titleColor="danger"
              subtitle={t('plan.skip.removeDetail')}
              trailing={false}
              onPress={removeCurrentStep}
            />
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}
