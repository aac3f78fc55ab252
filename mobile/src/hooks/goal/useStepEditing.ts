import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { insertItem, moveItem, removeItem } from '../../domain/listEditing';
import { t } from '../../locales/i18n';
import type { ProgramStep } from '../../services/api/generated';
import { editGoalProgram } from '../../store/goalActions';
import { useAccount } from '../useAccount';

interface Removal {
  step: ProgramStep;
  index: number;
}

/** Edits the steps of the goal's program. Removals can be undone, the latest first. */
export function useStepEditing() {
  const account = useAccount();
  const [removals, setRemovals] = useState<Removal[]>([]);
  const lastRemoval = removals.at(-1);

  function editSteps(edit: (steps: ProgramStep[]) => ProgramStep[]): void {
    editGoalProgram(account, ({ steps }) => ({ steps: edit(steps) }));
  }

  return {
    lastRemovedStep: lastRemoval?.step,
    renameStep(topicId: string, title: string): void {
      editSteps((steps) =>
        steps.map((step) => (step.topicId === topicId ? { topicId, title } : step)),
      );
    },
    moveStep(fromIndex: number, toIndex: number): void {
      editSteps((steps) => moveItem(steps, fromIndex, toIndex));
      AccessibilityInfo.announceForAccessibility(t('goal.preview.moved', { number: toIndex + 1 }));
    },
    removeStep(step: ProgramStep, index: number): void {
      editSteps((steps) => removeItem(steps, index));
      setRemovals([...removals, { step, index }]);
      AccessibilityInfo.announceForAccessibility(t('goal.preview.removed', { title: step.title }));
    },
    undoRemoval(): void {
      if (!lastRemoval) return;
      editSteps((steps) => insertItem(steps, lastRemoval.index, lastRemoval.step));
      setRemovals(removals.slice(0, -1));
    },
  };
}

export type StepEditing = ReturnType<typeof useStepEditing>;
