import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useStepEditing } from '../../hooks/goal/useStepEditing';
import { useAccount, useSessions } from '../../hooks/useAccount';
import { useConfirm } from '../../hooks/useConfirm';
import { t } from '../../locales/i18n';
import type { ProgramDraft } from '../../services/api/generated';
import { discardGoalRequest } from '../../store/goalActions';
import { useStyles } from '../../styles/goal/StepEditor.styles';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { BookSection } from '../ui/Books';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { GoalSummary } from './GoalSummary';
import { StepEditor } from './StepEditor';

function UndoBar({ title, onUndo }: { title: string; onUndo: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.undoBar}>
      <AppText variant="caption" numberOfLines={2} style={layout.fill}>
        {t('goal.preview.removed', { title })}
      </AppText>
      <Button label={t('goal.preview.undo')} variant="plain" icon="arrow-undo" onPress={onUndo} />
    </View>
  );
}

export function GoalPreview({ program, onSave }: { program: ProgramDraft; onSave: () => void }) {
  const account = useAccount();
  const confirm = useConfirm();
  const sessions = useSessions();
  const editing = useStepEditing();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const passedTopicIds = useMemo(
    () => new Set(sessions.filter(({ isPassed }) => isPassed).map(({ topicId }) => topicId)),
    [sessions],
  );
  const passedCount = program.steps.filter(({ topicId }) => passedTopicIds.has(topicId)).length;

  async function discardAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goal.preview.discardTitle'),
      message: t('goal.preview.discardMessage'),
      confirmLabel: t('goal.preview.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) discardGoalRequest(account);
  }

  const discardButton = (
    <IconButton
      icon="trash-outline"
      label={t('goal.preview.discard')}
      onPress={() => void discardAfterConfirmation()}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leaveAction="close"
          title={t('goal.preview.title')}
          trailing={discardButton}
        />
      }
      footer={
        <>
          {editing.lastRemovedStep && (
            <UndoBar title={editing.lastRemovedStep.title} onUndo={editing.undoRemoval} />
          )}
          <Button label={t('goal.preview.save')} onPress={onSave} />
        </>
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={layout.screenContent}
        keyboardShouldPersistTaps="handled"
      >
        <GoalSummary program={program} passedCount={passedCount} />
        <AppText variant="caption" color="textSecondary">
          {t('goal.preview.hint')}
        </AppText>
        <StepEditor
          steps={program.steps}
          passedTopicIds={passedTopicIds}
          editing={editing}
          scrollRef={scrollRef}
        />
        <BookSection books={program.books} />
      </Animated.ScrollView>
    </Screen>
  );
}
