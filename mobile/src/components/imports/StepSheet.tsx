import { moveItem, removeItem } from '../../domain/listEditing';
import { t } from '../../locales/i18n';
import type { EditedStep } from '../../services/api/generated';
import { MoveButtons } from '../ui/MoveButtons';
import { RenameSheet } from '../ui/RenameSheet';
import { SheetButton } from '../ui/SheetButton';

interface StepSheetProps {
  step: EditedStep;
  steps: EditedStep[];
  onChange: (steps: EditedStep[]) => void;
  onClose: () => void;
}

export function StepSheet({ step, steps, onChange, onClose }: StepSheetProps) {
  const index = steps.indexOf(step);
  return (
    <RenameSheet
      heading={t('plan.step.position', { number: index + 1, total: steps.length })}
      label={t('imports.step.title')}
      initialTitle={step.title}
      onRename={(title) =>
        onChange(steps.map((other) => (other === step ? { ...step, title } : other)))
      }
      onClose={onClose}
    >
      <MoveButtons
        index={index}
        count={steps.length}
        onMove={(toIndex) => onChange(moveItem(steps, index, toIndex))}
      />
      {steps.length > 1 && (
        <SheetButton
          label={t('imports.step.remove')}
          icon="trash-outline"
          variant="danger"
          isCompact
          onPress={() => onChange(removeItem(steps, index))}
        />
      )}
    </RenameSheet>
  );
}
