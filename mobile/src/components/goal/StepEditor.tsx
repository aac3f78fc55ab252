import { useState } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { StepEditing } from '../../hooks/goal/useStepEditing';
import { t } from '../../locales/i18n';
import type { ProgramStep } from '../../services/api/generated';
import { playHaptic } from '../../services/feedback/haptics';
import { spacing } from '../../styles/theme';
import { MoveButtons } from '../ui/MoveButtons';
import { RenameSheet } from '../ui/RenameSheet';
import { EditableStepRow } from './EditableStepRow';

const DRAGGED_ROW_SCALE = 1.03;

interface StepEditorProps {
  steps: ProgramStep[];
  passedTopicIds: ReadonlySet<string>;
  editing: StepEditing;
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function StepEditor({ steps, passedTopicIds, editing, scrollRef }: StepEditorProps) {
  const [editedTopicId, setEditedTopicId] = useState<string | null>(null);
  const editedIndex = steps.findIndex(({ topicId }) => topicId === editedTopicId);
  const editedStep = steps[editedIndex];

  return (
    <View>
      <Sortable.Grid
        data={steps}
        keyExtractor={({ topicId }) => topicId}
        renderItem={({ item: step, index }) => (
          <EditableStepRow
            step={step}
            index={index}
            stepCount={steps.length}
            isPassed={passedTopicIds.has(step.topicId)}
            editing={editing}
            onEdit={() => setEditedTopicId(step.topicId)}
          />
        )}
        onDragStart={() => playHaptic('tick')}
        onDragEnd={({ fromIndex, toIndex }) => editing.moveStep(fromIndex, toIndex)}
        customHandle
        dragActivationDelay={0}
        activeItemScale={DRAGGED_ROW_SCALE}
        overDrag="vertical"
        rowGap={spacing.sm}
        scrollableRef={scrollRef}
      />
      {editedStep && (
        <RenameSheet
          heading={t('plan.step.position', { number: editedIndex + 1, total: steps.length })}
          label={t('goal.preview.stepTitle')}
          hint={t('goal.preview.renameHint')}
          initialTitle={editedStep.title}
          onRename={(title) => editing.renameStep(editedStep.topicId, title)}
          onClose={() => setEditedTopicId(null)}
        >
          <MoveButtons
            index={editedIndex}
            count={steps.length}
            onMove={(toIndex) => editing.moveStep(editedIndex, toIndex)}
          />
        </RenameSheet>
      )}
    </View>
  );
}
