import { View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import type { StepEditing } from '../../hooks/goal/useStepEditing';
import { t } from '../../locales/i18n';
import type { ProgramStep } from '../../services/api/generated';
import { useStyles } from '../../styles/goal/StepEditor.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { listMoves } from '../ui/MoveButtons';
import { Touchable } from '../ui/Touchable';

interface EditableStepRowProps {
  step: ProgramStep;
  index: number;
  stepCount: number;
  isPassed: boolean;
  editing: StepEditing;
  onEdit: () => void;
}

export function EditableStepRow({
  step,
  index,
  stepCount,
  isPassed,
  editing,
  onEdit,
}: EditableStepRowProps) {
  const styles = useStyles();
  const moves = listMoves(index, stepCount).filter(({ isPossible }) => isPossible);
  const name = t('goal.preview.edit', { number: index + 1, title: step.title });

  function performMove({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find((candidate) => candidate.name === nativeEvent.actionName);
    if (move) editing.moveStep(index, move.toIndex);
  }

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View aria-hidden testID={`step-handle-${index + 1}`} style={styles.handle}>
          <Icon name="reorder-two" size={22} color="textSecondary" />
        </View>
      </Sortable.Handle>
      <Touchable
        label={isPassed ? `${name}, ${t('goal.preview.passed')}` : name}
        accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={performMove}
        onPress={onEdit}
        style={styles.body}
      >
        <AppText variant="captionStrong" color="textSecondary" style={styles.number}>
          {index + 1}
        </AppText>
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{step.title}</AppText>
          {isPassed && (
            <AppText variant="label" color="success">
              {t('goal.preview.passed')}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        label={t('goal.preview.remove', { title: step.title })}
        isDisabled={stepCount === 1}
        onPress={() => editing.removeStep(step, index)}
      />
    </View>
  );
}
