import { useState } from 'react';
import { View } from 'react-native';
import { MAX_TITLE_LENGTH, moveElement } from '../../domain/imports/importDraft';
import { t } from '../../locales/i18n';
import type { EditedStep } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { MoveButtons } from './MoveButtons';

interface StepSheetProps {
  step: EditedStep;
  steps: EditedStep[];
  onChange: (steps: EditedStep[]) => void;
  onClose: () => void;
}

/** Dismissing the sheet saves it, so that typed text is never lost. */
export function StepSheet({ step, steps, onChange, onClose }: StepSheetProps) {
  const [typedTitle, setTypedTitle] = useState(step.title);
  const index = steps.indexOf(step);
  const title = typedTitle.trim();

  function saveStep(): void {
    if (title !== '' && title !== step.title) {
      onChange(steps.map((other) => (other === step ? { ...step, title } : other)));
    }
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('imports.step.editTitle', { number: index + 1 })}
      onClose={saveStep}
    >
      <TextField
        label={t('imports.step.title')}
        value={typedTitle}
        maxLength={MAX_TITLE_LENGTH}
        error={title === '' ? t('imports.preview.titleRequired') : null}
        returnKeyType="done"
        onChangeText={setTypedTitle}
      />
      <MoveButtons
        index={index}
        count={steps.length}
        onMove={(toIndex) => onChange(moveElement(steps, index, toIndex))}
      />
      <View style={layout.tightStack}>
        <Button label={t('common.save')} isDisabled={title === ''} onPress={saveStep} />
        {steps.length > 1 && (
          <Button
            label={t('imports.step.remove')}
            variant="plain"
            onPress={() => onChange(steps.filter((other) => other !== step))}
          />
        )}
      </View>
    </BottomSheet>
  );
}
